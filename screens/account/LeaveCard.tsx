import type { ReactNode } from 'react';
import { ask } from '../../components/ask';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFailed, selectWaiting } from '../../store/sync/selectors';
import { selectLostWeighIns } from '../../store/weighIns/selectors';
import { signOut } from '../../store/account/commands';
import useTheme from '../../styles/useTheme';
import counted from '../../core/data/counted';
import useAppNavigation from '../useAppNavigation';

function signOutQuestion(
  unsent: number,
  replaced: number,
): Parameters<typeof ask>[0] {
  const warning = { yes: 'Sign out anyway', destructive: true };
  const weighIns = counted(replaced, 'weigh-in');
  if (unsent > 0) {
    const also =
      replaced > 0 ? ` So does the offer to put back ${weighIns}.` : '';
    return {
      title: `${counted(unsent, 'change has', 'changes have')} not reached the cloud`,
      message: `If you sign out, what is unsent stays on this device, out of sight, until you sign in here again.${also} Reminders stop.`,
      ...warning,
    };
  }
  if (replaced > 0)
    return {
      title: `You can still put back ${weighIns}`,
      message:
        'Another device replaced what you entered here, so your version is not in the cloud. If you sign out, it stays on this device, out of sight, until you sign in here again. Reminders stop.',
      ...warning,
    };
  return {
    title: 'Sign out?',
    message:
      'Your entries are safe in the cloud. They leave this device, and its reminders stop.',
    yes: 'Sign out',
  };
}

/** The two ways out of an account. */
export default function LeaveCard(): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const unsent = useAppSelector(
    state => selectWaiting(state).length + selectFailed(state).length,
  );
  const replaced = useAppSelector(selectLostWeighIns).length;
  const leave = async (): Promise<void> => {
    if (await ask(signOutQuestion(unsent, replaced))) await dispatch(signOut());
  };
  return (
    <Card flush>
      <ListRow
        glyph="logout"
        color={colors.fill.grey}
        title="Sign out"
        onPress={leave}
      />
      <ListRow
        chevron
        glyph="trash-can-outline"
        color={colors.fill.red}
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
