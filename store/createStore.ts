import { configureStore, type Store } from '@reduxjs/toolkit';
import createSagaMiddleware, { type Task } from 'redux-saga';
import { outlastingClearing } from './account/clearedStorage';
import { DEFAULT_CHOICES } from '../core/models/deviceChoices';
import rootReducer from './rootReducer';
import rootSaga from './rootSaga';
import { readTime } from './device/saga';
import type { Services } from './services';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Makes the store and starts its sagas, which open the stored session and keep it synced. */
export default function createStore(given: Services): {
  store: AppStore;
  sagas: Task;
} {
  const sagaMiddleware = createSagaMiddleware();
  const services = outlastingClearing(given, command =>
    // eslint-disable-next-line @typescript-eslint/no-use-before-define -- each needs the other
    store.dispatch(command),
  );
  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: {
      device: {
        ...readTime(services.clock),
        locale: services.readLocale(),
        choices: DEFAULT_CHOICES,
      },
    },
    middleware: defaults =>
      // The two development checks would walk years of entries at every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
    devTools: false,
  });
  return { store, sagas: sagaMiddleware.run(rootSaga, services) };
}
