import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, space, text } from '../styles/theme';

type Props = {
  title: string;
  figure: string;
  line?: string;
  /** Stands to the right of the figure. */
  aside?: ReactNode;
  children?: ReactNode;
};

const styles = StyleSheet.create({
  card: { ...layout.card, ...layout.stack, backgroundColor: colors.fill.blue },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: space.xs },
  title: { ...text.strong, color: colors.onColor },
  figure: { ...text.figure, color: colors.onColor },
  line: { ...text.label, color: colors.onColor },
});

export default function LeadCard({
  title,
  figure,
  line,
  aside,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.card}>
      <View style={layout.wrap}>
        <View accessible style={styles.words}>
          <Text style={styles.title}>{title}</Text>
          <Text style={styles.figure}>{figure}</Text>
          {line !== undefined && <Text style={styles.line}>{line}</Text>}
        </View>
        {aside}
      </View>
      {children}
    </View>
  );
}
