import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  type KeyObject,
  randomUUID,
} from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const cacheDirectory = join(import.meta.dirname, '../../../build/wechat-pay');

/** Generating a key takes about 100 ms and every test file needs two, so they are cached on disk. */
function loadPrivateKey(name: string): KeyObject {
  const path = join(cacheDirectory, `${name}.pem`);
  if (!existsSync(path)) {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const temporaryPath = `${path}.${randomUUID()}`;
    mkdirSync(cacheDirectory, { recursive: true });
    writeFileSync(temporaryPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
    renameSync(temporaryPath, path);
  }
  return createPrivateKey(readFileSync(path));
}

const merchantPrivateKey = loadPrivateKey('merchant');

/** The one merchant that the simulator knows. */
export const merchant = {
  id: '1900000001',
  appId: 'wx0000000000000001',
  serial: '1DDE55AD98ED71D6EDD4A4A16996DE7B47773A8C',
  apiV3Key: '0123456789abcdef0123456789abcdef',
  publicKey: createPublicKey(merchantPrivateKey),
};

export const platformKey = { id: 'PUB_KEY_ID_0000000000000001', privateKey: loadPrivateKey('platform') };

/** The environment variables that point the real adapter at a simulator. */
export function buildAdapterSettings(simulatorUrl: string): Record<string, string> {
  return {
    WECHAT_PAY_BASE_URL: simulatorUrl,
    WECHAT_PAY_NOTIFY_URL: 'https://api.expat-social.example/payments/notifications',
    WECHAT_PAY_APP_ID: merchant.appId,
    WECHAT_PAY_MERCHANT_ID: merchant.id,
    WECHAT_PAY_MERCHANT_SERIAL: merchant.serial,
    WECHAT_PAY_MERCHANT_PRIVATE_KEY: merchantPrivateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    WECHAT_PAY_API_V3_KEY: merchant.apiV3Key,
    WECHAT_PAY_PUBLIC_KEY_ID: platformKey.id,
    WECHAT_PAY_PUBLIC_KEY: createPublicKey(platformKey.privateKey)
      .export({ type: 'spki', format: 'pem' })
      .toString(),
  };
}
