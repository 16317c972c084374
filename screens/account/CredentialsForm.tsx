import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import type { CredentialsFormProps } from './credentialsFormProps';

/** A phone's password manager needs only the fields' hints. A browser's needs a form element. */
export default function CredentialsForm({
  children,
}: CredentialsFormProps): ReactNode {
  return <View style={layout.stack}>{children}</View>;
}
