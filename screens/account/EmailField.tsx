import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import TextField, {
  type TextFieldProps,
} from '../../components/forms/TextField';

export default function EmailField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
