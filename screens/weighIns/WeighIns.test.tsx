import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { receive } from '../../core/data/sync/reconcile';
import { openStorage } from '../../store/records/storage';
import { POLL_MS } from '../../store/sync/saga';
import { createWorld, EMAIL } from '../../tests/support/localDevice';
import { answer, meanwhile, tap, typeInto } from '../../tests/support/openApp';
import { dailyLog, weighIn } from '../../tests/support/weighInLog';
import {
  addWeighIn,
  inCloud,
  openLog,
  rows,
} from '../../tests/support/weighInSteps';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
}));

const TODAY = '2026-03-02';
const chart = () => screen.getByRole('adjustable');
const shows = words => expect(screen.getByText(words)).toBeVisible();

test('the change follows the dates, not the order of typing', async () => {
  await openLog();
  await addWeighIn('82.4');
  await addWeighIn('90', '2026-01-01');
  shows('−7.6 kg since 1 Jan');
  expect(screen.getByRole('heading', { name: 'January 2026' })).toBeVisible();
  expect(rows()).toContain('2 Mar, 82.4 kg, −7.6 kg');
});

test('equal weights change by 0.0, with no sign', async () => {
  await openLog(dailyLog(3, TODAY, () => 80));
  shows('0.0 kg since 28 Feb');
});

test('a date from another zone stays that date', async () => {
  const at = '2026-08-27T12:00:00Z';
  await openLog([weighIn('2026-08-26', 80)], {
    world: createWorld({ at, zone: 'America/New_York' }),
  });
  expect(rows()).toEqual(['26 Aug, 80.0 kg, First entry']);
});

test('one old entry: an empty month, one in all, then none, then Undo', async () => {
  await openLog([weighIn('2026-01-16', 80, 'Start')]);
  await tap('1M', 'radio');
  shows('No weigh-ins in the last month.');
  await tap('All', 'radio');
  expect(chart()).toHaveAccessibleName('Weight chart. 1 weigh-in in all.');
  await tap(/16 Jan, 80.0 kg/);
  await tap('Delete weigh-in');
  shows('Log your first weigh-in.');
  await tap('Undo');
  expect(rows()).toEqual(['16 Jan, 80.0 kg, First entry, Start']);
});

test('of 500 entries only those near the screen are drawn', async () => {
  await openLog(dailyLog(500, '2026-03-01'));
  await addWeighIn('82');
  expect(rows()).toContain('2 Mar, 82.0 kg, 0.0 kg');
  expect(rows().length).toBeLessThan(40);
});

test('a drag or a screen reader picks an entry, which can then be edited', async () => {
  await openLog(dailyLog(11, TODAY, ago => 80 + ago / 10));
  await tap('All', 'radio');
  expect(chart()).toHaveAccessibleName(
    'Weight chart. 11 weigh-ins in all, from 81.0 kg on 20 February 2026 to 80.0 kg on 2 March 2026. Lowest 80.0 kg, highest 81.0 kg.',
  );
  await meanwhile(() =>
    fireEvent(screen.getByTestId('plot'), 'layout', {
      nativeEvent: { layout: { width: 312 } },
    }),
  );
  await meanwhile(() =>
    fireGestureHandler(getByGestureTestId('scrub'), [
      { state: State.ACTIVE, x: 20 },
      { x: 160 },
    ]),
  );
  expect(chart()).toHaveAccessibilityValue({ text: /^80.5 kg on 25 Feb/ });
  expect(Haptics.selectionAsync).toHaveBeenCalled();
  await meanwhile(() =>
    fireEvent(chart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );
  await tap('Edit this weigh-in');
  expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('80.4');
});

test('a goal shows what is left and a date, and can be removed', async () => {
  await openLog(dailyLog(60, TODAY, ago => 80 + ago / 10));
  shows('−0.7 kg');
  await tap('Set a goal weight');
  await typeInto('Goal weight (kg)', '75');
  await tap('Save');
  shows('5.0 kg to lose');
  shows('By your trend weight, 80.0 kg');
  shows(
    'Your trend moves −0.7 kg a week. If it keeps going, you may get there between April 2026 and June 2026. It often takes longer.',
  );
  await tap('Edit goal');
  await tap('Remove goal');
  shows('Set a goal weight');
  await tap('Undo');
  shows('5.0 kg to lose');
});

test.each([
  ['Put all mine back', { '2026-03-01': 82.2, [TODAY]: 82.4 }],
  ['Put mine back', { '2026-03-01': 82.9, [TODAY]: 82.4 }],
  ['Dismiss all', { '2026-03-01': 82.9, [TODAY]: 82.9 }],
])('values that lost to another device: %s', async (choice, cloud) => {
  const { device, server } = await openLog();
  device.goOffline();
  await addWeighIn('82.4');
  await addWeighIn('82.2', '2026-03-01');
  await meanwhile(() => device.advance(300_000));
  dailyLog(2, TODAY, () => 82.9).forEach(record =>
    server.put(EMAIL, 'weighIn', {
      ...record,
      updatedAt: '2026-03-02T07:05:00.000Z',
    }),
  );
  await meanwhile(device.goOnline);
  const notice =
    'Your 82.4 kg for 2 March 2026 was replaced by 82.9 kg from another device.';
  shows(notice);
  await tap(choice);
  expect(screen.queryByText(notice)).toBeNull();
  expect(inCloud(server)).toEqual(cloud);
});

test('a value that lost to one from a later release is still offered back', async () => {
  const { device, server } = await openLog();
  await addWeighIn('82.4');
  await meanwhile(() =>
    device.run(dispatch =>
      dispatch(openStorage()).update([
        {
          address: { type: 'weighIn', id: TODAY },
          apply: entry =>
            receive(entry, {
              type: 'weighIn',
              record: {
                ...weighIn(TODAY, 450),
                updatedAt: '2026-03-02T07:00:10.000Z',
              },
            }),
        },
      ]),
    ),
  );
  shows(/^Your 82.4 kg for 2 March 2026 was replaced .* needs an app update/);
  await tap('Put mine back');
  expect(rows()).toEqual(['2 Mar, 82.4 kg, First entry']);
  expect(inCloud(server)).toEqual({ [TODAY]: 82.4 });
});

test('the goal form outlasts the deletion of the last weigh-in elsewhere', async () => {
  const { device, server } = await openLog([weighIn(TODAY, 80)]);
  await tap('Set a goal weight');
  await typeInto('Goal weight (kg)', '75');
  const updatedAt = '2026-03-02T07:00:10.000Z';
  server.put(EMAIL, 'weighIn', {
    id: TODAY,
    date: TODAY,
    updatedAt,
    deletedAt: updatedAt,
  });
  await meanwhile(() => device.advance(POLL_MS));
  expect(rows()).toEqual([]);
  await tap('Save');
  await addWeighIn('80');
  shows('5.0 kg to lose');
});

test('a refused entry stays in the list, with Retry and Discard', async () => {
  const world = createWorld();
  let refusing = true;
  // The server sees a weight out of range, and so refuses that record.
  const fetch = (url, init) =>
    world.server.fetch(url, {
      ...init,
      body: refusing
        ? init.body?.replace(/"weightKg":[\d.]+/g, '"weightKg":1')
        : init.body,
    });
  await openLog([], { world, fetch });
  await addWeighIn('82.4');
  expect(rows()).toEqual(['2 Mar, 82.4 kg, First entry, Not synced']);
  await tap('Discard');
  await answer('Discard');
  expect(rows()).toEqual([]);
  await addWeighIn('82.5');
  refusing = false;
  await tap('Retry');
  expect(inCloud(world.server)).toEqual({ [TODAY]: 82.5 });
});

test('Export shares the log', async () => {
  const { device } = await openLog([weighIn(TODAY, 82.4)]);
  await tap('Export');
  expect(device.services.files.shared[0].text).toContain('2026-03-02,82.4');
});
