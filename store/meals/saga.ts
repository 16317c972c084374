import { take } from 'typed-redux-saga';
import { SETTINGS_ID } from '../../core/models/settings';
import { readTime } from '../device/saga';
import { checkClock } from '../device/wrongClock';
import { editRecords } from '../records/commands';
import { attempt } from '../sagaEffects';
import {
  selectDefaultPreferences,
  selectSettings,
} from '../settings/selectors';
import { roundEnded } from '../sync/slice';
import type { Command } from '../types';
import { selectRoutine } from './selectors';

function startHistory(): Command {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    const undated = selectRoutine(state).schedules.some(
      ({ activeFrom }) => !activeFrom,
    );
    if (!undated || state.sync.trouble || selectSettings(state).mealHistoryFrom)
      return;
    dispatch(checkClock());
    const mealHistoryFrom = readTime(clock).today;
    await dispatch(
      editRecords([
        {
          type: 'settings',
          id: SETTINGS_ID,
          change: stored =>
            stored?.mealHistoryFrom
              ? undefined
              : {
                  generated: {
                    ...(!stored && selectDefaultPreferences(state)),
                    mealHistoryFrom,
                  },
                },
        },
      ]),
    );
  };
}

/**
 * Notes the day from which earlier days have all their meals, where a schedule does not say when it
 * began. It waits for a sync, since another device may have noted an earlier day.
 */
export default function* noteHistoryStart(): Generator {
  while (true) {
    yield* take(roundEnded);
    yield* attempt(startHistory());
  }
}
