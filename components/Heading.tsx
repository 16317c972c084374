import type { ComponentProps, ReactNode } from 'react';
import ThemedText from './ThemedText';

type Props = ComponentProps<typeof ThemedText> & { level?: 1 | 2 | 3 };

export default function Heading({
  level = 2,
  children,
  ...rest
}: Props): ReactNode {
  return (
    <ThemedText role="heading" aria-level={level} {...rest}>
      {children}
    </ThemedText>
  );
}
