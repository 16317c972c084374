import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import useTheme from '../../styles/useTheme';
import useAppNavigation from '../useAppNavigation';
import WaterRemindersRow from '../water/WaterRemindersRow';
import WeighInReminderRow from '../weighIns/WeighInReminderRow';
import ChoiceRow from './ChoiceRow';
import SnoozeRow from './SnoozeRow';

const SOUNDS = ['default', 'chime', 'silent'] as const;

export default function RemindersCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { waterEnabled, reminderSound } = useAppSelector(selectSettings);
  return (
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
  );
}
