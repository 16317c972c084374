import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, space, text } from '../../styles/theme';

type Props = {
  head: ReactNode;
  ring?: ReactNode;
  title?: string;
  figure: ReactNode;
  line: string;
  children?: ReactNode;
};

const styles = StyleSheet.create({
  card: { ...layout.card, gap: space.m, backgroundColor: colors.fill.blue },
  body: { ...layout.wrap, justifyContent: 'center', columnGap: space.l },
  words: { flexGrow: 1, flexShrink: 1, maxWidth: 280, gap: 2 },
  alone: { alignItems: 'center' },
  line: { ...text.label, color: colors.onColor },
});

/** The lead card of the water screens: a stepper over a ring and its figure. */
export default function BlueCard({
  head,
  ring,
  title,
  figure,
  line,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.card}>
      {head}
      <View style={styles.body}>
        {ring}
        <View style={[styles.words, !ring && styles.alone]}>
          {title !== undefined && <Text style={styles.line}>{title}</Text>}
          {figure}
          <Text style={styles.line}>{line}</Text>
          {children}
        </View>
      </View>
    </View>
  );
}
