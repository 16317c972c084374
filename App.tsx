import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ProblemPage from './components/ProblemPage';
import AppearanceProvider from './context/AppearanceProvider';
import { TapGuard } from './components/TapGuard';
import Gate from './screens/Gate';
import type { AppStore } from './store/createStore';
import { layout } from './styles/theme';
import errorText from './utils/errorText';

type Props = { store: AppStore };

function renderCrash({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ProblemPage
      glyph="alert-outline"
      title="This screen could not be shown"
      message={`What you saved is safe. ${errorText(error)}`}
      onRetry={resetErrorBoundary}
    />
  );
}

export default function App({ store }: Props): ReactNode {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <Provider store={store}>
            <AppearanceProvider>
              <ErrorBoundary fallbackRender={renderCrash}>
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
