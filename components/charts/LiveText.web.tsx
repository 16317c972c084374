import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type { LiveTextProps } from './LiveText';
import ThemedText from '../ThemedText';

export default function LiveText({ ref, style }: LiveTextProps): ReactNode {
  const element = useRef<HTMLElement>(null);
  useImperativeHandle(
    ref,
    () => text => element.current?.replaceChildren(text),
    [],
  );
  return (
    <ThemedText style={style}>
      <span ref={element} />
    </ThemedText>
  );
}
