import { applyEdit, type Edit } from '../../core/data/sync/edits';
import { discard, retry } from '../../core/data/sync/reconcile';
import type { Address } from '../../core/data/sync/shards';
import type { FeedbackEntry, RecordEntry } from '../../core/models/entries';
import type { Feedback } from '../../core/models/feedback';
import { syncRequested } from '../events';
import { openStorage } from './storage';
import type { Command } from '../types';

/**
 * Saves edits on the device and queues them for the server. It rejects if they were not saved.
 * Edits within one shard are saved together or not at all.
 */
export function editRecords(edits: Edit[]): Command {
  return async (dispatch, getState, { clock }) => {
    const now = clock.now() + (getState().sync.progress?.clockOffsetMs ?? 0);
    await dispatch(openStorage()).update(
      edits.map(edit => ({
        address: edit,
        apply: (entry?: RecordEntry) => applyEdit(entry, edit, now),
      })),
    );
    dispatch(syncRequested());
  };
}

export function queueFeedback({
  category,
  message,
}: Pick<Feedback, 'category' | 'message'>): Command {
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

/** Forgets the values of this device that lost on these dates. Editing a date forgets its value too. */
export function dismissLostWeighIns(dates: string[]): Command {
  return async dispatch =>
    dispatch(openStorage()).update(
      dates.map(id => ({
        address: { type: 'weighIn', id },
        apply: (entry?: RecordEntry) =>
          entry?.lost ? { ...entry, lost: undefined } : entry,
      })),
    );
}
