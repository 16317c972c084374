import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ask } from '../../components/ask';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import useFormats from '../../context/useFormats';
import { localDate } from '../../core/data/time/calendar';
import { addressOf } from '../../core/data/sync/shards';
import type { Entry } from '../../core/models/entries';
import { discardFailed, retryFailed } from '../../store/records/commands';
import { useAppDispatch, useAppSelector, useRefresh } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import {
  selectCloudState,
  selectFailed,
  selectWaiting,
} from '../../store/sync/selectors';
import { layout } from '../../styles/theme';
import counted from '../../core/data/counted';
import useTheme from '../../styles/useTheme';
import CLOUD_WORDS from './cloudWords';
import describeEntry from './describeEntry';
import refusalReason from './refusalReason';

/** An import can queue thousands. */
const ROWS_SHOWN = 20;

const keyOf = ({ type, record }: Entry): string => `${type}/${record.id}`;

function useLastSync(): string {
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const at = useAppSelector(({ sync }) => sync.progress?.lastSyncAt);
  if (!at) return 'Not synced yet';
  const date = localDate(Date.parse(at), formats.zone);
  return `Last synced ${date === today ? 'today' : formats.longDate(date)} at ${formats.timeAt(at)}`;
}

/** The last sync, and whatever is waiting or failed. */
export default function SyncCards(): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const { long, glyph, tone } = CLOUD_WORDS[useAppSelector(selectCloudState)];
  const waiting = useAppSelector(selectWaiting);
  const failed = useAppSelector(selectFailed);
  const trouble = useAppSelector(({ sync }) => sync.trouble);
  const setAside = useAppSelector(({ sync }) => sync.progress?.setAside);
  const { refreshing, onRefresh } = useRefresh();

  const retry = (entries: Entry[]): Promise<unknown> =>
    dispatch(retryFailed(entries.map(addressOf)));
  const discard = async (entry: Entry): Promise<void> => {
    const question = {
      title: 'Discard this change?',
      message: describeEntry(entry, formats),
      yes: 'Discard',
      destructive: true,
    };
    if (await ask(question)) await dispatch(discardFailed([addressOf(entry)]));
  };

  return (
    <>
      <Card flush>
        <ListRow
          title={long}
          detail={useLastSync()}
          glyph={glyph}
          color={colors.fill[tone === 'muted' ? 'grey' : tone]}
        />
      </Card>
      <Notice
        tone={trouble?.kind === 'storage' ? 'error' : 'warning'}
        message={trouble?.message}
      />
      {Boolean(setAside) && (
        <Notice message="Some stored data on this device could not be read. It was set aside, and the cloud's copy is used in its place." />
      )}
      {failed.length > 0 && (
        <Card
          flush
          title={`${counted(failed.length, 'change')} refused`}
          action={
            failed.length > 1 && (
              <Button
                kind="link"
                label="Retry all"
                onPress={() => retry(failed)}
              />
            )
          }
        >
          {failed.slice(0, ROWS_SHOWN).map(entry => (
            <ListRow
              key={keyOf(entry)}
              title={describeEntry(entry, formats)}
              detail={refusalReason(entry.unsent?.failure)}
            >
              <View style={layout.wrap}>
                <Button
                  kind="link"
                  label="Retry"
                  onPress={() => retry([entry])}
                />
                <Button
                  kind="dangerLink"
                  label="Discard"
                  onPress={() => discard(entry)}
                />
              </View>
            </ListRow>
          ))}
        </Card>
      )}
      {waiting.length > 0 && (
        <Card flush title={`${counted(waiting.length, 'change')} waiting`}>
          {waiting.slice(0, ROWS_SHOWN).map(entry => (
            <ListRow key={keyOf(entry)} title={describeEntry(entry, formats)} />
          ))}
        </Card>
      )}
      <Button
        kind="link"
        glyph="sync"
        label="Sync now"
        busy={refreshing}
        onPress={onRefresh}
      />
    </>
  );
}
