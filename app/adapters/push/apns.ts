import PushNotificationIOS, { type PushNotification } from '@react-native-community/push-notification-ios';
import type { PushListeners } from '../../src/ports/push';

function getLink(notification: PushNotification): string {
  return String(notification.getData().link);
}

export function subscribeToApns(listeners: PushListeners, onError: (error: unknown) => void): () => void {
  // Debug builds are signed with the development entitlement, whose tokens only the sandbox accepts.
  const environment = __DEV__ ? 'sandbox' : 'production';

  PushNotificationIOS.addEventListener('register', (token) =>
    listeners.onToken({ provider: 'apns', environment, token }),
  );
  PushNotificationIOS.addEventListener('notification', (notification) => {
    const body = notification.getMessage() as string;
    listeners.onReceive({ title: notification.getTitle(), body, link: getLink(notification) });
  });
  // The library reports a tap on any notification, remote ones included, under this name.
  PushNotificationIOS.addEventListener('localNotification', (notification) =>
    listeners.onOpen(getLink(notification)),
  );
  // The permission is already granted, so this shows no prompt and only registers with APNs.
  PushNotificationIOS.requestPermissions({ alert: true, sound: true }).catch(onError);

  return () => {
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('notification');
    PushNotificationIOS.removeEventListener('localNotification');
  };
}
