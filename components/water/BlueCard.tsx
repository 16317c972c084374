import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, layout, space, text } from '../../styles/theme';

type Props = {
  head: ReactNode;
  ring?: ReactNode;
  title?: string;
  figure: ReactNode;
  line: string;
  children?: ReactNode;
};

const WORDS_WIDTH = 160;

const styles = StyleSheet.create({
  card: { ...layout.card, gap: space.m, backgroundColor: colors.fill.blue },
  body: { ...layout.wrap, justifyContent: 'center', columnGap: space.m },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 'auto', gap: 2 },
  beside: { maxWidth: 280, paddingLeft: space.xs },
  alone: { alignItems: 'center' },
  centred: { textAlign: 'center' },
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
  // Only the text size moves the words under the ring, so no drink shifts the page.
  const basis = { flexBasis: WORDS_WIDTH * useWindowDimensions().fontScale };
  return (
    <View style={styles.card}>
      {head}
      <View style={styles.body}>
        {ring}
        <View
          style={[styles.words, ring ? [styles.beside, basis] : styles.alone]}
        >
          {title !== undefined && <Text style={styles.line}>{title}</Text>}
          {figure}
          <Text style={[styles.line, !ring && styles.centred]}>{line}</Text>
          {children}
        </View>
      </View>
    </View>
  );
}
