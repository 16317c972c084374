import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { ask } from '../ask';
import { showFailure } from '../toast';

let unsavedForms = 0;

export function hasUnsavedForm(): boolean {
  return unsavedForms > 0;
}

/** Counts a form among the unsaved ones, from which nothing may lead away unasked. */
export function useUnsaved(dirty: boolean): void {
  useEffect(() => {
    unsavedForms += Number(dirty);
    return () => {
      unsavedForms -= Number(dirty);
    };
  }, [dirty]);
}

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
  useUnsaved(dirty);
  usePreventRemove(dirty, ({ data }) => {
    mayDiscard(dirty && !finished)
      .then(may => may && navigation.dispatch(data.action))
      .catch(showFailure);
  });
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);
}
