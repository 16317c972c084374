import { useEffect, useEffectEvent, useState } from 'react';
import { showFailure } from '../../components/toast';
import type {
  Answers,
  FileError,
  Questions,
} from '../../core/data/importing/types';
import { useAppDispatch } from '../../store/hooks';
import type { Command } from '../../store/types';
import errorText from '../../utils/errorText';
import { refusalText } from '../../utils/importWords';
import type { OpenImport } from './useImportFlow';
import useVoice from './useVoice';

/** The open file, and the answers given so far, one for each question. */
type Source = { name: string; answers: Answers[] };

export type Step<Preview> =
  | { kind: 'reading' }
  | { kind: 'question'; source: Source; questions: Questions; refusal?: string }
  | { kind: 'preview'; source: Source; preview: Preview };

export type Reading<Preview> = {
  step: Step<Preview>;
  answer: (answer: Answers) => Promise<void>;
  /** To the question before, or to the start. */
  back: () => Promise<void>;
};

/** Reads an open file, asking what it leaves open, until there is a preview. */
export default function useReading<Preview extends { skipped: unknown }>(
  preview: (
    answers: Answers,
  ) => Command<Promise<Preview | { ask: Questions } | FileError>>,
  open: OpenImport,
): Reading<Preview> {
  const dispatch = useAppDispatch();
  const voice = useVoice();
  const [step, setStep] = useState<Step<Preview>>({ kind: 'reading' });

  function read(given: Answers[], onRefusal = open.refuse): Promise<void> {
    const source = { name: open.name, answers: given };
    const answers: Answers = Object.assign({}, ...given);
    return dispatch(preview(answers)).then(
      result => {
        if ('skipped' in result)
          setStep({ kind: 'preview', source, preview: result });
        else if ('ask' in result)
          setStep({ kind: 'question', source, questions: result.ask });
        else if (result.error.code === 'drinks') open.readAsDrinks();
        else onRefusal(refusalText(result.error, voice));
      },
      (error: unknown) => onRefusal(errorText(error)),
    );
  }

  const start = useEffectEvent(() => {
    read([]).catch(showFailure);
  });
  useEffect(() => start(), []);

  return {
    step,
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
  };
}
