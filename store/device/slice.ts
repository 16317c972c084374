import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isLeap } from '../../core/data/time/wrongClock';
import type { Locale } from '../../core/models/locale';

/** The device's time, to the minute, and its region settings. */
export type DeviceState = {
  now: number;
  zone: string;
  today: string;
  locale: Locale;
  /** Where the clock landed when it last leapt ahead. */
  leapedToMs?: number;
};

const deviceSlice = createSlice({
  name: 'device',
  // The store is always made with this slice filled in.
  initialState: {} as DeviceState,
  reducers: {
    ticked: (state, { payload }: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...payload,
      ...(isLeap(state.now, payload.now ?? state.now) && {
        leapedToMs: payload.now,
      }),
    }),
  },
});

export const { ticked } = deviceSlice.actions;
export default deviceSlice.reducer;
