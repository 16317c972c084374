import { select, take } from 'typed-redux-saga';
import { attempt } from '../sagaEffects';
import { selectCloudState } from '../sync/selectors';
import { deleteDrink } from './commands';
import { selectMovedTwice } from './selectors';

/** Keeps one of a drink that two devices moved to different days. Each device picks the same one. */
export default function* settleMoves(): Generator {
  while (true) {
    yield* take('*');
    const spare = yield* select(selectMovedTwice);
    if (spare.length > 0 && (yield* select(selectCloudState)) === 'saved')
      yield* attempt(async dispatch => {
        for (const drink of spare) await dispatch(deleteDrink(drink));
      });
  }
}
