import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = {
  /** The chart's summary. */
  name: string;
  count: number;
  chosen: number | undefined;
  /** The chosen entry in words. */
  valueText: string;
  onChoose: (index: number | undefined) => void;
  children: ReactNode;
};

type KeyPress = { nativeEvent: { key: string }; preventDefault: () => void };

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a keyboard or a screen reader step through a chart's entries, as on a slider. */
export default function KeyboardStepper({
  name,
  count,
  chosen,
  valueText,
  onChoose,
  children,
}: Props): ReactNode {
  const page = Math.ceil(count / 10);
  const steps: Record<string, number> = {
    increment: 1,
    ArrowRight: 1,
    ArrowUp: 1,
    decrement: -1,
    ArrowLeft: -1,
    ArrowDown: -1,
    PageUp: page,
    PageDown: -page,
    End: count,
    Home: -count,
  };
  const step = (by: number): void =>
    onChoose(Math.max(0, Math.min(count - 1, (chosen ?? count) + by)));
  const onKeyDown = (press: KeyPress): void => {
    const { key } = press.nativeEvent;
    const by = steps[key];
    if (key === 'Escape') onChoose(undefined);
    if (by === undefined) return;
    press.preventDefault();
    step(by);
  };
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        step(steps[nativeEvent.actionName] ?? 0)
      }
      aria-label={name}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={(chosen ?? count - 1) + 1}
      aria-valuetext={valueText}
      tabIndex={0}
      {...{ onKeyDown }}
    >
      {children}
    </View>
  );
}
