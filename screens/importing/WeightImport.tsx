import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../core/data/importing/types';
import PreviewStep from './PreviewStep';
import ProgressStep from './ProgressStep';
import QuestionStep from './QuestionStep';
import StepPage from './StepPage';
import type { OpenImport } from './useImportFlow';
import useWeightImport from './useWeightImport';

type Props = { table: Table; open: OpenImport };

export default function WeightImport({ table, open }: Props): ReactNode {
  const { t } = useTranslation();
  const { step, ...actions } = useWeightImport(table, open);
  return (
    <StepPage step={step.kind}>
      {step.kind === 'reading' && (
        <ProgressStep
          title={t('importing.progress.reading')}
          message={open.name}
        />
      )}
      {step.kind === 'question' && <QuestionStep step={step} {...actions} />}
      {step.kind === 'preview' && <PreviewStep step={step} {...actions} />}
    </StepPage>
  );
}
