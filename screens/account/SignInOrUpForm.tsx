import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SaveButton from '../../components/forms/SaveButton';
import useSavingForm from '../../components/forms/useSavingForm';
import Notice from '../../components/Notice';
import ThemedText from '../../components/ThemedText';
import { signInSchema, signUpSchema } from '../../core/models/account';
import { signIn, signUp } from '../../store/account/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { layout, space } from '../../styles/theme';
import type { WelcomeProps } from '../routes';
import CredentialsForm from './CredentialsForm';
import DeviceLinks from './DeviceLinks';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import useServerReply from './useServerReply';

const WAYS = {
  SignIn: { schema: signInSchema, command: signIn, other: 'SignUp' },
  SignUp: { schema: signUpSchema, command: signUp, other: 'SignIn' },
} as const;

const styles = StyleSheet.create({
  forgot: { marginVertical: -space.s },
  other: { ...layout.wrap, gap: 0, justifyContent: 'center' },
});

/** Signs in or up: the two ways in that take an email and a password. */
export default function SignInOrUpForm({
  route,
  navigation,
}: WelcomeProps<'SignIn' | 'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ended = useAppSelector(({ session }) => session.stored?.ended);
  const expiredEmail = ended?.reason === 'expired' ? ended.email : '';
  const { schema, command, other } = WAYS[route.name];
  const signUps = useServerReply('health').reply?.signUps ?? 'open';
  const form = useSavingForm({
    schema,
    initial: { email: route.params?.email ?? expiredEmail, password: '' },
    save: typed => dispatch(command(typed)),
  });
  const goTo = (step: 'SignIn' | 'SignUp' | 'ResetPassword'): void => {
    const typed = { email: form.getValues('email') };
    // The system's Back button returns to this step with its own params.
    navigation.setParams(typed);
    navigation.navigate(step, typed, { pop: true });
  };
  return (
    <>
      {route.name === 'SignIn' && (
        <Notice message={ended && t(`account.welcome.ended.${ended.reason}`)} />
      )}
      {route.name === 'SignUp' && signUps !== 'open' && (
        <Notice message={t(`account.welcome.signUps.${signUps}`)} />
      )}
      <Card title={t(`account.ways.${route.name}.title`)}>
        <CredentialsForm onSubmit={form.submit}>
          <EmailField
            form={form}
            name="email"
            label={t('account.fields.email')}
            next="password"
          />
          <PasswordField
            form={form}
            name="password"

            isNew={route.name === 'SignUp'}
          />
          <SaveButton
            form={form}
            label={t(`account.ways.${route.name}.action`)}
          />
          {route.name === 'SignIn' && (
            <View style={styles.forgot}>
              <Button
                kind="link"
                label={t('account.welcome.forgot')}
                onPress={() => goTo('ResetPassword')}
              />
            </View>
          )}
        </CredentialsForm>
      </Card>
      {route.name === 'SignIn' && signUps === 'closed' ? (
        <ThemedText variant="footnote">
          {t('account.welcome.signUps.closed')}
        </ThemedText>
      ) : (
        <View style={styles.other}>
          <ThemedText>
            {t(`account.ways.${route.name}.otherQuestion`)}
          </ThemedText>
          <Button
            kind="link"
            label={t(`account.ways.${route.name}.otherAction`)}
            onPress={() => goTo(other)}
          />
        </View>
      )}
      <DeviceLinks onChooseServer={() => navigation.navigate('Server')} />
    </>
  );
}
