import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Text } from 'react-native';
import type { LiveTextProps } from './LiveText';

export default function LiveText({ ref, style }: LiveTextProps): ReactNode {
  const element = useRef<HTMLElement>(null);
  useImperativeHandle(
    ref,
    () => text => element.current?.replaceChildren(text),
    [],
  );
  return (
    <Text style={style}>
      <span ref={element} />
    </Text>
  );
}
