import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import { useRefresh } from '../../store/hooks';
import SyncCards from './SyncCards';

export default function CloudSync(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page refresh={useRefresh()}>
      <SyncCards />
      <ThemedText variant="muted">{t('sync.intro')}</ThemedText>
    </Page>
  );
}
