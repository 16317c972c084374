import {
  applyEdit,
  type Edit,
  type EditReceipt,
} from '../../core/data/sync/edits';
import { discard, retry } from '../../core/data/sync/reconcile';
import { addressOf, type Address } from '../../core/data/sync/shards';
import { ChangedSince, undoEdit } from '../../core/data/sync/undo';
import type { FeedbackEntry, RecordEntry } from '../../core/models/entries';
import { faultError } from '../../core/models/faults';
import type { Feedback } from '../../core/models/feedback';
import { isLive } from '../../core/models/fields';
import { rulesOf } from '../../core/models/records';
import { checkClock } from '../device/wrongClock';
import { syncRequested } from '../events';
import { selectAwaitsDay } from '../sync/selectors';
import { openStorage } from './storage';
import type { Command } from '../types';

/**
 * Saves edits on the device, where the next sync finds them. It rejects if they were not saved.
 * Edits within one shard are saved together or not at all.
 */
export function saveEdits(
  edits: Edit[],
  onEdit?: (receipt: EditReceipt) => void,
): Command {
  return async (dispatch, getState, { clock }) => {
    const now = clock.now() + (getState().sync.progress?.clockOffsetMs ?? 0);
    await dispatch(openStorage()).update(
      edits.map(edit => ({
        address: edit,
        apply: (entry?: RecordEntry) => {
          // The day may have a record that the person has not been shown.
          if (
            !entry &&
            rulesOf(edit.type).idIsDate &&
            selectAwaitsDay(getState(), edit.id)
          )
            throw faultError('dayOnItsWay');
          const receipt = applyEdit(entry, edit, now);
          if (!receipt) return entry;
          if (
            isLive(receipt.after.record) &&
            'dateLetters' in rulesOf(edit.type).shard
          )
            dispatch(checkClock());
          onEdit?.(receipt);
          return receipt.after;
        },
      })),
    );
  };
}

/** Saves edits, and has them sent at once. */
export function editRecords(
  edits: Edit[],
  onEdit?: (receipt: EditReceipt) => void,
): Command {
  return async dispatch => {
    await dispatch(saveEdits(edits, onEdit));
    dispatch(syncRequested());
  };
}

/** A command that resolves to what `undoEdits` takes: nothing, if it changed nothing. */
export type UndoableCommand = Command<Promise<EditReceipt[]>>;

export function editUndoably(edits: Edit[]): UndoableCommand {
  return async dispatch => {
    const receipts: EditReceipt[] = [];
    await dispatch(editRecords(edits, receipt => receipts.push(receipt)));
    return receipts;
  };
}

/**
 * Takes back this device's edits and nothing else, last first. Where one's record has changed
 * since, it rejects and takes back none, or with `onKept` passes that one over.
 */
export function undoEdits(
  receipts: EditReceipt[],
  onKept?: (receipt: EditReceipt) => void,
): Command {
  return async dispatch => {
    await dispatch(openStorage()).update(
      [...receipts].reverse().map(receipt => ({
        address: addressOf(receipt.after),
        apply: (entry?: RecordEntry) => {
          try {
            return undoEdit(entry, receipt);
          } catch (error) {
            if (!(onKept && error instanceof ChangedSince)) throw error;
            onKept(receipt);
            return entry;
          }
        },
      })),
    );
    dispatch(syncRequested());
  };
}

/** Resolves to the feedback's id. */
export function queueFeedback({
  category,
  message,
}: Pick<Feedback, 'category' | 'message'>): Command<Promise<string>> {
  return async (dispatch, _, { newId, appVersion }) => {
    const entry: FeedbackEntry = {
      type: 'feedback',
      record: { id: newId(), category, message, appVersion },
      unsent: {},
    };
    await dispatch(openStorage()).update([
      {
        address: { type: 'feedback', id: entry.record.id },
        apply: () => entry,
      },
    ]);
    dispatch(syncRequested());
    return entry.record.id;
  };
}

export function retryFailed(addresses: Address[]): Command {
  return async dispatch => {
    await dispatch(openStorage()).update(
      addresses.map(address => ({ address, apply: retry })),
    );
    dispatch(syncRequested());
  };
}

export function discardFailed(addresses: Address[]): Command {
  return async dispatch =>
    dispatch(openStorage()).update(
      addresses.map(address => ({ address, apply: discard })),
    );
}

/** Forgets the values of this device that lost in these records. Editing a record forgets its value too. */
export function dismissLosses(addresses: Address[]): Command {
  return async dispatch =>
    dispatch(openStorage()).update(
      addresses.map(address => ({
        address,
        apply: (entry?: RecordEntry) =>
          entry?.lost ? { ...entry, lost: undefined } : entry,
      })),
    );
}
