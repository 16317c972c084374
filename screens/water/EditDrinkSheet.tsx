import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../../components/Button';
import Field from '../../components/forms/Field';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import PickerField from '../../components/forms/PickerField';
import TimeField from '../../components/forms/TimeField';
import DrinkChoice from '../../components/water/DrinkChoice';
import { dayWords } from '../../components/water/waterWords';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import { localTime } from '../../core/data/time/calendar';
import { drinkLogSchema, type DrinkLog } from '../../core/models/drinks';
import { clockTimeSchema, dateSchema } from '../../core/models/fields';
import LIMITS from '../../core/models/limits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import moveDrink from '../../store/water/moving';
import { editDrink } from '../../store/water/commands';
import useVolumeField from './useVolumeField';

type Props = { log: DrinkLog; onDelete: () => void; onClose: () => void };

/** Edits a logged drink's amount, day, time or kind. */
export default function EditDrinkSheet({
  log,
  onDelete,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const offerUndo = useUndoToast();
  const today = useAppSelector(selectToday);
  const amount = useVolumeField(LIMITS.drinkMl, log.volumeMl);
  const time = localTime(Date.parse(log.at), formats.zone);
  const form = useSavingForm({
    schema: z.object({
      volumeMl: amount.schema,
      date: dateSchema,
      time: clockTimeSchema,
      iconId: drinkLogSchema.shape.iconId,
    }),
    initial: {
      volumeMl: amount.initial,
      date: log.date,
      time,
      iconId: log.iconId,
    },
    async save(_, { date, ...changes }) {
      if (date)
        offerUndo(
          t('water.log.moved', { day: dayWords(date, today, formats, t) }),
          await dispatch(moveDrink(log, date, changes)),
        );
      else await dispatch(editDrink(log, changes));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('water.log.edit')}
      form={form}
      footer={
        <Button
          kind="dangerLink"
          label={t('water.log.delete')}
          onPress={onDelete}
        />
      }
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="iconId"
        render={({ field: { value, onChange } }) => (
          <Field label={t('water.drink')}>
            <DrinkChoice value={value} onChange={onChange} />
          </Field>
        )}
      />
      <TextField
        {...amount.props}
        control={form.control}
        name="volumeMl"
        label={t('water.log.amount')}
        onSubmitEditing={form.submit}
      />
      <Controller
        control={form.control}
        name="date"
        render={({ field: { value, onChange }, fieldState }) => (
          <PickerField
            mode="date"
            label={t('water.log.day')}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
            maxDate={log.date > today ? log.date : today}
            formats={formats}
          />
        )}
      />
      <TimeField name="time" label={t('water.log.time')} formats={formats} />
    </FormSheet>
  );
}
