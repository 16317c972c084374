import type { EditReceipt } from '../../core/data/sync/edits';
import { addressOf, shardOf, type Shards } from '../../core/data/sync/shards';
import { canUndo } from '../../core/data/sync/undo';
import type { Entry, RecordEntry } from '../../core/models/entries';

const isSameRecord = (a: Entry, b: Entry): boolean =>
  a.type === b.type && a.record.id === b.record.id;

/** Whether `undoEdits` would still take back each record's edits. A shard that is not loaded is trusted. */
export default function isUndoable(
  shards: Shards,
  receipts: EditReceipt[],
): boolean {
  return receipts.every(({ after }) => {
    const shard = shards[shardOf(addressOf(after))];
    if (!shard) return true;
    return canUndo(
      shard.find((entry): entry is RecordEntry => isSameRecord(entry, after)),
      receipts.filter(receipt => isSameRecord(receipt.after, after)),
    );
  });
}
