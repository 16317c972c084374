import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { callServer } from '../../store/account/connection';
import { useAppDispatch } from '../../store/hooks';
import CodeField from './CodeField';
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
  const { t } = useTranslation();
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
  const requestCode = async (): Promise<string> => {
    const { mail } = await dispatch(
      callServer('requestReset', { body: { email } }),
    );
    if (mail) form.resetField('code');
    return mail
      ? t('account.reset.newCodeSent', { email })
      : t('account.reset.newCodeFromOperator');
  };
  if (undecided)
    return (
      <UnconfirmedReset
        reset={undecided}
        onBack={() => setUndecided(undefined)}
      />
    );
  return (
    <Card title={t('account.reset.choose')}>
      <ThemedText>{t(`account.reset.from.${from}`, { email })}</ThemedText>
      <CredentialsForm username={email} onSubmit={form.submit}>
        <CodeField
          form={form}
          name="code"
          hint={t('account.reset.codeHint', {
            short: RESET_CODE_DIGITS,
            long: LONG_RESET_CODE_DIGITS,
          })}
          autoFocus
          next="password"
        />
        <PasswordField form={form} name="password" kind="new" />
        <SaveButton form={form} label={t('account.reset.action')} />
      </CredentialsForm>
      <ThemedText variant="muted">{t('account.signsOutOthers')}</ThemedText>
      {from !== 'operator' && (
        <>
          <ThemedText variant="muted">
            {t('account.reset.ifNoneComes')}
          </ThemedText>
          <NewCode label={t('account.reset.newCode')} request={requestCode} />
        </>
      )}
      <Button
        kind="link"
        label={t('account.reset.otherEmail')}
        onPress={onOtherEmail}
      />
    </Card>
  );
}
