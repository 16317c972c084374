import type { ReactNode } from 'react';
import ProblemPage from '../components/ProblemPage';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { openSession } from '../store/account/session';

export default function StorageProblem(): ReactNode {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.session.problem);
  return (
    <ProblemPage
      glyph="database-alert-outline"
      title="Your entries cannot be opened"
      message={problem}
      onRetry={() => dispatch(openSession())}
    />
  );
}
