import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Text, type TextProps } from 'react-native';
import type { TextTone } from '../styles/colors';
import type { TextVariant } from '../styles/theme';
import useTheme from '../styles/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  /** A colour other than the variant's own. */
  tone?: TextTone;
};

export default function ThemedText({
  variant = 'body',
  tone,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const { colors, text } = useTheme();
  return (
    <Text
      style={[text[variant], tone && { color: colors.text[tone] }, style]}
      {...rest}
    >
      {children}
    </Text>
  );
}
