import {Platform} from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {PermissionState} from '../permission';

type Feature = 'camera' | 'bluetooth';

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

function getPlatformPermission(feature: Feature): Permission {
  const {ANDROID, IOS} = PERMISSIONS;
  const permissions =
    Platform.OS === 'android'
      ? {camera: ANDROID.CAMERA, bluetooth: ANDROID.BLUETOOTH_CONNECT}
      : {camera: IOS.CAMERA, bluetooth: IOS.BLUETOOTH};
  return permissions[feature];
}

/** Android reveals `blocked` only to a request; a check says `requestable`. */
export async function checkPermission(
  feature: Feature,
): Promise<PermissionState> {
  return STATES[await check(getPlatformPermission(feature))];
}

export async function requestPermission(
  feature: Feature,
): Promise<PermissionState> {
  return STATES[await request(getPlatformPermission(feature))];
}
