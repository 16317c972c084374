import { memo, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { TextTone } from '../styles/colors';
import { LARGE_TEXT_SCALE, type TextVariant } from '../styles/theme';
import useTheme, { themedStyles } from '../styles/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  /** A colour other than the variant's own. */
  tone?: TextTone;
};

// A browser would otherwise widen the text to its longest word.
const styles = StyleSheet.create({ contained: { maxWidth: '100%' } });

// A browser gets a class for a stylesheet's entry, and works a plain object out at each drawing.
const useTones = themedStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors.text).map(([tone, color]) => [tone, { color }]),
  ),
);

function ThemedText({
  variant = 'body',
  tone,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const { text } = useTheme();
  const tones = useTones();
  const isLarge = variant === 'figure' || variant === 'header';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_SCALE : undefined}
      style={[styles.contained, text[variant], tone && tones[tone], style]}
      {...rest}
    >
      {children}
    </Text>
  );
}

export default memo(ThemedText);
