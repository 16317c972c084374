import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CredentialField, { type CredentialProps } from './CredentialField';

export default function CodeField<Values extends FieldValues>(
  props: Omit<CredentialProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <CredentialField
      label={t('account.fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
