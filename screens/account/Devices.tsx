import type { ReactNode } from 'react';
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
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { callServer } from '../../store/account/connection';
import { layout } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import ServerProblem from './ServerProblem';
import useServerReply from './useServerReply';

/** Devices of one name are numbered in the order that they signed in. */
function nameAmong(
  devices: SignedInDevice[],
  { id, name }: SignedInDevice,
): string {
  const shown = name || 'Unnamed device';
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
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { dateAt, shortDate, timeAt, zone } = useFormats();
  const syncRounds = useAppSelector(({ sync }) => sync.rounds);
  const { reply, problem, askAgain } = useServerReply('devices', syncRounds);
  const devices = reply?.devices ?? [];
  const nameOf = (device: SignedInDevice): string => nameAmong(devices, device);
  const dayAt = (instant: string): string =>
    shortDate(localDate(Date.parse(instant), zone));
  const detailOf = ({
    current,
    createdAt,
    lastUsedAt,
  }: SignedInDevice): string => {
    const signedIn = `Signed in ${dayAt(createdAt)} at ${timeAt(createdAt)}`;
    return current ? signedIn : `${signedIn}\nLast used ${dayAt(lastUsedAt)}`;
  };

  const end = async (device: SignedInDevice): Promise<void> => {
    const sure = await ask({
      title: `Sign out ${nameOf(device)}?`,
      message: `It signed in on ${dateAt(device.createdAt)}. It will need your password to open the account again.`,
      yes: 'Sign out',
      destructive: true,
    });
    if (!sure) return;
    await dispatch(callServer('signOutDevice', { params: { id: device.id } }));
    askAgain();
    showToast(`${nameOf(device)} is signed out.`);
  };

  return (
    <Card flush title="Signed-in devices">
      {!reply && !problem && <Spinner name="Loading devices" />}
      {problem !== undefined && (
        <View style={layout.inset}>
          <ServerProblem problem={problem} onRetry={askAgain} />
        </View>
      )}
      {inOrder(devices).map(device => (
        <ListRow
          key={device.id}
          glyph={device.name.startsWith('Browser') ? 'web' : 'cellphone'}
          color={device.current ? colors.fill.blue : colors.fill.grey}
          title={nameOf(device)}
          detail={detailOf(device)}
          controls={
            !device.current && (
              <GlyphButton
                name={`Sign out ${nameOf(device)}`}
                glyph="logout"
                color={colors.text.red}
                onPress={() => end(device)}
              />
            )
          }
        >
          {device.current && <Tag tone="blue" label="This device" />}
        </ListRow>
      ))}
    </Card>
  );
}
