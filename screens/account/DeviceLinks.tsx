import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import { useAppSelector } from '../../store/hooks';
import { selectServer } from '../../store/account/selectors';
import KeptAccounts from './KeptAccounts';

type Props = { onChooseServer: () => void };

const styles = StyleSheet.create({
  link: { textAlign: 'center', textDecorationLine: 'underline' },
});

/** The quiet links at the foot of Welcome, which concern the device and not an account. */
export default function DeviceLinks({ onChooseServer }: Props): ReactNode {
  const { t } = useTranslation();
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
          <ThemedText variant="muted" style={styles.link}>
            {t('account.server.link', {
              server: server.replace('https://', ''),
            })}
          </ThemedText>
        </Tappable>
      )}
      {keepsEntries && (
        <Tappable onPress={() => setChoosing(true)}>
          <ThemedText variant="muted" style={styles.link}>
            {t('account.kept.link')}
          </ThemedText>
        </Tappable>
      )}
      {choosing && <KeptAccounts onClose={() => setChoosing(false)} />}
    </View>
  );
}
