import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useTheme from '../styles/useTheme';
import Button from './Button';
import EmptyState from './EmptyState';
import type { Handler } from './handler';
import Page from './Page';

type Props = ComponentProps<typeof EmptyState> & { onRetry: Handler };

export default function ProblemPage({ onRetry, ...words }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Page bare>
      <EmptyState level={1} color={colors.fill.orange} {...words}>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Page>
  );
}
