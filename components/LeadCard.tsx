import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { layout, space } from '../styles/theme';
import { themedStyles } from '../styles/useTheme';
import ThemedText from './ThemedText';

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

const useStyles = themedStyles(({ colors, surfaces }) => ({
  card: {
    ...surfaces.card,
    ...layout.stack,
    backgroundColor: colors.fill.blue,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: WORDS_WIDTH, gap: space.xs },
  tightCard: { gap: space.m },
  tightBody: { justifyContent: 'center', columnGap: space.m },
  tightWords: { flexBasis: 'auto', minWidth: 'auto', gap: 2 },
  besideRing: { maxWidth: 280, paddingLeft: space.xs },
  centredWords: { alignItems: 'center' },
  centredLine: { textAlign: 'center' },
}));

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
  const styles = useStyles();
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
            <ThemedText variant={tight ? 'label' : 'strong'} tone="onColor">
              {title}
            </ThemedText>
          )}
          <ThemedText variant="figure" tone="onColor">
            {figure}
          </ThemedText>
          {line !== undefined && (
            <ThemedText
              variant="label"
              tone="onColor"
              style={centred && styles.centredLine}
            >
              {line}
            </ThemedText>
          )}
          {tight && children}
        </View>
        {aside}
      </View>
      {!tight && children}
    </View>
  );
}
