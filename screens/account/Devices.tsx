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
import type { SignedInDevice } from '../../core/models/account';
import { useAppDispatch } from '../../store/hooks';
import { callServer } from '../../store/account/connection';
import { colors, layout } from '../../styles/theme';
import ServerProblem from './ServerProblem';
import useServerReply from './useServerReply';

const nameOf = ({ name }: SignedInDevice): string => name || 'Unnamed device';

/** This device comes first, then the one that was used last. */
const inOrder = (devices: SignedInDevice[]): SignedInDevice[] =>
  [...devices]
    .sort(byText(({ current, lastUsedAt }) => `${+current} ${lastUsedAt}`))
    .reverse();

export default function Devices(): ReactNode {
  const dispatch = useAppDispatch();
  const { dateAt } = useFormats();
  const { reply, problem, askAgain } = useServerReply('devices');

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
      {inOrder(reply?.devices ?? []).map(device => (
        <ListRow
          key={device.id}
          glyph={device.name.startsWith('Browser') ? 'web' : 'cellphone'}
          color={device.current ? colors.fill.blue : colors.fill.grey}
          title={nameOf(device)}
          detail={
            device.current
              ? undefined
              : `Last used ${dateAt(device.lastUsedAt)}`
          }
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
