import { ServerRefusal, ServerUnreachable } from '../../core/models/errors';
import { doubtChanged } from './slice';
import type { Command } from '../types';

const MAY_HAVE_WORKED = {
  signUp:
    'You are offline, or the answer was lost. Your account may have been created. Try again to find out, or sign in with this password later.',
  confirmReset:
    'You are offline, or the answer was lost. Your new password may have been saved. Try again to find out, or sign in with it later.',
  changePassword:
    'You are offline, or the answer was lost. Your password may have been changed. Try again to find out, and keep both passwords until then.',
  changeEmail:
    'You are offline, or the answer was lost. Your email may have been changed. Try again to find out.',
  deleteAccount:
    'You are offline, or the answer was lost. Your account may have been deleted. If so, its entries leave this device when it next connects.',
};

/** What the server says to a change that it has already made. */
const REFUSALS_OF_A_REPEAT = ['email_in_use', 'wrong_code', 'wrong_password'];

/**
 * Makes a change to an account. If no clear answer comes, or a second try is refused after that,
 * `hasWorked` asks the server how things stand.
 */
export default function despiteLostReply(
  name: keyof typeof MAY_HAVE_WORKED,
  change: Command,
  hasWorked: Command<Promise<boolean>>,
): Command {
  return async (dispatch, getState) => {
    try {
      await dispatch(change);
    } catch (error) {
      const refusal = error instanceof ServerRefusal ? error : undefined;
      const lost = error instanceof ServerUnreachable;
      const repeated =
        getState().session.inDoubt === name &&
        REFUSALS_OF_A_REPEAT.includes(refusal?.code ?? '');
      // A server can fail after it has stored the change.
      if (!lost && !repeated && (refusal?.status ?? 0) < 500) throw error;

      dispatch(doubtChanged(name));
      const worked = await dispatch(hasWorked).catch((cause: unknown) =>
        cause instanceof ServerRefusal && cause.status === 401
          ? false
          : undefined,
      );
      // A request that got no answer may still be on its way.
      if (!worked && (lost || (repeated && worked === undefined)))
        throw new Error(MAY_HAVE_WORKED[name], { cause: error });
      if (!worked) throw error;
    }
    dispatch(doubtChanged(undefined));
  };
}
