import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../../components/ask';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { showFailure, showToast } from '../../components/toast';
import ThemedText from '../../components/ThemedText';
import {
  findEarlierAccount,
  forgetEarlierAccount,
  uploadEarlierAccount,
  type EarlierAccount,
} from '../../store/account/earlierAccount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Command } from '../../store/types';
import useAsyncAction from '../account/useAsyncAction';

/** Shows at each launch until the person uploads or deletes what the earlier account left. */
export default function EarlierAccountOffer(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const generation = useAppSelector(({ sync }) => sync.progress?.generation);
  const [owner, setOwner] = useState<EarlierAccount>();
  const { start, busy, problem } = useAsyncAction(
    async ({ command, done }: { command: Command; done: string }) => {
      await dispatch(command);
      setOwner(undefined);
      showToast(done);
    },
  );

  useEffect(() => {
    dispatch(findEarlierAccount()).then(setOwner, showFailure);
  }, [dispatch, generation]);
  if (!owner) return null;

  const forget = async (): Promise<void> => {
    const sure = await ask({
      title: t('sync.earlier.question'),
      message: t('sync.earlier.warning'),
      yes: t('common.delete'),
      destructive: true,
    });
    if (sure)
      start({
        command: forgetEarlierAccount(owner),
        done: t('sync.earlier.forgotten'),
      });
  };

  return (
    <Sheet title={t('sync.earlier.title')} onClose={() => setOwner(undefined)}>
      <ThemedText>{t('sync.earlier.intro', { email: owner.email })}</ThemedText>
      <Notice tone="error" message={problem} />
      <Button
        label={t('sync.earlier.upload')}
        busy={busy}
        onPress={() =>
          start({
            command: uploadEarlierAccount(owner),
            done: t('sync.earlier.uploaded'),
          })
        }
      />
      <Button
        kind="dangerLink"
        label={t('sync.earlier.forget')}
        disabled={busy}
        onPress={forget}
      />
    </Sheet>
  );
}
