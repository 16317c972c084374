import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ask } from '../../components/ask';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { discardFailed, retryFailed } from '../../store/records/commands';
import { useAppDispatch } from '../../store/hooks';
import { space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import refusalReason from '../sync/refusalReason';

type Props = { date: string; why: string };

const useStyles = themedStyles(({ colors }) => ({
  box: { backgroundColor: colors.card, padding: space.l, paddingTop: 0 },
}));

/** Stands under a weigh-in that the server refused. */
export default function RefusedNotice({ date, why }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const addresses = [{ type: 'weighIn' as const, id: date }];
  const discard = async (): Promise<void> => {
    const sure = await ask({
      title: t('weighIns.refused.title'),
      message: t('weighIns.refused.message'),
      yes: t('weighIns.refused.discard'),
      destructive: true,
    });
    if (sure) await dispatch(discardFailed(addresses));
  };
  return (
    <View style={styles.box}>
      <Notice tone="error" message={refusalReason(why)}>
        <Button
          kind="dangerLink"
          label={t('weighIns.refused.discard')}
          onPress={discard}
        />
        <Button
          kind="link"
          label={t('common.retry')}
          onPress={() => dispatch(retryFailed(addresses))}
        />
      </Notice>
    </View>
  );
}
