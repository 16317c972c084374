import { screen } from '@testing-library/react-native';
import { shiftDate } from '../../core/data/time/calendar';
import { createWorld, EMAIL } from '../../tests/support/localDevice';
import { meanwhile, openApp, tap } from '../../tests/support/openApp';
import { weighIn } from '../../tests/support/weighInLog';

const ON_THEIR_WAY = /earlier entries are still on their way/;

/** A new device that has the recent days, and gets the rest at `finish`. */
async function openBeforeHistory() {
  const world = createWorld();
  for (let ago = 250; ago > 0; ago -= 1)
    world.server.put(
      EMAIL,
      'weighIn',
      weighIn(shiftDate('2026-03-02', -ago), 80 + ago / 50),
    );
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  const { device } = await openApp({
    world,
    async fetch(url, init) {
      if (url.includes('since=') && !url.includes('from=')) await released;
      return world.server.fetch(url, init);
    },
  });
  return { device, finish: () => meanwhile(release) };
}

test('Weigh-ins shows the latest weight at once, and the change and trend with the history', async () => {
  const { finish } = await openBeforeHistory();
  await tap('Weigh-ins');
  expect(screen.getByText('Latest, 1 Mar')).toBeVisible();
  expect(screen.getByText(ON_THEIR_WAY)).toBeVisible();
  expect(screen.queryByText(/kg since/)).toBeNull();
  expect(screen.queryByText('Trend weight')).toBeNull();

  await finish();
  expect(screen.queryByText(ON_THEIR_WAY)).toBeNull();
  expect(screen.getByText(/5\.0 kg since/)).toBeVisible();
  expect(screen.getByText('Trend weight')).toBeVisible();
});

test('exporting and importing weigh-ins wait for the history', async () => {
  const { device, finish } = await openBeforeHistory();
  await tap('Weigh-ins');
  await tap('Export');
  expect(screen.getByText(/Try again when they are here/)).toBeOnTheScreen();
  expect(device.services.files.shared).toEqual([]);
  await tap('Import');
  expect(screen.queryByText('Choose a file')).toBeNull();

  await finish();
  expect(screen.getByText('Choose a file')).toBeVisible();
});
