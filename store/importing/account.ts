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
  type ScheduleSetting,
} from '../../core/data/importing/account/schedulePlan';
import { forEachSliced } from '../../core/data/importing/slices';
import type { Edit, EditReceipt } from '../../core/data/sync/edits';
import { shardOf } from '../../core/data/sync/shards';
import type { Entry, RecordEntry } from '../../core/models/entries';
import { faultError } from '../../core/models/faults';
import { selectIsPremium } from '../account/selectors';
import { selectToday } from '../device/selectors';
import { selectRoutine } from '../meals/selectors';
import { editRecords } from '../records/commands';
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
  const total = records.length + schedules.edits.length;
  return { records, schedules, choices, total };
}

export function importAccount(
  { records, schedules, choices }: AccountChanges,
  onProgress: (done: number) => void,
): Command<Promise<Receipt>> {
  return async dispatch => {
    const edits: EditReceipt[] = [];
    let changedMeanwhile = 0;
    const editsOf = (thing: Edit[] | Compared): Edit[] | Edit =>
      Array.isArray(thing)
        ? thing
        : editOf(thing, takenIn(thing, choices), () => {
            changedMeanwhile += 1;
          });
    const save = (slice: (Edit[] | Compared)[]): Command =>
      editRecords(slice.flatMap(editsOf), edit => edits.push(edit));
    // Schedules go first, while the account is still as they were planned for.
    const failure = await dispatch(
      saveInSlices([...schedules.edits, ...records], save, onProgress),
    );
    return { edits, changedMeanwhile, failure };
  };
}
