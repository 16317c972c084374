import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import GlyphButton from '../../components/GlyphButton';
import LIMITS from '../../core/models/limits';
import useTheme from '../../styles/useTheme';
import CredentialField, { type CredentialProps } from './CredentialField';

type Props<Values extends FieldValues> = CredentialProps<Values> & {
  /** For a password that is being chosen, which a password manager may then suggest. */
  isNew?: boolean;
};

const { min, max } = LIMITS.passwordLength;

const NEW = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${min}; maxlength: ${max};`,
  hint: `At least ${min} characters. A few words work well.`,
} as const;

export default function PasswordField<Values extends FieldValues>({
  isNew,
  label,
  ...field
}: Props<Values>): ReactNode {
  const { colors } = useTheme();
  const [shown, setShown] = useState(false);
  return (
    <CredentialField
      label={label}
      secureTextEntry={!shown}
      autoComplete="current-password"
      spellCheck={false}
      after={
        <GlyphButton
          name={`${shown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          glyph={shown ? 'eye-off-outline' : 'eye-outline'}
          color={colors.text.muted}
          onPress={() => setShown(!shown)}
        />
      }
      {...(isNew && NEW)}
      {...field}
    />
  );
}
