import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../styles/theme';
import type { Handler } from './handler';
import Glyph, { type GlyphName } from './icons/Glyph';
import Tappable from './Tappable';

type Props = {
  name: string;
  glyph: GlyphName;
  onPress: Handler;
  color?: string;
  disabled?: boolean;
};

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

export default function GlyphButton({
  name,
  glyph,
  onPress,
  color = colors.text.blue,
  disabled,
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={name}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <Glyph name={glyph} color={color} size={24} />
    </Tappable>
  );
}
