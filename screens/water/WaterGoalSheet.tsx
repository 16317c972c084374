import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import Segments from '../../components/Segments';
import ThemedText from '../../components/ThemedText';
import LIMITS from '../../core/models/limits';
import type { VolumeUnit } from '../../core/models/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { setWaterGoal } from '../../store/water/commands';
import useVolumeField from './useVolumeField';

type Props = { onClose: () => void };

const COMMON_GOALS: Record<VolumeUnit, string[]> = {
  ml: ['1500', '2000', '2500', '3000'],
  oz: ['48', '64', '80', '96'],
};

export default function WaterGoalSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { waterGoalMl } = useAppSelector(selectSettings);
  const goal = useVolumeField(LIMITS.waterGoalMl, waterGoalMl);
  const form = useSavingForm({
    schema: z.object({ goalMl: goal.schema }),
    initial: { goalMl: goal.initial },
    save: async (_, { goalMl }) => {
      if (goalMl) await dispatch(setWaterGoal(goalMl));
      onClose();
    },
  });
  const typed = useWatch({ control: form.control, name: 'goalMl' });

  return (
    <FormSheet title={t('water.goal.title')} form={form} onClose={onClose}>
      <Segments
        name={t('water.goal.common')}
        options={COMMON_GOALS[goal.props.unit].map(value => ({
          value,
          label: `${value} ${goal.props.unit}`,
        }))}
        value={typed}
        onChange={value =>
          form.setValue('goalMl', value, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <TextField
        {...goal.props}
        control={form.control}
        name="goalMl"
        label={t('water.goal.label')}
        onSubmitEditing={form.submit}
      />
      <ThemedText variant="muted">{t('water.goal.hint')}</ThemedText>
    </FormSheet>
  );
}
