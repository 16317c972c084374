import type { ReactNode } from 'react';
import FormSheet from '../../components/forms/FormSheet';
import useSavingForm from '../../components/forms/useSavingForm';
import { showToast } from '../../components/toast';
import ThemedText from '../../components/ThemedText';
import { changeEmailSchema } from '../../core/models/account';
import { changeEmail } from '../../store/account/commands';
import { useAppDispatch } from '../../store/hooks';
import CredentialsForm from './CredentialsForm';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import useServerReply from './useServerReply';

type Props = { email: string; onClose: () => void };

export default function ChangeEmail({ email, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const sendsMail = useServerReply('health').reply?.mail;
  const form = useSavingForm({
    schema: changeEmailSchema.refine(typed => typed.email !== email, {
      path: ['email'],
      error: 'That is your email already.',
    }),
    initial: { email: '', password: '' },
    save: async typed => {
      await dispatch(changeEmail(typed));
      onClose();
      showToast('Your email is changed.');
    },
  });
  return (
    <FormSheet title="Change email" form={form} onClose={onClose}>
      <ThemedText>
        You sign in as {email}.
        {sendsMail && ' That address gets a notice of the change.'}
      </ThemedText>
      <CredentialsForm onSubmit={form.submit}>
        <EmailField
          form={form}
          name="email"
          label="New email"
          autoComplete="email"
          next="password"
        />
        <PasswordField form={form} name="password" label="Password" />
      </CredentialsForm>
    </FormSheet>
  );
}
