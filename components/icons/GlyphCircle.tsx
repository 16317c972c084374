import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import Glyph, { type GlyphName } from './Glyph';

type Props = { name: GlyphName; color?: string; size?: number };

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

function GlyphCircle({ name, color, size = 40 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: color ?? colors.fill.blue,
        },
      ]}
    >
      <Glyph
        name={name}
        color={colors.text.onColor}
        size={Math.round(size * 0.55)}
      />
    </View>
  );
}

export default memo(GlyphCircle);
