import { useRef, useState } from 'react';
import errorText from '../../utils/errorText';

type AsyncAction<Input> = {
  start: (input: Input) => void;
  busy: boolean;
  problem: string | undefined;
};

/** Work behind a button that has no form: it runs once at a time, and keeps why it failed. */
export default function useAsyncAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
): AsyncAction<Input> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const start = (input: Input): void => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(undefined);
    work(input)
      .catch((error: unknown) => setProblem(errorText(error)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  };
  return { start, busy, problem };
}
