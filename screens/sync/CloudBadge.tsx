import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Glyph from '../../components/icons/Glyph';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import { useAppSelector } from '../../store/hooks';
import { selectCloudState } from '../../store/sync/selectors';
import { layout } from '../../styles/theme';
import useAppNavigation from '../useAppNavigation';
import useTheme from '../../styles/useTheme';
import CLOUD_LOOKS from './cloudLooks';

const styles = StyleSheet.create({ badge: { ...layout.row, gap: 6 } });

export default function CloudBadge(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const state = useAppSelector(selectCloudState);
  const { glyph, tone } = CLOUD_LOOKS[state];
  const short = t(`sync.states.${state}.short`);
  return (
    <Tappable
      aria-label={t('sync.badge', { state: short })}
      onPress={() => navigation.navigate('CloudSync')}
      style={styles.badge}
    >
      <Glyph name={glyph} color={colors.text[tone]} size={20} />
      <ThemedText variant="label" tone={tone}>
        {short}
      </ThemedText>
    </Tappable>
  );
}
