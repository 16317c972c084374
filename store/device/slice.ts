import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isLeap } from '../../core/data/time/wrongClock';
import type { DeviceChoices } from '../../core/models/deviceChoices';
import type { Language, Locale } from '../../core/models/locale';

/** The device's time, to the minute, and its region settings. */
export type DeviceState = {
  now: number;
  zone: string;
  today: string;
  locale: Locale;
  choices: DeviceChoices;
  /** The language whose words are loaded. */
  language?: Language;
  /** Where the clock landed when it last leapt ahead. */
  leapedToMs?: number;
};

const deviceSlice = createSlice({
  name: 'device',
  // The store is always made with this slice filled in.
  initialState: {} as DeviceState,
  reducers: {
    choicesRead(state, { payload }: PayloadAction<DeviceChoices>) {
      state.choices = payload;
    },
    languageLoaded(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    ticked: (state, { payload }: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...payload,
      ...(isLeap(state.now, payload.now ?? state.now) && {
        leapedToMs: payload.now,
      }),
    }),
  },
});

export const { choicesRead, languageLoaded, ticked } = deviceSlice.actions;
export default deviceSlice.reducer;
