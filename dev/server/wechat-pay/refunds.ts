import { z } from 'zod';
import type { Clock } from '../../../server/src/ports/clock.ts';
import { ApiError } from './api-error.ts';
import { notifyUrl, type Order, type OrderStore } from './orders.ts';

const refundWindowMs = 365 * 24 * 3_600_000;
const maxRefundsPerOrder = 50;

const refundRequest = z.strictObject({
  out_trade_no: z.string(),
  out_refund_no: z.string().regex(/^[\w*|@-]{1,64}$/),
  reason: z.string().max(80).optional(),
  notify_url: notifyUrl.optional(),
  amount: z.strictObject({ refund: z.int().min(1), total: z.int(), currency: z.literal('CNY') }),
});

export type RefundState = 'PROCESSING' | 'SUCCESS' | 'CLOSED' | 'ABNORMAL';

export interface Refund {
  request: z.infer<typeof refundRequest>;
  order: Order;
  state: RefundState;
}

/** The state is named `status` in responses and `refund_status` in notifications. */
export function buildRefundBody(
  { request, order, state }: Refund,
  stateField: 'status' | 'refund_status',
): object {
  return {
    mchid: order.request.mchid,
    out_trade_no: request.out_trade_no,
    out_refund_no: request.out_refund_no,
    transaction_id: order.transactionId,
    amount: request.amount,
    [stateField]: state,
  };
}

export class RefundStore {
  readonly #clock: Clock;
  readonly #orders: OrderStore;
  readonly #refunds = new Map<string, Refund>();

  constructor(clock: Clock, orders: OrderStore) {
    this.#clock = clock;
    this.#orders = orders;
  }

  listRefunds(): Refund[] {
    return [...this.#refunds.values()];
  }

  getRefund(refundNumber: string): Refund {
    const refund = this.#refunds.get(refundNumber);
    if (!refund)
      throw new ApiError(404, 'RESOURCE_NOT_EXISTS', `No refund has out_refund_no ${refundNumber}`);
    return refund;
  }

  /** Repeating an `out_refund_no` returns the existing refund. */
  createRefund(body: unknown): Refund {
    const request = refundRequest.parse(body);
    const existingRefund = this.#refunds.get(request.out_refund_no);
    if (existingRefund) return existingRefund;

    const order = this.#orders.getOrder(request.out_trade_no);
    if (!order.paidAt || this.#clock.now().getTime() - order.paidAt.getTime() > refundWindowMs) {
      throw new ApiError(400, 'INVALID_REQUEST', 'The order was not paid within the last year');
    }
    const earlierRefunds = this.listRefunds().filter(
      (other) => other.order === order && other.state !== 'CLOSED',
    );
    const refundedFen = earlierRefunds.reduce((sum, other) => sum + other.request.amount.refund, 0);
    const { total } = order.request.amount;
    if (request.amount.total !== total || refundedFen + request.amount.refund > total) {
      throw new ApiError(400, 'INVALID_REQUEST', `amount does not fit the order's total of ${total} fen`);
    }
    if (earlierRefunds.length >= maxRefundsPerOrder) {
      throw new ApiError(400, 'INVALID_REQUEST', `The order already has ${maxRefundsPerOrder} refunds`);
    }

    const refund: Refund = { request, order, state: 'PROCESSING' };
    order.state = 'REFUND';
    this.#refunds.set(request.out_refund_no, refund);
    return refund;
  }
}
