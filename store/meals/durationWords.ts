import type { TFunction } from 'i18next';

/** 45 min, 3 h, 1 h 30 min */
export default function durationWords(total: number, t: TFunction): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('meals.duration.minutes', { minutes });
  if (minutes === 0) return t('meals.duration.hours', { hours });
  return t('meals.duration.both', { hours, minutes });
}
