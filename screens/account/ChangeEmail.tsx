import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sendsMail = useServerReply('health').reply?.mail;
  const form = useSavingForm({
    schema: changeEmailSchema.refine(typed => typed.email !== email, {
      path: ['email'],
      error: t('account.changeEmail.same'),
    }),
    initial: { email: '', password: '' },
    save: async typed => {
      await dispatch(changeEmail(typed));
      onClose();
      showToast(t('account.changeEmail.done'));
    },
  });
  return (
    <FormSheet
      title={t('account.changeEmail.title')}
      form={form}
      onClose={onClose}
    >
      <ThemedText>
        {sendsMail
          ? t('account.changeEmail.introWithMail', { email })
          : t('account.changeEmail.intro', { email })}
      </ThemedText>
      <CredentialsForm onSubmit={form.submit}>
        <EmailField
          form={form}
          name="email"
          label={t('account.fields.newEmail')}
          autoComplete="email"
          next="password"
        />
        <PasswordField form={form} name="password" />
      </CredentialsForm>
    </FormSheet>
  );
}
