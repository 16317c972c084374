import type { ReactNode } from 'react';
import type { DayMeal } from '../../core/models/meals';
import AddMealSheet from './AddMealSheet';
import MealSheet from './MealSheet';
import StartSheet from './StartSheet';

/** What a form is about, as it was when the form opened. */
export type OpenSheet =
  | { kind: 'add'; earlierDay?: string }
  | { kind: 'start'; date: string; startedAt?: string }
  | { kind: 'meal'; date: string; meal: DayMeal };

type Props = { opened: OpenSheet; onClose: () => void };

export default function DaySheet({ opened, onClose }: Props): ReactNode {
  if (opened.kind === 'add')
    return <AddMealSheet {...opened} onClose={onClose} />;
  if (opened.kind === 'start')
    return <StartSheet {...opened} onClose={onClose} />;
  return <MealSheet {...opened} onClose={onClose} />;
}
