import type { Serving } from '../../core/data/water/drinkLog';
import { useAppSelector, useLoad } from '../../store/hooks';
import { selectRecentServings } from '../../store/selectors/water';
import { loadRecentDrinks } from '../../store/waterDigests';

/** The last few drink-and-size pairs, newest first. */
export default function useRecentServings(): Serving[] {
  useLoad(loadRecentDrinks, '');
  return useAppSelector(selectRecentServings);
}
