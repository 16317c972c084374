import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useAnnounceError from '../useAnnounceError';
import ThemedText from '../ThemedText';

export type FieldWords = { label: string; hint?: string; error?: string };

type Props = FieldWords & { children: ReactNode };

const styles = StyleSheet.create({ field: { gap: 6 } });

/** A label above a control, and its error or hint below. */
export default function Field({
  label,
  hint,
  error,
  children,
}: Props): ReactNode {
  useAnnounceError(error);
  return (
    <View style={styles.field}>
      <ThemedText variant="label">{label}</ThemedText>
      {children}
      {error ? (
        <ThemedText role="alert" aria-live="polite" variant="error">
          {error}
        </ThemedText>
      ) : (
        hint !== undefined && <ThemedText variant="muted">{hint}</ThemedText>
      )}
    </View>
  );
}
