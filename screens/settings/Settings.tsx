import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import { readAppVersion } from '../../store/account/commands';
import { useAppDispatch, useAppSelector, useRefresh } from '../../store/hooks';
import { selectUser } from '../../store/account/selectors';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import useTheme from '../../styles/useTheme';
import ConfirmEmailCard from '../account/ConfirmEmailCard';
import LeaveCard from '../account/LeaveCard';
import useAppNavigation from '../useAppNavigation';
import WaterRemindersRow from '../water/WaterRemindersRow';
import WaterSettings from '../water/WaterSettings';
import WeighInReminderRow from '../weighIns/WeighInReminderRow';
import ChoiceRow from './ChoiceRow';
import DeviceCard from './DeviceCard';
import PremiumCard from './PremiumCard';
import SnoozeRow from './SnoozeRow';
import UnitRow from './UnitRow';

const SOUNDS = ['default', 'chime', 'silent'] as const;

export default function Settings(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const email = useAppSelector(selectUser)?.email ?? '';
  const { waterEnabled, reminderSound } = useAppSelector(selectSettings);
  return (
    <Page refresh={useRefresh()}>
      <Card flush>
        <ListRow
          chevron
          glyph="account"
          title={t('settings.account')}
          detail={email}
          name={t('settings.accountOf', { email })}
          onPress={() => navigation.navigate('Account')}
        />
      </Card>
      <ConfirmEmailCard />
      <Card flush title={t('settings.units.title')}>
        <UnitRow setting="weightUnit" />
        {waterEnabled && <UnitRow setting="volumeUnit" />}
      </Card>
      <WaterSettings />
      <Card flush title={t('settings.reminders')}>
        <ListRow
          chevron
          glyph="bell-check-outline"
          color={colors.fill.green}
          title={t('reminding.open')}
          onPress={() => navigation.navigate('ReminderCheck')}
        />
        <ChoiceRow
          glyph="bell"
          color={colors.fill.orange}
          title={t('settings.sound')}
          options={SOUNDS.map(value => ({
            value,
            label: t(`settings.sounds.${value}`),
          }))}
          value={reminderSound}
          onChange={sound =>
            dispatch(editSettings(() => ({ reminderSound: sound })))
          }
        />
        <SnoozeRow />
        {waterEnabled && <WaterRemindersRow />}
        <WeighInReminderRow />
      </Card>
      <DeviceCard />
      <PremiumCard />
      <Card flush>
        <ListRow
          chevron
          glyph="message-text-outline"
          color={colors.fill.orange}
          title={t('settings.feedback.open')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </Card>
      <LeaveCard />
      <ThemedText variant="footnote">
        {t('settings.version', { version: dispatch(readAppVersion()) })}
      </ThemedText>
    </Page>
  );
}
