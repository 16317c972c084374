import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, {
  Circle,
  Path,
  Text as SvgText,
  type PathProps,
} from 'react-native-svg';
import { radius } from '../../styles/theme';
import type { Colors } from '../../styles/colors';
import useTheme from '../../styles/useTheme';

export type RingProps = {
  /** Past 100 a second lap runs over the first. */
  percent: number;
  size: number;
  tone: keyof Colors['ring'];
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

const LAPS = ['lap', 'secondLap'] as const;

const RING_BOX = 100;
const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: 'none' };

const LENGTH = 2 * Math.PI * RING.r;
const CLOCKWISE_FROM_TOP = 'M50 5A45 45 0 0 1 50 95A45 45 0 0 1 50 5';

/** `laps` is how far the ring has come, and `lap` the one that an arc draws, from 0. */
export type LapProps = PathProps & { laps: number; lap: number };
export type LevelProps = { laps: number; bowl: number; children: ReactNode };

export function arcAt(laps: number, lap: number): PathProps {
  'worklet';

  const share = Math.min(Math.max(laps - lap, 0), 1);
  return {
    strokeDashoffset: LENGTH * (1 - share),
    // An arc of no length would still show its round cap.
    strokeOpacity: share > 0 ? 1 : 0,
  };
}

/** The wave slides sideways as it rises, so the liquid sloshes only while the total changes. */
export function levelAt(
  laps: number,
  bowl: number,
): Pick<ViewStyle, 'transform'> {
  'worklet';

  return {
    transform: [
      { translateX: -((laps * 4) % 1) * bowl },
      { translateY: (1 - Math.min(laps, 1) * (1 + CREST)) * bowl },
    ],
  };
}

function StillLap({ laps, lap, ...path }: LapProps): ReactNode {
  return <Path {...path} {...arcAt(laps, lap)} />;
}

function StillLevel({ laps, bowl, children }: LevelProps): ReactNode {
  return <View style={levelAt(laps, bowl)}>{children}</View>;
}

type Props = RingProps & {
  Lap?: ComponentType<LapProps>;
  Level?: ComponentType<LevelProps>;
};

/** A ring around a bowl that fills with it. It stands still, and so needs no Reanimated. */
export default function Ring({
  percent,
  size,
  tone,
  Lap = StillLap,
  Level = StillLevel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const paint = useTheme().colors.ring[tone];
  const bowl = size * BOWL;
  const laps = percent / 100;
  return (
    <View
      accessible
      role="img"
      aria-label={t('water.day.ring', { percent })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[styles.bowl, { width: bowl, height: bowl }]}>
        <Level laps={laps} bowl={bowl}>
          <Svg
            width={bowl * 2}
            height={bowl * (1 + CREST)}
            viewBox="0 0 200 110"
          >
            <Path d={LIQUID} fill={paint.liquid} />
          </Svg>
        </Level>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${RING_BOX} ${RING_BOX}`}>
          <Circle {...RING} stroke={paint.track} />
          {LAPS.map((name, lap) => (
            <Lap
              key={name}
              laps={laps}
              lap={lap}
              testID={`lap-${lap}`}
              d={CLOCKWISE_FROM_TOP}
              fill="none"
              stroke={paint[name]}
              strokeWidth={RING.strokeWidth}
              strokeLinecap="round"
              strokeDasharray={[LENGTH, LENGTH * 2]}
            />
          ))}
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
