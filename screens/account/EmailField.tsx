import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import CredentialField, { type CredentialProps } from './CredentialField';

export default function EmailField<Values extends FieldValues>(
  props: CredentialProps<Values>,
): ReactNode {
  return (
    <CredentialField inputMode="email" autoComplete="username" {...props} />
  );
}
