import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../styles/theme';
import useTheme, { themedStyles } from '../styles/useTheme';
import Glyph from './icons/Glyph';
import useAnnounceError from './useAnnounceError';
import ThemedText from './ThemedText';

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

const useStyles = themedStyles(({ surfaces }) => ({
  notice: {
    ...surfaces.card,
    padding: space.m,
    borderWidth: StyleSheet.hairlineWidth,
  },
  line: { ...layout.row, alignItems: 'flex-start', gap: space.s },
  message: { flex: 1, minWidth: 0, fontWeight: '400' },
  actions: {
    ...layout.wrap,
    justifyContent: 'flex-end',
    marginBottom: -space.s,
  },
}));

export default function Notice({
  message,
  tone = 'info',
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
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
        <ThemedText
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          tone="primary"
          style={styles.message}
        >
          {message}
        </ThemedText>
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
