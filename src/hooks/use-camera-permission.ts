import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDevices} from '../context/devices.context';
import type {PermissionState} from '../devices/permission';

/** Asks for the camera on mount. `permission` is undefined until answered. */
export function useCameraPermission(onError: (error: Error) => void) {
  const {camera} = useDevices();
  const [permission, setPermission] = useState<PermissionState>();

  const requestPermission = useCallback(
    () => camera.requestPermission().then(setPermission, onError),
    [camera, onError],
  );

  useEffect(() => {
    // Only a grant is taken from a check, because on Android only a request
    // can tell `blocked` from `requestable`.
    async function detectGrant() {
      if ((await camera.getPermission()) === 'granted') {
        setPermission('granted');
      }
    }

    requestPermission();
    const subscription = AppState.addEventListener('change', () =>
      detectGrant().catch(onError),
    );
    return () => subscription.remove();
  }, [camera, requestPermission, onError]);

  return {permission, requestPermission};
}
