import type { Table } from '../../core/data/importing/types';
import {
  previewImport,
  swapWeighIns,
  type Preview,
  type Swap,
} from '../../store/importing/commands';
import type { OpenImport } from './useImportFlow';
import useReading, { type Reading, type Step } from './useReading';
import describeWeights from './weightOutcome';

type Flow = Reading<Preview> & {
  save: (swaps: Swap[]) => Promise<void>;
  leave: () => void;
};

export type StepProps<Kind extends Step<Preview>['kind']> = Omit<
  Flow,
  'step'
> & {
  step: Extract<Step<Preview>, { kind: Kind }>;
};

export default function useWeightImport(table: Table, open: OpenImport): Flow {
  return {
    ...useReading<Preview>(answers => previewImport(table, answers), open),
    leave: open.leave,
    async save(swaps) {
      await open.save({
        total: swaps.length,
        run: onProgress => swapWeighIns(swaps, onProgress),
        describe: describeWeights,
      });
    },
  };
}
