import { combineReducers } from '@reduxjs/toolkit';
import device from './deviceSlice';
import records from './recordsSlice';
import session from './sessionSlice';
import sync from './syncSlice';
import water from './waterSlice';

const rootReducer = combineReducers({ device, records, session, sync, water });

export default rootReducer;
