import type { Edit, EditReceipt } from '../../core/data/sync/edits';
import {
  compareEntries,
  type Comparison,
} from '../../core/data/importing/compare';
import { readWeights } from '../../core/data/importing/readWeights';
import type {
  Answers,
  FileContent,
  FileEntry,
  FileError,
  Questions,
  Table,
} from '../../core/data/importing/types';
import { writeCsv } from '../../core/data/importing/writeCsv';
import { byText } from '../../core/data/lists';
import type { WeighIn } from '../../core/models/weighIn';
import { faultError } from '../../core/models/faults';
import { saveEdits } from '../records/commands';
import { scanShards } from '../records/loading';
import { liveIn } from '../records/liveIn';
import { selectSettings } from '../settings/selectors';
import { selectAwaitsHistory } from '../sync/selectors';
import type { Command } from '../types';
import runBetweenFrames from './betweenFrames';
import { saveInSlices, type Receipt } from './saving';

export type Preview = FileContent &
  Comparison & {
    /** Compares other entries with the log as it was read for this preview. */
    compare: (entries: readonly FileEntry[]) => Comparison;
  };

/** What a date holds and what it is to hold. */
export type Swap = { date: string; from?: FileEntry; to: FileEntry };

function readLog(): Command<Promise<Map<string, WeighIn>>> {
  return async (dispatch, getState) => {
    if (selectAwaitsHistory(getState())) throw faultError('weighInsOnTheirWay');
    const log = new Map<string, WeighIn>();
    await dispatch(
      scanShards('weighIn', shards =>
        Object.values(shards)
          .flatMap(entries => liveIn(entries, 'weighIn'))
          .forEach(weighIn => log.set(weighIn.date, weighIn)),
      ),
    );
    return log;
  };
}

/** Changes nothing. */
export function previewImport(
  table: Table,
  answers: Answers,
): Command<Promise<Preview | { ask: Questions } | FileError>> {
  return async (dispatch, getState) => {
    const outcome = await dispatch(
      runBetweenFrames(readWeights(table, answers, getState().device)),
    );
    if ('error' in outcome || 'ask' in outcome) return outcome;
    const log = await dispatch(readLog());
    const { weightUnit } = selectSettings(getState());
    const compare: Preview['compare'] = entries =>
      compareEntries(entries, date => log.get(date), weightUnit);
    return { ...outcome, ...compare(outcome.entries), compare };
  };
}

export function swapsFor(
  { fresh, conflicts }: Comparison,
  replaces: (date: string) => boolean,
): Swap[] {
  return [
    ...fresh.map(to => ({ date: to.date, to })),
    ...conflicts
      .filter(({ logged }) => replaces(logged.date))
      .map(({ logged, incoming }) => ({
        date: logged.date,
        from: logged,
        to: incoming,
      })),
  ];
}

function holds(
  logged: FileEntry | undefined,
  entry: FileEntry | undefined,
): boolean {
  return logged?.weightKg === entry?.weightKg && logged?.note === entry?.note;
}

/** A date that was edited or synced after the swap was planned keeps its newer value. */
export function swapWeighIns(
  swaps: Swap[],
  onProgress: (done: number) => void,
): Command<Promise<Receipt>> {
  return async dispatch => {
    const edits: EditReceipt[] = [];
    let changedMeanwhile = 0;
    const editFor = ({ date, from, to }: Swap): Edit => ({
      type: 'weighIn',
      id: date,
      change(logged, stamp) {
        if (holds(logged, to)) return undefined;
        if (holds(logged, from))
          return {
            weightKg: to.weightKg,
            note: to.note,
            createdAt: logged?.createdAt ?? stamp,
          };
        changedMeanwhile += 1;
        return undefined;
      },
    });
    // Each is listed before it is saved, since a save that fails may still have written some months.
    const save = (slice: Swap[]): Command =>
      saveEdits(slice.map(editFor), edit => edits.push(edit));
    const failure = await dispatch(saveInSlices(swaps, save, onProgress));
    return { edits, changedMeanwhile, failure };
  };
}

/** Hands the whole log as CSV to the share sheet, or to the browser's downloads. */
export function exportWeighIns(): Command {
  return async (dispatch, getState, { files }) => {
    const log = [...(await dispatch(readLog())).values()];
    log.sort(byText(({ date }) => date));
    await files.share({
      name: `weigh-ins-${getState().device.today}.csv`,
      type: 'text/csv',
      text: writeCsv(log, selectSettings(getState()).weightUnit),
    });
  };
}
