import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Glyph from '../../components/icons/Glyph';
import Tappable from '../../components/Tappable';
import { useAppSelector } from '../../store/hooks';
import { selectCloudState } from '../../store/sync/selectors';
import { layout, text } from '../../styles/theme';
import useAppNavigation from '../useAppNavigation';
import CLOUD_WORDS from './cloudWords';

const styles = StyleSheet.create({ badge: { ...layout.row, gap: 6 } });

export default function CloudBadge(): ReactNode {
  const navigation = useAppNavigation();
  const { short, glyph, color } = CLOUD_WORDS[useAppSelector(selectCloudState)];
  return (
    <Tappable
      aria-label={`Cloud sync: ${short}`}
      onPress={() => navigation.navigate('CloudSync')}
      style={styles.badge}
    >
      <Glyph name={glyph} color={color} size={20} />
      <Text style={[text.label, { color }]}>{short}</Text>
    </Tappable>
  );
}
