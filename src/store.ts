import {configureStore} from '@reduxjs/toolkit';
import {
  FLUSH,
  PAUSE,
  PERSIST,
  persistReducer,
  persistStore,
  PURGE,
  REGISTER,
  REHYDRATE,
  type Storage,
} from 'redux-persist';
import type {Devices} from './devices/devices';
import type {KeyValueStorage} from './devices/key-value-storage';
import {setCarts} from './features/cart.slice';
import {rootReducer} from './features/root-reducer';

function createPersistStorage(storage: KeyValueStorage): Storage {
  return {
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, value) => storage.setMany({[key]: value}),
    removeItem: key => storage.removeMany([key]),
  };
}

export function createReduxStore({storage, crashReporter}: Devices) {
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'root',
        version: 1,
        // After a timeout, redux-persist would overwrite the saved carts with none.
        timeout: 0,
        storage: createPersistStorage(storage),
        writeFailHandler: error => crashReporter.reportError(error, 'storage'),
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // These development checks would walk every cart line on each scan.
        immutableCheck: {ignoredPaths: ['cart']},
        serializableCheck: {
          ignoredPaths: ['cart'],
          ignoredActions: [
            FLUSH,
            PAUSE,
            PERSIST,
            PURGE,
            REGISTER,
            REHYDRATE,
            setCarts.type,
          ],
        },
      }),
  });
  return {store, persistor: persistStore(store)};
}
