import type { DrinkLog } from '../../models/drinks';
import { byText } from '../lists';
import type { Edit } from '../sync/edits';
import { toItem } from '../sync/stampedItem';
import { justAfter, laterStamp, toStamp } from '../sync/stamps';
import { instantOf, localTime } from '../time/calendar';
import { moveCount } from './drinkIds';

type Field = 'iconId' | 'volumeMl' | 'at';

const stampOf = (log: DrinkLog, field: Field): string =>
  toItem('drinkLog', log).fields.get(field)?.stamp ?? log.updatedAt;

/** A move copies every field, and that is no edit of it. */
function wasEdited(log: DrinkLog, field: Field): boolean {
  const { fields } = toItem('drinkLog', log);
  return (
    moveCount(log.id) === 0 ||
    [...fields.values()].some(({ stamp }) => stamp < stampOf(log, field))
  );
}

/** The record that has the latest edit of a field, if that is not the one that stays. */
function editedLater(
  kept: DrinkLog,
  spares: DrinkLog[],
  field: Field,
): DrinkLog | undefined {
  return spares
    .filter(spare => wasEdited(spare, field))
    .filter(spare => stampOf(spare, field) > stampOf(kept, field))
    .sort(byText(spare => stampOf(spare, field)))
    .at(-1);
}

/**
 * Makes one drink of the records that its moves left standing. The one that was moved most often
 * stays, on the earliest day among equals, and takes over what was edited in the others since.
 */
export default function joinMoved(
  records: DrinkLog[],
  { now, zone }: { now: number; zone: string },
): Edit[] {
  const [kept, ...spares] = [...records]
    .sort(byText(({ date }) => date))
    .sort((a, b) => moveCount(b.id) - moveCount(a.id));
  if (!kept || spares.length === 0) return [];
  const kind = editedLater(kept, spares, 'iconId');
  const amount = editedLater(kept, spares, 'volumeMl');
  const timed = editedLater(kept, spares, 'at');
  const at =
    timed && instantOf(kept.date, localTime(Date.parse(timed.at), zone), zone);
  const changes = {
    ...(kind && { iconId: kind.iconId }),
    ...(amount && { volumeMl: amount.volumeMl }),
    ...(at !== undefined && at <= now && { at: toStamp(at) }),
  };
  const latest = records.map(({ updatedAt }) => updatedAt).reduce(laterStamp);
  // Each edit beats only what it has seen. The one that stays is written even with no change, so
  // that an Undo of the move which is still on its way cannot take the last record.
  return [
    {
      type: 'drinkLog',
      id: kept.id,
      date: kept.date,
      madeAt: justAfter(latest),
      change: current => current && changes,
    },
    ...spares.map(({ id, date, updatedAt }): Edit => ({
      type: 'drinkLog',
      id,
      date,
      madeAt: updatedAt,
      change: () => null,
    })),
  ];
}
