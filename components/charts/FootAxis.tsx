import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Frame } from './shapes';
import ThemedText from '../ThemedText';

export type FootLabel = { x: number; label: string };

type Props = { labels: FootLabel[]; frame: Frame };

/** A character is at most about this wide, as a share of the line's height. */
const CHARACTER = 0.55;

const styles = StyleSheet.create({
  label: { position: 'absolute', textAlign: 'center' },
});

/** Labels centred under their places and kept inside the plot. Too many are thinned evenly. */
export default function FootAxis({ labels, frame }: Props): ReactNode {
  const boxes = labels.map(({ x, label }) => {
    const width = (label.length + 0.5) * CHARACTER * frame.textHeight;
    const left = Math.max(0, Math.min(x - width / 2, frame.width - width));
    return { x, label, left, width };
  });
  const thinned = (every: number): typeof boxes => {
    const kept = boxes.filter((_, at) => at % every === 0);
    const collide = kept.some(
      ({ left, width }, at) => left + width > (kept[at + 1]?.left ?? Infinity),
    );
    return collide ? thinned(every + 1) : kept;
  };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {thinned(1).map(({ x, label, left, width }) => (
        <ThemedText
          key={x}
          variant="small"
          style={[styles.label, { left, width }]}
        >
          {label}
        </ThemedText>
      ))}
    </View>
  );
}
