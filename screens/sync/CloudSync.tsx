import type { ReactNode } from 'react';
import { Text } from 'react-native';
import Page from '../../components/Page';
import { useRefresh } from '../../store/hooks';
import { text } from '../../styles/theme';
import SyncCards from './SyncCards';

export default function CloudSync(): ReactNode {
  return (
    <Page refresh={useRefresh()}>
      <SyncCards />
      <Text style={text.muted}>
        Every change is saved on this device first, and goes to the cloud by
        itself when there is a connection.
      </Text>
    </Page>
  );
}
