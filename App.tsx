import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import AppearanceProvider from './context/AppearanceProvider';
import InputProvider from './context/InputProvider';
import { TapGuard } from './components/TapGuard';
import CrashPage from './screens/CrashPage';
import Gate from './screens/Gate';
import type { AppStore } from './store/createStore';

type Props = { store: AppStore };

export default function App({ store }: Props): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <InputProvider>
        <Provider store={store}>
          <AppearanceProvider>
            <ErrorBoundary FallbackComponent={CrashPage}>
              <TapGuard>
                <Gate />
              </TapGuard>
            </ErrorBoundary>
          </AppearanceProvider>
        </Provider>
      </InputProvider>
    </SafeAreaProvider>
  );
}
