import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../../components/Button';
import Field from '../../components/forms/Field';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import TimeField from '../../components/forms/TimeField';
import DrinkChoice from '../../components/water/DrinkChoice';
import useFormats from '../../context/useFormats';
import { localTime } from '../../core/data/time/calendar';
import { drinkLogSchema, type DrinkLog } from '../../core/models/drinks';
import { clockTimeSchema } from '../../core/models/fields';
import LIMITS from '../../core/models/limits';
import { useAppDispatch } from '../../store/hooks';
import { editDrink } from '../../store/water/commands';
import useVolumeField from './useVolumeField';

type Props = { log: DrinkLog; onDelete: () => void; onClose: () => void };

/** Edits a logged drink's amount, time or kind. */
export default function EditDrinkSheet({
  log,
  onDelete,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const amount = useVolumeField(LIMITS.drinkMl, log.volumeMl);
  const time = localTime(Date.parse(log.at), formats.zone);
  const form = useSavingForm({
    schema: z.object({
      volumeMl: amount.schema,
      time: clockTimeSchema,
      iconId: drinkLogSchema.shape.iconId,
    }),
    initial: { volumeMl: amount.initial, time, iconId: log.iconId },
    save: (_, changes) => dispatch(editDrink(log, changes)).then(onClose),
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
      <TimeField
        name="time"
        label={t('water.log.time')}
        hint={formats.longDate(log.date)}
        formats={formats}
      />
    </FormSheet>
  );
}
