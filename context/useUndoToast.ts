import { showToast } from '../components/toast';
import type { EditReceipt } from '../core/data/sync/edits';
import { useAppDispatch } from '../store/hooks';
import { undoEdits } from '../store/records/commands';

/** Confirms what an undoable command saved, with an Undo if it changed anything. */
export default function useUndoToast(): (
  message: string,
  receipts: EditReceipt[],
) => void {
  const dispatch = useAppDispatch();
  return (message, receipts) =>
    showToast(
      message,
      receipts.length > 0 ? () => dispatch(undoEdits(receipts)) : undefined,
    );
}
