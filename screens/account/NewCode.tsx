import { useState, type ReactNode } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useAsyncAction from './useAsyncAction';

type Props = {
  label: string;
  /** Resolves to what the person is told. */
  request: () => Promise<string | undefined>;
};

/** Asks for another code, and says what came of it. */
export default function NewCode({ label, request }: Props): ReactNode {
  const [answer, setAnswer] = useState<string>();
  const { start, busy, problem } = useAsyncAction(async () => {
    setAnswer(undefined);
    setAnswer(await request());
  });
  return (
    <>
      <Notice message={answer} />
      <Notice tone="error" message={problem} />
      <Button kind="link" label={label} busy={busy} onPress={() => start()} />
    </>
  );
}
