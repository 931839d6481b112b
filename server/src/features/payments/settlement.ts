import type { PaymentPurpose, PaymentState } from '@expat/contract/payments';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Transaction } from '../../platform/db/connection.ts';
import { runTransaction } from '../../platform/transaction.ts';
import type { PaidOrder, RefundStatus } from '../../ports/payments.ts';
import type { ClosedState, Payment, PaymentHandlers } from './handlers.ts';
import { requestRefunds } from './requests.ts';

type PaymentRow = Payment & { purpose: PaymentPurpose };

/** The provider confirmed an order that matches no payment row. */
export class PaymentMismatchError extends Error {
  override readonly name = 'PaymentMismatchError';
}

function publishState(ctx: Context, { id, purpose, payerId }: PaymentRow, state: PaymentState): void {
  if (payerId) ctx.realtime.toMembers([payerId], 'paymentSettled', { paymentId: id, purpose, state });
}

/**
 * Returns the payer's id. Account deletion locks the member and then their payments, so settlement takes the
 * same order to avoid a deadlock.
 */
export async function lockPayer(tx: Transaction, paymentId: string | Fragment): Promise<string | undefined> {
  const [payer] = await tx<{ id: string }[]>`
    select id from users where id = (select payer_id from payments where id = ${paymentId}) for key share`;
  return payer?.id;
}

/** The only code that marks a payment paid. Notifications and queries both end here, any number of times. */
export async function settlePaidOrder(
  ctx: Context,
  handlers: PaymentHandlers,
  order: PaidOrder,
): Promise<void> {
  await runTransaction(ctx, async (ctx, tx) => {
    await lockPayer(tx, order.paymentId);
    const [payment] = await tx<(PaymentRow & { state: PaymentState })[]>`
      select id, purpose, payer_id, amount_fen, state from payments where id = ${order.paymentId} for no key update`;
    if (payment?.amountFen !== order.amountFen) {
      throw new PaymentMismatchError(
        `No payment has id ${order.paymentId} and amount ${order.amountFen} fen`,
      );
    }
    if (payment.state === 'paid') return;

    await tx`
      update payments set state = 'paid', transaction_id = ${order.transactionId}, paid_at = ${ctx.clock.now()}
      where id = ${payment.id}`;
    const outcome = await handlers[payment.purpose].onPaid(ctx, tx, payment);
    if (outcome === 'refund') await requestRefunds(ctx, tx, [payment.id]);
    publishState(ctx, payment, 'paid');
  });
}

/** Ends a pending payment whose order the provider has confirmed can no longer be paid. */
export async function settleClosedOrder(
  ctx: Context,
  handlers: PaymentHandlers,
  paymentId: string,
  state: ClosedState,
): Promise<void> {
  await runTransaction(ctx, async (ctx, tx) => {
    await lockPayer(tx, paymentId);
    const [payment] = await tx<PaymentRow[]>`
      update payments set state = ${state} where id = ${paymentId} and state = 'pending'
      returning id, purpose, payer_id, amount_fen`;
    if (!payment) return;
    await handlers[payment.purpose].onClosed(ctx, tx, payment, state);
    publishState(ctx, payment, state);
  });
}

export async function completeRefund(
  ctx: Context,
  tx: Transaction,
  handlers: PaymentHandlers,
  attemptId: string,
): Promise<void> {
  await lockPayer(tx, tx`(select payment_id from refunds where attempt_id = ${attemptId})`);
  const [payment] = await tx<PaymentRow[]>`
    update refunds r set state = 'succeeded', succeeded_at = ${ctx.clock.now()}
    from payments p
    where r.attempt_id = ${attemptId} and r.state <> 'succeeded' and p.id = r.payment_id
    returning p.id, p.purpose, p.payer_id, p.amount_fen`;
  if (payment) await handlers[payment.purpose].onRefunded(ctx, tx, payment);
}

/** Applies a status from a response, a query or a notification. A stale one never moves the state backwards. */
export async function settleRefund(
  ctx: Context,
  handlers: PaymentHandlers,
  status: RefundStatus,
): Promise<void> {
  const { attemptId } = status;
  switch (status.state) {
    case 'processing':
      await ctx.sql`update refunds set state = 'processing' where attempt_id = ${attemptId} and state = 'pending'`;
      break;
    case 'failed':
      await ctx.sql`
        update refunds set state = 'failed', error_code = ${status.errorCode}
        where attempt_id = ${attemptId} and state <> 'succeeded'`;
      break;
    case 'succeeded':
      await runTransaction(ctx, (ctx, tx) => completeRefund(ctx, tx, handlers, attemptId));
  }
}
