import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import AppearanceProvider from './context/AppearanceProvider';
import { TapGuard } from './components/TapGuard';
import CrashPage from './screens/CrashPage';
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
            <AppearanceProvider>
              <ErrorBoundary FallbackComponent={CrashPage}>
                <TapGuard>
                  <Gate />
                </TapGuard>
              </ErrorBoundary>
            </AppearanceProvider>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
