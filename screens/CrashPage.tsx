import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import ProblemPage from '../components/ProblemPage';
import errorText from '../utils/errorText';

export default function CrashPage({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ProblemPage
      glyph="alert-outline"
      title={t('shell.crash.title')}
      message={t('shell.crash.message', { reason: errorText(error) })}
      onRetry={resetErrorBoundary}
    />
  );
}
