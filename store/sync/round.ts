import {
  ServerRefusal,
  ServerUnreachable,
  StorageFailure,
} from '../../core/models/errors';
import { openStorage } from '../records/storage';
import { selectWaiting } from './selectors';
import { connect, followStanding } from '../account/connection';
import { recordsReceived } from './slice';
import type { Command } from '../types';
import { startTurn, type Paces } from './pace';
import pull, { type Link } from './pull';
import { pushFeedback, pushRecords } from './push';
import { pushUnknown } from './unknownTypes';

export function openLink(paces: Paces): Command<Link> {
  return (dispatch, _, { clock }) => ({
    storage: dispatch(openStorage()),
    call: dispatch(connect()),
    clock,
    paces,
  });
}

/** A full device can still hand over what it holds, and so can one whose later page was too slow. */
function allowsPush(pullError: unknown): boolean {
  if (pullError instanceof ServerUnreachable)
    return pullError.retryAfterMs === 0;
  return pullError instanceof StorageFailure;
}

/**
 * Pulls for a turn, then pushes for one, and resolves to whether either has more to do. Nothing is
 * sent before the server has answered: the pull brings its time, and settles conflicts.
 */
export function syncRecords(paces: Paces): Command<Promise<boolean>> {
  return async (dispatch, _, { clock }) => {
    const link = dispatch(openLink(paces));
    let serverNowMs: number | undefined;
    const push = async (): Promise<boolean> =>
      serverNowMs !== undefined &&
      pushRecords(link, serverNowMs, startTurn(clock));
    const moreToPull = await pull(
      link,
      {
        serverTime: ms => {
          serverNowMs = ms;
        },
        received: count => dispatch(recordsReceived(count)),
        account: standing => dispatch(followStanding(standing)),
      },
      startTurn(clock),
    ).catch(async (error: unknown) => {
      if (allowsPush(error)) await push();
      throw error;
    });
    if ((await push()) || moreToPull) return true;
    await pushUnknown(link.storage, link.call);
    return false;
  };
}

/** Feedback has a rate limit of its own, so meeting it holds no record back: it goes in a later round. */
export function syncFeedback(paces: Paces): Command<Promise<number>> {
  return async (dispatch, getState) => {
    try {
      await pushFeedback(dispatch(openLink(paces)), selectWaiting(getState()));
      return 0;
    } catch (error) {
      if (error instanceof ServerRefusal && error.status === 429)
        return error.retryAfterMs;
      throw error;
    }
  };
}
