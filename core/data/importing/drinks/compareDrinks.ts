import type { DrinkLog } from '../../../models/drinks';
import { importedId, moveOf, moveThatMade } from '../../water/drinkIds';
import { forEachSliced, type Sliced } from '../slices';
import type { FileDrink } from './readDrinks';

export type NewDrink = FileDrink & { id: string };

const MINUTE_LETTERS = '2026-03-02T07:00'.length;

function keyOf(drink: FileDrink | DrinkLog, timed: boolean): string {
  const when = timed ? drink.at.slice(0, MINUTE_LETTERS) : drink.date;
  return `${when} ${drink.iconId} ${Math.round(drink.volumeMl)}`;
}

/**
 * The file's drinks that the log lacks. Each logged drink answers for one row at most, so two equal
 * rows both count: for one that equals it, or else for the one from which it was imported.
 */
export function* findNewDrinks(
  drinks: readonly FileDrink[],
  logs: readonly DrinkLog[],
): Sliced<NewDrink[]> {
  const byKey = new Map<string, string[]>();
  /** By the id of a logged drink, or by the move that made it. */
  const holders = new Map<string, string>();
  yield* forEachSliced(logs, log => {
    for (const key of [keyOf(log, true), keyOf(log, false)]) {
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key)?.push(log.id);
    }
    holders.set(moveThatMade(log.id) ?? log.id, log.id);
  });

  const used = new Set<string>();
  const unmatched: FileDrink[] = [];
  for (const timed of [true, false])
    yield* forEachSliced(drinks, drink => {
      if (Boolean(drink.written.time) !== timed) return;
      const equals = byKey.get(keyOf(drink, timed)) ?? [];
      let id = equals.pop();
      while (id && used.has(id)) id = equals.pop();
      if (id) used.add(id);
      else unmatched.push(drink);
    });

  const fresh: NewDrink[] = [];
  const repeats = new Map<string, number>();
  yield* forEachSliced(unmatched, drink => {
    const first = importedId(drink.written, drink, 0);
    for (let repeat = repeats.get(first) ?? 0; ; repeat += 1) {
      const id = importedId(drink.written, drink, repeat);
      const holder =
        holders.get(id) ?? holders.get(moveOf({ id, date: drink.date }));
      repeats.set(first, repeat + 1);
      if (!holder) fresh.push({ ...drink, id });
      if (!holder || !used.has(holder)) return;
    }
  });
  return fresh;
}
