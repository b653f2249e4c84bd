import {useEffect, useImperativeHandle, type ReactNode} from 'react';
import type {
  Camera,
  PhotoViewProps,
  ScannerViewProps,
} from '../../src/devices/camera';
import type {PermissionState} from '../../src/devices/permission';
import {createEmitter} from '../../src/utils/emitter';
import {createObservableState} from './observable-state';

/** A grey JPEG of 8 by 8 pixels. */
export const STAND_IN_PHOTO =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AQ//Z';

export interface CameraConditions {
  permission: PermissionState;
  /** What the user answers when the system prompt is shown. */
  promptResult: PermissionState;
}

interface CameraStandInOptions {
  preview?: ReactNode;
  createPhoto?: () => string;
}

export function createCameraStandIn({
  preview = null,
  createPhoto = () => STAND_IN_PHOTO,
}: CameraStandInOptions = {}) {
  const {getState, setState, subscribe} = createObservableState<
    CameraConditions & {isScanning: boolean}
  >({permission: 'requestable', promptResult: 'granted', isScanning: false});
  const codeListeners = new Set<(code: string) => void>();
  const errorEmitter = createEmitter<[Error]>();

  function ScannerView({isActive, onCodeScanned, onError}: ScannerViewProps) {
    useEffect(() => errorEmitter.subscribe(onError), [onError]);
    useEffect(() => {
      if (!isActive || getState().permission !== 'granted') {
        return undefined;
      }
      codeListeners.add(onCodeScanned);
      setState({isScanning: true});
      return () => {
        codeListeners.delete(onCodeScanned);
        setState({isScanning: codeListeners.size > 0});
      };
    }, [isActive, onCodeScanned]);
    return preview;
  }

  function PhotoView({ref, isActive, onError}: PhotoViewProps) {
    useEffect(() => errorEmitter.subscribe(onError), [onError]);
    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const {permission} = getState();
        if (!isActive || permission !== 'granted') {
          throw new Error(
            `Cannot capture: isActive is ${isActive}, permission is ${permission}`,
          );
        }
        return createPhoto();
      },
    }));
    return preview;
  }

  const device: Camera = {
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission === 'requestable') {
        setState({permission: getState().promptResult});
      }
      return getState().permission;
    },
    ScannerView,
    PhotoView,
  };

  const controls = {
    getState,
    subscribe,
    setConditions: (changes: Partial<CameraConditions>) => setState(changes),
    /** One scan of `code`. Has no effect unless `isScanning`. */
    showCode(code: string) {
      [...codeListeners].forEach(listener => listener(code));
    },
    /** Fails the mounted views, as when another app takes the camera. */
    failSession() {
      errorEmitter.emit(new Error('The camera is in use by another app'));
    },
  };

  return {device, controls};
}
