// What 1.1.0 stored and exported at 12:47 on 2 March 2026, from one account. Later releases must open both whole.
import { readFileSync } from 'node:fs';
import { checkRecord } from '../../core/models/records';
import { selectWholeSchedules } from '../../store/meals/selectors';
import { scanShards } from '../../store/records/loading';
import { openStorage } from '../../store/records/storage';
import { readFeedbackDraft } from '../../store/settings/feedbackDraft';
import { selectSettings } from '../../store/settings/selectors';
import { selectFailed, selectWaiting } from '../../store/sync/selectors';
import { selectLostWeighIns } from '../../store/weighIns/selectors';
import {
  exportOf,
  figuresOf,
  importInto,
  uploaded,
} from '../support/accountFiles';
import { createWorld, EMAIL, settle } from '../support/localDevice';
import { newPhone, weightsOn } from '../sync/phones';

const fixture = name =>
  JSON.parse(readFileSync(`tests/fixtures/${name}.json`, 'utf8'));
const STORED = fixture('device-v2');
const ENTRIES = Object.entries(STORED)
  .filter(([key]) => key.includes('/shard/'))
  .flatMap(([, text]) => JSON.parse(text));
const DATES = [
  '2026-01-05',
  '2026-02-27',
  '2026-02-28',
  '2026-03-01',
  '2026-03-02',
];

const worldThen = () => createWorld({ at: '2026-03-02T12:50:00Z' });

async function openStored(world = worldThen()) {
  const phone = newPhone(world, { values: new Map(Object.entries(STORED)) });
  phone.goOffline();
  await settle();
  return phone;
}

async function expectTheAccountOn(phone) {
  const { days, sizes, goal } = await figuresOf(phone, DATES);
  expect(phone.select(selectSettings)).toMatchObject({
    weightUnit: 'lb',
    inStones: true,
    heightCm: 178,
    reminderSound: 'chime',
    snoozeMinutes: 15,
    waterReminders: true,
    wakingFrom: '07:00',
    wakingUntil: '21:00',
    weighInReminder: true,
    weighInWeekdays: [1, 4],
    weighInTime: '07:15',
  });
  expect(await weightsOn(phone)).toEqual([84, 83.1, 82.4, 82.6, 82.3]);
  expect(goal.goalKg).toBe(76);
  expect(sizes.flat()).toContainEqual(
    expect.objectContaining({ label: 'Pot', volumeMl: 900 }),
  );
  expect(days.map(({ water }) => [water.totalMl, water.goalMl])).toEqual([
    [2000, 2000],
    [330, 2000],
    [0, 2000],
    [0, 2500],
    [1020, 2500],
  ]);
  expect(
    days.map(({ day }) =>
      day.meals
        .map(
          ({ label, time, status }) =>
            `${label} ${time.slice(11, 16)} ${status}`,
        )
        .join(', '),
    ),
  ).toEqual([
    '',
    '',
    'Breakfast 08:00 upcoming, Lunch 12:30 upcoming, Dinner 19:00 upcoming',
    'Brunch 09:00 eaten, Supper 15:30 skipped',
    'Breakfast 08:00 eaten, Lunch 12:55 upcoming, Snack 16:00 upcoming, Dinner 19:25 upcoming',
  ]);
  expect(days.at(-1).day.meals[0]).toMatchObject({
    note: 'Porridge',
    markedAt: '2026-03-02T08:25:00.000Z',
    restMoved: true,
  });
  expect(
    phone
      .select(selectWholeSchedules)
      .map(({ schedule: { name, enabled, lastDate }, templates }) => [
        name,
        enabled,
        lastDate,
        templates.map(({ time, offsetMin }) => time ?? offsetMin),
      ])
      .sort(),
  ).toEqual([
    ['Holiday', true, '2026-04-06', ['13:00']],
    ['Sunday', false, null, [0, 390]],
    ['Work week', true, null, ['08:00', '12:30', '19:30']],
  ]);
}

describe('what format 2 stored', () => {
  test('opens with every entry, field and flag', async () => {
    const phone = await openStored();
    const entries = [];
    await phone.run(
      scanShards(undefined, shards =>
        entries.push(...Object.values(shards).flat()),
      ),
    );
    expect(new Set(entries)).toEqual(new Set(ENTRIES));
    expect(new Set(entries.map(({ type }) => type)).size).toBe(9);
    // A schema drops a field that it no longer knows.
    ENTRIES.filter(({ type, newer }) => type !== 'feedback' && !newer).forEach(
      ({ type, record }) =>
        expect(checkRecord(type, record)).toEqual({ record }),
    );
    expect(
      [selectWaiting, selectFailed, selectLostWeighIns].map(
        selector => phone.select(selector).length,
      ),
    ).toEqual([6, 1, 1]);
    await expectTheAccountOn(phone);
    expect([...phone.values.keys()].join()).not.toContain('#aside');
  });

  test('keeps the choices, the draft, the answers and what a later release sent', async () => {
    const phone = await openStored();
    expect(phone.select(({ device }) => device.choices)).toMatchObject({
      theme: 'dark',
      language: 'en',
      caveatRead: true,
    });
    expect(await phone.run(readFeedbackDraft())).toEqual({
      category: 'other',
      message: 'Half a thought',
    });
    expect(await phone.store.dispatch(openStorage()).answers()).toEqual([
      expect.stringMatching(/snooze$/),
    ]);
    const { records } = await exportOf(phone);
    expect(records.walk).toMatchObject([{ steps: 5200 }]);
    expect(records.drinkLog).toContainEqual(
      expect.objectContaining({ iconId: 'kefir' }),
    );
  });

  test('sends what was waiting', async () => {
    const world = worldThen();
    const phone = await openStored(world);
    await phone.goOnline();
    await phone.signIn();
    await phone.advance(60_000);
    expect(phone.select(selectWaiting)).toEqual([]);
    const held = type => world.server.records(EMAIL, type);
    expect(held('weighIn')).toContainEqual(
      expect.objectContaining({ date: '2026-01-05', weightKg: 84 }),
    );
    expect(held('drinkLog')).toMatchObject([{ iconId: 'tea', volumeMl: 900 }]);
    expect(held('schedule')).toMatchObject([{ name: 'Work week' }]);
    expect(held('mealTemplate')).toMatchObject([{ time: '19:30' }]);
    expect(world.server.feedback(EMAIL)).toMatchObject([
      { message: 'Written offline.' },
    ]);
  });
});

test('an export from 1.1.0 fills a new account', async () => {
  const phone = await newPhone(worldThen()).signIn();
  await importInto(phone, fixture('export-v1.1'), { different: true });
  await uploaded(phone);
  await expectTheAccountOn(phone);
});
