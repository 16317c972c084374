import { lazy, Suspense, useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, Text, View } from 'react-native';
import { colors, space, text } from '../../styles/theme';
import Spinner from '../Spinner';
import loadSkiaWeb, { NO_WEBGL } from './loadSkiaWeb';
import type { DrawingProps } from './shapes';

const RETRY_MS = 5000;

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center', padding: space.s },
  message: { ...text.muted, textAlign: 'center', backgroundColor: colors.card },
});

// Shared, so that a second chart draws at once.
let Loaded = lazy(loadSkiaWeb);

function renderFailure({ error }: { error: unknown }): ReactNode {
  return (
    <View style={styles.failure}>
      <Text style={styles.message}>
        {error === NO_WEBGL
          ? 'The chart needs WebGL, which is off in this browser.'
          : 'The chart will show once you are back online.'}
      </Text>
    </View>
  );
}

export default function Drawing(props: DrawingProps): ReactNode {
  const [failures, setFailures] = useState(0);
  const [tries, setTries] = useState(0);
  useEffect(() => {
    if (failures === tries) return undefined;
    const timer = setTimeout(() => {
      Loaded = lazy(loadSkiaWeb);
      setTries(failures);
    }, RETRY_MS);
    return () => clearTimeout(timer);
  }, [failures, tries]);
  return (
    <ErrorBoundary
      resetKeys={[tries]}
      fallbackRender={renderFailure}
      onError={error => error !== NO_WEBGL && setFailures(tries + 1)}
    >
      <Suspense fallback={<Spinner name="Loading the chart" />}>
        <Loaded {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
