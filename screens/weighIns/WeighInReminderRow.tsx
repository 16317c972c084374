import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import useTheme from '../../styles/useTheme';
import { weekdayWords } from '../schedules/scheduleWords';
import WeighInReminderSheet from './WeighInReminderSheet';

export default function WeighInReminderRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const { weighInReminder, weighInWeekdays, weighInTime } =
    useAppSelector(selectSettings);
  const [editing, setEditing] = useState(false);
  const title = t('weighIns.reminder.title');
  const detail =
    weighInReminder && weighInWeekdays.length > 0
      ? `${weekdayWords(weighInWeekdays, formats, t)} · ${formats.time(weighInTime)}`
      : t('weighIns.reminder.off');
  return (
    <>
      <ListRow
        chevron
        glyph="scale-bathroom"
        color={colors.fill.purple}
        title={title}
        detail={detail}
        name={`${title}, ${detail}`}
        onPress={() => setEditing(true)}
      />
      {editing && <WeighInReminderSheet onClose={() => setEditing(false)} />}
    </>
  );
}
