import type { Language, Locale } from '../../core/models/locale';
import type { RootState } from '../types';

/** Changes each minute and at each foreground. A command that saves a time reads the clock itself. */
export const selectNow = (state: RootState): number => state.device.now;
export const selectToday = (state: RootState): string => state.device.today;
export const selectZone = (state: RootState): string => state.device.zone;
export const selectLocale = (state: RootState): Locale => state.device.locale;

export function selectWantedLanguage({
  device: { choices, locale },
}: RootState): Language {
  return choices.language === 'system' ? locale.language : choices.language;
}

export const selectLanguage = (state: RootState): Language =>
  state.device.language ?? selectWantedLanguage(state);
