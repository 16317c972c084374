import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';

type Props = { problem: string | undefined; onRetry: () => void };

export default function ServerProblem({ problem, onRetry }: Props): ReactNode {
  return (
    <Notice tone="warning" message={problem}>
      <Button kind="link" label="Try again" onPress={onRetry} />
    </Notice>
  );
}
