import { act, render, screen } from '@testing-library/react-native';
import { repeatingControls } from './secondTap';
import Sheet from './Sheet';
import { TapGuard } from './TapGuard';

const BIN = {};
const STEPPER = {};
repeatingControls.add(STEPPER);

/** Touches as React Native's responder system does, and says whether the target got it. */
function touch(target, at, x = 100, endX = x) {
  const { props } = screen.getByTestId('tap-guard');
  const event = (pageX, timestamp) => ({
    target,
    nativeEvent: { pageX, pageY: 300, timestamp },
  });
  const held = props.onStartShouldSetResponderCapture(event(x, at));
  act(() => {
    props.onTouchEndCapture(event(endX, at + 40));
  });
  return !held;
}

const covers = () => screen.queryAllByTestId('tap-cover');

beforeEach(() => render(<TapGuard>{null}</TapGuard>));

test.each([120, 260])('a second tap after %i ms is held back', gap => {
  expect([touch(BIN, 0), touch({}, gap, 110)]).toEqual([true, false]);
});

test('a held tap does not hold back the next', () => {
  expect([0, 250, 500].map(at => touch(BIN, at))).toEqual([true, false, true]);
});

test('a quick tap elsewhere, or after a drag, counts', () => {
  expect([touch(BIN, 0), touch({}, 120, 144)]).toEqual([true, true]);
  expect([touch({}, 900, 0, 100), touch(BIN, 1000)]).toEqual([true, true]);
});

test('a stepper counts twice, but not what takes its place', () => {
  expect([touch(STEPPER, 0), touch(STEPPER, 120)]).toEqual([true, true]);
  expect(covers()).toHaveLength(0);
  expect(touch(BIN, 240)).toBe(false);
});

test('the spot is covered for a moment, in a sheet too', () => {
  touch(BIN, 0);
  screen.rerender(
    <TapGuard>
      <Sheet title="Tea" onClose={jest.fn()}>
        {null}
      </Sheet>
    </TapGuard>,
  );
  expect(covers()).toHaveLength(2);
  expect(covers()[0]).toHaveStyle({ left: 76, top: 276, width: 48 });
  act(() => jest.advanceTimersByTime(350));
  expect(covers()).toHaveLength(0);
});
