import { act, screen } from '@testing-library/react-native';
import { editSettings } from '../store/settings/commands';
import { meanwhile, openApp, tap } from '../tests/support/openApp';

const todaysGoal = () =>
  screen.getByLabelText(/^Water today/, { includeHiddenElements: true }).props
    .accessibilityLabel;

async function changeGoalBehindSettings() {
  const { device } = await openApp();
  await tap('Settings');
  await meanwhile(() =>
    device.store.dispatch(editSettings(() => ({ waterGoalMl: 3100 }))),
  );
  expect(screen.getByLabelText('Daily goal, 3100 ml')).toBeOnTheScreen();
  expect(todaysGoal()).not.toContain('3100');
}

describe('a tab that is out of sight', () => {
  it('follows a change once the changes have stopped', async () => {
    await changeGoalBehindSettings();
    act(() => jest.advanceTimersByTime(500));
    expect(todaysGoal()).toContain('3100');
  });

  it('is current as it comes into sight', async () => {
    await changeGoalBehindSettings();
    await tap('Today');
    expect(todaysGoal()).toContain('3100');
  });
});
