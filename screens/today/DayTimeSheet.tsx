import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import useUndoToast from '../../context/useUndoToast';
import type { DayMeal } from '../../core/models/meals';
import { useAppDispatch } from '../../store/hooks';
import {
  correctStart,
  deleteExtraMeal,
  moveMeal,
} from '../../store/meals/commands';
import TimeSheet from './TimeSheet';

/** A day's start or one of its meals, as it was when its form opened. */
export type DayTime = { date: string } & (
  { startedAt: string } | { meal: DayMeal }
);

type Props = { opened: DayTime; onClose: () => void };

export default function DayTimeSheet({ opened, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const { date } = opened;
  if ('startedAt' in opened)
    return (
      <TimeSheet
        title={t('meals.day.start')}
        hint={t('meals.day.startHint')}
        instant={opened.startedAt}
        onSave={time => dispatch(correctStart(date, time))}
        onClose={onClose}
      />
    );

  const { meal } = opened;
  const address = { date, mealId: meal.id };
  const remove = async (): Promise<void> => {
    onClose();
    offerUndo(
      t('meals.day.mealDeleted', { meal: meal.label }),
      await dispatch(deleteExtraMeal(address)),
    );
  };
  return (
    <TimeSheet
      title={meal.label}
      hint={t('meals.day.todayOnly')}
      instant={meal.time}
      onSave={time => dispatch(moveMeal(address, time))}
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
    />
  );
}
