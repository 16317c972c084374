import createStore from '../store/createStore';
import deviceServices from './deviceServices';

/** The one store of this JavaScript runtime. It runs without React, as the background task needs. */
const { store } = createStore(deviceServices);

export default store;
