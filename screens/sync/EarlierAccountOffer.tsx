import { useEffect, useState, type ReactNode } from 'react';
import { ask } from '../../components/ask';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { showFailure, showToast } from '../../components/toast';
import ThemedText from '../../components/ThemedText';
import errorText from '../../utils/errorText';
import {
  findEarlierAccount,
  forgetEarlierAccount,
  uploadEarlierAccount,
  type EarlierAccount,
} from '../../store/account/earlierAccount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Command } from '../../store/types';

/** Shows at each launch until the person uploads or deletes what the earlier account left. */
export default function EarlierAccountOffer(): ReactNode {
  const dispatch = useAppDispatch();
  const generation = useAppSelector(({ sync }) => sync.progress?.generation);
  const [owner, setOwner] = useState<EarlierAccount>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    dispatch(findEarlierAccount()).then(setOwner, showFailure);
  }, [dispatch, generation]);
  if (!owner) return null;

  const settle = async (command: Command, done: string): Promise<void> => {
    setBusy(true);
    try {
      await dispatch(command);
      setOwner(undefined);
      showToast(done);
    } catch (error) {
      setProblem(errorText(error));
    }
    setBusy(false);
  };
  const forget = async (): Promise<void> => {
    const sure = await ask({
      title: 'Delete the earlier entries?',
      message: 'This device may hold the only copy.',
      yes: 'Delete',
      destructive: true,
    });
    if (sure)
      await settle(forgetEarlierAccount(owner), 'Earlier entries deleted');
  };

  return (
    <Sheet title="Earlier entries found" onClose={() => setOwner(undefined)}>
      <ThemedText>
        The server was restored from a backup that did not have your account
        yet. This device still has the entries of {owner.email} from before.
      </ThemedText>
      <Notice tone="error" message={problem} />
      <Button
        label="Upload them to this account"
        busy={busy}
        onPress={() =>
          settle(uploadEarlierAccount(owner), 'Earlier entries added')
        }
      />
      <Button
        kind="dangerLink"
        label="Delete them"
        disabled={busy}
        onPress={forget}
      />
    </Sheet>
  );
}
