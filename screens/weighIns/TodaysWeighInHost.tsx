import type { ReactNode } from 'react';
import { selectToday } from '../../store/device/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { todaysFormClosed } from '../../store/weighIns/slice';
import WeighInSheet from './WeighInSheet';

/** The form for today's weight, over whichever screen is open. */
export default function TodaysWeighInHost(): ReactNode {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const open = useAppSelector(({ weighIns }) => weighIns.todaysFormOpen);
  if (!open) return null;
  return (
    <WeighInSheet date={today} onClose={() => dispatch(todaysFormClosed())} />
  );
}
