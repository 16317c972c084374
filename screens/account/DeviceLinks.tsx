import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Tappable from '../../components/Tappable';
import { useAppSelector } from '../../store/hooks';
import { selectServer } from '../../store/account/selectors';
import { text } from '../../styles/theme';
import KeptAccounts from './KeptAccounts';

type Props = { onChooseServer: () => void };

const styles = StyleSheet.create({
  link: { ...text.muted, textAlign: 'center', textDecorationLine: 'underline' },
});

/** The quiet links at the foot of Welcome, which concern the device and not an account. */
export default function DeviceLinks({ onChooseServer }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const server = useAppSelector(selectServer);
  const keepsEntries = useAppSelector(({ session }) =>
    Boolean(session.stored?.dormant.length),
  );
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
        <Tappable onPress={() => setChoosing(true)}>
          <Text style={styles.link}>Remove entries kept on this device</Text>
        </Tappable>
      )}
      {choosing && <KeptAccounts onClose={() => setChoosing(false)} />}
    </View>
  );
}
