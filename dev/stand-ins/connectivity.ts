import type {Connectivity} from '../../src/devices/connectivity';
import {createObservableState} from './observable-state';

/** Only reports the network state; it does not block requests. */
export function createConnectivityStandIn() {
  const {getState, setState, subscribe} = createObservableState({
    isOnline: true,
    isForeground: true,
  });

  function subscribeToFlag(
    flag: 'isOnline' | 'isForeground',
    listener: (value: boolean) => void,
  ) {
    let lastValue = getState()[flag];
    return subscribe(() => {
      if (getState()[flag] !== lastValue) {
        lastValue = getState()[flag];
        listener(lastValue);
      }
    });
  }

  const device: Connectivity = {
    isOnline: () => getState().isOnline,
    subscribeToNetwork: listener => subscribeToFlag('isOnline', listener),
    subscribeToForeground: listener =>
      subscribeToFlag('isForeground', listener),
  };

  const controls = {
    getState,
    subscribe,
    setOnline: (isOnline: boolean) => setState({isOnline}),
    setForeground: (isForeground: boolean) => setState({isForeground}),
  };

  return {device, controls};
}
