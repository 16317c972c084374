import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormSheet from '../../components/forms/FormSheet';
import TimeField from '../../components/forms/TimeField';
import useSavingForm from '../../components/forms/useSavingForm';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import { timeFormSchema } from '../../core/data/meals/mealForms';
import { localTime } from '../../core/data/time/calendar';
import { useAppDispatch } from '../../store/hooks';
import { correctStart, takeStartBack } from '../../store/meals/commands';

type Props = { date: string; startedAt?: string; onClose: () => void };

const USUAL_START = '08:00';

/** Corrects the start of an hour-based day, or gives one to an earlier day. */
export default function StartSheet({
  date,
  startedAt,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const formats = useFormats();
  const form = useSavingForm({
    schema: timeFormSchema,
    initial: {
      time: startedAt
        ? localTime(Date.parse(startedAt), formats.zone)
        : USUAL_START,
    },
    async save({ time }, changes) {
      // An untouched time is not an edit, and may be the second of two that read alike.
      if (changes.time ?? !startedAt) await dispatch(correctStart(date, time));
      onClose();
    },
  });
  const takeBack = async (): Promise<void> => {
    onClose();
    offerUndo(t('meals.start.takenBack'), await dispatch(takeStartBack(date)));
  };
  return (
    <FormSheet
      title={t('meals.day.start')}
      form={form}
      onClose={onClose}
      footer={
        startedAt && (
          <Button
            kind="dangerLink"
            label={t('meals.start.takeBack')}
            onPress={takeBack}
          />
        )
      }
    >
      <TimeField
        name="time"
        label={t('meals.time')}
        hint={t('meals.day.startHint')}
        formats={formats}
      />
    </FormSheet>
  );
}
