import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type {
  Answers,
  Questions,
  Table,
} from '../../core/data/importing/types';
import { refusalText } from '../../utils/importWords';
import errorText from '../../utils/errorText';
import { useAppDispatch } from '../../store/hooks';
import {
  openTable,
  pickFile,
  previewImport,
  swapsFor,
  swapWeighIns,
  undoImport,
  type Preview,
  type Receipt,
} from '../../store/importing/commands';
import type { Command } from '../../store/types';
import useVoice from './useVoice';

/** The open file, and the answers given so far, one for each question. */
type Source = { name: string; table: Table; answers: Answers[] };

export type Step =
  | { kind: 'pick'; refusal?: string }
  | { kind: 'reading'; name: string }
  | { kind: 'question'; source: Source; questions: Questions; refusal?: string }
  | { kind: 'preview'; source: Source; preview: Preview }
  | { kind: 'saving'; undoing: boolean; done: number; total: number }
  | { kind: 'saved'; undoing: boolean; receipt: Receipt };

type Flow = {
  step: Step;
  pick: () => Promise<void>;
  answer: (answer: Answers) => Promise<void>;
  /** To the question before, or to the start. */
  back: () => Promise<void>;
  save: (replace: boolean) => Promise<void>;
  undo: () => Promise<void>;
  leave: () => void;
};

export type StepProps<Kind extends Step['kind']> = Omit<Flow, 'step'> & {
  step: Extract<Step, { kind: Kind }>;
};

export default function useImportFlow(): Flow {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const voice = useVoice();
  const [step, setStep] = useState<Step>({ kind: 'pick' });

  const refuse = (refusal: string): void => setStep({ kind: 'pick', refusal });

  async function read(source: Source, onRefusal = refuse): Promise<void> {
    setStep({ kind: 'reading', name: source.name });
    const answers: Answers = Object.assign({}, ...source.answers);
    try {
      const result = await dispatch(previewImport(source.table, answers));
      if ('error' in result) onRefusal(refusalText(result.error, voice));
      else if ('ask' in result)
        setStep({ kind: 'question', source, questions: result.ask });
      else setStep({ kind: 'preview', source, preview: result });
    } catch (error) {
      onRefusal(errorText(error));
    }
  }

  async function saveAll<Item>(
    command: (
      items: Item[],
      onProgress: (done: number) => void,
    ) => Command<Promise<Receipt>>,
    items: Item[],
    undoing: boolean,
  ): Promise<void> {
    const show = (done: number): void =>
      setStep({ kind: 'saving', undoing, done, total: items.length });
    show(0);
    setStep({
      kind: 'saved',
      undoing,
      receipt: await dispatch(command(items, show)),
    });
  }

  return {
    step,
    leave: () => navigation.goBack(),
    async pick() {
      try {
        const file = await dispatch(pickFile());
        if (!file) return;
        setStep({ kind: 'reading', name: file.name });
        const table = await dispatch(openTable(file));
        if ('error' in table) refuse(refusalText(table.error, voice));
        else await read({ name: file.name, table, answers: [] });
      } catch (error) {
        refuse(errorText(error));
      }
    },
    async answer(answer) {
      if (step.kind !== 'question') return;
      const { source } = step;
      // A wrong answer can leave no usable row, so the question stays for another try.
      await read({ ...source, answers: [...source.answers, answer] }, refusal =>
        setStep({ ...step, refusal }),
      );
    },
    async back() {
      if ('source' in step && step.source.answers.length > 0)
        await read({
          ...step.source,
          answers: step.source.answers.slice(0, -1),
        });
      else setStep({ kind: 'pick' });
    },
    async save(replace) {
      if (step.kind === 'preview')
        await saveAll(swapWeighIns, swapsFor(step.preview, replace), false);
    },
    async undo() {
      if (step.kind === 'saved')
        await saveAll(undoImport, step.receipt.edits, true);
    },
  };
}
