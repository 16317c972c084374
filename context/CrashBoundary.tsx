import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Page from '../components/Page';
import { messageOf } from '../core/models/errors';
import { colors } from '../styles/theme';

type Props = { children: ReactNode };

function renderCrash({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Page bare>
      <EmptyState
        level={1}
        glyph="alert-outline"
        color={colors.fill.orange}
        title="This screen could not be shown"
        message={`What you saved is safe. ${messageOf(error)}`}
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
}

export default function CrashBoundary({ children }: Props): ReactNode {
  return <ErrorBoundary fallbackRender={renderCrash}>{children}</ErrorBoundary>;
}
