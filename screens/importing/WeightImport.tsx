import type { ReactNode } from 'react';
import type { Table } from '../../core/data/importing/types';
import {
  previewImport,
  swapWeighIns,
  type Preview,
} from '../../store/importing/commands';
import PreviewStep from './PreviewStep';
import ReadingSteps from './ReadingSteps';
import type { OpenImport } from './useImportFlow';
import useReading from './useReading';
import describeWeights from './weightOutcome';

type Props = { table: Table; open: OpenImport };

export default function WeightImport({ table, open }: Props): ReactNode {
  const reading = useReading<Preview>(
    answers => previewImport(table, answers),
    open,
  );
  return (
    <ReadingSteps name={open.name} reading={reading}>
      {preview => (
        <PreviewStep
          name={open.name}
          preview={preview}
          save={swaps =>
            open.save({
              total: swaps.length,
              run: onProgress => swapWeighIns(swaps, onProgress),
              describe: describeWeights,
            })
          }
          back={reading.back}
          leave={open.leave}
        />
      )}
    </ReadingSteps>
  );
}
