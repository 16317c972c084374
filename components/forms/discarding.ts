import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask } from '../ask';
import { showFailure } from '../toast';

/** Whether a form may close. It asks only if something typed would be lost. */
export async function mayDiscard(dirty: boolean): Promise<boolean> {
  return (
    !dirty ||
    ask({
      title: 'Discard your changes?',
      yes: 'Discard',
      no: 'Keep editing',
      destructive: true,
    })
  );
}

/** Asks before a screen with unsaved changes is left. Returns the way out for after a save. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, ({ data }) => {
    mayDiscard(dirty && !saved.current)
      .then(may => may && navigation.dispatch(data.action))
      .catch(showFailure);
  });
  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
