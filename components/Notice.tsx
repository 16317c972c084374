import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, space, text } from '../styles/theme';
import Glyph from './icons/Glyph';
import useAnnounceError from './useAnnounceError';

const TONES = {
  info: { shade: 'blue', glyph: 'information-outline' },
  good: { shade: 'green', glyph: 'check-circle-outline' },
  warning: { shade: 'orange', glyph: 'alert-outline' },
  error: { shade: 'red', glyph: 'alert-circle-outline' },
} as const;

type Props = {
  /** Without a message nothing shows. */
  message: string | undefined;
  tone?: keyof typeof TONES;
  /** Link buttons. */
  children?: ReactNode;
};

const styles = StyleSheet.create({
  notice: {
    ...layout.card,
    padding: space.m,
    borderWidth: StyleSheet.hairlineWidth,
  },
  line: { ...layout.row, alignItems: 'flex-start', gap: space.s },
  message: {
    ...text.label,
    flex: 1,
    minWidth: 0,
    fontWeight: '400',
    color: colors.text.primary,
  },
  actions: {
    ...layout.wrap,
    justifyContent: 'flex-end',
    marginBottom: -space.s,
  },
});

export default function Notice({
  message,
  tone = 'info',
  children,
}: Props): ReactNode {
  useAnnounceError(tone === 'error' ? message : undefined);
  if (!message) return null;
  const { shade, glyph } = TONES[tone];
  return (
    <View
      style={[
        styles.notice,
        {
          backgroundColor: colors.tint[shade],
          borderColor: colors.text[shade],
        },
      ]}
    >
      <View style={styles.line}>
        <Glyph name={glyph} color={colors.text[shade]} size={20} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
