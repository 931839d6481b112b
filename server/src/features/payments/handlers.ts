import type { PaymentPurpose } from '@expat/contract/payments';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';

export interface Payment {
  id: string;
  /** Null once the payer has deleted their account. */
  payerId: string | null;
  amountFen: number;
}

export type ClosedState = 'failed' | 'expired';

/**
 * What a payment means to the feature that created it. Each method runs at most once per payment, in the
 * transaction that records the outcome, after the payment's or refund's row has been locked.
 */
export interface PaymentHandler {
  /** May follow `onClosed`, when a payment arrives late. `refund` returns the full amount to the payer. */
  onPaid(ctx: Context, tx: Transaction, payment: Payment): Promise<'accepted' | 'refund'>;
  onClosed(ctx: Context, tx: Transaction, payment: Payment, state: ClosedState): Promise<void>;
  onRefunded(ctx: Context, tx: Transaction, payment: Payment): Promise<void>;
}

export type PaymentHandlers = Record<PaymentPurpose, PaymentHandler>;
