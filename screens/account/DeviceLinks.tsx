import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { ask } from '../../components/ask';
import Tappable from '../../components/Tappable';
import { showToast } from '../../components/toast';
import { forgetDormantAccounts } from '../../store/account/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectServer } from '../../store/account/selectors';
import { text } from '../../styles/theme';

type Props = { onChooseServer: () => void };

const styles = StyleSheet.create({
  link: { ...text.muted, textAlign: 'center', textDecorationLine: 'underline' },
});

/** The quiet links at the foot of Welcome, which concern the device and not an account. */
export default function DeviceLinks({ onChooseServer }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const server = useAppSelector(selectServer);
  const keepsEntries = useAppSelector(({ session }) =>
    Boolean(session.stored?.dormant.length),
  );
  const forget = async (): Promise<void> => {
    const sure = await ask({
      title: 'Remove the entries kept here?',
      message:
        'This device keeps entries of an account that is signed out. Any that never reached the cloud will be lost for good. To save them, sign in to that account instead.',
      yes: 'Remove',
      destructive: true,
    });
    if (!sure) return;
    await dispatch(forgetDormantAccounts());
    showToast('They are removed from this device.');
  };
  return (
    <View>
      {/* A browser talks only to the server that it got the app from. */}
      {Platform.OS !== 'web' && (
        <Tappable onPress={() => onChooseServer()}>
          <Text style={styles.link}>
            Server: {server.replace('https://', '')}
          </Text>
        </Tappable>
      )}
      {keepsEntries && (
        <Tappable onPress={forget}>
          <Text style={styles.link}>Remove entries kept on this device</Text>
        </Tappable>
      )}
    </View>
  );
}
