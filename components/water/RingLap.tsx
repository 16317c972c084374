import type { ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

type Props = {
  /** How far the ring has come, in laps. */
  laps: SharedValue<number>;
  /** The lap that this arc draws, from 0. */
  lap: number;
  color: string;
};

export const RING_BOX = 100;
export const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: 'none' };

const LENGTH = 2 * Math.PI * RING.r;
const CLOCKWISE_FROM_TOP = 'M50 5A45 45 0 0 1 50 95A45 45 0 0 1 50 5';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export default function RingLap({ laps, lap, color }: Props): ReactNode {
  const drawn = useAnimatedProps(() => {
    const share = Math.min(Math.max(laps.get() - lap, 0), 1);
    return {
      strokeDashoffset: LENGTH * (1 - share),
      // An arc of no length would still show its round cap.
      strokeOpacity: share > 0 ? 1 : 0,
    };
  });
  return (
    <AnimatedPath
      testID={`lap-${lap}`}
      d={CLOCKWISE_FROM_TOP}
      fill="none"
      stroke={color}
      strokeWidth={RING.strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[LENGTH, LENGTH * 2]}
      animatedProps={drawn}
    />
  );
}
