import { select, take } from 'typed-redux-saga';
import { shardsSeen } from '../records/slice';
import { attempt } from '../sagaEffects';
import { selectCloudState } from '../sync/selectors';
import { joinMovedDrinks } from './moving';

/** A device that had not heard of a move can double the drink. All that is looked at once it is in sync. */
export default function* settleMoves(): Generator {
  let seen = new Set<string>();
  while (true) {
    const action = yield* take('*');
    if (shardsSeen.match(action))
      seen = new Set([...seen, ...Object.keys(action.payload)]);
    if (seen.size > 0 && (yield* select(selectCloudState)) === 'saved') {
      yield* attempt(joinMovedDrinks(seen));
      seen = new Set();
    }
  }
}
