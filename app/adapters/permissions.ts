import { Platform } from 'react-native';
import {
  checkMultiple,
  type Permission as NativePermission,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';
import type { Permission, Permissions } from '../src/ports/permissions';

const { IOS, ANDROID } = PERMISSIONS;

// The system's photo picker needs no permission; a phone that restricts it says so when it opens.
const nativePermissions: Record<Exclude<Permission, 'photos'>, NativePermission[]> = Platform.OS === 'ios'
  ? { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }
  : { camera: [ANDROID.CAMERA], location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION] };

function isAnyGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).some((status) => status === 'granted' || status === 'limited');
}

export const permissions: Permissions = {
  isGranted: async (name) => name === 'photos' || isAnyGranted(await checkMultiple(nativePermissions[name])),
  request: async (name) => name === 'photos' || isAnyGranted(await requestMultiple(nativePermissions[name])),
  openSettings: () => openSettings(),
};
