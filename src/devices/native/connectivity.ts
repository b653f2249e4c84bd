import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Connectivity} from '../connectivity';

export function createConnectivity(): Connectivity {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // On iOS the reachability check would poll a third-party server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    const wasOnline = isOnline;
    // null means unknown, in which case a request is worth trying.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      networkListeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      return () => {
        networkListeners.delete(listener);
      };
    },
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
