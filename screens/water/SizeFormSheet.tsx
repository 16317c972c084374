import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import DrinkCircle from '../../components/water/DrinkCircle';
import {
  drinkSizeSchema,
  type DrinkKey,
  type DrinkSize,
} from '../../core/models/drinks';
import LIMITS from '../../core/models/limits';
import { useAppDispatch } from '../../store/hooks';
import { saveSize } from '../../store/water/commands';
import useVolumeField from './useVolumeField';

type Props = {
  drink: DrinkKey;
  /** Without one, the form adds a size. */
  size?: DrinkSize;
  onClose: () => void;
};

export default function SizeFormSheet({
  drink,
  size,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const volume = useVolumeField(LIMITS.drinkMl, size?.volumeMl);
  const volumeInput = useRef<TextInput>(null);
  const form = useSavingForm({
    schema: z.object({
      label: drinkSizeSchema.shape.label,
      volumeMl: volume.schema,
    }),
    initial: { label: size?.label ?? '', volumeMl: volume.initial },
    save: fields => dispatch(saveSize(drink, fields, size)).then(onClose),
  });
  return (
    <FormSheet
      title={size ? t('water.sizes.edit') : t('water.sizes.new')}
      icon={<DrinkCircle drink={drink} />}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="label"
        label={t('water.sizes.name')}
        hint={t('water.sizes.nameHint', { most: LIMITS.sizeLabelLength })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => volumeInput.current?.focus()}
      />
      <TextField
        {...volume.props}
        ref={volumeInput}
        control={form.control}
        name="volumeMl"
        label={t('water.sizes.volume')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
