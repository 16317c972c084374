import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useSavingForm from '../../components/forms/useSavingForm';
import FormSheet from '../../components/forms/FormSheet';
import TimeField from '../../components/forms/TimeField';
import useFormats from '../../context/useFormats';
import { localTime } from '../../core/data/time/calendar';
import { timeFormSchema } from '../../core/data/meals/mealForms';

type Props = {
  title: string;
  hint: string;
  instant: string;
  onSave: (time: string) => Promise<unknown>;
  onClose: () => void;
  footer?: ReactNode;
};

/** Changes a meal's time or the day's start. */
export default function TimeSheet({
  hint,
  instant,
  onSave,
  ...sheet
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const shown = localTime(Date.parse(instant), formats.zone);
  const form = useSavingForm({
    schema: timeFormSchema,
    initial: { time: shown },
    async save(_, { time }) {
      // An untouched time is not an edit, and may be the second of two that read alike.
      if (time) await onSave(time);
      sheet.onClose();
    },
  });
  return (
    <FormSheet form={form} {...sheet}>
      <TimeField
        name="time"
        label={t('meals.time')}
        hint={hint}
        formats={formats}
      />
    </FormSheet>
  );
}
