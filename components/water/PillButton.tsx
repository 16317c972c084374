import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, radius, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import type { Handler } from '../handler';
import Glyph, { type GlyphName } from '../icons/Glyph';
import Tappable from '../Tappable';
import ThemedText from '../ThemedText';

type Props = {
  label: string;
  /** A fuller name for a screen reader. */
  name?: string;
  glyph: GlyphName;
  onPress: Handler;
};

const useStyles = themedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    ...layout.row,
    gap: space.xs,
    borderRadius: radius.round,
    paddingHorizontal: 10,
    paddingVertical: space.s,
    backgroundColor: colors.fill.darkBlue,
  },
  label: { flexShrink: 1 },
}));

/** A small button on a blue card. */
export default function PillButton({
  label,
  name = label,
  glyph,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable aria-label={name} onPress={() => onPress()} style={styles.target}>
      <View style={styles.pill}>
        <Glyph name={glyph} color={colors.text.onColor} size={16} />
        <ThemedText variant="label" tone="onColor" style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </Tappable>
  );
}
