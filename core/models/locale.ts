import type { VolumeUnit, WeightUnit } from './settings';

export const LANGUAGES = ['en', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that a reader finds theirs whatever the app speaks. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
};

/** How the phone writes numbers. */
export type Separators = { decimal: string; group: string };

export type Locale = {
  /** The first of the phone's languages that the app speaks, or English. */
  language: Language;
  /** The phone's region, such as DE. Dates are written as it writes them. */
  region?: string;
  separators: Separators;
  uses24Hours: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  weightUnit: WeightUnit;
  volumeUnit: VolumeUnit;
};
