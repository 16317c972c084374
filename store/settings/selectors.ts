import { createSelector } from '@reduxjs/toolkit';
import type { Draft } from '../../core/data/sync/edits';
import type { Locale } from '../../core/models/locale';
import { DEFAULT_PREFERENCES } from '../../core/models/settings';
import type { RootState } from '../types';
import { selectLocale, selectZone } from '../device/selectors';
import { selectAll } from '../records/selectors';

/** Defaults are never stored, so they cannot beat an edit. */
export function defaultSettings(
  { weightUnit, volumeUnit }: Locale,
  timezone: string,
): Draft<'settings'> {
  return { ...DEFAULT_PREFERENCES, weightUnit, volumeUnit, timezone };
}

export const selectSettings = createSelector(
  [
    (state: RootState) => selectAll(state, 'settings')[0],
    selectLocale,
    selectZone,
  ],
  (stored, locale, zone): Draft<'settings'> =>
    stored ?? defaultSettings(locale, zone),
);
