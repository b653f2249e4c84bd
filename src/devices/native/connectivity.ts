import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createEmitter} from '../../utils/emitter';
import type {Connectivity} from '../connectivity';

export function createConnectivity(): Connectivity {
  const networkEmitter = createEmitter<[isOnline: boolean]>();
  let isOnline = true;

  // On iOS the reachability check would poll a third-party server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    const wasOnline = isOnline;
    // null means unknown, in which case a request is worth trying.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      networkEmitter.emit(isOnline);
    }
  });

  return {
    isOnline: () => isOnline,
    subscribeToNetwork: networkEmitter.subscribe,
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', appState => {
        // iOS is `inactive` behind a system prompt, with the app still visible.
        if (appState === 'active' || appState === 'background') {
          listener(appState === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
