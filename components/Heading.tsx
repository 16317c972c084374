import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

type Props = TextProps & { level?: 1 | 2 | 3 };

export default function Heading({
  level = 2,
  children,
  ...rest
}: Props): ReactNode {
  return (
    <Text role="heading" aria-level={level} {...rest}>
      {children}
    </Text>
  );
}
