import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { useAppSelector } from '../../store/hooks';
import { selectServer } from '../../store/account/selectors';
import { layout } from '../../styles/theme';
import Brand from './Brand';
import DeviceLinks from './DeviceLinks';
import SignInOrUpForm from './SignInOrUpForm';
import ResetRequest from './ResetRequest';
import ServerForm from './ServerForm';
import type { Step, StepProps } from './welcomeSteps';

const ENDINGS = {
  expired:
    'You were signed out. Sign in again, and any changes that were waiting will be sent.',
  deleted:
    'The account was deleted, and its entries are gone from this device.',
};

const styles = StyleSheet.create({
  column: {
    ...layout.stack,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
  },
});

export default function Welcome(): ReactNode {
  const ended = useAppSelector(({ session }) => session.stored?.ended);
  const hasServer = useAppSelector(selectServer) !== '';
  const [chosen, setChosen] = useState<{ step: Step; email?: string }>({
    step: 'signIn',
  });
  const step = hasServer ? chosen.step : 'server';
  const expiredEmail = ended?.reason === 'expired' ? ended.email : '';
  const props: StepProps = {
    email: chosen.email ?? expiredEmail,
    onStep: (next, email) => setChosen({ step: next, email }),
  };
  const goTo = (next: Step): void => setChosen({ ...chosen, step: next });

  useEffect(() => {
    if (Platform.OS !== 'android' || chosen.step === 'signIn') return undefined;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      setChosen({ ...chosen, step: 'signIn' });
      return true;
    });
    return () => listening.remove();
  }, [chosen]);

  return (
    <Page bare>
      <View style={styles.column}>
        <Brand />
        {step === 'signIn' && (
          <Notice message={ended && ENDINGS[ended.reason]} />
        )}
        {(step === 'signIn' || step === 'signUp') && (
          <>
            <SignInOrUpForm key={step + expiredEmail} way={step} {...props} />
            <DeviceLinks onChooseServer={() => goTo('server')} />
          </>
        )}
        {step === 'reset' && <ResetRequest {...props} />}
        {step === 'server' && <ServerForm onDone={() => goTo('signIn')} />}
      </View>
    </Page>
  );
}
