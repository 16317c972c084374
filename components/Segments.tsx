import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../styles/theme';
import { themedStyles } from '../styles/useTheme';
import type { Handler } from './handler';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

type Props<Value extends string> = {
  /** Names the group for a screen reader. */
  name: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: Handler<[Value]>;
  /** Grey, for the side of a row. */
  quiet?: boolean;
};

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.fill.blue,
    borderRadius: radius.m,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radius.m - 3,
    paddingHorizontal: space.s,
  },
  active: { backgroundColor: colors.fill.darkBlue },
  quietBar: { backgroundColor: colors.page, padding: 2 },
  quietSegment: { borderWidth: 1, borderColor: colors.page },
  quietActive: {
    backgroundColor: colors.tint.blue,
    borderColor: colors.text.blue,
  },
  activeLabel: { fontWeight: '700' },
}));

export default function Segments<Value extends string>({
  name,
  options,
  value,
  onChange,
  quiet,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={name}
      style={[styles.bar, quiet && styles.quietBar]}
    >
      {options.map(option => {
        const active = option.value === value;
        const quietTone = active ? 'blue' : 'secondary';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={active}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              quiet && styles.quietSegment,
              active && (quiet ? styles.quietActive : styles.active),
            ]}
          >
            <ThemedText
              variant="label"
              tone={quiet ? quietTone : 'onColor'}
              style={active && styles.activeLabel}
            >
              {option.label}
            </ThemedText>
          </Tappable>
        );
      })}
    </View>
  );
}
