import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import type { CredentialsFormProps } from './credentialsFormProps';

export default function CredentialsForm({
  onSubmit,
  username,
  children,
}: CredentialsFormProps): ReactNode {
  return (
    <form
      method="post"
      noValidate
      onSubmit={event => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {username !== undefined && (
        <input hidden readOnly autoComplete="username" value={username} />
      )}
      <View style={layout.stack}>{children}</View>
      {/* Enter submits a form of several fields only if it has a submit button. */}
      <input hidden type="submit" />
    </form>
  );
}
