import { combineReducers } from '@reduxjs/toolkit';
import device from './deviceSlice';
import records from './recordsSlice';
import reminders from './remindersSlice';
import session from './sessionSlice';
import sync from './syncSlice';
import water from './waterSlice';

const rootReducer = combineReducers({
  device,
  records,
  reminders,
  session,
  sync,
  water,
});

export default rootReducer;
