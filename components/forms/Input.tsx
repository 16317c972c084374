import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput } from 'react-native';

export type Props = ComponentPropsWithRef<typeof TextInput>;

/** A bare text input. Use it in place of `TextInput`, which loses keys in a browser. */
export default function Input(props: Props): ReactNode {
  return <TextInput {...props} />;
}
