import type { Context } from '../../platform/context.ts';
import type { OrderStatus, PaymentProvider, RefundRequest } from '../../ports/payments.ts';
import type { ClosedState, PaymentHandlers } from './handlers.ts';
import { requireProvider } from './provider.ts';
import { settleClosedOrder, settlePaidOrder, settleRefund } from './settlement.ts';

async function closeUnpaidOrder(provider: PaymentProvider, paymentId: string): Promise<OrderStatus> {
  try {
    await provider.closeOrder(paymentId);
    return { state: 'closed' };
  } catch (error) {
    // The payer may have paid between the query and the close.
    const status = await provider.queryOrder(paymentId);
    if (status.state === 'unpaid') throw error;
    return status;
  }
}

/** Queries an order and settles the result. With `closeAs`, an unpaid order is closed and ends in that state. */
export async function syncOrder(
  ctx: Context,
  handlers: PaymentHandlers,
  paymentId: string,
  closeAs?: ClosedState,
): Promise<void> {
  const provider = requireProvider(ctx);
  let status = await provider.queryOrder(paymentId);
  if (status.state === 'unpaid' && closeAs) status = await closeUnpaidOrder(provider, paymentId);

  if (status.state === 'paid') await settlePaidOrder(ctx, handlers, status);
  const isClosed = status.state === 'closed' || (status.state === 'missing' && closeAs);
  if (isClosed) await settleClosedOrder(ctx, handlers, paymentId, closeAs ?? 'expired');
}

/** Submits a pending refund or queries a processing one, and settles the result. */
export async function syncRefund(ctx: Context, handlers: PaymentHandlers, paymentId: string): Promise<void> {
  const provider = requireProvider(ctx);
  const [refund] = await ctx.sql<(RefundRequest & { isAccepted: boolean })[]>`
    select r.attempt_id, r.payment_id, p.amount_fen, r.state = 'processing' as is_accepted
    from refunds r join payments p on p.id = r.payment_id
    where r.payment_id = ${paymentId} and r.state in ('pending', 'processing')`;
  if (!refund) return;

  const status = await (refund.isAccepted
    ? provider.queryRefund(refund.attemptId)
    : provider.createRefund(refund));
  await settleRefund(ctx, handlers, status);
}
