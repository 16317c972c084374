import { inSlices } from '../../core/data/lists';
import type { EditReceipt } from '../../core/data/sync/edits';
import { faultError, faultOf, type Fault } from '../../core/models/faults';
import { selectAccountKey } from '../account/selectors';
import { syncRequested } from '../events';
import { undoEdits } from '../records/commands';
import type { Command } from '../types';

export type Receipt = {
  /** The records that were written. */
  edits: EditReceipt[];
  /** Records left alone, because they no longer held what was expected. */
  changedMeanwhile: number;
  /** Why the work stopped early. */
  failure?: Fault;
};

const ENTRIES_PER_SAVE = 300;

/**
 * Saves a few months at a time, and stops at the first failure, which it returns. The sync is woken
 * at the end, since it would take every other turn at the storage.
 */
export function saveInSlices<Item>(
  items: Item[],
  save: (slice: Item[]) => Command,
  onProgress: (done: number) => void,
): Command<Promise<Fault | undefined>> {
  return async (dispatch, getState, { clock }) => {
    const account = selectAccountKey(getState());
    let done = 0;
    try {
      for (const slice of inSlices(items, ENTRIES_PER_SAVE)) {
        if (selectAccountKey(getState()) !== account)
          throw faultError('signedOut');
        await dispatch(save(slice));
        done += slice.length;
        onProgress(done);
        await clock.yieldToScreen();
      }
      return undefined;
    } catch (error) {
      return faultOf(error);
    } finally {
      dispatch(syncRequested());
    }
  };
}

export function undoImport(
  edits: EditReceipt[],
  onProgress: (done: number) => void,
): Command<Promise<Receipt>> {
  return async dispatch => {
    const kept = new Set<EditReceipt>();
    const save = (slice: EditReceipt[]): Command =>
      undoEdits(slice, edit => kept.add(edit));
    const failure = await dispatch(saveInSlices(edits, save, onProgress));
    return {
      edits: edits.filter(edit => !kept.has(edit)),
      changedMeanwhile: kept.size,
      failure,
    };
  };
}
