import type { Permission, Permissions } from '../../../app/src/ports/permissions';

const keyOf = (permission: Permission): string => `permission.${permission}`;
const isGranted = (permission: Permission): Promise<boolean> =>
  Promise.resolve(localStorage.getItem(keyOf(permission)) === 'granted');

/** Grants whatever is asked for, unless local storage has `permission.<name>` set to `denied`. */
export const permissions: Permissions = {
  isGranted,
  request(permission) {
    localStorage.setItem(keyOf(permission), localStorage.getItem(keyOf(permission)) ?? 'granted');
    return isGranted(permission);
  },
  openSettings() {
    for (const permission of ['camera', 'photos', 'location'] as const)
      localStorage.removeItem(keyOf(permission));
    return Promise.resolve();
  },
};
