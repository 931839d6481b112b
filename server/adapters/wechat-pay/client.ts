import type { KeyObject } from 'node:crypto';
import { Wechatpay } from 'wechatpay-axios-plugin';
import type { WechatPaySettings } from './settings.ts';

interface HttpError {
  code?: string;
  response?: { status: number; data?: { code?: string } };
}

/** Replaces the HTTP client's error, whose `config` holds the private key and must never be reported. */
export class WechatPayError extends Error {
  override readonly name = 'WechatPayError';
  /** WeChat Pay's error code, or the HTTP client's when no valid response arrived. */
  readonly code: string;
  readonly status: number | undefined;

  constructor(method: string, path: string, { code, response }: HttpError) {
    const errorCode = response?.data?.code ?? code ?? 'UNKNOWN';
    super(`${method} ${path} failed with ${errorCode}`);
    this.code = errorCode;
    this.status = response?.status;
  }
}

type SendRequest = (method: 'GET' | 'POST', path: string, body?: object) => Promise<unknown>;

/** The returned function signs each request and verifies the signature of each successful response. */
export function createRequestSender(
  settings: WechatPaySettings,
  publicKeys: Map<string, KeyObject>,
): SendRequest {
  const { client } = new Wechatpay({
    baseURL: settings.WECHAT_PAY_BASE_URL,
    timeout: settings.WECHAT_PAY_TIMEOUT_MS,
    proxy: false,
    mchid: settings.WECHAT_PAY_MERCHANT_ID,
    serial: settings.WECHAT_PAY_MERCHANT_SERIAL,
    privateKey: settings.WECHAT_PAY_MERCHANT_PRIVATE_KEY,
    certs: Object.fromEntries(publicKeys),
    headers: { Accept: 'application/json', 'Wechatpay-Serial': settings.WECHAT_PAY_PUBLIC_KEY_ID },
  });

  return async (method, path, body) => {
    try {
      return (await client.request<unknown>(path, method, body)).data;
    } catch (error) {
      throw new WechatPayError(method, path, error as HttpError);
    }
  };
}
