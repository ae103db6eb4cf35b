import {Platform} from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  request,
} from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@core/services';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  // The library's `denied` means that the prompt can still be shown.
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

function getPlatformPermission(name: PermissionName): Permission {
  const {ANDROID, IOS} = PERMISSIONS;
  const permissions =
    Platform.OS === 'ios'
      ? {camera: IOS.CAMERA, microphone: IOS.MICROPHONE}
      : {camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO};
  return permissions[name];
}

export const nativePermissions: Permissions = {
  checkPermission: async name =>
    STATUSES[await check(getPlatformPermission(name))],
  requestPermission: async name =>
    STATUSES[await request(getPlatformPermission(name))] === 'granted',
  openSettings: () => openSettings('application'),
};
