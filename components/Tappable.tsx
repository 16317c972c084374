import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../styles/theme';
import type { Handler } from './handler';
import { repeatingControls } from './secondTap';
import { showFailure } from './toast';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: Handler;
  /** Every tap counts, as on a stepper. Other controls take a double tap as one. */
  repeats?: boolean;
};

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  // Both taps then have the same target, wherever on the control they land.
  repeating: { pointerEvents: 'box-only' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

function markRepeating(view: View | null): void {
  if (view) repeatingControls.add(view);
}

/** The base of everything that can be tapped: thumb-sized, and dimmed while pressed. */
export default function Tappable({
  style,
  disabled,
  onPress,
  repeats,
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      ref={repeats ? markRepeating : undefined}
      role="button"
      disabled={disabled}
      onPress={() => {
        Promise.resolve(onPress?.()).catch(showFailure);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        repeats && styles.repeating,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
