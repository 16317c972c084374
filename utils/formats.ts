import { localDate, localTime, shiftDate } from '../core/data/time/calendar';
import { writeStones } from '../core/data/units/stones';
import {
  DECIMALS,
  shownChange,
  toShown,
  type Unit,
} from '../core/data/units/units';
import type { Language, Locale } from '../core/models/locale';
import type { VolumeUnit, WeightUnit } from '../core/models/settings';

type Basis = {
  locale: Locale;
  language: Language;
  zone: string;
  weightUnit: WeightUnit;
  /** Only with pounds, which then show as stones and pounds. */
  inStones: boolean;
  volumeUnit: VolumeUnit;
};

/** Stored values as the person reads them. Dates are YYYY-MM-DD, weights kg and volumes ml. */
export type Formats = Basis & {
  /** 82.4, with the phone's decimal mark. */
  number: (value: number, decimals: number) => string;
  /** 82.4 kg, 181.7 lb or 12 st 13.7 lb */
  weight: (kg: number) => string;
  /** −0.4 kg, +0.4 kg or 0.0 kg */
  weightChange: (kg: number) => string;
  /** The change from one shown weight to another, which agrees with both. */
  changeBetween: (fromKg: number, toKg: number) => string;
  /** 330, 8 or 16.9 */
  volumeNumber: (ml: number) => string;
  /** 330 ml */
  volume: (ml: number) => string;
  /** 2 Mar */
  day: (date: string) => string;
  /** Mon 2 Mar */
  weekdayAndDay: (date: string) => string;
  /** 2 Mar 2026 */
  shortDate: (date: string) => string;
  /** 2 March 2026 */
  longDate: (date: string) => string;
  /** March 2026 */
  month: (date: string) => string;
  /** Monday, from 0 for Sunday. */
  weekday: (weekday: number) => string;
  /** Mon */
  shortWeekday: (weekday: number) => string;
  /** M */
  weekdayLetter: (weekday: number) => string;
  /** Any other spelling of a date. Keep the function: making one is slow. */
  dateAs: (options: Intl.DateTimeFormatOptions) => (date: string) => string;
  /** HH:mm as 19:15 or 7:15 PM */
  time: (clockTime: string) => string;
  /** The clock time of an instant, in the device's zone. */
  timeAt: (instant: string | number) => string;
  /** The day that a stamp falls on in the device's zone, as a long date. */
  dateAt: (stamp: string) => string;
};

const A_SUNDAY = '2023-01-01';

/** A weight or its change for a screen reader, which takes "st" for a street or a saint. */
export function spoken(weight: string): string {
  return weight.replace(' st ', ' stone ');
}

export default function createFormats(basis: Basis): Formats {
  const { locale, language, zone, weightUnit, inStones, volumeUnit } = basis;
  const tag = locale.region ? `${language}-${locale.region}` : language;
  const number: Formats['number'] = (value, decimals) =>
    value.toFixed(decimals).replace('.', locale.separators.decimal);
  const amount = (stored: number, unit: Unit): string =>
    number(toShown(stored, unit), DECIMALS[unit]);
  const weight: Formats['weight'] = kg =>
    inStones
      ? writeStones(kg, locale.separators)
      : `${amount(kg, weightUnit)} ${weightUnit}`;
  const weightChange: Formats['weightChange'] = kg => {
    const shown = toShown(kg, weightUnit);
    if (shown < 0) return `−${weight(-kg)}`;
    if (shown > 0) return `+${weight(kg)}`;
    return weight(0);
  };
  const volumeNumber: Formats['volumeNumber'] = ml =>
    amount(ml, volumeUnit).replace(/\D0$/, '');

  const dateAs: Formats['dateAs'] = options => {
    let format: Intl.DateTimeFormat | undefined;
    return date => {
      format ??= new Intl.DateTimeFormat(tag, {
        ...options,
        timeZone: 'UTC',
      });
      return format.format(new Date(date));
    };
  };

  const longDate = dateAs({ day: 'numeric', month: 'long', year: 'numeric' });
  const weekdayAs = (
    width: 'long' | 'short' | 'narrow',
  ): Formats['weekday'] => {
    const nameOf = dateAs({ weekday: width });
    return weekday => nameOf(shiftDate(A_SUNDAY, weekday));
  };
  let twelveHours: Intl.DateTimeFormat | undefined;
  const time: Formats['time'] = clockTime => {
    if (locale.uses24Hours) return clockTime;
    twelveHours ??= new Intl.DateTimeFormat(language, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: 'h12',
      timeZone: 'UTC',
    });
    // Engines differ in the kind of space that they put before PM.
    return twelveHours
      .format(new Date(`${A_SUNDAY}T${clockTime}:00Z`))
      .replace(/\s/g, ' ');
  };

  return {
    ...basis,
    number,
    weight,
    weightChange,
    changeBetween: (fromKg, toKg) =>
      weightChange(shownChange(fromKg, toKg, weightUnit)),
    volumeNumber,
    volume: ml => `${volumeNumber(ml)} ${volumeUnit}`,
    day: dateAs({ day: 'numeric', month: 'short' }),
    weekdayAndDay: dateAs({ weekday: 'short', day: 'numeric', month: 'short' }),
    shortDate: dateAs({ day: 'numeric', month: 'short', year: 'numeric' }),
    longDate,
    month: dateAs({ month: 'long', year: 'numeric' }),
    weekday: weekdayAs('long'),
    shortWeekday: weekdayAs('short'),
    weekdayLetter: weekdayAs('narrow'),
    dateAs,
    time,
    timeAt: instant => time(localTime(new Date(instant).getTime(), zone)),
    dateAt: stamp => longDate(localDate(Date.parse(stamp), zone)),
  };
}
