import { type KeyObject, verify } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { Aes, Formatter } from 'wechatpay-axios-plugin';
import { z } from 'zod';
import { InvalidNotificationError, type PaymentNotification } from '../../src/ports/payments.ts';
import type { WechatPaySettings } from './settings.ts';
import { parseOrderStatus, parseRefundResource } from './wire-format.ts';

const maxClockOffsetSeconds = 300;

const signatureHeaders = z.object({
  'wechatpay-timestamp': z.string().regex(/^\d+$/),
  'wechatpay-nonce': z.string(),
  'wechatpay-serial': z.string(),
  'wechatpay-signature': z.string(),
});

const envelope = z.object({
  event_type: z.enum(['TRANSACTION.SUCCESS', 'REFUND.SUCCESS', 'REFUND.CLOSED', 'REFUND.ABNORMAL']),
  resource: z.object({ ciphertext: z.string(), nonce: z.string(), associated_data: z.string().nullish() }),
});

export function verifyNotification(
  publicKeys: Map<string, KeyObject>,
  headers: IncomingHttpHeaders,
  body: Buffer,
): void {
  const { data: signed } = signatureHeaders.safeParse(headers);
  if (!signed) throw new InvalidNotificationError('A Wechatpay-* header is missing or malformed');

  const timestamp = signed['wechatpay-timestamp'];
  if (Math.abs(Formatter.timestamp() - Number(timestamp)) > maxClockOffsetSeconds) {
    throw new InvalidNotificationError(`Wechatpay-Timestamp is off by more than ${maxClockOffsetSeconds} s`);
  }
  const publicKey = publicKeys.get(signed['wechatpay-serial']);
  if (!publicKey) throw new InvalidNotificationError('Wechatpay-Serial names no configured key');

  const prefix = `${timestamp}\n${signed['wechatpay-nonce']}\n`;
  const message = Buffer.concat([Buffer.from(prefix), body, Buffer.from('\n')]);
  if (!verify('sha256', message, publicKey, Buffer.from(signed['wechatpay-signature'], 'base64'))) {
    throw new InvalidNotificationError('Wechatpay-Signature does not match the body');
  }
}

function decryptBody(settings: WechatPaySettings, body: Buffer): { eventType: string; resource: unknown } {
  try {
    const { event_type: eventType, resource } = envelope.parse(JSON.parse(body.toString()));
    const { ciphertext, nonce, associated_data: associatedData } = resource;
    const plaintext = Aes.AesGcm.decrypt(
      ciphertext,
      settings.WECHAT_PAY_API_V3_KEY,
      nonce,
      associatedData ?? '',
    );
    return { eventType, resource: JSON.parse(plaintext) };
  } catch (cause) {
    throw new InvalidNotificationError('The body is not a known event encrypted with the APIv3 key', {
      cause,
    });
  }
}

/** Decrypts and parses a `body` that `verifyNotification` has accepted. */
export function decodeNotification(settings: WechatPaySettings, body: Buffer): PaymentNotification {
  const { eventType, resource } = decryptBody(settings, body);
  try {
    if (eventType !== 'TRANSACTION.SUCCESS') return { refund: parseRefundResource(settings, resource) };
    const order = parseOrderStatus(settings, resource);
    if (order.state !== 'paid') throw new InvalidNotificationError('trade_state is not SUCCESS');
    return { order };
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    const fieldNames = error.issues.map(({ path }) => path.join('.')).join(', ');
    throw new InvalidNotificationError(`Unexpected value in ${fieldNames}`);
  }
}
