import type { ReactNode } from 'react';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import { useRefresh } from '../../store/hooks';
import SyncCards from './SyncCards';

export default function CloudSync(): ReactNode {
  return (
    <Page refresh={useRefresh()}>
      <SyncCards />
      <ThemedText variant="muted">
        Every change is saved on this device first, and goes to the cloud by
        itself when there is a connection.
      </ThemedText>
    </Page>
  );
}
