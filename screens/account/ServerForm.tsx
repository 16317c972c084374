import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import serverAddressSchema, { EXAMPLE_ADDRESS } from './serverAddress';
import { FaultError } from '../../core/models/faults';

export default function ServerForm({
  navigation,
}: WelcomeProps<'Server'>): ReactNode {
  const { t } = useTranslation();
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
        throw new FaultError({
          field: 'address',
          message: t('account.server.noAnswer'),
        });
      }
      backToSignIn();
    },
  });
  return (
    <>
      <Card title={t('account.server.title')}>
        <ThemedText>{t('account.server.intro')}</ThemedText>
        <CredentialField
          form={form}
          name="address"
          label={t('account.server.address')}
          placeholder={EXAMPLE_ADDRESS}
          inputMode="url"
          autoComplete="off"
        />
        <SaveButton form={form} label={t('account.server.connect')} />
        {builtIn !== '' && builtIn !== server && (
          <Button
            kind="secondary"
            label={t('account.server.useStandard')}
            onPress={() => dispatch(chooseServer(undefined)).then(backToSignIn)}
          />
        )}
      </Card>
      {server !== '' && (
        <Button
          kind="link"
          label={t('account.backToSignIn')}
          onPress={backToSignIn}
        />
      )}
    </>
  );
}
