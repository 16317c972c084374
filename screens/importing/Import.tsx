import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Page from '../../components/Page';
import { showToast } from '../../components/toast';
import { useAppSelector } from '../../store/hooks';
import { selectAwaitsHistory } from '../../store/sync/selectors';
import HistoryNotice from '../sync/HistoryNotice';
import PickStep from './PickStep';
import PreviewStep from './PreviewStep';
import ProgressStep from './ProgressStep';
import QuestionStep from './QuestionStep';
import ResultStep from './ResultStep';
import useImportFlow from './useImportFlow';

export default function Import(): ReactNode {
  const { step, ...actions } = useImportFlow();
  const awaitsHistory = useAppSelector(selectAwaitsHistory);
  // Leaving would hide a failure, and the way to undo.
  usePreventRemove(step.kind === 'saving', () =>
    showToast('Still saving. This takes a moment.'),
  );

  // The key starts each step at the top of the page.
  return (
    <Page key={step.kind}>
      <HistoryNotice meanwhile="A file is compared with all of them, so you can choose one here once they have arrived." />
      {step.kind === 'pick' && !awaitsHistory && (
        <PickStep step={step} {...actions} />
      )}
      {step.kind === 'reading' && (
        <ProgressStep title="Reading the file" message={step.name} />
      )}
      {step.kind === 'question' && <QuestionStep step={step} {...actions} />}
      {step.kind === 'preview' && <PreviewStep step={step} {...actions} />}
      {step.kind === 'saving' && (
        <ProgressStep
          title={step.undoing ? 'Undoing the import' : 'Importing'}
          message={`${step.done} of ${step.total}`}
          share={step.done / step.total}
        />
      )}
      {step.kind === 'saved' && <ResultStep step={step} {...actions} />}
    </Page>
  );
}
