import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme';
import ThemedText from '../ThemedText';

const SAMPLES = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 7 },
  square: { width: 10, height: 10, borderRadius: 3 },
  line: { width: 16, height: 2.5, borderRadius: 2.5 },
  dashes: { width: 6, height: 2.5, borderRadius: 2.5 },
});

type Props = {
  items: readonly {
    label: string;
    color: string;
    sample: keyof typeof SAMPLES;
  }[];
};

const styles = StyleSheet.create({
  legend: { ...layout.wrap, columnGap: space.l, rowGap: space.xs },
  item: { ...layout.row, gap: 3, flexShrink: 1 },
  label: { marginLeft: 3, flexShrink: 1 },
});

export default function Legend({ items }: Props): ReactNode {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, sample }) => {
        const ink = [SAMPLES[sample], { backgroundColor: color }];
        return (
          <View key={label} style={styles.item}>
            <View style={ink} />
            {sample === 'dashes' && <View style={ink} />}
            <ThemedText variant="small" style={styles.label}>
              {label}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}
