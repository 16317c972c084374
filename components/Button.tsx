import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout, radius, space } from '../styles/theme';
import useTheme from '../styles/useTheme';
import type { Colors, TextTone } from '../styles/colors';
import type { Handler } from './handler';
import Glyph, { type GlyphName } from './icons/Glyph';
import memoControl from './memoControl';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

const KINDS = {
  primary: { ground: ({ fill }) => fill.blue, tone: 'onColor' },
  secondary: { ground: ({ tint }) => tint.blue, tone: 'blue' },
  danger: { ground: ({ fill }) => fill.red, tone: 'onColor' },
  link: { ground: () => undefined, tone: 'blue' },
  dangerLink: { ground: () => undefined, tone: 'red' },
} satisfies Record<
  string,
  { ground: (colors: Colors) => string | undefined; tone: TextTone }
>;

type Props = {
  label: string;
  onPress: Handler;
  kind?: keyof typeof KINDS;
  glyph?: GlyphName;
  /** A fuller name for a screen reader, where several buttons share a label. */
  name?: string;
  busy?: boolean;
  disabled?: boolean;
};

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    maxWidth: '100%',
    gap: space.s,
    borderRadius: radius.m,
    paddingHorizontal: space.s,
  },
  filled: { paddingHorizontal: space.l, paddingVertical: space.l },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});

function Button({
  label,
  onPress,
  kind = 'primary',
  glyph,
  name = label,
  busy,
  disabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { tone } = KINDS[kind];
  const ground = KINDS[kind].ground(colors);
  const ink = colors.text[tone];
  return (
    <Tappable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        ground && { ...styles.filled, backgroundColor: ground },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        glyph && <Glyph name={glyph} color={ink} size={20} />
      )}
      <ThemedText variant="strong" tone={tone} style={styles.label}>
        {label}
      </ThemedText>
    </Tappable>
  );
}

export default memoControl(Button);
