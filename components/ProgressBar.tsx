import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../styles/theme';
import useTheme from '../styles/useTheme';

type Props = { name: string; percent: number; color: string };

const styles = StyleSheet.create({
  bar: { height: 10, minWidth: 10, borderRadius: radius.round },
});

export default function ProgressBar({
  name,
  percent,
  color,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]}
      />
    </View>
  );
}
