import { createSelector } from '@reduxjs/toolkit';
import createFormats from '../../utils/formats';
import { selectLanguage, selectLocale, selectZone } from '../device/selectors';
import type { RootState } from '../types';
import { selectSettings } from './selectors';

const selectFormats = createSelector(
  [
    selectLocale,
    selectLanguage,
    selectZone,
    (state: RootState) => selectSettings(state).weightUnit,
    (state: RootState) => selectSettings(state).inStones,
    (state: RootState) => selectSettings(state).volumeUnit,
  ],
  (locale, language, zone, weightUnit, inStones, volumeUnit) =>
    createFormats({ locale, language, zone, weightUnit, inStones, volumeUnit }),
);

export default selectFormats;
