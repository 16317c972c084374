import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import App from '../../App';
import { createDevice, createWorld, settle } from './localDevice';

/** How far the libraries' timers move at each step: a few frames. */
const STEP_MS = 50;

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
const devices = [];

afterEach(() => {
  devices.splice(0).forEach(device => device.close());
  alert.mockClear();
});

/** Does something outside React, such as advancing the clock, and lets the screens catch up. */
export async function meanwhile(action = () => undefined) {
  await act(async () => {
    await action();
    await settle();
  });
  // Effects of that render may have asked for more data.
  await act(() => {
    jest.advanceTimersByTime(STEP_MS);
    return settle();
  });
}

/** Shows the whole app on a local device, signed in unless told otherwise. */
export async function openApp({
  world = createWorld(),
  signedIn = true,
  ...options
} = {}) {
  const device = createDevice(world, options);
  devices.push(device);
  await (signedIn ? device.signIn() : settle());
  render(<App store={device.store} />);
  await meanwhile();
  return { ...world, world, device };
}

/** Presses the last visible control of that name, which is the one in a sheet if one is open. */
export function tap(name, role = 'button') {
  // The handler's promise is not awaited: it may be waiting for an answer in a dialog.
  return meanwhile(() => {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  });
}

export function typeInto(label, value) {
  return meanwhile(() =>
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), value),
  );
}

/** Picks a date (YYYY-MM-DD) or a time (HH:mm) in a PickerField, as the system's picker reports it. */
export async function pick(label, value) {
  await tap(label);
  const timestamp = Date.parse(
    value.includes(':') ? `2026-01-15T${value}Z` : `${value}T12:00Z`,
  );
  await meanwhile(() =>
    fireEvent(screen.getByTestId('picker'), 'change', {
      nativeEvent: { timestamp, utcOffset: 0 },
    }),
  );
  await tap(label);
}

/** The system dialog that was shown last. */
export function lastQuestion() {
  const [title, message] = alert.mock.lastCall ?? [];
  return { title, message, count: alert.mock.calls.length };
}

export function answer(label) {
  return meanwhile(() =>
    alert.mock.lastCall[2].find(({ text }) => text === label).onPress(),
  );
}

/** Leaves the top screen, as the system's back button or swipe does. */
export function goBack() {
  const screens = screen.UNSAFE_getAllByType(ScreenStackItem);
  return meanwhile(() =>
    screens.at(-1).props.onDismissed({ nativeEvent: { dismissCount: 1 } }),
  );
}
