import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { signInSchema } from '../../core/models/account';
import { useAppDispatch } from '../../store/hooks';
import { callServer } from '../../store/server';
import { enterAccount } from '../../store/session';

export default function Welcome(): ReactNode {
  const dispatch = useAppDispatch();
  const { control, submit, busy, problem } = useSavingForm({
    schema: signInSchema,
    initial: { email: '', password: '' },
    save: async body =>
      dispatch(enterAccount(await dispatch(callServer('signIn', { body })))),
  });
  return (
    <Page bare>
      <Card title="Welcome">
        <TextField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoCapitalize="none"
        />
        <TextField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          onSubmitEditing={submit}
        />
        <Notice tone="error" message={problem} />
        <Button label="Sign in" busy={busy} onPress={submit} />
      </Card>
    </Page>
  );
}
