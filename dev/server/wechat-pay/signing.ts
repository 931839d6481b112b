// Written from the protocol's documentation on node:crypto alone, so that it shares no mistake with the adapter.
import { createCipheriv, randomBytes, sign, verify } from 'node:crypto';
import type { LaunchParameters } from '@expat/contract/payments';
import { ApiError } from './api-error.ts';
import { merchant, platformKey } from './credentials.ts';

const authorizationScheme = 'WECHATPAY2-SHA256-RSA2048 ';
const maxClockOffsetSeconds = 300;

// Signatures use the real time: moving the development clock must not invalidate them.
const getUnixTime = (): number => Math.floor(Date.now() / 1000);

function buildMessage(lines: string[]): Buffer {
  return Buffer.from(lines.map((line) => `${line}\n`).join(''));
}

function isSignedByMerchant(lines: string[], signature: string): boolean {
  return verify('RSA-SHA256', buildMessage(lines), merchant.publicKey, Buffer.from(signature, 'base64'));
}

interface SignedRequest {
  method: string;
  /** The path with its query. */
  url: string;
  authorization: string;
  body: string;
}

export function verifyRequest({ method, url, authorization, body }: SignedRequest): void {
  const getField = (name: string): string =>
    new RegExp(`[ ,]${name}="([^"]*)"`).exec(authorization)?.[1] ?? '';
  const isValid =
    authorization.startsWith(authorizationScheme) &&
    getField('mchid') === merchant.id &&
    getField('serial_no') === merchant.serial &&
    Math.abs(getUnixTime() - Number(getField('timestamp'))) <= maxClockOffsetSeconds &&
    isSignedByMerchant(
      [method, url, getField('timestamp'), getField('nonce_str'), body],
      getField('signature'),
    );
  if (!isValid) throw new ApiError(401, 'SIGN_ERROR', 'The Authorization header does not verify');
}

export function verifyLaunchParameters(launch: LaunchParameters): void {
  const isValid =
    launch.appId === merchant.appId &&
    launch.partnerId === merchant.id &&
    launch.nonceStr.length <= 32 &&
    /^\d{10}$/.test(launch.timeStamp) &&
    isSignedByMerchant([launch.appId, launch.timeStamp, launch.nonceStr, launch.prepayId], launch.sign);
  if (!isValid) throw new ApiError(401, 'SIGN_ERROR', 'The launch signature does not verify');
}

/** The headers that sign a response or a notification. */
export function buildSignatureHeaders(body: string, ageSeconds = 0): Record<string, string> {
  const timestamp = String(getUnixTime() - ageSeconds);
  const nonce = randomBytes(16).toString('hex');
  const signature = sign('RSA-SHA256', buildMessage([timestamp, nonce, body]), platformKey.privateKey);
  return {
    'wechatpay-timestamp': timestamp,
    'wechatpay-nonce': nonce,
    'wechatpay-serial': platformKey.id,
    'wechatpay-signature': signature.toString('base64'),
  };
}

export function encryptResource(type: 'transaction' | 'refund', resource: object): Record<string, string> {
  const nonce = randomBytes(6).toString('hex');
  const cipher = createCipheriv('aes-256-gcm', merchant.apiV3Key, nonce).setAAD(Buffer.from(type));
  const ciphertext = Buffer.concat([
    cipher.update(JSON.stringify(resource)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  return {
    algorithm: 'AEAD_AES_256_GCM',
    original_type: type,
    ciphertext: ciphertext.toString('base64'),
    nonce,
    associated_data: type,
  };
}
