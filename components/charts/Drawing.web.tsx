import { lazy, Suspense, useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import Spinner from '../Spinner';
import loadSkiaWeb, { NO_WEBGL } from './loadSkiaWeb';
import type { DrawingProps } from './shapes';
import ThemedText from '../ThemedText';

const RETRY_MS = 5000;

const useStyles = themedStyles(({ colors }) => ({
  failure: { flex: 1, justifyContent: 'center', padding: space.s },
  message: { textAlign: 'center', backgroundColor: colors.card },
}));

// Shared, so that a second chart draws at once.
let Loaded = lazy(loadSkiaWeb);

function Failure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.failure}>
      <ThemedText variant="muted" style={styles.message}>
        {error === NO_WEBGL
          ? t('weighIns.drawing.noWebGl')
          : t('weighIns.drawing.offline')}
      </ThemedText>
    </View>
  );
}

export default function Drawing(props: DrawingProps): ReactNode {
  const { t } = useTranslation();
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
      FallbackComponent={Failure}
      onError={error => error !== NO_WEBGL && setFailures(tries + 1)}
    >
      <Suspense fallback={<Spinner name={t('weighIns.drawing.loading')} />}>
        <Loaded {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
