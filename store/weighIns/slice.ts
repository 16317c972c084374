import { createSlice } from '@reduxjs/toolkit';
import { accountClosed } from '../events';

/** The form for today's weight is asked for from here, since a reminder may ask before any screen is up. */
const initialState = { todaysFormOpen: false };

const weighInsSlice = createSlice({
  name: 'weighIns',
  initialState,
  reducers: {
    todaysFormOpened: () => ({ todaysFormOpen: true }),
    todaysFormClosed: () => initialState,
  },
  extraReducers: builder => builder.addCase(accountClosed, () => initialState),
});

export const { todaysFormOpened, todaysFormClosed } = weighInsSlice.actions;
export default weighInsSlice.reducer;
