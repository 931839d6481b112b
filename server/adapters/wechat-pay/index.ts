import { createPrivateKey, createPublicKey, type KeyObject, X509Certificate } from 'node:crypto';
import type { LaunchParameters } from '@expat/contract/payments';
import { Formatter, Rsa } from 'wechatpay-axios-plugin';
import { z } from 'zod';
import type { PaymentProvider, RefundStatus } from '../../src/ports/payments.ts';
import { createRequestSender, WechatPayError } from './client.ts';
import { decodeNotification, verifyNotification } from './notification.ts';
import type { WechatPaySettings } from './settings.ts';
import {
  formatDescription,
  formatExpiryTime,
  formatMerchantNumber,
  parseOrderStatus,
  parseRefundResponse,
} from './wire-format.ts';

export { wechatPaySettings } from './settings.ts';

const refundsPath = '/v3/refund/domestic/refunds';
const createdOrder = z.object({ prepay_id: z.string() });

function buildOrderPath(paymentId: string): string {
  return `/v3/pay/transactions/out-trade-no/${formatMerchantNumber(paymentId)}`;
}

function loadPublicKeys(settings: WechatPaySettings): Map<string, KeyObject> {
  const keys = new Map([
    [settings.WECHAT_PAY_PUBLIC_KEY_ID, createPublicKey(settings.WECHAT_PAY_PUBLIC_KEY)],
  ]);
  if (settings.WECHAT_PAY_PLATFORM_CERTIFICATE) {
    const certificate = new X509Certificate(settings.WECHAT_PAY_PLATFORM_CERTIFICATE);
    keys.set(certificate.serialNumber, certificate.publicKey);
  }
  return keys;
}

/** The request had no effect, and repeating it unchanged will not help. */
function isRejection({ status }: WechatPayError): boolean {
  return status === 400 || status === 403 || status === 404;
}

/** Any other error of a query says nothing about the refund, which may still pay out. */
function isUnknownRefund({ code }: WechatPayError): boolean {
  return code === 'RESOURCE_NOT_EXISTS';
}

async function resolveRefundStatus(
  attemptId: string,
  response: Promise<unknown>,
  isFailure: (error: WechatPayError) => boolean,
): Promise<RefundStatus> {
  try {
    return parseRefundResponse(await response);
  } catch (error) {
    if (!(error instanceof WechatPayError && isFailure(error))) throw error;
    return { attemptId, state: 'failed', errorCode: error.code };
  }
}

/** WeChat Pay API v3, APP payment. */
export function createWechatPayProvider(settings: WechatPaySettings): PaymentProvider {
  const { WECHAT_PAY_APP_ID: appId, WECHAT_PAY_MERCHANT_ID: merchantId } = settings;
  const privateKey = createPrivateKey(settings.WECHAT_PAY_MERCHANT_PRIVATE_KEY);
  const publicKeys = loadPublicKeys(settings);
  const sendRequest = createRequestSender(settings, publicKeys);

  function signLaunchParameters(prepayId: string): LaunchParameters {
    const timeStamp = String(Formatter.timestamp());
    const nonceStr = Formatter.nonce();
    const sign = Rsa.sign(Formatter.joinedByLineFeed(appId, timeStamp, nonceStr, prepayId), privateKey);
    return { appId, partnerId: merchantId, prepayId, nonceStr, timeStamp, sign };
  }

  return {
    async createOrder({ paymentId, amountFen, description, expiresAt }) {
      const response = await sendRequest('POST', '/v3/pay/transactions/app', {
        appid: appId,
        mchid: merchantId,
        out_trade_no: formatMerchantNumber(paymentId),
        description: formatDescription(description),
        time_expire: formatExpiryTime(expiresAt),
        notify_url: settings.WECHAT_PAY_NOTIFY_URL,
        amount: { total: amountFen, currency: 'CNY' },
      });
      return signLaunchParameters(createdOrder.parse(response).prepay_id);
    },

    async queryOrder(paymentId) {
      try {
        return parseOrderStatus(
          settings,
          await sendRequest('GET', `${buildOrderPath(paymentId)}?mchid=${merchantId}`),
        );
      } catch (error) {
        if (error instanceof WechatPayError && error.code === 'ORDER_NOT_EXIST') return { state: 'missing' };
        throw error;
      }
    },

    async closeOrder(paymentId) {
      await sendRequest('POST', `${buildOrderPath(paymentId)}/close`, { mchid: merchantId });
    },

    createRefund({ attemptId, paymentId, amountFen }) {
      const response = sendRequest('POST', refundsPath, {
        out_trade_no: formatMerchantNumber(paymentId),
        out_refund_no: formatMerchantNumber(attemptId),
        notify_url: settings.WECHAT_PAY_NOTIFY_URL,
        amount: { refund: amountFen, total: amountFen, currency: 'CNY' },
      });
      return resolveRefundStatus(attemptId, response, isRejection);
    },

    queryRefund(attemptId) {
      const response = sendRequest('GET', `${refundsPath}/${formatMerchantNumber(attemptId)}`);
      return resolveRefundStatus(attemptId, response, isUnknownRefund);
    },

    parseNotification(headers, body) {
      verifyNotification(publicKeys, headers, body);
      return decodeNotification(settings, body);
    },
  };
}
