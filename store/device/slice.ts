import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../../core/models/locale';

/** The device's time, to the minute, and its region settings. */
export type DeviceState = {
  now: number;
  zone: string;
  today: string;
  locale: Locale;
};

const deviceSlice = createSlice({
  name: 'device',
  // The store is always made with this slice filled in.
  initialState: {} as DeviceState,
  reducers: {
    ticked: (state, { payload }: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { ticked } = deviceSlice.actions;
export default deviceSlice.reducer;
