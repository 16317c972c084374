import { takeEvery } from 'typed-redux-saga';
import { accountClosed } from '../events';
import { attempt } from '../sagaEffects';

/** An export holds the whole account, so its copy on the phone must not outlive the session. */
export default function* clearCopiesOnLeaving(): Generator {
  yield* takeEvery(accountClosed, () =>
    attempt((_dispatch, _getState, { clearFileCopies }) => clearFileCopies()),
  );
}
