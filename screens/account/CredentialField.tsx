import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import TextField, {
  type TextFieldProps,
} from '../../components/forms/TextField';
import type { SavingForm } from '../../components/forms/useSavingForm';

export type CredentialProps<Values extends FieldValues> = Omit<
  TextFieldProps<Values>,
  'control'
> & {
  form: Pick<
    SavingForm<Values, FieldValues>,
    'control' | 'setFocus' | 'submit'
  >;
  /** Where a phone's return key leads. Without it the key submits, as Enter always does in a browser. */
  next?: FieldPath<Values>;
};

/** A field of the account's forms, whose text the keyboard must not correct. */
export default function CredentialField<Values extends FieldValues>({
  form,
  next,
  ...field
}: CredentialProps<Values>): ReactNode {
  const returnKey = Platform.select<TextInputProps>({
    web: {},
    default: {
      returnKeyType: next ? 'next' : 'go',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (next ? form.setFocus(next) : form.submit()),
    },
  });
  return (
    <TextField
      control={form.control}
      autoCapitalize="none"
      autoCorrect={false}
      {...returnKey}
      {...field}
    />
  );
}
