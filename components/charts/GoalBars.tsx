import { useCallback, useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { layout, space, text } from '../../styles/theme';
import { BAR_COLORS, barShapes, type Bar } from './bars';
import type { Frame } from './shapes';
import Plot, { type Scene } from './Plot';
import roundTicks from './ticks';

type Props = {
  /** Memoise these and `onChoose`. */
  bars: Bar[];
  chosen: number;
  onChoose: (index: number) => void;
  /** What a screen reader says in place of the picture. */
  summary: string;
};

const styles = StyleSheet.create({
  slots: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  legend: { ...layout.wrap, columnGap: space.l, marginTop: space.m },
  key: { ...layout.row, gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  dash: { width: 14, height: 2 },
});

const LEGEND = [
  { label: 'Goal met', color: BAR_COLORS.met, shape: styles.swatch },
  { label: 'Under the goal', color: BAR_COLORS.unmet, shape: styles.swatch },
  { label: 'Goal', color: BAR_COLORS.goal, shape: styles.dash },
];

/** Bars against a goal. A tap chooses one: offer a keyboard and a screen reader another way beside it. */
export default function GoalBars({
  bars,
  chosen,
  onChoose,
  summary,
}: Props): ReactNode {
  const highest = Math.max(...bars.flatMap(({ value, goal }) => [value, goal]));
  const ticks = useMemo(
    () =>
      roundTicks(0, highest * 1.05).map(value => ({
        value,
        label: String(value),
      })),
    [highest],
  );
  const sceneOf = useCallback(
    (frame: Frame): Scene => {
      const slots = bars.map(({ label }, index) => ({
        index,
        label,
        x: ((index + 0.5) * frame.width) / bars.length,
      }));
      return {
        shapes: barShapes(bars, chosen, frame),
        footLabels: slots.flatMap(({ x, label }) =>
          label ? { x, label } : [],
        ),
        overlay: (
          <View aria-hidden style={styles.slots}>
            {slots.map(({ index }) => (
              <Pressable
                key={index}
                testID={`bar-${index}`}
                tabIndex={-1}
                style={layout.fill}
                onPress={() => onChoose(index)}
              />
            ))}
          </View>
        ),
      };
    },
    [bars, chosen, onChoose],
  );
  return (
    <View accessible role="img" aria-label={summary}>
      <Plot ticks={ticks} sceneOf={sceneOf} height={170} />
      <View style={styles.legend}>
        {LEGEND.map(({ label, color, shape }) => (
          <View key={label} style={styles.key}>
            <View style={[shape, { backgroundColor: color }]} />
            <Text style={text.small}>{label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
