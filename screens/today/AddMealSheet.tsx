import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import FormSheet from '../../components/forms/FormSheet';
import ReminderFields from '../../components/meals/ReminderFields';
import TimeField from '../../components/forms/TimeField';
import { showFailure } from '../../components/toast';
import useFormats from '../../context/useFormats';
import { localTime, MINUTE_MS } from '../../core/data/time/calendar';
import { extraMealSchema } from '../../core/data/meals/mealForms';
import {
  NEW_MEAL_STYLE,
  remindingIn,
} from '../../core/data/meals/reminderStyles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addExtraMeal } from '../../store/meals/commands';
import { allowRemindersOnce } from '../../store/reminders/commands';
import { selectNow } from '../../store/device/selectors';

type Props = {
  /** The day of a meal that was forgotten. It is saved as eaten. */
  earlierDay?: string;
  onClose: () => void;
};

const AHEAD_MS = 30 * MINUTE_MS;

export default function AddMealSheet({
  earlierDay,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const now = useAppSelector(selectNow);
  const form = useSavingForm({
    schema: extraMealSchema,
    initial: {
      label: '',
      time: earlierDay ? '12:00' : localTime(now + AHEAD_MS, formats.zone),
      ...(earlierDay ? { reminders: [] } : remindingIn(NEW_MEAL_STYLE)),
    },
    async save(meal) {
      await dispatch(addExtraMeal(meal, earlierDay));
      onClose();
      if (meal.atTime || meal.reminders.length > 0)
        dispatch(allowRemindersOnce()).catch(showFailure);
    },
  });
  return (
    <FormSheet title={t('meals.day.add')} form={form} onClose={onClose}>
      <TextField
        name="label"
        label={t('meals.label')}
        placeholder={t('meals.day.example')}
      />
      <TimeField
        name="time"
        label={t('meals.time')}
        hint={
          earlierDay &&
          t('meals.earlier.addHint', { day: formats.weekdayAndDay(earlierDay) })
        }
        formats={formats}
      />
      {!earlierDay && <ReminderFields meal={t('reminders.fields.thisMeal')} />}
    </FormSheet>
  );
}
