import { sameContent } from '../../core/data/sync/stampedItem';
import type { Entry } from '../../core/models/entries';

const slotOf = ({ type, record }: Entry): string => `${type}/${record.id}`;

/**
 * A shard as it was just read, made of the known objects wherever they say the same. A sync reads
 * and rewrites a shard several times, and selectors and screens go by what is a new object.
 */
export default function keepUnchanged(
  known: Entry[] | undefined,
  read: Entry[],
): Entry[] {
  if (!known) return read;
  const slots = new Map(known.map(entry => [slotOf(entry), entry]));
  const entries = read.map(entry => {
    const before = slots.get(slotOf(entry));
    if (!before || !sameContent(before.record, entry.record)) return entry;
    const kept = { ...entry, record: before.record } as Entry;
    return sameContent(before, kept) ? before : kept;
  });
  const same =
    entries.length === known.length &&
    entries.every((entry, index) => entry === known[index]);
  return same ? known : entries;
}
