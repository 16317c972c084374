import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import { space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import type { Handler } from '../handler';
import Tappable from '../Tappable';

type Props = {
  name: string;
  value: boolean;
  onChange: Handler<[boolean]>;
};

const useStyles = themedStyles(({ colors }) => ({
  target: { alignItems: 'center', paddingHorizontal: space.s },
  track: {
    width: 48,
    borderRadius: 14,
    padding: 3,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.fill.blue, alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.text.onColor,
  },
}));

/** The system's switch inside a thumb-sized target. A browser has none, so it is drawn there. */
export default function Toggle({ name, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable
      role="switch"
      aria-label={name}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {Platform.OS === 'web' ? (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      ) : (
        <View aria-hidden pointerEvents="none">
          <Switch
            value={value}
            ios_backgroundColor={colors.outline}
            thumbColor={colors.text.onColor}
            trackColor={{ true: colors.fill.blue, false: colors.outline }}
          />
        </View>
      )}
    </Tappable>
  );
}
