import { randomBytes, randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { Clock } from '../../../server/src/ports/clock.ts';
import { ApiError } from './api-error.ts';
import { merchant } from './credentials.ts';

const minuteMs = 60_000;
const prepayLifetimeMs = 2 * 60 * minuteMs;
const defaultOrderLifetimeMs = 7 * 24 * 60 * minuteMs;

export const notifyUrl = z
  .string()
  .max(255)
  .regex(/^https:\/\/[^/?]+\/[^?]+$/);

const orderRequest = z.strictObject({
  appid: z.string().max(32),
  mchid: z.string().max(32),
  out_trade_no: z.string().regex(/^[\w*|-]{6,32}$/),
  description: z
    .string()
    .regex(/^[^\u{10000}-\u{10ffff}]+$/u)
    .refine((text) => Buffer.byteLength(text) <= 127),
  time_expire: z
    .string()
    .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/)
    .optional(),
  attach: z.string().max(128).optional(),
  notify_url: notifyUrl,
  amount: z.strictObject({ total: z.int().min(1), currency: z.literal('CNY').optional() }),
});

export interface Order {
  request: z.infer<typeof orderRequest>;
  state: 'NOTPAY' | 'SUCCESS' | 'REFUND' | 'CLOSED';
  expiresAtMs: number;
  transactionId?: string;
  paidAt?: Date;
}

/** The body of a query response, and the resource of a payment notification. */
export function buildTransaction({ request, state, transactionId, paidAt }: Order): object {
  const { appid, mchid, out_trade_no, attach, amount } = request;
  const paidFields = paidAt && {
    transaction_id: transactionId,
    trade_type: 'APP',
    success_time: paidAt.toISOString().replace(/\.\d+Z/, '+00:00'),
    payer: { openid: 'oSimulatedPayer' },
    amount: { total: amount.total, payer_total: amount.total, currency: 'CNY', payer_currency: 'CNY' },
  };
  return { appid, mchid, out_trade_no, attach, trade_state: state, ...paidFields };
}

function requireUnpaid({ state }: Order): void {
  if (state === 'CLOSED') throw new ApiError(400, 'ORDER_CLOSED', 'The order is closed');
  if (state !== 'NOTPAY') throw new ApiError(400, 'ORDER_PAID', 'The order is paid');
}

export class OrderStore {
  readonly #clock: Clock;
  readonly #orders = new Map<string, Order>();
  readonly #prepays = new Map<string, { order: Order; expiresAtMs: number }>();

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  listOrders(): Order[] {
    return [...this.#orders.values()];
  }

  getOrder(orderNumber: string): Order {
    const order = this.#orders.get(orderNumber);
    if (!order) throw new ApiError(404, 'ORDER_NOT_EXIST', `No order has out_trade_no ${orderNumber}`);
    return order;
  }

  getOrderByPrepayId(prepayId: string): Order {
    const prepay = this.#prepays.get(prepayId);
    if (!prepay || prepay.expiresAtMs <= this.#clock.now().getTime()) {
      throw new ApiError(400, 'INVALID_REQUEST', 'prepay_id is unknown or expired');
    }
    return prepay.order;
  }

  /** Returns a `prepay_id`. An `out_trade_no` may be repeated only with identical fields. */
  createOrder(body: unknown): string {
    const request = orderRequest.parse(body);
    if (request.mchid !== merchant.id) throw new ApiError(400, 'MCH_NOT_EXISTS', 'Unknown mchid');
    if (request.appid !== merchant.appId) throw new ApiError(400, 'APPID_MCHID_NOT_MATCH', 'Unknown appid');

    const nowMs = this.#clock.now().getTime();
    const requestedExpiryMs = request.time_expire
      ? Date.parse(request.time_expire)
      : nowMs + defaultOrderLifetimeMs;
    const order = this.#orders.get(request.out_trade_no) ?? {
      request,
      state: 'NOTPAY',
      expiresAtMs: Math.max(requestedExpiryMs, nowMs + minuteMs),
    };
    requireUnpaid(order);
    this.#requireUnexpired(order);
    if (!isDeepStrictEqual(order.request, request)) {
      throw new ApiError(403, 'OUT_TRADE_NO_USED', 'out_trade_no was used with other fields');
    }

    const prepayId = `wx${randomBytes(17).toString('hex')}`;
    this.#orders.set(request.out_trade_no, order);
    this.#prepays.set(prepayId, { order, expiresAtMs: nowMs + prepayLifetimeMs });
    return prepayId;
  }

  payOrder(order: Order): void {
    requireUnpaid(order);
    this.#requireUnexpired(order);
    order.state = 'SUCCESS';
    order.paidAt = this.#clock.now();
    order.transactionId = `42${Date.now()}${randomInt(10 ** 12, 10 ** 13)}`;
  }

  closeOrder(orderNumber: string): void {
    const order = this.getOrder(orderNumber);
    if (order.state !== 'CLOSED') requireUnpaid(order);
    order.state = 'CLOSED';
  }

  /** Passing `time_expire` stops payment, but leaves the order NOTPAY. */
  #requireUnexpired({ expiresAtMs }: Order): void {
    if (expiresAtMs <= this.#clock.now().getTime())
      throw new ApiError(400, 'INVALID_REQUEST', 'time_expire has passed');
  }
}
