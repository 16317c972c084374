import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { radius } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import type { Frame } from './shapes';
import { EDGE } from './trendScene';

/** A share of the time axis, and a value on the side axis. */
export type Cursor = { share: number; value: number } | null;

type Props = {
  frame: Frame;
  cursor: SharedValue<Cursor>;
  /** The finger is at this share of the time axis. Keep both callbacks stable. */
  onMove: (share: number) => void;
  onLift: () => void;
};

const DOT = 14;
/** A finger that goes this far sideways first reads the chart, and otherwise scrolls the page. */
const SLOP = 8;

/** A browser then moves the cursor without painting the page again. */
const OWN_LAYER = Platform.select<object>({ web: { willChange: 'transform' } });

const useStyles = themedStyles(({ colors }) => ({
  line: {
    ...OWN_LAYER,
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    width: 1,
    backgroundColor: colors.outline,
  },
  dot: {
    ...OWN_LAYER,
    position: 'absolute',
    left: -DOT / 2,
    top: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.fill.blue,
    backgroundColor: colors.card,
  },
}));

/** Follows a finger across a plot. The cursor moves over the canvas, which is not drawn again. */
export default function Scrubber({
  frame,
  cursor,
  onMove,
  onLift,
}: Props): ReactNode {
  const styles = useStyles();
  const span = frame.width - 2 * EDGE;
  const [yOfZero, yOfOne] = [frame.y(0), frame.y(1)];
  const gesture = useMemo(() => {
    const follow = ({ x }: { x: number }): void => onMove((x - EDGE) / span);
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('scrub')
        .runOnJS(true)
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onStart(follow)
        .onUpdate(follow)
        .onEnd(() => onLift()),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(SLOP)
        .maxDuration(10_000)
        .onStart(follow)
        .onEnd(() => onLift()),
    );
  }, [span, onMove, onLift]);
  const across = useAnimatedStyle(() => ({
    opacity: cursor.get() ? 1 : 0,
    transform: [{ translateX: EDGE + (cursor.get()?.share ?? 0) * span }],
  }));
  const down = useAnimatedStyle(() => ({
    transform: [
      { translateY: yOfZero + (cursor.get()?.value ?? 0) * (yOfOne - yOfZero) },
    ],
  }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.line, across]}>
          <Animated.View style={[styles.dot, down]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
