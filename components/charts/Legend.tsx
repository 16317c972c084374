import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layout, space, text } from '../../styles/theme';

const SAMPLES = { dot: [7], line: [16], dashes: [6, 6] };

type Props = {
  items: { label: string; color: string; sample: keyof typeof SAMPLES }[];
};

const styles = StyleSheet.create({
  legend: { ...layout.wrap, columnGap: space.l, rowGap: space.xs },
  item: { ...layout.row, gap: 3, flexShrink: 1 },
  label: { ...text.small, marginLeft: 3, flexShrink: 1 },
});

export default function Legend({ items }: Props): ReactNode {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, sample }) => {
        const height = sample === 'dot' ? 7 : 2.5;
        const ink = { height, borderRadius: height, backgroundColor: color };
        const [width, second] = SAMPLES[sample];
        return (
          <View key={sample} style={styles.item}>
            <View style={[ink, { width }]} />
            {second !== undefined && <View style={[ink, { width: second }]} />}
            <Text style={styles.label}>{label}</Text>
          </View>
        );
      })}
    </View>
  );
}
