import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SaveButton from '../../components/forms/SaveButton';
import useSavingForm from '../../components/forms/useSavingForm';
import ThemedText from '../../components/ThemedText';
import { resetRequestSchema } from '../../core/models/account';
import { useAppDispatch } from '../../store/hooks';
import { callServer } from '../../store/account/connection';
import type { WelcomeProps } from '../routes';
import CredentialsForm from './CredentialsForm';
import EmailField from './EmailField';
import ResetCode, { type CodeSource } from './ResetCode';

export default function ResetRequest({
  route,
  navigation,
}: WelcomeProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [source, setSource] = useState<CodeSource>();
  const form = useSavingForm({
    schema: resetRequestSchema,
    initial: route.params,
    save: async body => {
      const { mail } = await dispatch(callServer('requestReset', { body }));
      setSource({ email: body.email, from: mail ? 'mail' : 'operator' });
    },
  });
  return (
    <>
      {source ? (
        <ResetCode {...source} onOtherEmail={() => setSource(undefined)} />
      ) : (
        <Card title={t('account.reset.title')}>
          <ThemedText>{t('account.reset.intro')}</ThemedText>
          <CredentialsForm onSubmit={form.submit}>
            <EmailField
              form={form}
              name="email"
              label={t('account.fields.email')}
            />
            <SaveButton form={form} label={t('account.reset.sendCode')} />
            {/* Asking again would end the code that the person holds. */}
            <Button
              kind="secondary"
              label={t('account.reset.haveCode')}
              onPress={form.handleSubmit(typed =>
                setSource({ email: typed.email, from: 'earlier' }),
              )}
            />
          </CredentialsForm>
        </Card>
      )}
      <Button
        kind="link"
        label={t('account.backToSignIn')}
        onPress={() => navigation.popTo('SignIn', form.getValues())}
      />
    </>
  );
}
