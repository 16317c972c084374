import { ServerRefusal, ServerUnreachable } from '../../core/models/errors';
import { faultError } from '../../core/models/faults';
import { doubtChanged } from './slice';
import type { Command } from '../types';

const MAY_HAVE_WORKED = {
  signUp: 'mayHaveSignedUp',
  confirmReset: 'mayHaveReset',
  changePassword: 'mayHaveChangedPassword',
  changeEmail: 'mayHaveChangedEmail',
  deleteAccount: 'mayHaveDeleted',
} as const;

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
        throw faultError(MAY_HAVE_WORKED[name], { cause: error });
      if (!worked) throw error;
    }
    dispatch(doubtChanged(undefined));
  };
}
