import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useTheme from '../styles/useTheme';
import type { Handler } from './handler';
import Glyph, { type GlyphName } from './icons/Glyph';
import memoControl from './memoControl';
import Tappable from './Tappable';

type Props = {
  name: string;
  glyph: GlyphName;
  onPress: Handler;
  color?: string;
  disabled?: boolean;
  repeats?: boolean;
};

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

function GlyphButton({
  name,
  glyph,
  onPress,
  color,
  disabled,
  repeats,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={name}
      onPress={() => onPress()}
      disabled={disabled}
      repeats={repeats}
      style={styles.button}
    >
      <Glyph name={glyph} color={color ?? colors.text.blue} size={24} />
    </Tappable>
  );
}

export default memoControl(GlyphButton);
