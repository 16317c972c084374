import { createSelector } from '@reduxjs/toolkit';
import { toItem } from '../../core/data/sync/stampedItem';
import { NEVER } from '../../core/data/sync/stamps';
import type { LiveRecord } from '../../core/models/records';
import {
  DEFAULT_OPTIONS,
  DEFAULT_PREFERENCES,
  type Preferences,
  type Settings,
} from '../../core/models/settings';
import { selectLocale, selectZone } from '../device/selectors';
import { selectAll } from '../records/selectors';
import type { RootState } from '../types';

export const selectDefaultPreferences = createSelector(
  [selectLocale, selectZone],
  ({ weightUnit, volumeUnit }, timezone): Preferences => ({
    ...DEFAULT_PREFERENCES,
    weightUnit,
    volumeUnit,
    timezone,
  }),
);

/** A release that knows no stones sets `weightUnit` alone, and that later choice stands. */
function stonesStand(stored: LiveRecord<'settings'>): boolean {
  if (!stored.inStones || stored.weightUnit !== 'lb') return false;
  const { fields } = toItem('settings', stored);
  const stampOf = (field: string): string => fields.get(field)?.stamp ?? NEVER;
  return stampOf('inStones') >= stampOf('weightUnit');
}

export const selectSettings = createSelector(
  [
    selectDefaultPreferences,
    (state: RootState) => selectAll(state, 'settings')[0],
  ],
  (preferences, stored): Settings => ({
    ...preferences,
    ...DEFAULT_OPTIONS,
    ...stored,
    inStones: stored !== undefined && stonesStand(stored),
  }),
);
