import { isValue } from './cells';
import { hasRole, namesVolume, readWeightMetric } from './headers';
import type { Section } from './sections';
import { fold, isBlank } from './text';
import { DRINKS } from './vocabulary';

const ROWS_SAMPLED = 50;

function isAboutDrink(cell: string): boolean {
  return DRINKS.includes(fold(cell)) || namesVolume(cell);
}

/** Nothing names a weight, and most rows name a drink or a volume. */
export function holdsDrinks({ names, rows }: Section): boolean {
  const sample = rows.slice(0, ROWS_SAMPLED).map(({ cells }) => cells);
  if ([names, ...sample].some(cells => cells.some(readWeightMetric)))
    return false;
  const drinkAt = names.findIndex(name => hasRole(name, 'drink'));
  const drinks = sample.filter(cells => {
    const drink = cells[drinkAt] ?? '';
    return cells.some(isAboutDrink) || !(isBlank(drink) || isValue(drink));
  });
  return drinks.length > sample.length / 2;
}
