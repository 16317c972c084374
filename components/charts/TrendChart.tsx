import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { nearestTo, type Stretch } from '../../core/data/weighIns/weightChart';
import { space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import { spoken, type Formats } from '../../utils/formats';
import { hapticTick } from '../../utils/haptics';
import Legend from './Legend';
import LiveText, { type ShowText } from './LiveText';
import type { Frame } from './shapes';
import Plot from './Plot';
import Scrubber, { type Cursor } from './Scrubber';
import KeyboardStepper from './KeyboardStepper';
import {
  dateLabels,
  shareOf,
  trendShapes,
  weightAxis,
  type WeightAxis,
} from './trendScene';
import ThemedText from '../ThemedText';

type Props = {
  /** With one entry at least. */
  stretch: Stretch;
  /** How many entries it has, in words. */
  counted: string;
  /** Memoise it. Unless `always`, a far goal is named in the legend and not drawn. */
  goal?: { kg: number; always: boolean };
  formats: Formats;
  /** The index of the entry that the cursor rests on. */
  chosen: number | undefined;
  onChoose: (index: number | undefined) => void;
};

/** Over years of entries a finger passes several in each frame, too many to feel or read. */
const TICK_MS = 100;

const useStyles = themedStyles(({ colors }) => ({
  chart: { gap: space.m },
  readout: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));

type LegendProps = Pick<WeightAxis, 'goal'> & { formats: Formats };

function TrendLegend({ goal, formats }: LegendProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label =
    goal &&
    t(`weighIns.legend.goal.${goal.lies}`, { weight: formats.weight(goal.kg) });
  return (
    <Legend
      items={[
        {
          label: t('weighIns.legend.readings'),
          color: colors.chart.reading,
          sample: 'dot',
        },
        {
          label: t('weighIns.legend.trend'),
          color: colors.chart.trend,
          sample: 'line',
        },
        ...(label
          ? [{ label, color: colors.chart.goal, sample: 'dashes' as const }]
          : []),
      ]}
    />
  );
}

/** Readings as dots, the trend as a line and the goal as a dashed line, with a cursor to read them. */
export default function TrendChart({
  stretch,
  counted,
  goal,
  formats,
  chosen,
  onChoose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text } = useTheme();
  const { points, from, to } = stretch;
  const { weight, changeBetween, shortDate, longDate } = formats;
  const monthName = useMemo(
    () => formats.dateAs({ month: 'short' }),
    [formats],
  );
  const cursor = useSharedValue<Cursor>(null);
  const [figure, line] = [useRef<ShowText>(null), useRef<ShowText>(null)];
  const finger = useRef<{ index?: number; told?: number; resting?: boolean }>(
    {},
  );

  // These go round React, so that a drag renders nothing until the finger lifts.
  const place = useLatestCallback((index: number | undefined) => {
    finger.current.index = index;
    const point = points[index ?? -1];
    cursor.set(
      point
        ? { share: shareOf(stretch, point.day), value: point.weightKg }
        : null,
    );
  });
  const tell = useLatestCallback(() => {
    finger.current.told = finger.current.index;
    const point = points[finger.current.index ?? -1];
    figure.current?.(point ? weight(point.weightKg) : '');
    line.current?.(
      point
        ? t('weighIns.chart.readout', {
            date: shortDate(point.date),
            trend: weight(point.trendKg),
          })
        : '',
    );
  });
  useEffect(() => {
    place(chosen);
    tell();
  }, [place, tell, chosen, stretch, formats, t]);
  const tick = (): void => {
    const { index, told } = finger.current;
    finger.current.resting = index !== told;
    if (index === told) return;
    tell();
    hapticTick();
    setTimeout(tick, TICK_MS);
  };
  const onMove = useLatestCallback((share: number) => {
    const index = nearestTo(points, from + share * (to - from));
    if (index !== finger.current.index) place(index);
    if (!finger.current.resting) tick();
  });
  const onLift = useLatestCallback(() => onChoose(finger.current.index));
  const shown = useAnimatedStyle(() => ({ opacity: cursor.get() ? 1 : 0 }));

  const axis = useMemo(
    () => weightAxis(stretch, formats, goal),
    [stretch, formats, goal],
  );
  const sceneOf = useCallback(
    (frame: Frame) => ({
      shapes: trendShapes(stretch, axis, frame),
      footLabels: dateLabels(stretch, frame, formats, monthName),
      overlay: <Scrubber {...{ frame, cursor, onMove, onLift }} />,
    }),
    [stretch, axis, formats, monthName, cursor, onMove, onLift],
  );

  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const point = points[chosen ?? -1] ?? last;
  const change = changeBetween(first.weightKg, last.weightKg);
  const said = (kg: number): string => spoken(weight(kg));
  const summary =
    first === last
      ? t('weighIns.chart.summaryOfOne', { counted })
      : t('weighIns.chart.summary', {
          counted,
          first: said(first.weightKg),
          firstDate: longDate(first.date),
          last: said(last.weightKg),
          lastDate: longDate(last.date),
          lowest: said(stretch.lowKg),
          highest: said(stretch.highKg),
        });

  return (
    <View style={styles.chart}>
      <View>
        <ThemedText variant="heading">
          {first === last ? weight(last.weightKg) : change}
        </ThemedText>
        <ThemedText variant="muted">{counted}</ThemedText>
        <Animated.View aria-hidden style={[styles.readout, shown]}>
          <LiveText ref={figure} style={text.heading} />
          <LiveText ref={line} style={text.muted} />
        </Animated.View>
      </View>
      <KeyboardStepper
        name={summary}
        count={points.length}
        chosen={chosen}
        valueText={t('weighIns.chart.point', {
          weight: said(point.weightKg),
          date: longDate(point.date),
          trend: said(point.trendKg),
        })}
        onChoose={onChoose}
      >
        <Plot ticks={axis.ticks} sceneOf={sceneOf} />
      </KeyboardStepper>
      <TrendLegend goal={axis.goal} formats={formats} />
    </View>
  );
}
