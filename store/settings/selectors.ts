import { createSelector } from '@reduxjs/toolkit';
import stonesStand from '../../core/data/units/stoneSetting';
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
