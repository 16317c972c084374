import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ask } from '../../components/ask';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { showToast } from '../../components/toast';
import ThemedText from '../../components/ThemedText';
import errorText from '../../utils/errorText';
import {
  listKeptAccounts,
  removeKeptAccount,
  type KeptAccount,
} from '../../store/account/keptAccounts';
import { selectServer } from '../../store/account/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { layout, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import useAsyncAction from './useAsyncAction';

type Props = { onClose: () => void };

const useStyles = themedStyles(({ surfaces }) => ({
  account: { ...layout.row, ...surfaces.hairline, paddingTop: space.m },
  words: { flex: 1, minWidth: 0, gap: 2 },
}));

function describeUnsent(unsent: number): string {
  if (unsent === 0) return 'Nothing is waiting to be sent.';
  if (unsent === 1) return '1 change has not reached the cloud.';
  return `${unsent} changes have not reached the cloud.`;
}

function describeLoss(unsent: number): string {
  if (unsent === 0)
    return 'Nothing is waiting to be sent. What is in the cloud stays there.';
  if (unsent === 1)
    return '1 change has not reached the cloud, and will be lost for good. To save it, sign in to that account instead.';
  return `${unsent} changes have not reached the cloud, and will be lost for good. To save them, sign in to that account instead.`;
}

/** The signed-out accounts that have entries on this device, to be removed one at a time. */
export default function KeptAccounts({ onClose }: Props): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const server = useAppSelector(selectServer);
  const session = useAppSelector(state => state.session.stored);
  const [accounts, setAccounts] = useState<KeptAccount[]>();
  const [unreadable, setUnreadable] = useState<string>();
  useEffect(() => {
    dispatch(listKeptAccounts()).then(setAccounts, (error: unknown) =>
      setUnreadable(errorText(error)),
    );
  }, [dispatch, session]);

  const remove = useAsyncAction(
    async ({ accountKey, email, unsent }: KeptAccount) => {
      const sure = await ask({
        title: `Remove the entries of ${email}?`,
        message: describeLoss(unsent),
        yes: 'Remove',
        destructive: true,
      });
      if (!sure) return;
      await dispatch(removeKeptAccount(accountKey));
      onClose();
      showToast(`The entries of ${email} are removed from this device.`);
    },
  );

  return (
    <Sheet title="Entries kept on this device" onClose={onClose}>
      <ThemedText>
        {accounts?.length === 0
          ? 'No entries are kept here any more.'
          : 'They stay out of sight until their owner signs in here again.'}
      </ThemedText>
      <Notice tone="error" message={remove.problem ?? unreadable} />
      {!accounts && !unreadable && <ActivityIndicator aria-label="Loading" />}
      {accounts?.map(account => (
        <View key={account.accountKey} style={styles.account}>
          <View style={styles.words}>
            <ThemedText variant="name">{account.email}</ThemedText>
            {account.server !== server && (
              <ThemedText variant="muted">{account.server}</ThemedText>
            )}
            <ThemedText variant="muted">
              {describeUnsent(account.unsent)}
            </ThemedText>
          </View>
          <Button
            kind="dangerLink"
            label="Remove"
            name={`Remove the entries of ${account.email}`}
            onPress={() => remove.start(account)}
          />
        </View>
      ))}
    </Sheet>
  );
}
