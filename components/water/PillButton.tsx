import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, radius, space, text } from '../../styles/theme';
import type { Handler } from '../handler';
import Glyph, { type GlyphName } from '../icons/Glyph';
import Tappable from '../Tappable';

type Props = {
  label: string;
  /** A fuller name for a screen reader. */
  name?: string;
  glyph: GlyphName;
  onPress: Handler;
};

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    ...layout.row,
    gap: space.xs,
    borderRadius: radius.round,
    paddingHorizontal: 10,
    paddingVertical: space.s,
    backgroundColor: colors.fill.darkBlue,
  },
  label: { ...text.label, flexShrink: 1, color: colors.onColor },
});

/** A small button on a blue card. */
export default function PillButton({
  label,
  name = label,
  glyph,
  onPress,
}: Props): ReactNode {
  return (
    <Tappable aria-label={name} onPress={() => onPress()} style={styles.target}>
      <View style={styles.pill}>
        <Glyph name={glyph} color={colors.onColor} size={16} />
        <Text style={styles.label}>{label}</Text>
      </View>
    </Tappable>
  );
}
