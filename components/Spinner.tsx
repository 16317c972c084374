import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../styles/theme';

type Props = { name: string };

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xl },
});

export default function Spinner({ name }: Props): ReactNode {
  return (
    <ActivityIndicator
      aria-label={name}
      size="large"
      color={colors.fill.blue}
      style={styles.spinner}
    />
  );
}
