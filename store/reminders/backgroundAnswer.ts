import { FaultError, faultError } from '../../core/models/faults';
import type { NotificationAnswer } from '../../core/models/reminders';
import { selectAccountKey } from '../account/selectors';
import { openSession } from '../account/session';
import { readTime } from '../device/saga';
import { ticked } from '../device/slice';
import type { Command } from '../types';
import { applyAnswer } from './commands';

/** Saves an answer with no screen open. It rejects unless the answer is stored. */
export default function saveBackgroundAnswer(
  answer: NotificationAnswer,
): Command {
  return async (dispatch, getState, { clock }) => {
    // No timer has run while the app was suspended.
    dispatch(ticked(readTime(clock)));
    await dispatch(openSession());
    const { open, problem } = getState().session;
    if (!open && problem) throw new FaultError(problem);
    if (!open || answer.notification.owner !== selectAccountKey(getState()))
      throw faultError('signedOut');
    await dispatch(applyAnswer(answer));
  };
}
