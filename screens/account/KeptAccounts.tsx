import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ask } from '../../components/ask';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Spinner from '../../components/Spinner';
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

/** The signed-out accounts that have entries on this device, to be removed one at a time. */
export default function KeptAccounts({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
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
        title: t('account.kept.question', { email }),
        message:
          unsent > 0
            ? t('account.kept.loss', { count: unsent })
            : t('account.kept.noLoss'),
        yes: t('account.kept.remove'),
        destructive: true,
      });
      if (!sure) return;
      await dispatch(removeKeptAccount(accountKey));
      onClose();
      showToast(t('account.kept.done', { email }));
    },
  );

  return (
    <Sheet title={t('account.kept.title')} onClose={onClose}>
      <ThemedText>
        {accounts?.length === 0
          ? t('account.kept.none')
          : t('account.kept.intro')}
      </ThemedText>
      <Notice tone="error" message={remove.problem ?? unreadable} />
      {!accounts && !unreadable && <Spinner name={t('account.kept.loading')} />}
      {accounts?.map(account => (
        <View key={account.accountKey} style={styles.account}>
          <View style={styles.words}>
            <ThemedText variant="name">{account.email}</ThemedText>
            {account.server !== server && (
              <ThemedText variant="muted">{account.server}</ThemedText>
            )}
            <ThemedText variant="muted">
              {account.unsent > 0
                ? t('account.kept.unsent', { count: account.unsent })
                : t('account.kept.allSent')}
            </ThemedText>
          </View>
          <Button
            kind="dangerLink"
            label={t('account.kept.remove')}
            name={t('account.kept.removeOf', { email: account.email })}
            onPress={() => remove.start(account)}
          />
        </View>
      ))}
    </Sheet>
  );
}
