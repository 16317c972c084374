import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../store/hooks';
import {
  selectLanguage,
  selectLocale,
  selectZone,
} from '../store/device/selectors';
import { selectSettings } from '../store/settings/selectors';
import type { RootState } from '../store/types';
import createFormats, { type Formats } from '../utils/formats';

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

export default function useFormats(): Formats {
  return useAppSelector(selectFormats);
}
