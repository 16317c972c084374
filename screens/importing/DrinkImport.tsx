import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../core/data/importing/types';
import {
  previewDrinks,
  saveDrinks,
  type DrinkPreview,
} from '../../store/importing/drinks';
import DrinkPreviewStep from './DrinkPreviewStep';
import ProgressStep from './ProgressStep';
import QuestionStep from './QuestionStep';
import StepPage from './StepPage';
import type { Describe, OpenImport } from './useImportFlow';
import useReading from './useReading';

type Props = { table: Table; open: OpenImport };

const describe: Describe = (
  { edits, changedMeanwhile, failure },
  undoing,
  t,
) => {
  const work = undoing ? 'undone' : 'imported';
  return {
    summary: failure
      ? t(`water.files.partly.${work}`)
      : t(`water.files.done.${work}`, { count: edits.length }),
    notice:
      changedMeanwhile > 0
        ? t('water.files.kept', { count: changedMeanwhile })
        : undefined,
  };
};

export default function DrinkImport({ table, open }: Props): ReactNode {
  const { t } = useTranslation();
  const { step, answer, back } = useReading<DrinkPreview>(
    answers => previewDrinks(table, answers),
    open,
  );
  return (
    <StepPage step={step.kind}>
      {step.kind === 'reading' && (
        <ProgressStep
          title={t('importing.progress.reading')}
          message={open.name}
        />
      )}
      {step.kind === 'question' && (
        <QuestionStep step={step} answer={answer} back={back} />
      )}
      {step.kind === 'preview' && (
        <DrinkPreviewStep
          name={open.name}
          preview={step.preview}
          save={() =>
            open.save({
              total: step.preview.fresh.length,
              run: onProgress => saveDrinks(step.preview.fresh, onProgress),
              describe,
            })
          }
          back={back}
          leave={open.leave}
        />
      )}
    </StepPage>
  );
}
