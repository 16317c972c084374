import type { ReactNode } from 'react';
import useSavingForm from '../../components/forms/useSavingForm';
import { showToast } from '../../components/toast';
import { changePasswordSchema } from '../../core/models/account';
import { useAppDispatch } from '../../store/hooks';
import { callServer } from '../../store/account/connection';
import ChangeSheet from './ChangeSheet';
import PasswordField from './PasswordField';
import returnKey from './returnKey';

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
      await dispatch(callServer('changePassword', { body }));
      onChanged();
      onClose();
      showToast('Your password is changed.');
    },
  });
  return (
    <ChangeSheet
      title="Change password"
      effect="This signs out your other devices."
      username={email}
      form={form}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="password"
        label="Current password"
        {...returnKey('next', () => form.setFocus('newPassword'))}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        {...returnKey('go', form.submit)}
      />
    </ChangeSheet>
  );
}
