import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Heading from '../../components/Heading';
import type { MonthLine } from '../../store/weighIns/selectors';
import { layout, space, text } from '../../styles/theme';
import type { Formats } from '../../utils/formats';

type Props = { line: MonthLine; formats: Formats };

const styles = StyleSheet.create({
  heading: {
    ...layout.card,
    ...layout.wrap,
    alignItems: 'baseline',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingBottom: space.m,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  words: { flexShrink: 1 },
});

export default function MonthHeading({ line, formats }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <Heading level={3} style={[text.strong, styles.words]}>
        {formats.month(line.date)}
      </Heading>
      <Text style={[text.muted, styles.words]}>
        Average {formats.weight(line.averageKg)}
      </Text>
    </View>
  );
}
