import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../styles/theme';
import { themedStyles } from '../styles/useTheme';
import ThemedText from './ThemedText';

type Props = { cards: { label: string; figure: string; line?: string }[] };

const useStyles = themedStyles(({ surfaces }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  // In a browser, a card takes a row of its own sooner than break a word.
  card: {
    ...surfaces.card,
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 'auto',
    maxWidth: '100%',
    gap: space.xs,
  },
}));

/** Small figures, two to a row. */
export default function SummaryCards({ cards }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cards}>
      {cards.map(({ label, figure, line }) => (
        <View key={label} accessible style={styles.card}>
          <ThemedText variant="label">{label}</ThemedText>
          <ThemedText variant="heading">{figure}</ThemedText>
          {line !== undefined && (
            <ThemedText variant="muted">{line}</ThemedText>
          )}
        </View>
      ))}
    </View>
  );
}
