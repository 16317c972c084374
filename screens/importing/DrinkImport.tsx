import type { ReactNode } from 'react';
import type { Table } from '../../core/data/importing/types';
import {
  previewDrinks,
  saveDrinks,
  type DrinkPreview,
} from '../../store/importing/drinks';
import DrinkPreviewStep from './DrinkPreviewStep';
import ReadingSteps from './ReadingSteps';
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
  const reading = useReading<DrinkPreview>(
    answers => previewDrinks(table, answers),
    open,
  );
  return (
    <ReadingSteps name={open.name} reading={reading}>
      {preview => (
        <DrinkPreviewStep
          name={open.name}
          preview={preview}
          save={() =>
            open.save({
              total: preview.fresh.length,
              run: onProgress => saveDrinks(preview.fresh, onProgress),
              describe,
            })
          }
          back={reading.back}
          leave={open.leave}
        />
      )}
    </ReadingSteps>
  );
}
