import { useEffect, useState } from 'react';
import type { CallName, CallReply } from '../../core/models/calls';
import errorText from '../../utils/errorText';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { callServer } from '../../store/account/connection';

/** Neither is set until the server has answered or failed. */
type Answer<Name extends CallName> = {
  reply?: CallReply<Name>;
  problem?: string;
};

/**
 * Asks the server for something that is not kept on the device. It asks again when the server comes
 * or goes, and when `version` changes.
 */
export default function useServerReply<Name extends CallName>(
  name: Name,
  version = 0,
): Answer<Name> & { askAgain: () => void } {
  const dispatch = useAppDispatch();
  const troubled = useAppSelector(({ sync }) => Boolean(sync.trouble));
  const [answer, setAnswer] = useState<Answer<Name>>({});
  const [round, setRound] = useState(0);
  useEffect(() => {
    let latest = true;
    dispatch(callServer(name)).then(
      reply => latest && setAnswer({ reply }),
      (error: unknown) => latest && setAnswer({ problem: errorText(error) }),
    );
    return () => {
      latest = false;
    };
  }, [dispatch, name, round, troubled, version]);
  return {
    ...answer,
    askAgain: () => {
      setAnswer(({ reply }) => ({ reply }));
      setRound(count => count + 1);
    },
  };
}
