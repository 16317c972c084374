import { useState, type ReactNode } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { callServer } from '../../store/account/connection';
import { useAppDispatch } from '../../store/hooks';
import useAsyncAction from './useAsyncAction';

/** Asks for another reset code, and says what came of it. */
export default function NewCode({ email }: { email: string }): ReactNode {
  const dispatch = useAppDispatch();
  const [answer, setAnswer] = useState<string>();
  const { start, busy, problem } = useAsyncAction(async () => {
    setAnswer(undefined);
    const { mail } = await dispatch(
      callServer('requestReset', { body: { email } }),
    );
    setAnswer(
      mail
        ? `If ${email} has an account, a new code is on its way. Use the newest one.`
        : 'This server sends no mail. Ask its operator for a new code.',
    );
  });
  return (
    <>
      <Notice message={answer} />
      <Notice tone="error" message={problem} />
      <Button
        kind="link"
        label="Get a new code"
        busy={busy}
        onPress={() => start()}
      />
    </>
  );
}
