import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import { barShapes, type Bar } from './bars';
import Legend from './Legend';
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
  held?: boolean;
};

const styles = StyleSheet.create({
  slots: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  chart: { gap: space.m },
});

/** Bars against a goal. A tap chooses one: offer a keyboard and a screen reader another way beside it. */
export default function GoalBars({
  bars,
  chosen,
  onChoose,
  summary,
  held,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      const middleOf = (index: number): number =>
        ((index + 0.5) * frame.width) / bars.length;
      return {
        shapes: barShapes(bars, chosen, frame),
        footLabels: bars.flatMap(({ label }, index) =>
          label ? { x: middleOf(index), label } : [],
        ),
        overlay: (
          <View aria-hidden style={styles.slots}>
            {[...bars.keys()].map(index => (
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
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Plot ticks={ticks} sceneOf={sceneOf} height={170} held={held} />
      <Legend
        items={[
          {
            label: t('weighIns.bars.met'),
            color: colors.chart.met,
            sample: 'square',
          },
          {
            label: t('weighIns.bars.unmet'),
            color: colors.chart.unmet,
            sample: 'square',
          },
          {
            label: t('weighIns.bars.goal'),
            color: colors.text.primary,
            sample: 'line',
          },
        ]}
      />
    </View>
  );
}
