import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useAppSelector } from '../../store/hooks';
import { selectAwaitsHistory } from '../../store/sync/selectors';
import AccountImport from './AccountImport';
import ChooseStep from './ChooseStep';
import DrinkImport from './DrinkImport';
import PickStep from './PickStep';
import ProgressStep from './ProgressStep';
import ResultStep from './ResultStep';
import StepPage from './StepPage';
import useImportFlow, { holdsSeveral } from './useImportFlow';
import WeightImport from './WeightImport';

export default function Import(): ReactNode {
  const { t } = useTranslation();
  const { stage, ...flow } = useImportFlow();
  const awaitsHistory = useAppSelector(selectAwaitsHistory);
  // Leaving would hide a failure, and the way to undo.
  usePreventRemove(stage.kind === 'saving', () =>
    showToast(t('importing.progress.stillSaving')),
  );

  if (stage.kind === 'open') {
    const { contents } = stage.file;
    const open = flow.importOf(stage.file);
    if (stage.subject === 'account')
      return <AccountImport json={contents.account} open={open} />;
    const drinks = contents.drinks ?? contents.weights;
    if (stage.subject === 'drinks' && drinks)
      return <DrinkImport table={drinks} open={open} />;
    if (stage.subject === 'weights' && contents.weights)
      return <WeightImport table={contents.weights} open={open} />;
  }

  return (
    <StepPage step={stage.kind}>
      {stage.kind === 'pick' && !awaitsHistory && (
        <PickStep refusal={stage.refusal} pick={flow.pick} />
      )}
      {stage.kind === 'opening' && (
        <ProgressStep
          title={t('importing.progress.reading')}
          message={stage.name}
          share={stage.share}
          cancel={flow.restart}
        />
      )}
      {stage.kind === 'choose' && (
        <ChooseStep
          file={stage.file}
          refusal={stage.refusal}
          choose={flow.choose}
          back={flow.restart}
        />
      )}
      {stage.kind === 'saving' && (
        <ProgressStep
          title={
            stage.undoing
              ? t('importing.progress.undoing')
              : t('importing.progress.saving')
          }
          message={t('importing.progress.done', {
            done: stage.done,
            total: stage.total,
          })}
          share={stage.done / stage.total}
        />
      )}
      {stage.kind === 'saved' && (
        <ResultStep
          {...stage}
          undo={flow.undo}
          more={
            holdsSeveral(stage.file) ? () => flow.choose(stage.file) : undefined
          }
          restart={flow.restart}
          leave={flow.leave}
        />
      )}
    </StepPage>
  );
}
