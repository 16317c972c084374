import { showToast } from '../components/toast';
import type { EditReceipt } from '../core/data/sync/edits';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { undoEdits } from '../store/records/commands';
import isUndoable from '../store/records/undoable';

/** Confirms what an undoable command saved, with an Undo that goes once its entry changes again. */
export default function useUndoToast(): (
  message: string,
  receipts: EditReceipt[],
) => void {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  return (message, receipts) => {
    let checked = store.getState().records.shards;
    const watch = (onStale: () => void): (() => void) =>
      store.subscribe(() => {
        const { shards } = store.getState().records;
        if (shards !== checked && !isUndoable(shards, receipts)) onStale();
        checked = shards;
      });
    const run = (): Promise<void> => dispatch(undoEdits(receipts));
    showToast(message, receipts.length > 0 ? { run, watch } : undefined);
  };
}
