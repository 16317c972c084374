import type { ReactNode } from 'react';
import { ask } from '../../components/ask';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFailed, selectWaiting } from '../../store/sync/selectors';
import { signOut } from '../../store/account/commands';
import { colors } from '../../styles/theme';
import counted from '../../core/data/counted';
import useAppNavigation from '../useAppNavigation';

/** The two ways out of an account. */
export default function LeaveCard(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const unsent = useAppSelector(
    state => selectWaiting(state).length + selectFailed(state).length,
  );
  const leave = async (): Promise<void> => {
    const sure = await ask(
      unsent > 0
        ? {
            title: `${counted(unsent, 'change has', 'changes have')} not reached the cloud`,
            message:
              'If you sign out, what is unsent stays on this device, out of sight, until you sign in here again. Reminders stop.',
            yes: 'Sign out anyway',
            destructive: true,
          }
        : {
            title: 'Sign out?',
            message:
              'Your entries are safe in the cloud. They leave this device, and its reminders stop.',
            yes: 'Sign out',
          },
    );
    if (sure) await dispatch(signOut());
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
