import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../styles/theme';
import type { Handler } from './handler';
import { showFailure } from './toast';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: Handler;
};

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** The base of everything that can be tapped: thumb-sized, and dimmed while pressed. */
export default function Tappable({
  style,
  disabled,
  onPress,
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        Promise.resolve(onPress?.()).catch(showFailure);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
