import type { ReactNode } from 'react';
import { z } from 'zod';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SaveButton from '../../components/forms/SaveButton';
import useSavingForm from '../../components/forms/useSavingForm';
import ThemedText from '../../components/ThemedText';
import { tryServer } from '../../store/account/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectServer } from '../../store/account/selectors';
import { chooseServer } from '../../store/account/session';
import type { WelcomeProps } from '../routes';
import CredentialField from './CredentialField';
import serverAddressSchema from './serverAddress';

export default function ServerForm({
  navigation,
}: WelcomeProps<'Server'>): ReactNode {
  const dispatch = useAppDispatch();
  const server = useAppSelector(selectServer);
  const builtIn = useAppSelector(({ session }) => session.defaultServer);
  const backToSignIn = (): void =>
    navigation.popTo('SignIn', undefined, { merge: true });
  const form = useSavingForm({
    schema: z.object({ address: serverAddressSchema({ allowHttp: __DEV__ }) }),
    initial: { address: server },
    save: async ({ address }) => {
      if (!(await dispatch(tryServer(address)))) {
        throw new Error(
          'address: No Meal Reminder server answers there. Check the address and your connection.',
        );
      }
      backToSignIn();
    },
  });
  return (
    <>
      <Card title="Your server">
        <ThemedText>
          Your account and its entries are kept on a Meal Reminder server.
          Whoever runs it can tell you its address.
        </ThemedText>
        <CredentialField
          form={form}
          name="address"
          label="Server address"
          placeholder="https://meals.example.com"
          inputMode="url"
          autoComplete="off"
        />
        <SaveButton form={form} label="Connect" />
        {builtIn !== '' && builtIn !== server && (
          <Button
            kind="secondary"
            label="Use the standard server"
            onPress={() => dispatch(chooseServer(undefined)).then(backToSignIn)}
          />
        )}
      </Card>
      {server !== '' && (
        <Button kind="link" label="Back to sign in" onPress={backToSignIn} />
      )}
    </>
  );
}
