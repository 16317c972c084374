import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormSheet from '../../components/forms/FormSheet';
import useSavingForm from '../../components/forms/useSavingForm';
import useUndoToast from '../../context/useUndoToast';
import { weightSchema, weightText } from '../../core/data/weighIns/weighInForm';
import errorText from '../../utils/errorText';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { setGoalWeight } from '../../store/weighIns/commands';
import useWeightNotation from './useWeightNotation';
import WeightField from './WeightField';

type Props = { latestKg: number; onClose: () => void };

export default function WeightGoalSheet({
  latestKg,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const notation = useWeightNotation();
  const standingKg = useAppSelector(selectSettings).goalWeightKg;
  const [goalWeightKg] = useState(standingKg);
  const form = useSavingForm({
    schema: z.object({
      goal: weightSchema(notation, goalWeightKg ?? undefined),
    }),
    initial: { goal: weightText(goalWeightKg ?? latestKg, notation) },
    async save({ goal }, changes) {
      // A first goal may be accepted as it was filled in, unless another device has set one since.
      if (changes.goal || !(goalWeightKg ?? standingKg))
        await dispatch(setGoalWeight(goal));
      onClose();
    },
  });

  const remove = async (): Promise<void> => {
    const receipts = await dispatch(setGoalWeight(null));
    onClose();
    offerUndo(t('weighIns.goal.removed'), receipts);
  };

  return (
    <FormSheet
      title={t('weighIns.goal.title')}
      form={form}
      footer={
        Boolean(goalWeightKg) && (
          <Button
            kind="dangerLink"
            label={t('weighIns.goal.remove')}
            onPress={() =>
              remove().catch(error =>
                form.setError('root', { message: errorText(error) }),
              )
            }
          />
        )
      }
      onClose={onClose}
    >
      <WeightField
        control={form.control}
        name="goal"
        label={t('weighIns.goal.field')}
        hint={t('weighIns.goal.hint')}
        notation={notation}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
