import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../styles/theme';
import Glyph, { type GlyphName } from './Glyph';

type Props = { name: GlyphName; color?: string; size?: number };

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default function GlyphCircle({
  name,
  color = colors.fill.blue,
  size = 40,
}: Props): ReactNode {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      <Glyph
        name={name}
        color={colors.onColor}
        size={Math.round(size * 0.55)}
      />
    </View>
  );
}
