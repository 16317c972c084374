import { getCalendars, getLocales } from 'expo-localization';
import { LANGUAGES, type Locale } from '../../core/models/locale';

type WeekAware = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Expo reports no week start in a browser. Intl does, counting from 1, which is Monday. */
function browserFirstWeekday(tag: string): number {
  const locale =
    'Locale' in Intl ? (new Intl.Locale(tag) as WeekAware) : undefined;
  return (locale?.getWeekInfo?.().firstDay ?? 1) % 7;
}

export default function readDeviceLocale(): Locale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const tag = locale.languageTag;
  // Browsers report no measurement system, so there the region decides.
  const usUnits = locale.measurementSystem
    ? locale.measurementSystem === 'us'
    : locale.regionCode === 'US';
  return {
    language:
      getLocales().flatMap(({ languageCode }) =>
        LANGUAGES.filter(language => language === languageCode),
      )[0] ?? 'en',
    region: locale.regionCode ?? undefined,
    separators: {
      decimal: locale.decimalSeparator ?? '.',
      group: locale.digitGroupingSeparator ?? ',',
    },
    uses24Hours:
      calendar.uses24hourClock ??
      !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions()
        .hour12,
    // Expo counts from 1, which is Sunday.
    firstWeekday: calendar.firstWeekday
      ? calendar.firstWeekday - 1
      : browserFirstWeekday(tag),
    weightUnit: usUnits ? 'lb' : 'kg',
    volumeUnit: usUnits ? 'oz' : 'ml',
  };
}
