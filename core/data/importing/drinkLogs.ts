import { isValue } from './cells';
import { hasRole, mentionsNotes, readWeightMetric } from './headers';
import type { Section } from './sections';
import { fold, isBlank } from './text';
import { DRINKS, VOLUMES } from './vocabulary';

const ROWS_SAMPLED = 50;

function isAboutDrink(cell: string): boolean {
  const words = fold(cell).replace(/^[\d.,\s]*(fl\W*)?/, '');
  return DRINKS.includes(words) || VOLUMES.includes(words);
}

/** Nothing names a weight, and most rows name a drink or a volume. */
export function holdsDrinks({ names, rows }: Section): boolean {
  const sample = rows.slice(0, ROWS_SAMPLED).map(({ cells }) => cells);
  if ([names, ...sample].some(cells => cells.some(readWeightMetric)))
    return false;
  const drinkAt = names.findIndex(name => hasRole(name, 'drink'));
  const noteAt = names.findIndex(mentionsNotes);
  const drinks = sample.filter(cells => {
    const drink = cells[drinkAt] ?? '';
    return (
      cells.some((cell, at) => at !== noteAt && isAboutDrink(cell)) ||
      !(isBlank(drink) || isValue(drink))
    );
  });
  return drinks.length > sample.length / 2;
}
