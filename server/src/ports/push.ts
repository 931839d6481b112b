import type { PushDevice } from '@expat/contract/notifications';

export type { PushDevice };

/** Its text fields together stay under 3,000 bytes of UTF-8, inside both providers' 4,096-byte payload. */
export interface PushMessage {
  title: string;
  body: string;
  /** An `expatsocial://` URL. It travels as the custom data field `link`. */
  link: string;
  /** A later push with the same key replaces this one on the device. At most 64 bytes. */
  collapseKey: string;
  /** How long the provider may store the push for an offline device. */
  ttlSeconds: number;
}

/** `reason` is the provider's error code. It is logged, so it must contain neither token nor text. */
export type PushResult =
  | { status: 'delivered' }
  | { status: 'invalidToken' }
  | { status: 'retry'; delaySeconds: number; reason: string }
  | { status: 'failed'; reason: string };

export interface PushSender {
  /**
   * Makes exactly one attempt. The caller retries at most three times, doubling `delaySeconds` each time,
   * and treats a rejection (timeout, connection error) as a `retry` after 60 seconds.
   */
  send(device: PushDevice, message: PushMessage): Promise<PushResult>;
}
