import {
  findNewDrinks,
  type NewDrink,
} from '../../core/data/importing/drinks/compareDrinks';
import {
  readDrinks,
  type DrinkContent,
} from '../../core/data/importing/drinks/readDrinks';
import { writeDrinks } from '../../core/data/importing/drinks/writeDrinks';
import type {
  Answers,
  FileError,
  Questions,
  Table,
} from '../../core/data/importing/types';
import { byText } from '../../core/data/lists';
import type { Edit, EditReceipt } from '../../core/data/sync/edits';
import type { DrinkLog } from '../../core/models/drinks';
import { faultError } from '../../core/models/faults';
import { readTime } from '../device/saga';
import { saveEdits } from '../records/commands';
import { liveIn } from '../records/liveIn';
import { scanShards } from '../records/loading';
import { selectSettings } from '../settings/selectors';
import { selectAwaitsHistory } from '../sync/selectors';
import type { Command } from '../types';
import runBetweenFrames from './betweenFrames';
import { saveInSlices, type Receipt } from './saving';

/** `fresh` is oldest first. */
export type DrinkPreview = DrinkContent & { fresh: NewDrink[] };

function readAllDrinks(): Command<Promise<DrinkLog[]>> {
  return async (dispatch, getState) => {
    if (selectAwaitsHistory(getState())) throw faultError('drinksOnTheirWay');
    const logs: DrinkLog[][] = [];
    await dispatch(
      scanShards('drinkLog', shards =>
        logs.push(liveIn(Object.values(shards).flat(), 'drinkLog')),
      ),
    );
    return logs.flat();
  };
}

/** Changes nothing. */
export function previewDrinks(
  table: Table,
  answers: Answers,
): Command<Promise<DrinkPreview | { ask: Questions } | FileError>> {
  return async (dispatch, _, { clock }) => {
    const outcome = await dispatch(
      runBetweenFrames(readDrinks(table, answers, readTime(clock))),
    );
    if ('error' in outcome || 'ask' in outcome) return outcome;
    const logs = await dispatch(readAllDrinks());
    const fresh = await dispatch(
      runBetweenFrames(findNewDrinks(outcome.drinks, logs)),
    );
    // In this order each save touches few shards.
    return { ...outcome, fresh: fresh.sort(byText(({ date }) => date)) };
  };
}

/** A drink that another device has imported since the preview is left as it is. */
export function saveDrinks(
  drinks: NewDrink[],
  onProgress: (done: number) => void,
): Command<Promise<Receipt>> {
  return async dispatch => {
    const edits: EditReceipt[] = [];
    const editFor = ({ id, date, at, iconId, volumeMl }: NewDrink): Edit => ({
      type: 'drinkLog',
      id,
      date,
      change: logged => (logged ? undefined : { date, at, iconId, volumeMl }),
    });
    const save = (slice: NewDrink[]): Command =>
      saveEdits(slice.map(editFor), edit => edits.push(edit));
    const failure = await dispatch(saveInSlices(drinks, save, onProgress));
    return { edits, changedMeanwhile: 0, failure };
  };
}

/** Hands every drink as CSV to the share sheet, or to the browser's downloads. */
export function exportDrinks(): Command {
  return async (dispatch, getState, { files }) => {
    const logs = (await dispatch(readAllDrinks())).sort(byText(({ at }) => at));
    const { today, zone } = getState().device;
    const { volumeUnit } = selectSettings(getState());
    await files.share({
      name: `drinks-${today}.csv`,
      type: 'text/csv',
      text: await dispatch(
        runBetweenFrames(writeDrinks(logs, volumeUnit, zone)),
      ),
    });
  };
}
