import type { ReactNode } from 'react';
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

const ENDINGS = {
  expired:
    'You were signed out. Sign in again, and any changes that were waiting will be sent.',
  deleted:
    'The account was deleted, and its entries are gone from this device.',
};

const SIGN_UP_RULES = {
  open: undefined,
  listed:
    'Sign-up is by invitation. Use the email that you gave this server’s operator.',
  closed: 'Sign-up is closed on this server. Ask its operator for an account.',
};

const WAYS = {
  SignIn: {
    title: 'Welcome',
    action: 'Sign in',
    schema: signInSchema,
    command: signIn,
    other: {
      step: 'SignUp',
      question: 'New here?',
      label: 'Create an account',
    },
  },
  SignUp: {
    title: 'Create your account',
    action: 'Sign up',
    schema: signUpSchema,
    command: signUp,
    other: { step: 'SignIn', question: 'Have an account?', label: 'Sign in' },
  },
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
  const dispatch = useAppDispatch();
  const ended = useAppSelector(({ session }) => session.stored?.ended);
  const expiredEmail = ended?.reason === 'expired' ? ended.email : '';
  const { title, action, schema, command, other } = WAYS[route.name];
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
        <Notice message={ended && ENDINGS[ended.reason]} />
      )}
      {route.name === 'SignUp' && <Notice message={SIGN_UP_RULES[signUps]} />}
      <Card title={title}>
        <CredentialsForm onSubmit={form.submit}>
          <EmailField form={form} name="email" label="Email" next="password" />
          <PasswordField
            form={form}
            name="password"
            label="Password"
            isNew={route.name === 'SignUp'}
          />
          <SaveButton form={form} label={action} />
          {route.name === 'SignIn' && (
            <View style={styles.forgot}>
              <Button
                kind="link"
                label="Forgot your password?"
                onPress={() => goTo('ResetPassword')}
              />
            </View>
          )}
        </CredentialsForm>
      </Card>
      {route.name === 'SignIn' && signUps === 'closed' ? (
        <ThemedText variant="footnote">{SIGN_UP_RULES.closed}</ThemedText>
      ) : (
        <View style={styles.other}>
          <ThemedText>{other.question}</ThemedText>
          <Button
            kind="link"
            label={other.label}
            onPress={() => goTo(other.step)}
          />
        </View>
      )}
      <DeviceLinks onChooseServer={() => navigation.navigate('Server')} />
    </>
  );
}
