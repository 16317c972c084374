import { select, take } from 'typed-redux-saga';
import { loadWeighIns } from '../records/loading';
import { selectPhase } from '../account/selectors';
import { selectLogLines, selectReadings, seriesFor } from './selectors';
import type { Services } from '../services';
import { progressSeen } from '../sync/slice';
import { attempt, sleep } from '../sagaEffects';

const AFTER_LAUNCH_MS = 1000;

/** Reads the log and works out its trend once Today is up, so that the tab opens at once. */
export default function* preloadWeighIns({ clock }: Services): Generator {
  while ((yield* select(selectPhase)) !== 'ready') yield* take(progressSeen);
  yield* sleep(clock, AFTER_LAUNCH_MS);
  yield* attempt(async (dispatch, getState) => {
    await dispatch(loadWeighIns());
    selectLogLines(getState());
    await clock.yieldToScreen();
    seriesFor(selectReadings(getState()));
  });
}
