import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {AuthStorage} from '../auth-storage';

export const authStorage: AuthStorage = {
  namespace: 'phone',
  async loadPersistence() {
    const {getReactNativePersistence} = await import('firebase/auth');
    return getReactNativePersistence(createAsyncStorage('auth'));
  },
};
