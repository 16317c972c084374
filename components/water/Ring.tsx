import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { radius } from '../../styles/theme';
import type { Colors } from '../../styles/colors';
import useTheme from '../../styles/useTheme';

type Props = {
  /** Past 100 a second lap runs over the first. */
  percent: number;
  size: number;
  tone: keyof Colors['ring'];
};

const MOTION = {
  duration: 700,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

/** The share of the ring's width that the liquid inside it takes. */
const BOWL = 0.72;
/** The height of the wave, as a share of the bowl. */
const CREST = 0.1;
/** Two waves, each a bowl wide, over a body a bowl deep. */
const LIQUID = 'M0 5Q25 -5 50 5T100 5T150 5T200 5V110H0Z';

// SVG text in a browser would otherwise be set in a serif.
const FONT = Platform.select({
  web: { fontFamily: '-apple-system, Segoe UI, Roboto, sans-serif' },
});

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  bowl: { borderRadius: radius.round, overflow: 'hidden' },
});

type LapProps = {
  /** How far the ring has come, in laps. */
  laps: SharedValue<number>;
  /** The lap that this arc draws, from 0. */
  lap: number;
  color: string;
};

const RING_BOX = 100;
const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: 'none' };

const LENGTH = 2 * Math.PI * RING.r;
const CLOCKWISE_FROM_TOP = 'M50 5A45 45 0 0 1 50 95A45 45 0 0 1 50 5';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function RingLap({ laps, lap, color }: LapProps): ReactNode {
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

/** A ring around a bowl that fills with it. */
export default function Ring({ percent, size, tone }: Props): ReactNode {
  const { t } = useTranslation();
  const paint = useTheme().colors.ring[tone];
  const bowl = size * BOWL;
  const laps = useSharedValue(percent / 100);
  useEffect(() => {
    laps.set(withTiming(percent / 100, MOTION));
  }, [laps, percent]);
  // The wave slides sideways as it rises, so the liquid sloshes only while the total changes.
  const level = useAnimatedStyle(() => ({
    transform: [
      { translateX: -((laps.get() * 4) % 1) * bowl },
      { translateY: (1 - Math.min(laps.get(), 1) * (1 + CREST)) * bowl },
    ],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('water.day.ring', { percent })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[styles.bowl, { width: bowl, height: bowl }]}>
        <Animated.View style={level}>
          <Svg
            width={bowl * 2}
            height={bowl * (1 + CREST)}
            viewBox="0 0 200 110"
          >
            <Path d={LIQUID} fill={paint.liquid} />
          </Svg>
        </Animated.View>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${RING_BOX} ${RING_BOX}`}>
          <Circle {...RING} stroke={paint.track} />
          <RingLap laps={laps} lap={0} color={paint.lap} />
          <RingLap laps={laps} lap={1} color={paint.secondLap} />
          <SvgText
            x={RING.cx}
            y={RING.cy + 7}
            textAnchor="middle"
            {...FONT}
            fontSize={percent < 1000 ? 21 : 17}
            fontWeight="700"
            fill={paint.figure}
          >
            {t('water.percent', { percent })}
          </SvgText>
        </Svg>
      </View>
    </View>
  );
}
