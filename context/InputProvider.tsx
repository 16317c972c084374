import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { layout } from '../styles/theme';

type Props = { children: ReactNode };

/** Lets the screens follow gestures and the keyboard. */
export default function InputProvider({ children }: Props): ReactNode {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
