import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layout, space, text } from '../styles/theme';

type Props = { cards: { label: string; figure: string; line?: string }[] };

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  card: { ...layout.card, flexGrow: 1, flexBasis: '40%', gap: space.xs },
});

/** Small figures, two to a row. */
export default function SummaryCards({ cards }: Props): ReactNode {
  return (
    <View style={styles.cards}>
      {cards.map(({ label, figure, line }) => (
        <View key={label} accessible style={styles.card}>
          <Text style={text.label}>{label}</Text>
          <Text style={text.heading}>{figure}</Text>
          {line !== undefined && <Text style={text.muted}>{line}</Text>}
        </View>
      ))}
    </View>
  );
}
