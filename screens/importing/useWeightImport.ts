import { useEffect, useEffectEvent, useState } from 'react';
import type {
  Answers,
  Questions,
  Table,
} from '../../core/data/importing/types';
import { useAppDispatch } from '../../store/hooks';
import {
  previewImport,
  swapWeighIns,
  type Preview,
  type Swap,
} from '../../store/importing/commands';
import errorText from '../../utils/errorText';
import { refusalText } from '../../utils/importWords';
import type { OpenImport } from './useImportFlow';
import useVoice from './useVoice';
import describeWeights from './weightOutcome';

/** The open file, and the answers given so far, one for each question. */
type Source = { name: string; answers: Answers[] };

type Step =
  | { kind: 'reading' }
  | { kind: 'question'; source: Source; questions: Questions; refusal?: string }
  | { kind: 'preview'; source: Source; preview: Preview };

type Flow = {
  step: Step;
  answer: (answer: Answers) => Promise<void>;
  /** To the question before, or to the start. */
  back: () => Promise<void>;
  save: (swaps: Swap[]) => Promise<void>;
  leave: () => void;
};

export type StepProps<Kind extends Step['kind']> = Omit<Flow, 'step'> & {
  step: Extract<Step, { kind: Kind }>;
};

export default function useWeightImport(table: Table, open: OpenImport): Flow {
  const dispatch = useAppDispatch();
  const voice = useVoice();
  const [step, setStep] = useState<Step>({ kind: 'reading' });

  async function read(
    given: Answers[],
    onRefusal = open.refuse,
  ): Promise<void> {
    const source = { name: open.name, answers: given };
    const answers: Answers = Object.assign({}, ...given);
    try {
      const result = await dispatch(previewImport(table, answers));
      if ('error' in result) onRefusal(refusalText(result.error, voice));
      else if ('ask' in result)
        setStep({ kind: 'question', source, questions: result.ask });
      else setStep({ kind: 'preview', source, preview: result });
    } catch (error) {
      onRefusal(errorText(error));
    }
  }

  const start = useEffectEvent(() => read([]));
  useEffect(() => {
    void start();
  }, []);

  return {
    step,
    leave: open.leave,
    async answer(answer) {
      if (step.kind !== 'question') return;
      setStep({ kind: 'reading' });
      // A wrong answer can leave no usable row, so the question stays for another try.
      await read([...step.source.answers, answer], refusal =>
        setStep({ ...step, refusal }),
      );
    },
    async back() {
      if ('source' in step && step.source.answers.length > 0) {
        setStep({ kind: 'reading' });
        await read(step.source.answers.slice(0, -1));
      } else open.back();
    },
    async save(swaps) {
      if (step.kind !== 'preview') return;
      await open.save({
        total: swaps.length,
        run: onProgress => swapWeighIns(swaps, onProgress),
        describe: describeWeights,
      });
    },
  };
}
