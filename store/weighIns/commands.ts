import type { Draft } from '../../core/data/sync/edits';
import { inSlices } from '../../core/data/lists';
import type { NotedReading } from '../../core/data/weighIns/weighInForm';
import type { WeighIn } from '../../core/models/weighIn';
import { editRecords } from '../records/commands';
import { editSettings } from '../settings/commands';
import { selectReadings } from './selectors';
import type { Command } from '../types';

type Held = Draft<'weighIn'> | null;

/** What one date held before and after a write. */
export type Step = { date: string; before: Held; after: Held };

const ENTRIES_PER_SAVE = 300;

function write(
  date: string,
  change: (current: WeighIn | undefined, stamp: string) => Held,
): Command<Promise<Step>> {
  return async dispatch => {
    const step: Step = { date, before: null, after: null };
    await dispatch(
      editRecords([
        {
          type: 'weighIn',
          id: date,
          change: (current, stamp) => {
            step.before = current ?? null;
            step.after = change(current, stamp);
            return step.after;
          },
        },
      ]),
    );
    return step;
  };
}

export function deleteWeighIn(date: string): Command<Promise<Step[]>> {
  return async dispatch => [await dispatch(write(date, () => null))];
}

/** Saves a new entry, or a change to `editing`, over whatever its date holds. */
export function saveWeighIn(
  reading: NotedReading,
  editing?: WeighIn,
): Command<Promise<Step[]>> {
  return async dispatch => {
    const inPlace = editing?.date === reading.date;
    const saved = await dispatch(
      write(reading.date, (current, stamp) => {
        // A field left alone keeps what another device saved while the form was open.
        const field = <Name extends 'weightKg' | 'note'>(
          name: Name,
        ): NotedReading[Name] =>
          (inPlace && current && reading[name] === editing[name]
            ? current
            : reading)[name];
        return {
          date: reading.date,
          weightKg: field('weightKg'),
          note: field('note'),
          createdAt: editing?.createdAt ?? stamp,
        };
      }),
    );
    // The two dates may be stored apart. In this order a failure between them loses nothing.
    return editing && !inPlace
      ? [saved, ...(await dispatch(deleteWeighIn(editing.date)))]
      : [saved];
  };
}

/** Takes back a save or a deletion, unless its date has changed again since. */
export function undoSteps(steps: Step[]): Command {
  return async dispatch => {
    for (const { date, before, after } of [...steps].reverse()) {
      await dispatch(
        write(date, now => {
          if (now?.weightKg !== after?.weightKg || now?.note !== after?.note)
            throw new Error('That weigh-in has changed since, so it was kept.');
          return before;
        }),
      );
    }
  };
}

/** Saves this device's values again, over those that beat them. */
export function putBack(lost: WeighIn[]): Command {
  return async (dispatch, _, { clock }) => {
    for (const slice of inSlices(lost, ENTRIES_PER_SAVE)) {
      await dispatch(
        editRecords(
          slice.map(mine => ({
            type: 'weighIn',
            id: mine.id,
            change: () => mine,
          })),
        ),
      );
      await clock.yieldToScreen();
    }
  };
}

/** Null removes the goal. Progress toward a new goal counts from the latest weigh-in. */
export function setGoalWeight(goalWeightKg: number | null): Command {
  return (dispatch, getState) => {
    const latestKg = selectReadings(getState()).at(-1)?.weightKg;
    return dispatch(
      editSettings(current =>
        goalWeightKg === current.goalWeightKg
          ? {}
          : { goalWeightKg, goalStartKg: goalWeightKg && latestKg },
      ),
    );
  };
}
