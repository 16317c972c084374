import { useState, type ReactNode } from 'react';
import Button from '../../components/Button';
import FormSheet from '../../components/forms/FormSheet';
import useSavingForm from '../../components/forms/useSavingForm';
import Notice from '../../components/Notice';
import { showToast } from '../../components/toast';
import ThemedText from '../../components/ThemedText';
import {
  EMAIL_CODE_DIGITS,
  confirmEmailSchema,
} from '../../core/models/account';
import { confirmEmail, requestEmailCode } from '../../store/account/confirming';
import { useAppDispatch } from '../../store/hooks';
import CredentialField from './CredentialField';
import CredentialsForm from './CredentialsForm';
import useAsyncAction from './useAsyncAction';

type Props = { email: string; onClose: () => void };

export default function ConfirmEmail({ email, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [sent, setSent] = useState(false);
  const form = useSavingForm({
    schema: confirmEmailSchema,
    initial: { code: '' },
    save: async ({ code }) => {
      await dispatch(confirmEmail(code));
      showToast('Your email is confirmed.');
    },
  });
  const sending = useAsyncAction(async () => {
    setSent(false);
    setSent(await dispatch(requestEmailCode()));
  });
  return (
    <FormSheet
      title="Confirm your email"
      form={form}
      saveButton={{ label: 'Confirm' }}
      onClose={onClose}
      footer={
        <>
          <Notice tone="error" message={sending.problem} />
          {sent && (
            <Notice
              tone="good"
              message="A new code is on its way. If none comes, look in your spam folder and check the address."
            />
          )}
          <Button
            kind="link"
            label="Send a new code"
            busy={sending.busy}
            onPress={sending.start}
          />
        </>
      }
    >
      <ThemedText>
        Enter the code for {email}. If you have none, send a new one.
      </ThemedText>
      <CredentialsForm onSubmit={form.submit}>
        <CredentialField
          form={form}
          name="code"
          label="Code"
          hint={`${EMAIL_CODE_DIGITS} digits`}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      </CredentialsForm>
    </FormSheet>
  );
}
