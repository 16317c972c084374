import type { RecordEntry } from '../../../models/entries';
import { isLive } from '../../../models/fields';
import type { MealTemplate, Schedule } from '../../../models/meals';
import type { RecordType, Version } from '../../../models/records';
import { byText } from '../../lists';
import { overlapFault, passesFreeLimit } from '../../meals/schedules';
import type { WholeSchedule } from '../../meals/wholeSchedules';
import type { Edit } from '../../sync/edits';
import {
  compareRecord,
  editOf,
  isTaken,
  standingOf,
  type Choices,
  type Compared,
  type Counted,
} from './accountPlan';
import type { Difference } from './differences';
import type { AccountFile, FileRecord } from './readAccountFile';

export type FileSchedule = { schedule: FileRecord; meals: FileRecord[] };

/** The receiving account. */
export type ScheduleSetting = {
  /** Its schedules and their meals, deleted ones included. */
  entries: RecordEntry[];
  /** The schedules that it shows. */
  schedules: Schedule[];
  premium: boolean;
  today: string;
};

export type SwitchedOff = { name: string; reason: 'overlap' | 'freeLimit' };

/** A schedule that changes. Its edits are saved together. */
export type ScheduleSave = {
  after: Schedule;
  edits: Edit[];
  /** How it stood until today, if the account lacks it and its earlier days are not to follow `after`. */
  untilToday?: WholeSchedule;
};

export type SchedulePlan = {
  counted: Counted[];
  saves: ScheduleSave[];
  switchedOff: SwitchedOff[];
};

type ComparedSchedule = Counted & {
  records: Compared[];
  /** The account's meals in it that the file's version lacks. */
  surplus: string[];
};

export function isOfSchedules(type: RecordType): boolean {
  return type === 'schedule' || type === 'mealTemplate';
}

/** One with an invalid meal stays out altogether. The last edited comes first, as it is the one that applies. */
export function schedulesIn({ records, invalid }: AccountFile): FileSchedule[] {
  const meals = records.filter(({ type }) => type === 'mealTemplate');
  const broken = invalid
    .filter(({ type }) => type === 'mealTemplate')
    .map(({ given }) => given.scheduleId);
  return records
    .filter(
      ({ type, record }) => type === 'schedule' && !broken.includes(record.id),
    )
    .sort(byText(({ record }) => record.updatedAt + record.id))
    .reverse()
    .map(schedule => ({
      schedule,
      meals: meals.filter(
        ({ record }) => record.scheduleId === schedule.record.id,
      ),
    }));
}

function switchedOff({ schedule, meals }: FileSchedule): FileSchedule {
  const { type, record, known } = schedule;
  const enabled = false;
  return {
    schedule: {
      type,
      record: { ...record, enabled },
      known: { ...known, enabled },
    },
    meals,
  };
}

function compareSchedule(
  { schedule, meals }: FileSchedule,
  { entries }: ScheduleSetting,
): ComparedSchedule {
  const records = [schedule, ...meals].map(incoming =>
    compareRecord(
      entries.find(
        ({ type, record }) =>
          type === incoming.type && record.id === incoming.record.id,
      ),
      incoming,
    ),
  );
  const surplus = entries
    .filter(({ type }) => type === 'mealTemplate')
    .map(({ record }): Version => record)
    .filter(
      meal => (meal.scheduleId ?? meal.deletedWith) === schedule.record.id,
    )
    .filter(meal => !meals.some(({ record }) => record.id === meal.id));
  const removals = surplus.map((meal): Difference => ({
    kind: isLive(meal) ? 'different' : 'deleted',
    patch: { deleted: true },
  }));
  return {
    type: 'schedule',
    records,
    surplus: surplus.map(({ id }) => id),
    differences: [...records.flatMap(one => one.differences), ...removals],
  };
}

function editsOf({ records, surplus }: ComparedSchedule): Edit[] {
  return [
    ...records
      .filter(({ differences }) => differences.length > 0)
      .map(one => editOf(one, one.differences)),
    ...surplus.map((id): Edit => ({
      type: 'mealTemplate',
      id,
      change: () => ({ deleted: true }),
    })),
  ];
}

const scheduleOf = ({ schedule }: FileSchedule): Schedule =>
  schedule.known as Schedule;

function wholeOf(one: FileSchedule): WholeSchedule {
  const templates = one.meals
    .map(({ known }) => known as MealTemplate)
    .sort((a, b) => a.order - b.order);
  return { schedule: scheduleOf(one), templates };
}

/** Each schedule is taken whole or not at all. One that cannot be on beside the others arrives switched off. */
export function planSchedules(
  inFile: FileSchedule[],
  setting: ScheduleSetting,
  choices: Choices,
): SchedulePlan {
  const { schedules, premium, today } = setting;
  const ownOf = (one: FileSchedule): Schedule | undefined =>
    schedules.find(({ id }) => id === scheduleOf(one).id);

  function obstacleTo(
    one: FileSchedule,
    among: Schedule[],
  ): SwitchedOff['reason'] | undefined {
    const after = scheduleOf(one);
    const others = among.filter(({ id }) => id !== after.id);
    if (overlapFault(after, others)) return 'overlap';
    const change = { before: ownOf(one), after };
    return !premium && passesFreeLimit(change, others, today)
      ? 'freeLimit'
      : undefined;
  }

  const compared = inFile.map(one => {
    // One that an earlier import had to switch off is no different for that.
    const staysOff =
      ownOf(one)?.enabled === false && obstacleTo(one, schedules);
    const counted = compareSchedule(staysOff ? switchedOff(one) : one, setting);
    return { one, counted };
  });
  const taken = compared
    .filter(({ counted }) => {
      const standing = standingOf(counted);
      return standing !== 'identical' && isTaken(standing, choices);
    })
    .map(({ one }) => one);

  const plan: SchedulePlan = {
    counted: compared.map(({ counted }) => counted),
    saves: [],
    switchedOff: [],
  };
  const placed = schedules.filter(
    own => !taken.some(one => ownOf(one) === own),
  );
  // Those that are on in the account have the first claim to a day and to the free limit.
  const inTurn = [
    ...taken.filter(one => ownOf(one)?.enabled),
    ...taken.filter(one => !ownOf(one)?.enabled),
  ];
  inTurn.forEach(one => {
    const reason = obstacleTo(one, placed);
    const arriving = reason ? switchedOff(one) : one;
    if (reason) plan.switchedOff.push({ name: scheduleOf(one).name, reason });
    if (one.meals.length > 0) placed.push(scheduleOf(arriving));
    const comparison = compareSchedule(arriving, setting);
    const save: ScheduleSave = {
      after: scheduleOf(arriving),
      edits: editsOf(comparison),
    };
    if (standingOf(comparison) === 'deleted')
      save.untilToday = wholeOf(switchedOff(one));
    else if (reason === 'freeLimit') save.untilToday = wholeOf(one);
    plan.saves.push(save);
  });
  return plan;
}
