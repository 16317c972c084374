import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import TimeField from '../../components/forms/TimeField';
import useSavingForm from '../../components/forms/useSavingForm';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import { dayMealFormSchema } from '../../core/data/meals/dayForms';
import { localTime } from '../../core/data/time/calendar';
import type { DayMeal } from '../../core/models/meals';
import { selectToday } from '../../store/device/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteExtraMeal, editMeal } from '../../store/meals/commands';

type Props = { date: string; meal: DayMeal; onClose: () => void };

/** One meal of one day: its time, when it was marked, and a note. */
export default function MealSheet({ date, meal, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const formats = useFormats();
  const isToday = useAppSelector(selectToday) === date;
  const { status } = meal;
  const address = { date, mealId: meal.id };
  const clockOf = (instant: string): string =>
    localTime(Date.parse(instant), formats.zone);
  const form = useSavingForm({
    schema: dayMealFormSchema,
    initial: {
      time: clockOf(meal.time),
      markedAt: clockOf(meal.markedAt ?? meal.time),
      note: meal.note ?? '',
    },
    async save(_, changes) {
      // An untouched time is not an edit, and may be the second of two that read alike.
      if (Object.keys(changes).length > 0)
        await dispatch(editMeal(address, changes));
      onClose();
    },
  });
  const remove = async (): Promise<void> => {
    onClose();
    offerUndo(
      t('meals.day.mealDeleted', { meal: meal.label }),
      await dispatch(deleteExtraMeal(address)),
    );
  };
  return (
    <FormSheet
      title={meal.label}
      form={form}
      onClose={onClose}
      footer={
        meal.source === 'extra' && (
          <Button
            kind="dangerLink"
            label={t('meals.day.deleteMeal')}
            onPress={remove}
          />
        )
      }
    >
      {(status === 'eaten' || status === 'skipped') && (
        <TimeField
          name="markedAt"
          label={t(`meals.mark.field.${status}`)}
          formats={formats}
        />
      )}
      <TimeField
        name="time"
        label={t('meals.time')}
        hint={isToday ? t('meals.day.todayOnly') : t('meals.earlier.dayOnly')}
        formats={formats}
      />
      <TextField
        name="note"
        label={t('weighIns.form.note')}
        placeholder={t('weighIns.form.optional')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
