import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashBoundary from './context/CrashBoundary';
import Gate from './screens/Gate';
import type { AppStore } from './store/createStore';
import { layout } from './styles/theme';

type Props = { store: AppStore };

export default function App({ store }: Props): ReactNode {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <Provider store={store}>
            <CrashBoundary>
              <Gate />
            </CrashBoundary>
          </Provider>
          {/* eslint-disable-next-line react/style-prop-object -- this `style` is the bar's ink */}
          <StatusBar style="dark" />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
