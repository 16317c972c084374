import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { layout, space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import useAppNavigation from '../useAppNavigation';
import usePremiumPlan from './usePremiumPlan';

const styles = StyleSheet.create({
  foot: { gap: space.m, padding: space.l, paddingTop: space.xs },
  button: { flexGrow: 1, maxWidth: '100%' },
});

export default function PremiumCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { isPremium, name, terms, obtain, underWay, problem } =
    usePremiumPlan();
  return (
    <Card flush title={t('settings.premium.title')}>
      <ListRow
        glyph={isPremium ? 'crown' : 'crown-outline'}
        color={isPremium ? colors.fill.green : colors.fill.purple}
        title={name}
        detail={terms}
      />
      {!isPremium && (
        <View style={styles.foot}>
          <Notice tone="error" message={problem} />
          <View style={layout.wrap}>
            <View style={styles.button}>
              <Button
                label={t('settings.premium.purchase')}
                onPress={() => navigation.navigate('Paywall')}
              />
            </View>
            <View style={styles.button}>
              <Button
                kind="secondary"
                label={t('settings.premium.restore')}
                busy={underWay === 'restore'}
                onPress={() => obtain('restore')}
              />
            </View>
          </View>
        </View>
      )}
    </Card>
  );
}
