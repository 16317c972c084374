import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';

type Props = { problem: string | undefined; onRetry: () => void };

export default function ServerProblem({ problem, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={problem}>
      <Button kind="link" label={t('common.tryAgain')} onPress={onRetry} />
    </Notice>
  );
}
