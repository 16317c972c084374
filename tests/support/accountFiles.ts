import {
  KEEP_MINE,
  talliesOf,
} from '../../core/data/importing/account/accountPlan';
import { sizesOf } from '../../core/data/water/sizes';
import { DRINK_KEYS } from '../../core/models/drinks';
import exportAccount from '../../store/account/exportAccount';
import {
  changesFor,
  importAccount,
  previewAccount,
  selectScheduleSetting,
} from '../../store/importing/account';
import { undoImport } from '../../store/importing/saving';
import { selectDay, selectWholeSchedules } from '../../store/meals/selectors';
import {
  listShards,
  loadShards,
  loadWeighIns,
} from '../../store/records/loading';
import { selectSettings } from '../../store/settings/selectors';
import { selectFlagged } from '../../store/sync/selectors';
import { loadDayTotals } from '../../store/water/loading';
import {
  selectDrinksOn,
  selectProgressOn,
  selectSizeSources,
  selectStreaks,
} from '../../store/water/selectors';
import { selectWeightGoal } from '../../store/weighIns/goal';
import {
  selectLogLines,
  selectReadings,
  seriesFor,
} from '../../store/weighIns/selectors';
import { settle } from './localDevice';

export async function exportOf(device) {
  await device.run(exportAccount());
  return JSON.parse(device.services.files.shared.at(-1).text);
}

/** The preview's counts by type, and what saving it would do. */
export async function planOf(device, json, choices = {}) {
  const preview = await device.run(previewAccount(json));
  const changes = changesFor(preview, device.select(selectScheduleSetting), {
    ...KEEP_MINE,
    ...choices,
  });
  const tallies = talliesOf([...preview.records, ...changes.schedules.counted]);
  const counts = Object.fromEntries(
    tallies.map(({ type, ...tally }) => [
      type,
      Object.fromEntries(Object.entries(tally).filter(([, count]) => count)),
    ]),
  );
  return { preview, changes, counts };
}

export async function importInto(
  device,
  json,
  choices = {},
  onProgress = () => undefined,
) {
  const plan = await planOf(device, json, choices);
  const receipt = await device.run(importAccount(plan.changes, onProgress));
  expect(receipt.failure).toBeUndefined();
  return {
    ...plan,
    receipt,
    undo: () => device.run(undoImport(receipt.edits, () => undefined)),
  };
}

/** Waits until the server has taken all that the device holds. */
export async function uploaded(device) {
  for (let turn = 0; turn < 2000; turn += 1) {
    if (device.select(selectFlagged).length === 0) break;
    await settle();
  }
  expect(device.select(selectFlagged).slice(0, 1)).toEqual([]);
}

const STAMPS = [
  'updatedAt',
  'fieldStamps',
  'basedOn',
  'replaced',
  'unsent',
  'activeFrom',
];

const withoutStamps = value =>
  JSON.parse(
    JSON.stringify(value, (name, field) =>
      STAMPS.includes(name) ? undefined : field,
    ),
  );

/** An earlier day keeps no more of its schedule than it shows. */
function mealsShownOn(state, date) {
  const { schedule, ...day } = selectDay(state, date);
  return { ...day, schedule: schedule?.name };
}

/** What the screens are drawn from, with the water and meals of these dates. */
export async function figuresOf(device, dates) {
  await device.run(loadWeighIns());
  await device.run(loadShards(await device.run(listShards())));
  await device.run(loadDayTotals());
  const state = device.store.getState();
  const series = seriesFor(selectReadings(state));
  const {
    weightUnit,
    inStones,
    volumeUnit,
    waterEnabled,
    waterGoalMl,
    reminderSound,
    heightCm,
  } = selectSettings(state);
  return withoutStamps({
    settings: {
      weightUnit,
      inStones,
      volumeUnit,
      waterEnabled,
      waterGoalMl,
      reminderSound,
      heightCm,
    },
    log: selectLogLines(state),
    series,
    goal: selectWeightGoal(state, series.points),
    sizes: DRINK_KEYS.map(drink => sizesOf(selectSizeSources(state)(drink))),
    streaks: selectStreaks(state),
    schedules: selectWholeSchedules(state).toSorted((a, b) =>
      a.schedule.id.localeCompare(b.schedule.id),
    ),
    days: dates.map(date => ({
      drinks: selectDrinksOn(state, date),
      water: selectProgressOn(state, date),
      day: mealsShownOn(state, date),
    })),
  });
}
