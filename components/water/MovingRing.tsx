import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import Ring, {
  arcAt,
  levelAt,
  type LapProps,
  type LevelProps,
  type RingProps,
} from './Ring';

const MOTION = {
  duration: 700,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

const AnimatedPath = Animated.createAnimatedComponent(Path);

function useGliding(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, MOTION));
  }, [value, target]);
  return value;
}

function MovingLap({ laps, lap, ...path }: LapProps): ReactNode {
  const gliding = useGliding(laps);
  const arc = useAnimatedProps(() => arcAt(gliding.get(), lap));
  return <AnimatedPath {...path} animatedProps={arc} />;
}

function MovingLevel({ laps, bowl, children }: LevelProps): ReactNode {
  const gliding = useGliding(laps);
  const level = useAnimatedStyle(() => levelAt(gliding.get(), bowl));
  return <Animated.View style={level}>{children}</Animated.View>;
}

/** The ring, gliding to each new total. */
export default function MovingRing(props: RingProps): ReactNode {
  return <Ring {...props} Lap={MovingLap} Level={MovingLevel} />;
}
