import type { VolumeUnit, WeightUnit } from './settings';

/** How the phone writes numbers. */
export type Separators = { decimal: string; group: string };

export type Locale = {
  /** English as the phone's region writes dates, such as en-DE. */
  tag: string;
  separators: Separators;
  uses24Hours: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  weightUnit: WeightUnit;
  volumeUnit: VolumeUnit;
};
