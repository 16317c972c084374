import type { RecordEntry } from '../../models/entries';
import { createFault, FaultError } from '../../models/faults';
import type { AnyRecord } from '../../models/records';
import { baseOf, type EditReceipt } from './edits';
import { lossFlags, replacedIn } from './losses';
import { mergeItems, mergeRecords } from './merge';
import { newerFlag } from './readable';
import {
  sameContent,
  toItem,
  tombstoneItem,
  toRecord,
  valuesOf,
  type StampedItem,
} from './stampedItem';
import { justAfter, laterStamp, NEVER } from './stamps';

type Maybe = StampedItem | undefined;

/** One record or part around an edit. `unseen` is another device's version, which the edit covered. */
type Sides = { before: Maybe; after: StampedItem; now: Maybe; unseen: Maybe };

/** Thrown where what was edited has changed again, so that the Undo would take more than its edit. */
export class ChangedSince extends FaultError {
  constructor() {
    super(createFault('changedSince'));
  }
}

const shownOf = (item: Maybe): object | null =>
  item && !item.deletedAt ? valuesOf(item) : null;
const showAlike = (a: Maybe, b: Maybe): boolean =>
  sameContent(shownOf(a), shownOf(b));

function shownWithParts(item: Maybe): object | null {
  const values = shownOf(item);
  if (!item || !values) return null;
  const parts = [...item.parts]
    .map(([key, part]) => [key, shownWithParts(part)] as const)
    .filter(([, shown]) => shown);
  return { values, parts: Object.fromEntries(parts) };
}

function earlierOf({ before, after, unseen }: Sides): Maybe {
  if (!unseen || showAlike(unseen, after)) return before;
  return before ? mergeItems(before, unseen) : unseen;
}

/** The earlier values again, stamped to beat the edit that the server may hold and nothing later. */
function writtenOver(now: StampedItem, earlier: Maybe): StampedItem {
  const updatedAt = justAfter(now.updatedAt);
  if (!earlier || earlier.deletedAt)
    return tombstoneItem(now.identity, updatedAt);
  const fields = new Map(earlier.fields);
  now.fields.forEach((field, name) => {
    const value = earlier.fields.get(name)?.value;
    fields.set(
      name,
      sameContent(value, field.value)
        ? field
        : { value, stamp: justAfter(field.stamp) },
    );
  });
  return { ...earlier, updatedAt, fields };
}

/** A field that the app has filled in since is no edit, so it stops no Undo. */
function withGeneratedSince(sides: Sides): Sides {
  const { before, after, now } = sides;
  const added = [...(now?.fields ?? [])].filter(
    ([name, { stamp }]) => stamp === NEVER && !after.fields.has(name),
  );
  if (after.deletedAt) return sides;
  const withAdded = (item: StampedItem): StampedItem =>
    item.deletedAt
      ? item
      : { ...item, fields: new Map([...added, ...item.fields]) };
  return {
    ...sides,
    before: before && withAdded(before),
    after: withAdded(after),
  };
}

function takeBack(
  given: Sides,
  hasLeft: (item: StampedItem) => boolean,
): Maybe {
  const sides = withGeneratedSince(given);
  const { before, after, now, unseen } = sides;
  const wholeItem = !shownOf(before) || !shownOf(after);
  let item = now;
  if (wholeItem || !showAlike(before, after)) {
    // Taking back a whole record would take the parts that it has gained since, too.
    const shown = wholeItem ? shownWithParts : shownOf;
    if (now && sameContent(shown(now), shown(after)))
      item =
        hasLeft(now) || hasLeft(after)
          ? writtenOver(now, earlierOf(sides))
          : earlierOf(sides);
    else if (!showAlike(now, before)) throw new ChangedSince();
  }
  if (wholeItem || !item || item.deletedAt) return item;

  const parts = new Map(now?.parts);
  after.parts.forEach((part, key) => {
    if (part.updatedAt !== after.updatedAt) return;
    const taken = takeBack(
      {
        before: before?.parts.get(key),
        after: part,
        now: parts.get(key),
        unseen: unseen?.parts.get(key),
      },
      hasLeft,
    );
    if (taken) parts.set(key, taken);
    else parts.delete(key);
  });
  const updatedAt = [...parts.values()]
    .map(part => part.updatedAt)
    .reduce(laterStamp, item.updatedAt);
  return { ...item, parts, updatedAt };
}

/**
 * The entry without this device's edit. One that never left is dropped as if it had not been made,
 * so that it covers nothing that another device saved.
 */
export function undoEdit(
  entry: RecordEntry | undefined,
  { before, after }: EditReceipt,
): RecordEntry | undefined {
  if (!entry) return undefined;
  const { type, unsent } = entry;
  const itemOf = (record: AnyRecord | undefined): Maybe =>
    record && toItem(type, record);
  const hasLeft = ({ updatedAt }: StampedItem): boolean =>
    !unsent || (unsent.tried ?? '') >= updatedAt;
  const now = toItem(type, entry.record);
  const item = takeBack(
    {
      before: itemOf(before?.record),
      after: toItem(type, after.record),
      now,
      unseen: itemOf(entry.covered),
    },
    hasLeft,
  );
  if (!item) return undefined;

  const base = baseOf(entry);
  const replaced = hasLeft(now)
    ? replacedIn(entry.record)
    : replacedIn(before?.record, base);
  const record = mergeRecords(type, base, toRecord(type, item, replaced));
  const tried = unsent ? unsent.tried : base?.updatedAt;
  const waits = record !== base || (tried ?? '') > record.updatedAt;
  return {
    type,
    record,
    ...(waits && { unsent: { base, tried } }),
    ...(before && lossFlags(before, record)),
    ...newerFlag(type, record),
  };
}

/** Whether taking back these edits of one record, last first, is allowed and would change it. */
export function canUndo(
  entry: RecordEntry | undefined,
  receipts: EditReceipt[],
): boolean {
  const shownIn = (version: RecordEntry | undefined): object | null =>
    shownWithParts(version && toItem(version.type, version.record));
  try {
    const undone = receipts.reduceRight(undoEdit, entry);
    return !sameContent(shownIn(undone), shownIn(entry));
  } catch (error) {
    if (error instanceof ChangedSince) return false;
    throw error;
  }
}
