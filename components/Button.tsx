import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { colors, layout, radius, space, text } from '../styles/theme';
import type { Handler } from './handler';
import Glyph, { type GlyphName } from './icons/Glyph';
import Tappable from './Tappable';

const KINDS = {
  primary: { ground: colors.fill.blue, ink: colors.onColor },
  secondary: { ground: colors.tint.blue, ink: colors.text.blue },
  danger: { ground: colors.fill.red, ink: colors.onColor },
  link: { ground: undefined, ink: colors.text.blue },
  dangerLink: { ground: undefined, ink: colors.text.red },
};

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
    gap: space.s,
    borderRadius: radius.m,
    paddingHorizontal: space.s,
  },
  filled: { paddingHorizontal: space.l, paddingVertical: space.l },
  label: { ...text.strong, flexShrink: 1, textAlign: 'center' },
});

export default function Button({
  label,
  onPress,
  kind = 'primary',
  glyph,
  name = label,
  busy,
  disabled,
}: Props): ReactNode {
  const { ground, ink } = KINDS[kind];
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
      <Text style={[styles.label, { color: ink }]}>{label}</Text>
    </Tappable>
  );
}
