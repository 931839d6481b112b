import type { PushDevice } from '@expat/contract/notifications';

export interface PushNotification {
  title: string;
  body: string;
  /** An `expatsocial://` URL, from the payload's custom data field `link`. */
  link: string;
}

/** `undetermined` means that `requestPermission` can still show the system prompt. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushListeners {
  /** Fires once permission is granted and whenever the token changes. Never fires without a push service. */
  onToken(device: PushDevice): void;
  /** A push arrived while the app was in the foreground, where the system shows nothing. */
  onReceive(notification: PushNotification): void;
  /** The user tapped a push. Also fires, once, for the push that launched the app. */
  onOpen(link: string): void;
}

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns the function that removes the listeners. */
  subscribe(listeners: PushListeners): () => void;
}
