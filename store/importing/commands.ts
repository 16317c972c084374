import type { PickedFile } from '../../clients/files/files';
import type { Edit, EditReceipt } from '../../core/data/sync/edits';
import {
  compareEntries,
  type Comparison,
} from '../../core/data/importing/compare';
import { readWeights } from '../../core/data/importing/readWeights';
import type { Sliced } from '../../core/data/importing/slices';
import { readTable, refuseSize } from '../../core/data/importing/table';
import type {
  Answers,
  FileContent,
  FileEntry,
  FileError,
  Questions,
  Table,
} from '../../core/data/importing/types';
import { writeCsv } from '../../core/data/importing/writeCsv';
import { byText, inSlices } from '../../core/data/lists';
import type { WeighIn } from '../../core/models/weighIn';
import { faultError, faultOf, type Fault } from '../../core/models/faults';
import { editRecords, undoEdits } from '../records/commands';
import { scanShards } from '../records/loading';
import { liveIn } from '../records/liveIn';
import { selectAccountKey } from '../account/selectors';
import { selectSettings } from '../settings/selectors';
import { selectAwaitsHistory } from '../sync/selectors';
import type { Command } from '../types';

export type Preview = FileContent & Comparison;

/** What a date holds and what it is to hold. */
export type Swap = { date: string; from?: FileEntry; to: FileEntry };

export type Receipt = {
  /** The dates that were written. */
  edits: EditReceipt[];
  /** Dates left alone, because they no longer held what was expected. */
  changedMeanwhile: number;
  /** Why the work stopped early. */
  failure?: Fault;
};

const WORK_BETWEEN_FRAMES_MS = 20;
const ENTRIES_PER_SAVE = 300;

function runBetweenFrames<Result>(
  work: Sliced<Result>,
): Command<Promise<Result>> {
  return async (_, __, { clock }) => {
    let since = clock.now();
    for (;;) {
      const step = work.next();
      if (step.done) return step.value;
      if (Math.abs(clock.now() - since) >= WORK_BETWEEN_FRAMES_MS) {
        await clock.yieldToScreen();
        since = clock.now();
      }
    }
  };
}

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

export function pickFile(): Command<Promise<PickedFile | undefined>> {
  return (_, __, { files }) => files.pick();
}

export function openTable(
  file: PickedFile,
): Command<Promise<Table | FileError>> {
  return async dispatch =>
    refuseSize(file.size) ??
    dispatch(runBetweenFrames(readTable(await file.bytes())));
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
    return {
      ...outcome,
      ...compareEntries(outcome.entries, date => log.get(date)),
    };
  };
}

export function swapsFor(
  { fresh, conflicts }: Comparison,
  replace: boolean,
): Swap[] {
  return [
    ...fresh.map(to => ({ date: to.date, to })),
    ...(replace ? conflicts : []).map(({ logged, incoming }) => ({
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

/** Saves a few months at a time, and stops at the first failure, which it returns. */
function saveInSlices<Item>(
  items: Item[],
  save: (slice: Item[]) => Command,
  onProgress: (done: number) => void,
): Command<Promise<Fault | undefined>> {
  return async (dispatch, getState, { clock }) => {
    const account = selectAccountKey(getState());
    let done = 0;
    try {
      for (const slice of inSlices(items, ENTRIES_PER_SAVE)) {
        if (selectAccountKey(getState()) !== account)
          throw faultError('signedOut');
        await dispatch(save(slice));
        done += slice.length;
        onProgress(done);
        await clock.yieldToScreen();
      }
      return undefined;
    } catch (error) {
      return faultOf(error);
    }
  };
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
      editRecords(slice.map(editFor), edit => edits.push(edit));
    const failure = await dispatch(saveInSlices(swaps, save, onProgress));
    return { edits, changedMeanwhile, failure };
  };
}

export function undoImport(
  edits: EditReceipt[],
  onProgress: (done: number) => void,
): Command<Promise<Receipt>> {
  return async dispatch => {
    const kept = new Set<EditReceipt>();
    const save = (slice: EditReceipt[]): Command =>
      undoEdits(slice, edit => kept.add(edit));
    const failure = await dispatch(saveInSlices(edits, save, onProgress));
    return {
      edits: edits.filter(edit => !kept.has(edit)),
      changedMeanwhile: kept.size,
      failure,
    };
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
