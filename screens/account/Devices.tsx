import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ask } from '../../components/ask';
import Card from '../../components/Card';
import GlyphButton from '../../components/GlyphButton';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import Tag from '../../components/Tag';
import { showToast } from '../../components/toast';
import useFormats from '../../context/useFormats';
import { byText } from '../../core/data/lists';
import { localDate } from '../../core/data/time/calendar';
import type { SignedInDevice } from '../../core/models/account';
import { readDeviceName } from '../../core/models/deviceName';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { callServer } from '../../store/account/connection';
import { layout } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import ServerProblem from './ServerProblem';
import useServerReply from './useServerReply';

function wordName(name: string, t: TFunction): string {
  const device = readDeviceName(name);
  if (device.kind === 'browser')
    return device.system
      ? t('account.devices.browserOn', { system: device.system })
      : t('account.devices.browser');
  if (name === '') return t('account.devices.unnamed');
  return device.model ?? t('account.devices.phone');
}

/** Devices of one name are numbered in the order that they signed in. */
function nameAmong(
  devices: SignedInDevice[],
  { id, name }: SignedInDevice,
  t: TFunction,
): string {
  const shown = wordName(name, t);
  const alike = devices
    .filter(device => device.name === name)
    .sort(byText(device => `${device.createdAt} ${device.id}`));
  const number = alike.findIndex(device => device.id === id) + 1;
  return alike.length > 1 ? `${shown} (${number})` : shown;
}

/** This device comes first, then the one that was used last. */
const inOrder = (devices: SignedInDevice[]): SignedInDevice[] =>
  [...devices]
    .sort(byText(({ current, lastUsedAt }) => `${+current} ${lastUsedAt}`))
    .reverse();

export default function Devices(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { dateAt, shortDate, timeAt, zone } = useFormats();
  const syncRounds = useAppSelector(({ sync }) => sync.rounds);
  const { reply, problem, askAgain } = useServerReply('devices', syncRounds);
  const devices = reply?.devices ?? [];
  const nameOf = (device: SignedInDevice): string =>
    nameAmong(devices, device, t);
  const dayAt = (instant: string): string =>
    shortDate(localDate(Date.parse(instant), zone));
  const detailOf = ({
    current,
    createdAt,
    lastUsedAt,
  }: SignedInDevice): string => {
    const signedIn = t('account.devices.signedIn', {
      date: dayAt(createdAt),
      time: timeAt(createdAt),
    });
    return current
      ? signedIn
      : `${signedIn}\n${t('account.devices.lastUsed', { date: dayAt(lastUsedAt) })}`;
  };

  const end = async (device: SignedInDevice): Promise<void> => {
    const sure = await ask({
      title: t('account.devices.question', { device: nameOf(device) }),
      message: t('account.devices.warning', { date: dateAt(device.createdAt) }),
      yes: t('account.signOut'),
      destructive: true,
    });
    if (!sure) return;
    await dispatch(callServer('signOutDevice', { params: { id: device.id } }));
    askAgain();
    showToast(t('account.devices.done', { device: nameOf(device) }));
  };

  return (
    <Card flush title={t('account.devices.title')}>
      {!reply && !problem && <Spinner name={t('account.devices.loading')} />}
      {problem !== undefined && (
        <View style={layout.inset}>
          <ServerProblem problem={problem} onRetry={askAgain} />
        </View>
      )}
      {inOrder(devices).map(device => (
        <ListRow
          key={device.id}
          glyph={
            readDeviceName(device.name).kind === 'browser' ? 'web' : 'cellphone'
          }
          color={device.current ? colors.fill.blue : colors.fill.grey}
          title={nameOf(device)}
          detail={detailOf(device)}
          controls={
            !device.current && (
              <GlyphButton
                name={t('account.devices.signOut', { device: nameOf(device) })}
                glyph="logout"
                color={colors.text.red}
                onPress={() => end(device)}
              />
            )
          }
        >
          {device.current && (
            <Tag tone="blue" label={t('account.devices.current')} />
          )}
        </ListRow>
      ))}
    </Card>
  );
}
