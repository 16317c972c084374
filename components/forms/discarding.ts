import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { ask } from '../ask';
import { showFailure } from '../toast';

/** Whether a form may close. It asks only if something typed would be lost. */
export async function mayDiscard(dirty: boolean): Promise<boolean> {
  return (
    !dirty ||
    ask({
      title: t('shell.discard.title'),
      yes: t('shell.discard.yes'),
      no: t('shell.discard.no'),
      destructive: true,
    })
  );
}

/** Asks before a screen with unsaved changes is left. Once `finished`, it leaves unasked. */
export function useDiscardGuard(dirty: boolean, finished: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(dirty, ({ data }) => {
    mayDiscard(dirty && !finished)
      .then(may => may && navigation.dispatch(data.action))
      .catch(showFailure);
  });
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);
}
