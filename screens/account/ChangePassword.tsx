import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSavingForm({
    schema: changePasswordSchema,
    initial: { password: '', newPassword: '' },
    save: async body => {
      await dispatch(changePassword(body));
      onChanged();
      onClose();
      showToast(t('account.changePassword.done'));
    },
  });
  return (
    <FormSheet
      title={t('account.changePassword.title')}
      form={form}
      onClose={onClose}
    >
      <ThemedText>{t('account.signsOutOthers')}</ThemedText>
      <CredentialsForm username={email} onSubmit={form.submit}>
        <PasswordField
          form={form}
          name="password"
          kind="current"
          next="newPassword"
        />
        <PasswordField form={form} name="newPassword" kind="new" />
      </CredentialsForm>
    </FormSheet>
  );
}
