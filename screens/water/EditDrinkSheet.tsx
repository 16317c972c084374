import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import Button from '../../components/Button';
import Field from '../../components/forms/Field';
import PickerField from '../../components/forms/PickerField';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import Notice from '../../components/Notice';
import DrinkChoice from '../../components/water/DrinkChoice';
import useFormats from '../../context/useFormats';
import { localTime } from '../../core/data/time/calendar';
import { drinkLogSchema, type DrinkLog } from '../../core/models/drinks';
import { clockTimeSchema } from '../../core/models/fields';
import LIMITS from '../../core/models/limits';
import { useAppDispatch } from '../../store/hooks';
import { editDrink } from '../../store/water/commands';
import Sheet from '../../components/Sheet';
import useVolumeField from './useVolumeField';

type Props = { log: DrinkLog; onDelete: () => void; onClose: () => void };

/** Edits a logged drink's amount, time or kind. */
export default function EditDrinkSheet({
  log,
  onDelete,
  onClose,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const amount = useVolumeField(LIMITS.drinkMl, log.volumeMl);
  const [loggedAt] = useState(localTime(Date.parse(log.at), formats.zone));
  const form = useSavingForm({
    schema: z.object({
      volumeMl: amount.schema,
      time: clockTimeSchema,
      iconId: drinkLogSchema.shape.iconId,
    }),
    initial: { volumeMl: amount.initial, time: loggedAt, iconId: log.iconId },
    save: ({ volumeMl, time, iconId }) =>
      dispatch(
        editDrink(log, {
          ...(volumeMl !== log.volumeMl && { volumeMl }),
          ...(time !== loggedAt && { time }),
          ...(iconId !== log.iconId && { iconId }),
        }),
      ).then(onClose),
  });

  return (
    <Sheet title="Edit drink" dirty={form.formState.isDirty} onClose={onClose}>
      <Controller
        control={form.control}
        name="iconId"
        render={({ field: { value, onChange } }) => (
          <Field label="Drink">
            <DrinkChoice value={value} onChange={onChange} />
          </Field>
        )}
      />
      <TextField
        {...amount.props}
        control={form.control}
        name="volumeMl"
        label="Amount"
        onSubmitEditing={form.submit}
      />
      <Controller
        control={form.control}
        name="time"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PickerField
            mode="time"
            label="Time"
            hint={formats.longDate(log.date)}
            error={error?.message}
            value={value}
            onChange={onChange}
            formats={formats}
          />
        )}
      />
      <Notice tone="error" message={form.problem} />
      <Button label="Save" busy={form.busy} onPress={form.submit} />
      <Button kind="dangerLink" label="Delete drink" onPress={onDelete} />
    </Sheet>
  );
}
