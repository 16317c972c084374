import { findClockError, isLeap } from '../../core/data/time/wrongClock';
import { changeSession } from '../account/session';
import type { Command, RootState } from '../types';
import { ticked } from './slice';
import { readTime } from './saga';
import { faultError } from '../../core/models/faults';

export function selectClockError(
  { device, session, sync: { progress } }: RootState,
  nowMs: number = device.now,
): ReturnType<typeof findClockError> {
  if (progress?.clockMeasuredAtMs === undefined) return undefined;
  return findClockError(nowMs, {
    measured: {
      atMs: progress.clockMeasuredAtMs,
      offsetMs: progress.clockOffsetMs,
    },
    vouched: session.stored?.clockVouched,
    leapedToMs: isLeap(device.now, nowMs) ? nowMs : device.leapedToMs,
  });
}

/** Throws rather than let a wrong clock date what is saved. */
export function checkClock(): Command<void> {
  return (dispatch, getState, { clock }) => {
    const error = selectClockError(getState(), clock.now());
    if (!error) return;
    // The notice must not wait for the next minute.
    dispatch(ticked(readTime(clock)));
    throw faultError('clockLooksWrong');
  };
}

/** The way on when the server's clock is the wrong one. It holds until either clock moves. */
export function vouchForClock(): Command {
  return (dispatch, getState, { clock }) => {
    const offsetMs = getState().sync.progress?.clockOffsetMs ?? 0;
    const clockVouched = { atMs: clock.now(), offsetMs };
    return dispatch(changeSession(session => ({ ...session, clockVouched })));
  };
}
