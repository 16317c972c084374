import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';

export type ShowText = (text: string) => void;
export type LiveTextProps = { ref: Ref<ShowText>; style: TextStyle };

const styles = StyleSheet.create({ bare: { padding: 0 } });

const Input = Animated.createAnimatedComponent(TextInput);

/** A line that changes with no React render. On a phone only an input's text can. */
export default function LiveText({ ref, style }: LiveTextProps): ReactNode {
  const shown = useSharedValue('');
  useImperativeHandle(ref, () => text => shown.set(text), [shown]);
  const animatedProps = useAnimatedProps(
    () => ({ text: shown.get(), defaultValue: shown.get() }) as TextInputProps,
  );
  return (
    <Input
      editable={false}
      // An input cannot wrap.
      maxFontSizeMultiplier={1.3}
      underlineColorAndroid="transparent"
      animatedProps={animatedProps}
      style={[styles.bare, style]}
    />
  );
}
