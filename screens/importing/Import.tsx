import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const { step, ...actions } = useImportFlow();
  const awaitsHistory = useAppSelector(selectAwaitsHistory);
  // Leaving would hide a failure, and the way to undo.
  usePreventRemove(step.kind === 'saving', () =>
    showToast(t('importing.progress.stillSaving')),
  );

  // The key starts each step at the top of the page.
  return (
    <Page key={step.kind}>
      <HistoryNotice meanwhile={t('importing.pick.meanwhile')} />
      {step.kind === 'pick' && !awaitsHistory && (
        <PickStep step={step} {...actions} />
      )}
      {step.kind === 'reading' && (
        <ProgressStep
          title={t('importing.progress.reading')}
          message={step.name}
        />
      )}
      {step.kind === 'question' && <QuestionStep step={step} {...actions} />}
      {step.kind === 'preview' && <PreviewStep step={step} {...actions} />}
      {step.kind === 'saving' && (
        <ProgressStep
          title={
            step.undoing
              ? t('importing.progress.undoing')
              : t('importing.progress.saving')
          }
          message={t('importing.progress.done', {
            done: step.done,
            total: step.total,
          })}
          share={step.done / step.total}
        />
      )}
      {step.kind === 'saved' && <ResultStep step={step} {...actions} />}
    </Page>
  );
}
