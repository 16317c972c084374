import { screen } from '@testing-library/react-native';
import { DEFAULT_PREFERENCES } from '../../core/models/settings';
import { createWorld, EMAIL } from '../../tests/support/localDevice';
import { dailyLog } from '../../tests/support/weighInLog';
import { openLog } from '../../tests/support/weighInSteps';

const TODAY = '2026-03-02';
const shows = words => expect(screen.getByText(words)).toBeVisible();

function openWithGoal(goalWeightKg, log) {
  const world = createWorld();
  world.server.put(EMAIL, 'settings', {
    id: 'me',
    updatedAt: '2026-03-01T00:00:00.000Z',
    ...DEFAULT_PREFERENCES,
    goalWeightKg,
    goalSetOn: log[0].date,
  });
  return openLog(log, { world });
}

test('one reading of 81 near a goal of 78 leaves figures that agree', async () => {
  await openWithGoal(
    78,
    dailyLog(60, TODAY, ago => (ago === 0 ? 81 : 78.25 + ago / 20)),
  );
  shows('0.7 kg to lose');
  shows('By your trend weight, 78.7 kg');
  shows(/−0\.1 kg a week.* between April 2026 and May 2026\./);
});

test('what remains is the difference of the weights beside it', async () => {
  await openWithGoal(
    77.96,
    dailyLog(10, TODAY, () => 80.04),
  );
  shows('By your trend weight, 80.0 kg');
  shows('2.0 kg to lose');
});

test('a range within one month is named as that month', async () => {
  await openWithGoal(
    79,
    dailyLog(60, TODAY, ago => 80 + ago / 10),
  );
  shows(/you may get there in March 2026\./);
});

test('a goal that was reached and left says both', async () => {
  await openWithGoal(
    75,
    dailyLog(101, TODAY, ago => 74 + Math.abs(40 - ago) / 10),
  );
  shows(/^[23]\.\d kg to lose$/);
  shows('You were at this goal in January 2026.');
  expect(screen.queryByText('You reached your goal')).toBeNull();
});
