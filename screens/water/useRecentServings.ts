import type { Serving } from '../../core/data/water/drinkLog';
import { useAppSelector, useLoad } from '../../store/hooks';
import { selectRecentServings } from '../../store/water/selectors';
import { loadRecentDrinks } from '../../store/water/loading';

/** The last few drink-and-size pairs, newest first. */
export default function useRecentServings(): Serving[] {
  useLoad(loadRecentDrinks, '');
  return useAppSelector(selectRecentServings);
}
