import { createSelector } from '@reduxjs/toolkit';
import {
  compareRecord,
  editOf,
  takenIn,
  type Choices,
  type Compared,
} from '../../core/data/importing/account/accountPlan';
import {
  readAccountFile,
  type AccountFile,
  type AccountRefusal,
} from '../../core/data/importing/account/readAccountFile';
import {
  isOfSchedules,
  planSchedules,
  schedulesIn,
  type FileSchedule,
  type SchedulePlan,
  type ScheduleSave,
  type ScheduleSetting,
} from '../../core/data/importing/account/schedulePlan';
import { forEachSliced } from '../../core/data/importing/slices';
import type { Edit, EditReceipt } from '../../core/data/sync/edits';
import { shardOf } from '../../core/data/sync/shards';
import type { Entry, RecordEntry } from '../../core/models/entries';
import { faultError } from '../../core/models/faults';
import { selectIsPremium } from '../account/selectors';
import { selectToday } from '../device/selectors';
import { withHistory } from '../meals/history';
import { selectRoutine, selectWholeSchedule } from '../meals/selectors';
import { saveEdits } from '../records/commands';
import { scanShards } from '../records/loading';
import { selectShard } from '../records/selectors';
import { selectSettings } from '../settings/selectors';
import { selectAwaitsHistory } from '../sync/selectors';
import type { Command, RootState } from '../types';
import runBetweenFrames from './betweenFrames';
import { saveInSlices, type Receipt } from './saving';

export type AccountPreview = Omit<AccountFile, 'records'> & {
  /** All but the schedules and their meals. */
  records: Compared[];
  /** These are compared as the account changes, since each depends on the others. */
  schedules: FileSchedule[];
};

const isRecord = (entry: Entry): entry is RecordEntry =>
  entry.type !== 'feedback';

const slotOf = ({
  type,
  record,
}: {
  type: string;
  record: { id: string };
}): string => `${type}/${record.id}`;

export const selectScheduleSetting = createSelector(
  [
    (state: RootState) =>
      selectShard(state, shardOf({ type: 'schedule', id: '' })),
    selectRoutine,
    selectIsPremium,
    selectToday,
  ],
  (entries, { schedules }, premium, today): ScheduleSetting => ({
    entries: entries.filter(isRecord),
    schedules,
    premium,
    today,
  }),
);

/** Compares an "Export everything" file with the account. Changes nothing. */
export function previewAccount(
  json: unknown,
): Command<Promise<AccountPreview | AccountRefusal>> {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    if (selectAwaitsHistory(state)) throw faultError('weighInsOnTheirWay');
    const now = clock.now() + (state.sync.progress?.clockOffsetMs ?? 0);
    const file = await dispatch(
      runBetweenFrames(readAccountFile(json, selectSettings(state), now)),
    );
    if ('refusal' in file) return file;

    const stored = new Map<string, RecordEntry>();
    await dispatch(
      scanShards(undefined, shards =>
        Object.values(shards)
          .flat()
          .filter(isRecord)
          .forEach(entry => stored.set(slotOf(entry), entry)),
      ),
    );
    const records: Compared[] = [];
    await dispatch(
      runBetweenFrames(
        forEachSliced(file.records, incoming => {
          if (!isOfSchedules(incoming.type))
            records.push(compareRecord(stored.get(slotOf(incoming)), incoming));
        }),
      ),
    );
    return { ...file, records, schedules: schedulesIn(file) };
  };
}

/** What an import saves. Each schedule counts once, with its meals. */
export type AccountChanges = {
  records: Compared[];
  schedules: SchedulePlan;
  choices: Choices;
  total: number;
};

export function changesFor(
  preview: AccountPreview,
  setting: ScheduleSetting,
  choices: Choices,
): AccountChanges {
  const records = preview.records.filter(
    one => takenIn(one, choices).length > 0,
  );
  const schedules = planSchedules(preview.schedules, setting, choices);
  const total = records.length + schedules.saves.length;
  return { records, schedules, choices, total };
}

function scheduleEdits({
  after,
  edits,
  untilToday,
}: ScheduleSave): Command<Edit[]> {
  return (dispatch, getState) => {
    const before = selectWholeSchedule(getState(), after.id) ?? untilToday;
    return before
      ? dispatch(withHistory(after.id, before, after, edits))
      : edits;
  };
}

export function importAccount(
  { records, schedules, choices }: AccountChanges,
  onProgress: (done: number) => void,
): Command<Promise<Receipt>> {
  return async (dispatch, getState) => {
    const edits: EditReceipt[] = [];
    let changedMeanwhile = 0;
    const editsOf = (thing: ScheduleSave | Compared): Edit[] | Edit =>
      'after' in thing
        ? dispatch(scheduleEdits(thing))
        : editOf(thing, takenIn(thing, choices), () => {
            changedMeanwhile += 1;
          });
    const save = (slice: (ScheduleSave | Compared)[]): Command =>
      saveEdits(slice.flatMap(editsOf), edit => edits.push(edit));

    // Saving a schedule reads and writes these, so they go before it. The schedules follow at once,
    // while the account is still as they were planned for.
    const today = selectToday(getState());
    const goesFirst = ({ type, record }: Compared): boolean =>
      type === 'settings' || (type === 'pastSchedules' && record.id === today);
    const first = records.filter(goesFirst);
    const rest = [
      ...schedules.saves,
      ...records.filter(one => !goesFirst(one)),
    ];
    const failure =
      (await dispatch(saveInSlices(first, save, onProgress))) ??
      (await dispatch(
        saveInSlices(rest, save, done => onProgress(first.length + done)),
      ));
    return { edits, changedMeanwhile, failure };
  };
}
