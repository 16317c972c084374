import type { ReactNode } from 'react';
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
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const { date } = opened;
  if ('startedAt' in opened)
    return (
      <TimeSheet
        title="Start of the day"
        hint="Meals that you have not marked or moved follow it."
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
      `${meal.label} deleted`,
      await dispatch(deleteExtraMeal(address)),
    );
  };
  return (
    <TimeSheet
      title={meal.label}
      hint="This changes today only."
      instant={meal.time}
      onSave={time => dispatch(moveMeal(address, time))}
      onClose={onClose}
      footer={
        meal.source === 'extra' && (
          <Button kind="dangerLink" label="Delete meal" onPress={remove} />
        )
      }
    />
  );
}
