import { combineReducers } from '@reduxjs/toolkit';
import device from './deviceSlice';
import records from './recordsSlice';
import session from './sessionSlice';
import sync from './syncSlice';

const rootReducer = combineReducers({ device, records, session, sync });

export default rootReducer;
