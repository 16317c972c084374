import { useState, type ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SaveButton from '../../components/forms/SaveButton';
import useSavingForm from '../../components/forms/useSavingForm';
import ThemedText from '../../components/ThemedText';
import {
  LONG_RESET_CODE_DIGITS,
  RESET_CODE_DIGITS,
  resetConfirmSchema,
  type ResetConfirm,
} from '../../core/models/account';
import { ServerRefusal } from '../../core/models/errors';
import { resetPassword } from '../../store/account/commands';
import { useAppDispatch } from '../../store/hooks';
import CredentialField from './CredentialField';
import CredentialsForm from './CredentialsForm';
import NewCode from './NewCode';
import PasswordField from './PasswordField';
import UnconfirmedReset from './UnconfirmedReset';

export type CodeSource = {
  email: string;
  from: 'mail' | 'operator' | 'earlier';
};

type Props = CodeSource & { onOtherEmail: () => void };

const schema = resetConfirmSchema.pick({ code: true, password: true });

export default function ResetCode({
  email,
  from,
  onOtherEmail,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [undecided, setUndecided] = useState<ResetConfirm>();
  const form = useSavingForm({
    schema,
    initial: { code: '', password: '' },
    save: async typed => {
      const reset = { ...typed, email };
      try {
        await dispatch(resetPassword({ ...reset, ifUnconfirmed: 'ask' }));
      } catch (error) {
        if (
          error instanceof ServerRefusal &&
          error.code === 'email_unconfirmed'
        )
          setUndecided(reset);
        else throw error;
      }
    },
  });
  const whereFrom = {
    mail: `If ${email} has an account, a code is on its way there.`,
    operator: `This server sends no mail. Ask its operator for a reset code for ${email}.`,
    earlier: `Enter the code that you got for ${email}.`,
  };
  if (undecided)
    return (
      <UnconfirmedReset
        reset={undecided}
        onBack={() => setUndecided(undefined)}
      />
    );
  return (
    <Card title="Choose a new password">
      <ThemedText>{whereFrom[from]}</ThemedText>
      <CredentialsForm username={email} onSubmit={form.submit}>
        <CredentialField
          form={form}
          name="code"
          label="Code"
          hint={`${RESET_CODE_DIGITS} or ${LONG_RESET_CODE_DIGITS} digits`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          next="password"
        />
        <PasswordField form={form} name="password" label="New password" isNew />
        <SaveButton form={form} label="Save and sign in" />
      </CredentialsForm>
      <ThemedText variant="muted">
        This signs out your other devices.
      </ThemedText>
      {from !== 'operator' && (
        <>
          <ThemedText variant="muted">
            If no code comes in a few minutes, look in your spam folder and
            check the email above. Whoever runs your server can also make you a
            code.
          </ThemedText>
          <NewCode email={email} />
        </>
      )}
      <Button kind="link" label="Use another email" onPress={onOtherEmail} />
    </Card>
  );
}
