import { DateTime } from 'luxon';
import { z } from 'zod';
import type { OrderStatus, RefundStatus } from '../../src/ports/payments.ts';
import type { WechatPaySettings } from './settings.ts';

const maxDescriptionBytes = 127;

/** WeChat Pay allows 32 characters, which is a UUID without its hyphens. */
export function formatMerchantNumber(id: string): string {
  return id.replaceAll('-', '');
}

const merchantNumber = z
  .string()
  .regex(/^[0-9a-f]{32}$/)
  .overwrite((number) => number.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'));

/** The documented shape: China time, without milliseconds. */
export function formatExpiryTime(time: Date): string {
  return DateTime.fromJSDate(time, { zone: 'UTC+8' }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}

/** API v3 accepts only UTF-8 sequences of up to three bytes, which excludes most emoji. */
export function formatDescription(description: string): string {
  const supportedText = description.replace(/[\u{10000}-\u{10ffff}]/gu, '').trim() || 'Expat Social';
  const { read } = new TextEncoder().encodeInto(supportedText, new Uint8Array(maxDescriptionBytes));
  return supportedText.slice(0, read);
}

const tradeState = z.object({ trade_state: z.string() });

/** Parses a query response or a notification's resource. Throws if a paid order is another merchant's. */
export function parseOrderStatus(settings: WechatPaySettings, transaction: unknown): OrderStatus {
  const state = tradeState.parse(transaction).trade_state;
  if (state === 'CLOSED' || state === 'REVOKED') return { state: 'closed' };
  if (state !== 'SUCCESS' && state !== 'REFUND') return { state: 'unpaid' };

  const paid = z
    .object({
      appid: z.literal(settings.WECHAT_PAY_APP_ID),
      mchid: z.literal(settings.WECHAT_PAY_MERCHANT_ID),
      out_trade_no: merchantNumber,
      transaction_id: z.string(),
      // `total` is the order's amount; `payer_total` is net of coupons.
      amount: z.object({ total: z.int(), currency: z.literal('CNY').optional() }),
    })
    .parse(transaction);
  return {
    state: 'paid',
    paymentId: paid.out_trade_no,
    amountFen: paid.amount.total,
    transactionId: paid.transaction_id,
  };
}

const refundState = z.enum(['PROCESSING', 'SUCCESS', 'CLOSED', 'ABNORMAL']);

function buildRefundStatus(attemptId: string, state: z.infer<typeof refundState>): RefundStatus {
  if (state === 'PROCESSING') return { attemptId, state: 'processing' };
  if (state === 'SUCCESS') return { attemptId, state: 'succeeded' };
  return { attemptId, state: 'failed', errorCode: state };
}

export function parseRefundResponse(response: unknown): RefundStatus {
  const refund = z.object({ out_refund_no: merchantNumber, status: refundState }).parse(response);
  return buildRefundStatus(refund.out_refund_no, refund.status);
}

export function parseRefundResource(settings: WechatPaySettings, resource: unknown): RefundStatus {
  const refund = z
    .object({
      mchid: z.literal(settings.WECHAT_PAY_MERCHANT_ID),
      out_refund_no: merchantNumber,
      refund_status: refundState,
    })
    .parse(resource);
  return buildRefundStatus(refund.out_refund_no, refund.refund_status);
}
