import type { PaymentPurpose } from '@expat/contract/payments';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import type { Job } from '../../platform/jobs.ts';
import { Refusal } from '../../platform/refusal.ts';
import { requireProvider } from './provider.ts';

export interface PaymentBatch {
  paymentIds: string[];
}

export const closeOrdersJobName = 'payments.close-orders';
export const submitRefundsJobName = 'payments.submit-refunds';

interface NewPayment {
  id: string;
  purpose: PaymentPurpose;
  payerId: string;
  amountFen: number;
  /** Shown to the payer in WeChat. */
  description: string;
  expiresAt: Date;
}

export async function enqueueBatch(
  ctx: Context,
  tx: Transaction,
  name: string,
  paymentIds: string[],
): Promise<void> {
  if (paymentIds.length > 0) await ctx.jobs.enqueue(tx, { name } as Job<PaymentBatch>, [{ paymentIds }]);
}

/** Records a pending payment. The provider's order is created later, when the payer launches it. */
export async function createPayment(ctx: Context, tx: Transaction, payment: NewPayment): Promise<void> {
  requireProvider(ctx);
  const { id, purpose, payerId, amountFen, description, expiresAt } = payment;
  const inserted = await tx`
    insert into payments (id, purpose, payer_id, amount_fen, description, expires_at, created_at)
    values (${id}, ${purpose}, ${payerId}, ${amountFen}, ${description}, ${expiresAt}, ${ctx.clock.now()})
    on conflict do nothing`;
  if (inserted.count === 0) throw new Refusal('id_taken');
}

/** Queues the closing of unpaid orders. It locks no payment row, so the caller may hold any other lock. */
export async function cancelPayments(ctx: Context, tx: Transaction, paymentIds: string[]): Promise<void> {
  await enqueueBatch(ctx, tx, closeOrdersJobName, paymentIds);
}

/** Records a full refund of each paid payment in `paymentIds` that has none, and queues the provider calls. */
export async function requestRefunds(ctx: Context, tx: Transaction, paymentIds: string[]): Promise<void> {
  // NOT EXISTS keeps the insert from waiting on a refund whose handler is waiting for the caller's lock.
  const refunds = await tx<{ paymentId: string }[]>`
    insert into refunds (payment_id, created_at)
    select p.id, ${ctx.clock.now()} from payments p
    where p.id = any(${paymentIds}::uuid[]) and p.state = 'paid'
      and not exists (select from refunds r where r.payment_id = p.id)
    on conflict do nothing
    returning payment_id`;
  await enqueueBatch(
    ctx,
    tx,
    submitRefundsJobName,
    refunds.map(({ paymentId }) => paymentId),
  );
}
