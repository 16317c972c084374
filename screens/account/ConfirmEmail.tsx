import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../components/forms/FormSheet';
import useSavingForm from '../../components/forms/useSavingForm';
import { showToast } from '../../components/toast';
import ThemedText from '../../components/ThemedText';
import {
  EMAIL_CODE_DIGITS,
  confirmEmailSchema,
} from '../../core/models/account';
import { confirmEmail, requestEmailCode } from '../../store/account/confirming';
import { useAppDispatch } from '../../store/hooks';
import CodeField from './CodeField';
import CredentialsForm from './CredentialsForm';
import NewCode from './NewCode';

type Props = { email: string; onClose: () => void };

export default function ConfirmEmail({ email, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSavingForm({
    schema: confirmEmailSchema,
    initial: { code: '' },
    save: async ({ code }) => {
      await dispatch(confirmEmail(code));
      showToast(t('account.confirm.done'));
    },
  });
  const requestCode = async (): Promise<string | undefined> => {
    const sent = await dispatch(requestEmailCode());
    form.resetField('code');
    return sent ? t('account.confirm.newCodeSent') : undefined;
  };
  return (
    <FormSheet
      title={t('account.confirm.title')}
      form={form}
      saveButton={{ label: t('account.confirm.action') }}
      onClose={onClose}
      footer={
        <NewCode label={t('account.confirm.newCode')} request={requestCode} />
      }
    >
      <ThemedText>{t('account.confirm.intro', { email })}</ThemedText>
      <CredentialsForm onSubmit={form.submit}>
        <CodeField
          form={form}
          name="code"
          hint={t('account.confirm.codeHint', { digits: EMAIL_CODE_DIGITS })}
        />
      </CredentialsForm>
    </FormSheet>
  );
}
