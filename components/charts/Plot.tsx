import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import Drawing from './Drawing';
import FootAxis, { type FootLabel } from './FootAxis';
import { across, type Frame, type Shape } from './shapes';
import ThemedText from '../ThemedText';

export type Scene = {
  shapes: Shape[];
  footLabels: FootLabel[];
  /** Fills the plot's area over the drawing, for a cursor or tap targets. */
  overlay?: ReactNode;
};

type Props = {
  /** The side axis, lowest first. The plot spans from the first to the last. */
  ticks: { value: number; label: string }[];
  /** Lays the chart out once the plot is measured. Memoise it and `ticks`. */
  sceneOf: (frame: Frame) => Scene;
  height?: number;
  /** Holds the drawing back. A browser's first one keeps all else waiting for a second or more. */
  held?: boolean;
};

/** Room above the top grid line and below the bottom one. */
const INSET = 8;
/** The side axis keeps its width, since a browser rebuilds a resized canvas and all its shaders. */
const SIDE_DIGITS = 5;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  sizer: { opacity: 0 },
  side: { position: 'absolute', right: 0 },
});

function gridOf(frame: Frame, ticks: Props['ticks']): Shape {
  const runs = ticks.map(({ value }) => across(frame, value));
  return {
    kind: 'line',
    runs,
    color: frame.colors.line,
    width: 1,
    dash: [4, 4],
  };
}

/** The base of every chart: dashed grid lines and shapes in Skia, and axis labels as text. */
export default function Plot({
  ticks,
  sceneOf,
  height = 200,
  held,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [textHeight, setTextHeight] = useState(14);
  const laidOut = useMemo(() => {
    if (width === 0) return undefined;
    const [low, high] = [ticks[0]?.value ?? 0, ticks.at(-1)?.value ?? 1];
    const y = (value: number): number =>
      INSET + ((high - value) / (high - low)) * (height - 2 * INSET);
    const frame = { colors, width, height, y, textHeight };
    const { shapes, ...rest } = sceneOf(frame);
    return { ...rest, frame, shapes: [gridOf(frame, ticks), ...shapes] };
  }, [colors, width, height, textHeight, ticks, sceneOf]);
  const longest = Math.max(
    SIDE_DIGITS,
    ...ticks.map(({ label }) => label.length),
  );

  return (
    <View>
      <View style={[styles.row, { height }]}>
        <View
          testID="plot"
          style={layout.fill}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {laidOut && !held && (
            <View style={StyleSheet.absoluteFill}>
              <Drawing shapes={laidOut.shapes} width={width} height={height} />
            </View>
          )}
          {laidOut?.overlay}
        </View>
        <View aria-hidden>
          <ThemedText
            variant="small"
            style={styles.sizer}
            onLayout={({ nativeEvent }) =>
              setTextHeight(known => nativeEvent.layout.height || known)
            }
          >
            {'0'.repeat(longest)}
          </ThemedText>
          {laidOut &&
            ticks.map(({ value, label }) => (
              <ThemedText
                key={value}
                variant="small"
                style={[
                  styles.side,
                  { top: laidOut.frame.y(value) - textHeight / 2 },
                ]}
              >
                {label}
              </ThemedText>
            ))}
        </View>
      </View>
      <View style={{ height: textHeight }}>
        {laidOut && (
          <FootAxis labels={laidOut.footLabels} frame={laidOut.frame} />
        )}
      </View>
    </View>
  );
}
