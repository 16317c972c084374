import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../components/forms/FormSheet';
import TimeField from '../../components/forms/TimeField';
import ToggleLine from '../../components/forms/ToggleLine';
import useSavingForm from '../../components/forms/useSavingForm';
import ThemedText from '../../components/ThemedText';
import { showFailure } from '../../components/toast';
import useFormats from '../../context/useFormats';
import schema from '../../core/data/weighIns/reminderForm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { allowRemindersOnce } from '../../store/reminders/commands';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import WeekdayPicker from '../schedules/WeekdayPicker';

type Props = { onClose: () => void };

export default function WeighInReminderSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const { weighInReminder, weighInWeekdays, weighInTime } =
    useAppSelector(selectSettings);
  const form = useSavingForm({
    schema,
    initial: { weighInReminder, weighInWeekdays, weighInTime },
    async save(_, changes) {
      await dispatch(editSettings(() => changes));
      onClose();
      if (changes.weighInReminder)
        dispatch(allowRemindersOnce()).catch(showFailure);
    },
  });
  const { field } = useController({
    control: form.control,
    name: 'weighInReminder',
  });
  return (
    <FormSheet
      title={t('weighIns.reminder.title')}
      form={form}
      onClose={onClose}
    >
      <ToggleLine
        label={t('weighIns.reminder.on')}
        value={field.value}
        onChange={field.onChange}
      />
      <WeekdayPicker name="weighInWeekdays" />
      <TimeField
        name="weighInTime"
        label={t('weighIns.reminder.time')}
        formats={formats}
      />
      <ThemedText variant="muted">{t('weighIns.reminder.hint')}</ThemedText>
    </FormSheet>
  );
}
