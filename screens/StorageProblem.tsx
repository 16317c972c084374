import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ProblemPage from '../components/ProblemPage';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { openSession } from '../store/account/session';
import { faultText } from '../utils/errorText';

export default function StorageProblem(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.session.problem);
  return (
    <ProblemPage
      glyph="database-alert-outline"
      title={t('shell.storageProblem')}
      message={problem && faultText(problem)}
      onRetry={() => dispatch(openSession())}
    />
  );
}
