import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { faultText } from '../../utils/errorText';
import { discardFailed, retryFailed } from '../../store/records/commands';
import { useAppDispatch, useAppSelector, useRefresh } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import {
  selectCloudState,
  selectFailed,
  selectWaiting,
} from '../../store/sync/selectors';
import { layout } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import CLOUD_LOOKS from './cloudLooks';
import describeEntry from './describeEntry';
import refusalReason from './refusalReason';

/** An import can queue thousands. */
const ROWS_SHOWN = 20;

const keyOf = ({ type, record }: Entry): string => `${type}/${record.id}`;

function useLastSync(): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const at = useAppSelector(({ sync }) => sync.progress?.lastSyncAt);
  if (!at) return t('sync.last.never');
  const date = localDate(Date.parse(at), formats.zone);
  const time = formats.timeAt(at);
  return date === today
    ? t('sync.last.today', { time })
    : t('sync.last.earlier', { date: formats.longDate(date), time });
}

/** The last sync, and whatever is waiting or failed. */
export default function SyncCards(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const state = useAppSelector(selectCloudState);
  const { glyph, tone } = CLOUD_LOOKS[state];
  const waiting = useAppSelector(selectWaiting);
  const failed = useAppSelector(selectFailed);
  const trouble = useAppSelector(({ sync }) => sync.trouble);
  const setAside = useAppSelector(({ sync }) => sync.progress?.setAside);
  const { refreshing, onRefresh } = useRefresh();

  const retry = (entries: Entry[]): Promise<unknown> =>
    dispatch(retryFailed(entries.map(addressOf)));
  const discard = async (entry: Entry): Promise<void> => {
    const question = {
      title: t('sync.discardQuestion'),
      message: describeEntry(entry, formats, t),
      yes: t('sync.discard'),
      destructive: true,
    };
    if (await ask(question)) await dispatch(discardFailed([addressOf(entry)]));
  };

  return (
    <>
      <Card flush>
        <ListRow
          title={t(`sync.states.${state}.long`)}
          detail={useLastSync()}
          glyph={glyph}
          color={colors.fill[tone === 'muted' ? 'grey' : tone]}
        />
      </Card>
      <Notice
        tone={trouble?.kind === 'storage' ? 'error' : 'warning'}
        message={trouble && faultText(trouble.fault)}
      />
      {Boolean(setAside) && <Notice message={t('sync.setAside')} />}
      {failed.length > 0 && (
        <Card
          flush
          title={t('sync.refused', { count: failed.length })}
          action={
            failed.length > 1 && (
              <Button
                kind="link"
                label={t('sync.retryAll')}
                onPress={() => retry(failed)}
              />
            )
          }
        >
          {failed.slice(0, ROWS_SHOWN).map(entry => (
            <ListRow
              key={keyOf(entry)}
              title={describeEntry(entry, formats, t)}
              detail={refusalReason(entry.unsent?.failure)}
            >
              <View style={layout.wrap}>
                <Button
                  kind="link"
                  label={t('common.retry')}
                  onPress={() => retry([entry])}
                />
                <Button
                  kind="dangerLink"
                  label={t('sync.discard')}
                  onPress={() => discard(entry)}
                />
              </View>
            </ListRow>
          ))}
        </Card>
      )}
      {waiting.length > 0 && (
        <Card flush title={t('sync.waiting', { count: waiting.length })}>
          {waiting.slice(0, ROWS_SHOWN).map(entry => (
            <ListRow
              key={keyOf(entry)}
              title={describeEntry(entry, formats, t)}
            />
          ))}
        </Card>
      )}
      <Button
        kind="link"
        glyph="sync"
        label={t('sync.now')}
        busy={refreshing}
        onPress={onRefresh}
      />
    </>
  );
}
