import { combineReducers } from '@reduxjs/toolkit';
import device from './device/slice';
import records from './records/slice';
import reminders from './reminders/slice';
import session from './account/slice';
import sync from './sync/slice';
import water from './water/slice';
import weighIns from './weighIns/slice';

const rootReducer = combineReducers({
  device,
  records,
  reminders,
  session,
  sync,
  water,
  weighIns,
});

export default rootReducer;
