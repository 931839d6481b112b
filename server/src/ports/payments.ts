import type { IncomingHttpHeaders } from 'node:http';
import type { LaunchParameters } from '@expat/contract/payments';

interface OrderRequest {
  paymentId: string;
  amountFen: number;
  description: string;
  expiresAt: Date;
}

export interface RefundRequest {
  attemptId: string;
  paymentId: string;
  amountFen: number;
}

export interface PaidOrder {
  state: 'paid';
  paymentId: string;
  amountFen: number;
  transactionId: string;
}

/** An order is `missing` until its payer first launches it. */
export type OrderStatus = PaidOrder | { state: 'missing' | 'unpaid' | 'closed' };

/** `errorCode` is `CLOSED` when a retry needs a new `attemptId`. */
export type RefundStatus = { attemptId: string } & (
  { state: 'processing' | 'succeeded' } | { state: 'failed'; errorCode: string }
);

export type PaymentNotification = { order: PaidOrder } | { refund: RefundStatus };

/** A notification that is malformed, forged, stale or meant for another merchant. */
export class InvalidNotificationError extends Error {}

/** Every call is idempotent, and rejects when its outcome is unknown. Never call one inside a transaction. */
export interface PaymentProvider {
  createOrder(request: OrderRequest): Promise<LaunchParameters>;
  queryOrder(paymentId: string): Promise<OrderStatus>;
  closeOrder(paymentId: string): Promise<void>;
  createRefund(request: RefundRequest): Promise<RefundStatus>;
  queryRefund(attemptId: string): Promise<RefundStatus>;
  /** Verifies the raw `body`, then decrypts it. Throws `InvalidNotificationError`. */
  parseNotification(headers: IncomingHttpHeaders, body: Buffer): PaymentNotification;
}
