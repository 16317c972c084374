import type { ReactNode } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useRefresh } from '../../store/hooks';
import HistoryNotice from '../sync/HistoryNotice';
import useAppNavigation from '../useAppNavigation';
import ReplacedWeighInNotice from './ReplacedWeighInNotice';

type Props = { onAdd: () => void };

export default function FirstWeighIn({ onAdd }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Page refresh={useRefresh()}>
      <ReplacedWeighInNotice />
      <HistoryNotice meanwhile="Any weigh-ins among them will show here." />
      <EmptyState
        glyph="scale-bathroom"
        title="Log your first weigh-in."
        message="Weight swings from day to day. A few entries show the trend underneath."
      >
        <Button
          glyph="plus"
          label="Weigh-in"
          name="Add weigh-in"
          onPress={onAdd}
        />
        <Button
          kind="secondary"
          glyph="tray-arrow-down"
          label="Import from another app"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </Page>
  );
}
