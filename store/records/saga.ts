import { takeEvery } from 'typed-redux-saga';
import { ticked } from '../device/slice';
import { attempt } from '../sagaEffects';
import { loadCurrentDays } from './loading';

/** A new day may lie in a shard that is not loaded yet. */
export function* keepDaysLoaded(): Generator {
  yield* takeEvery(ticked, () => attempt(loadCurrentDays()));
}
