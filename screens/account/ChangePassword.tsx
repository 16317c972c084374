import type { ReactNode } from 'react';
import FormSheet from '../../components/forms/FormSheet';
import useSavingForm from '../../components/forms/useSavingForm';
import { showToast } from '../../components/toast';
import ThemedText from '../../components/ThemedText';
import { changePasswordSchema } from '../../core/models/account';
import { useAppDispatch } from '../../store/hooks';
import { changePassword } from '../../store/account/commands';
import CredentialsForm from './CredentialsForm';
import PasswordField from './PasswordField';

type Props = { email: string; onChanged: () => void; onClose: () => void };

export default function ChangePassword({
  email,
  onChanged,
  onClose,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const form = useSavingForm({
    schema: changePasswordSchema,
    initial: { password: '', newPassword: '' },
    save: async body => {
      await dispatch(changePassword(body));
      onChanged();
      onClose();
      showToast('Your password is changed.');
    },
  });
  return (
    <FormSheet title="Change password" form={form} onClose={onClose}>
      <ThemedText>This signs out your other devices.</ThemedText>
      <CredentialsForm username={email} onSubmit={form.submit}>
        <PasswordField
          form={form}
          name="password"
          label="Current password"
          next="newPassword"
        />
        <PasswordField
          form={form}
          name="newPassword"
          label="New password"
          isNew
        />
      </CredentialsForm>
    </FormSheet>
  );
}
