import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectWaterEnabled } from '../../store/water/selectors';
import TodayRing from './TodayRing';

/** Today's ring card. With water tracking off it shows nothing, and reads no drinks. */
export default function WaterToday(): ReactNode {
  return useAppSelector(selectWaterEnabled) ? <TodayRing /> : null;
}
