import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import GlyphButton from '../../components/GlyphButton';
import LIMITS from '../../core/models/limits';
import useTheme from '../../styles/useTheme';
import CredentialField, { type CredentialProps } from './CredentialField';

type Props<Values extends FieldValues> = Omit<
  CredentialProps<Values>,
  'label'
> & {
  /** Chooses the field's words. */
  kind?: 'plain' | 'current' | 'new';
  /** For a password that is being chosen, which a password manager may then suggest. */
  isNew?: boolean;
};

const { min, max } = LIMITS.passwordLength;

const NEW = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${min}; maxlength: ${max};`,
} as const;

export default function PasswordField<Values extends FieldValues>({
  kind = 'plain',
  isNew = kind === 'new',
  ...field
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [shown, setShown] = useState(false);
  return (
    <CredentialField
      label={t(`account.passwords.${kind}.label`)}
      secureTextEntry={!shown}
      autoComplete="current-password"
      spellCheck={false}
      after={
        <GlyphButton
          name={
            shown
              ? t(`account.passwords.${kind}.hide`)
              : t(`account.passwords.${kind}.show`)
          }
          glyph={shown ? 'eye-off-outline' : 'eye-outline'}
          color={colors.text.muted}
          onPress={() => setShown(!shown)}
        />
      }
      hint={isNew ? t('account.fields.passwordHint', { min }) : undefined}
      {...(isNew && NEW)}
      {...field}
    />
  );
}
