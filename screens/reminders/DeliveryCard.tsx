import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { sendTestReminder } from '../../store/reminders/commands';
import { layout } from '../../styles/theme';
import useTheme from '../../styles/useTheme';

/** Whether this device may show reminders, and a way to try it. */
export default function DeliveryCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { permission, caveat } = useAppSelector(({ reminders }) => reminders);
  const allowed = permission === 'granted';
  const sendTest = async (): Promise<void> => {
    await dispatch(sendTestReminder());
    if (!store.getState().reminders.problem)
      showToast(t('reminding.test.sent'));
  };
  return (
    <Card flush title={t('reminding.device.title')}>
      {permission && (
        <ListRow
          glyph={allowed ? 'check' : 'bell-off-outline'}
          color={allowed ? colors.fill.green : colors.fill.orange}
          title={t('reminding.device.notifications')}
          detail={t(`reminding.device.permission.${permission}`)}
        />
      )}
      <View style={layout.inset}>
        <Button
          kind="secondary"
          label={t('reminding.test.send')}
          // A page shows its reminders itself, so it needs no permission.
          disabled={!allowed && caveat !== 'pageMustBeOpen'}
          onPress={sendTest}
        />
      </View>
    </Card>
  );
}
