import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../../../src/devices/key-value-storage';
import {createObservableState} from '../observable-state';
import {
  assertEntriesFit,
  assertKeyCount,
  createDiskFullError,
} from '../storage-limits';

/** AsyncStorage's IndexedDB build, with the limits of the phone's database. */
export function createBrowserStorage(databaseName: string) {
  const database = createAsyncStorage(databaseName);
  const {getState, setState, subscribe} = createObservableState({
    isDiskFull: false,
  });

  const device: KeyValueStorage = {
    async getMany(keys) {
      assertKeyCount(keys);
      return database.getMany(keys);
    },
    async setMany(entries) {
      assertEntriesFit(entries);
      if (getState().isDiskFull) {
        throw createDiskFullError();
      }
      return database.setMany(entries);
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      return database.removeMany(keys);
    },
    getAllKeys: () => database.getAllKeys(),
  };

  const controls = {
    getState,
    subscribe,
    setDiskFull: (isDiskFull: boolean) => setState({isDiskFull}),
  };

  return {device, controls};
}
