import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../../components/ask';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFailed, selectWaiting } from '../../store/sync/selectors';
import { selectLostWeighIns } from '../../store/weighIns/selectors';
import { signOut } from '../../store/account/commands';
import useTheme from '../../styles/useTheme';
import useAppNavigation from '../useAppNavigation';

function signOutQuestion(
  unsent: number,
  replaced: number,
  t: TFunction,
): Parameters<typeof ask>[0] {
  const warning = { yes: t('account.leave.anyway'), destructive: true };
  if (unsent > 0)
    return {
      title: t('account.leave.unsent', { count: unsent }),
      message:
        replaced > 0
          ? t('account.leave.bothStay', { count: replaced })
          : t('account.leave.unsentStays'),
      ...warning,
    };
  if (replaced > 0)
    return {
      title: t('account.leave.replaced', { count: replaced }),
      message: t('account.leave.replacedStays'),
      ...warning,
    };
  return {
    title: t('account.leave.question'),
    message: t('account.leave.safe'),
    yes: t('account.signOut'),
  };
}

/** The two ways out of an account. */
export default function LeaveCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const unsent = useAppSelector(
    state => selectWaiting(state).length + selectFailed(state).length,
  );
  const replaced = useAppSelector(selectLostWeighIns).length;
  const leave = async (): Promise<void> => {
    if (await ask(signOutQuestion(unsent, replaced, t)))
      await dispatch(signOut());
  };
  return (
    <Card flush>
      <ListRow
        glyph="logout"
        color={colors.fill.grey}
        title={t('account.signOut')}
        onPress={leave}
      />
      <ListRow
        chevron
        glyph="trash-can-outline"
        color={colors.fill.red}
        title={t('account.deletion.link')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
