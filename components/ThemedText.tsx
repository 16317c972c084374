import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { TextTone } from '../styles/colors';
import { LARGE_TEXT_SCALE, type TextVariant } from '../styles/theme';
import useTheme from '../styles/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  /** A colour other than the variant's own. */
  tone?: TextTone;
};

// A browser would otherwise widen the text to its longest word.
const styles = StyleSheet.create({ contained: { maxWidth: '100%' } });

export default function ThemedText({
  variant = 'body',
  tone,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const { colors, text } = useTheme();
  const isLarge = variant === 'figure' || variant === 'header';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_SCALE : undefined}
      style={[
        styles.contained,
        text[variant],
        tone && { color: colors.text[tone] },
        style,
      ]}
      {...rest}
    >
      {children}
    </Text>
  );
}
