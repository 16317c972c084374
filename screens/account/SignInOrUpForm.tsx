import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import useSavingForm from '../../components/forms/useSavingForm';
import Notice from '../../components/Notice';
import { signInSchema, signUpSchema } from '../../core/models/account';
import { signIn, signUp } from '../../store/account/commands';
import { useAppDispatch } from '../../store/hooks';
import { layout, space, text } from '../../styles/theme';
import CredentialsForm from './CredentialsForm';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import returnKey from './returnKey';
import type { StepProps } from './welcomeSteps';

type Props = StepProps & { way: 'signIn' | 'signUp' };

const WAYS = {
  signIn: {
    title: 'Welcome',
    action: 'Sign in',
    schema: signInSchema,
    command: signIn,
    other: {
      step: 'signUp',
      question: 'New here?',
      label: 'Create an account',
    },
  },
  signUp: {
    title: 'Create your account',
    action: 'Sign up',
    schema: signUpSchema,
    command: signUp,
    other: { step: 'signIn', question: 'Have an account?', label: 'Sign in' },
  },
} as const;

const styles = StyleSheet.create({
  forgot: { marginVertical: -space.s },
  other: { ...layout.wrap, gap: 0, justifyContent: 'center' },
});

/** Signs in or up: the two ways in that take an email and a password. */
export default function SignInOrUpForm({
  way,
  email,
  onStep,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { title, action, schema, command, other } = WAYS[way];
  const { control, submit, busy, problem, getValues, setFocus } = useSavingForm(
    {
      schema,
      initial: { email, password: '' },
      save: typed => dispatch(command(typed)),
    },
  );
  return (
    <>
      <Card title={title}>
        <CredentialsForm onSubmit={submit}>
          <EmailField
            control={control}
            name="email"
            label="Email"
            {...returnKey('next', () => setFocus('password'))}
          />
          <PasswordField
            control={control}
            name="password"
            label="Password"
            isNew={way === 'signUp'}
            {...returnKey('go', submit)}
          />
          <Notice tone="error" message={problem} />
          <Button label={action} busy={busy} onPress={submit} />
          {way === 'signIn' && (
            <View style={styles.forgot}>
              <Button
                kind="link"
                label="Forgot your password?"
                onPress={() => onStep('reset', getValues('email'))}
              />
            </View>
          )}
        </CredentialsForm>
      </Card>
      <View style={styles.other}>
        <Text style={text.body}>{other.question}</Text>
        <Button
          kind="link"
          label={other.label}
          onPress={() => onStep(other.step, getValues('email'))}
        />
      </View>
    </>
  );
}
