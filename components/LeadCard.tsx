import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, layout, space, text } from '../styles/theme';

type Props = {
  title?: string;
  figure: ReactNode;
  line?: string;
  /** Steps through periods. Under it the card is centred and tighter, and its children join the words. */
  stepper?: ReactNode;
  /** Stands to the left of the figure. */
  ring?: ReactNode;
  /** Stands to the right of the figure. */
  aside?: ReactNode;
  children?: ReactNode;
};

const WORDS_WIDTH = 160;

const styles = StyleSheet.create({
  card: { ...layout.card, ...layout.stack, backgroundColor: colors.fill.blue },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: WORDS_WIDTH, gap: space.xs },
  title: { ...text.strong, color: colors.onColor },
  figure: { ...text.figure, color: colors.onColor },
  line: { ...text.label, color: colors.onColor },
  tightCard: { gap: space.m },
  tightBody: { justifyContent: 'center', columnGap: space.m },
  tightWords: { flexBasis: 'auto', minWidth: 'auto', gap: 2 },
  besideRing: { maxWidth: 280, paddingLeft: space.xs },
  centredWords: { alignItems: 'center' },
  centredLine: { textAlign: 'center' },
});

/** The blue card that opens a screen with its main figure. */
export default function LeadCard({
  title,
  figure,
  line,
  stepper,
  ring,
  aside,
  children,
}: Props): ReactNode {
  // Only the text size moves the words under the ring, so no drink shifts the page.
  const flexBasis = WORDS_WIDTH * useWindowDimensions().fontScale;
  const tight = Boolean(stepper);
  const centred = tight && !ring;
  return (
    <View style={[styles.card, tight && styles.tightCard]}>
      {stepper}
      <View style={[layout.wrap, tight && styles.tightBody]}>
        {ring}
        <View
          accessible={!tight}
          style={[
            styles.words,
            tight && styles.tightWords,
            centred && styles.centredWords,
            Boolean(ring) && [styles.besideRing, { flexBasis }],
          ]}
        >
          {title !== undefined && (
            <Text style={tight ? styles.line : styles.title}>{title}</Text>
          )}
          <Text style={styles.figure}>{figure}</Text>
          {line !== undefined && (
            <Text style={[styles.line, centred && styles.centredLine]}>
              {line}
            </Text>
          )}
          {tight && children}
        </View>
        {aside}
      </View>
      {!tight && children}
    </View>
  );
}
