import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import useTheme from '../styles/useTheme';

type Props = { name: string };

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xl },
});

export default function Spinner({ name }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={name}
      size="large"
      color={colors.text.blue}
      style={styles.spinner}
    />
  );
}
