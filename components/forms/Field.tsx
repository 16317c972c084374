import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { text } from '../../styles/theme';
import useAnnounceError from '../useAnnounceError';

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
      <Text style={text.label}>{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" style={text.error}>
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text style={text.muted}>{hint}</Text>
      )}
    </View>
  );
}
