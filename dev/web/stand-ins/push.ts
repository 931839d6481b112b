import type { Push, PushListeners, PushNotification, PushPermission } from '../../../app/src/ports/push';

const permissionKey = 'permission.notifications';
const tokenKey = 'push.token';
const permissionEvents = new EventTarget();

function readPermission(): PushPermission {
  return (localStorage.getItem(permissionKey) as PushPermission | null) ?? 'undetermined';
}

function getDeviceToken(): string {
  const token = localStorage.getItem(tokenKey) ?? crypto.randomUUID();
  localStorage.setItem(tokenKey, token);
  return token;
}

/** Stands in for the notification that the system shows while the app is in the background. */
function showSystemNotification({ title, body, link }: PushNotification, listeners: PushListeners): void {
  const button = document.createElement('button');
  button.textContent = `${title}: ${body}`;
  button.style.cssText =
    'position:fixed;inset:8px 8px auto;z-index:9999;padding:16px;border:0;border-radius:16px;' +
    'background:#333;color:#fff;font:15px system-ui;text-align:left';
  button.addEventListener('click', () => {
    button.remove();
    listeners.onOpen(link);
  });
  document.body.append(button);
}

/** Receives pushes from the dev sender. Permission is granted on request, unless local storage denies it. */
export const push: Push = {
  getPermission: () => Promise.resolve(readPermission()),
  requestPermission() {
    if (readPermission() === 'undetermined') {
      localStorage.setItem(permissionKey, 'granted');
      permissionEvents.dispatchEvent(new Event('granted'));
    }
    return Promise.resolve(readPermission());
  },
  subscribe(listeners) {
    let socket: WebSocket | undefined;

    function connectSocket(): void {
      const token = getDeviceToken();
      socket = new WebSocket(`/api/dev/push/${token}`);
      socket.addEventListener('open', () =>
        listeners.onToken({ provider: 'fcm', environment: 'production', token }),
      );
      socket.addEventListener('message', ({ data }: MessageEvent<string>) => {
        const notification = JSON.parse(data) as PushNotification;
        if (document.hidden) showSystemNotification(notification, listeners);
        else listeners.onReceive(notification);
      });
    }

    if (readPermission() === 'granted') connectSocket();
    permissionEvents.addEventListener('granted', connectSocket);
    return () => {
      permissionEvents.removeEventListener('granted', connectSocket);
      socket?.close();
    };
  },
};
