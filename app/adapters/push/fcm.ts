import { getApps } from '@react-native-firebase/app';
import {
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import type { PushListeners } from '../../src/ports/push';

function getLink(message: RemoteMessage): string {
  return message.data?.link as string;
}

export function subscribeToFcm(listeners: PushListeners, onError: (error: unknown) => void): () => void {
  // A build without google-services.json has no Firebase app.
  if (getApps().length === 0) return () => undefined;

  const messaging = getMessaging();
  const handleToken = (token: string): void =>
    listeners.onToken({ provider: 'fcm', environment: 'production', token });
  const handleOpen = (message: RemoteMessage | null): void => {
    if (message) listeners.onOpen(getLink(message));
  };

  // getToken rejects on phones without Google Play services. That is normal on the mainland, so it is not reported.
  getToken(messaging).then(handleToken, () => undefined);
  getInitialNotification(messaging).then(handleOpen).catch(onError);
  const unsubscribeFunctions = [
    onTokenRefresh(messaging, handleToken),
    onNotificationOpenedApp(messaging, handleOpen),
    onMessage(messaging, (message) => {
      const { title = '', body = '' } = message.notification ?? {};
      listeners.onReceive({ title, body, link: getLink(message) });
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
