import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useRefresh } from '../../store/hooks';
import HistoryNotice from '../sync/HistoryNotice';
import useAppNavigation from '../useAppNavigation';
import ReplacedWeighInNotice from './ReplacedWeighInNotice';

type Props = { onAdd: () => void };

export default function FirstWeighIn({ onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Page refresh={useRefresh()}>
      <ReplacedWeighInNotice />
      <HistoryNotice meanwhile={t('weighIns.first.meanwhile')} />
      <EmptyState
        glyph="scale-bathroom"
        title={t('weighIns.first.title')}
        message={t('weighIns.first.message')}
      >
        <Button
          glyph="plus"
          label={t('weighIns.add')}
          name={t('weighIns.addName')}
          onPress={onAdd}
        />
        <Button
          kind="secondary"
          glyph="tray-arrow-down"
          label={t('weighIns.first.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </Page>
  );
}
