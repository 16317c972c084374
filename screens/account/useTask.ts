import { useRef, useState } from 'react';
import { messageOf } from '../../core/models/errors';

type Task = { start: () => void; busy: boolean; problem: string | undefined };

/** Work behind a button that has no form: it runs once at a time, and keeps why it failed. */
export default function useTask(work: () => Promise<unknown>): Task {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const start = (): void => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(undefined);
    work()
      .catch((error: unknown) => setProblem(messageOf(error)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  };
  return { start, busy, problem };
}
