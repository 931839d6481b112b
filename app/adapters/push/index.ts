import { Platform } from 'react-native';
import { checkNotifications, type PermissionStatus, requestNotifications } from 'react-native-permissions';
import type { Push, PushListeners, PushPermission } from '../../src/ports/push';
import { subscribeToApns } from './apns';
import { subscribeToFcm } from './fcm';

// In react-native-permissions, `denied` means that the prompt can still be shown.
const pushPermissions: Record<PermissionStatus, PushPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

const subscribeToProvider = Platform.OS === 'ios' ? subscribeToApns : subscribeToFcm;

export function createPush(onError: (error: unknown) => void): Push {
  let activeListeners: PushListeners | undefined;
  let unsubscribeFromProvider: (() => void) | undefined;

  /** The provider is contacted only after the member has granted the permission. */
  function applyPermission({ status }: { status: PermissionStatus }): PushPermission {
    const permission = pushPermissions[status];
    if (permission === 'granted' && activeListeners) {
      unsubscribeFromProvider ??= subscribeToProvider(activeListeners, onError);
    }
    return permission;
  }

  return {
    getPermission: () => checkNotifications().then(applyPermission),
    requestPermission: () => requestNotifications(['alert', 'sound']).then(applyPermission),
    subscribe(listeners) {
      activeListeners = listeners;
      checkNotifications().then(applyPermission).catch(onError);
      return () => {
        unsubscribeFromProvider?.();
        unsubscribeFromProvider = undefined;
        activeListeners = undefined;
      };
    },
  };
}
