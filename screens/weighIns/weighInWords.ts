import type { TFunction } from 'i18next';
import type { NotedReading } from '../../core/data/weighIns/weighInForm';
import type { Formats } from '../../utils/formats';

/** 82.4 kg (“after a run”) */
export function withNote(
  { weightKg, note }: NotedReading,
  formats: Formats,
  t: TFunction,
): string {
  const weight = formats.weight(weightKg);
  return note ? t('weighIns.withNote', { weight, note }) : weight;
}

/** A date, without its year if that is this year. */
export function briefDate(
  date: string,
  today: string,
  formats: Formats,
): string {
  return (date.startsWith(today.slice(0, 4)) ? formats.day : formats.shortDate)(
    date,
  );
}
