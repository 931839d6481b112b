import pMap from 'p-map';
import type { Context } from '../../platform/context.ts';
import { recordFault } from '../../platform/faults.ts';
import type { Job } from '../../platform/jobs.ts';
import type { PaymentHandlers } from './handlers.ts';
import { closeOrdersJobName, type PaymentBatch, submitRefundsJobName } from './requests.ts';
import { syncOrder, syncRefund } from './sync.ts';

const maxRowsPerPoll = 1000;
// WeChat Pay allows 6 failing refund calls a second.
const maxConcurrentCalls = 5;

/** A failed item leaves the others unaffected, and the next poll retries it. */
async function syncEach<Item>(
  ctx: Context,
  items: Item[],
  syncItem: (item: Item) => Promise<void>,
): Promise<void> {
  await pMap(items, (item) => syncItem(item).catch((error) => recordFault(ctx, error, 'payment sync')), {
    concurrency: maxConcurrentCalls,
  });
}

async function pollOrders(ctx: Context, handlers: PaymentHandlers): Promise<void> {
  const now = ctx.clock.now();
  const payments = await ctx.sql<{ id: string; isExpired: boolean }[]>`
    update payments set polled_at = ${now}
    where id in (
      select id from payments where state = 'pending'
      order by polled_at nulls first limit ${maxRowsPerPoll} for no key update skip locked)
    returning id, expires_at <= ${now} as is_expired`;
  await syncEach(ctx, payments, ({ id, isExpired }) =>
    syncOrder(ctx, handlers, id, isExpired ? 'expired' : undefined),
  );
}

async function pollRefunds(ctx: Context, handlers: PaymentHandlers): Promise<void> {
  const refunds = await ctx.sql<{ paymentId: string }[]>`
    update refunds set polled_at = ${ctx.clock.now()}
    where payment_id in (
      select payment_id from refunds where state in ('pending', 'processing')
      order by polled_at nulls first limit ${maxRowsPerPoll} for no key update skip locked)
    returning payment_id`;
  await syncEach(ctx, refunds, ({ paymentId }) => syncRefund(ctx, handlers, paymentId));
}

export function createPaymentJobs(handlers: PaymentHandlers): Job<never>[] {
  const pollJob: Job = {
    name: 'payments.poll',
    cron: '* * * * *',
    async run(ctx) {
      await pollOrders(ctx, handlers);
      await pollRefunds(ctx, handlers);
    },
  };
  const closeOrdersJob: Job<PaymentBatch> = {
    name: closeOrdersJobName,
    run: (ctx, { paymentIds }) => syncEach(ctx, paymentIds, (id) => syncOrder(ctx, handlers, id, 'expired')),
  };
  const submitRefundsJob: Job<PaymentBatch> = {
    name: submitRefundsJobName,
    run: (ctx, { paymentIds }) => syncEach(ctx, paymentIds, (id) => syncRefund(ctx, handlers, id)),
  };
  return [pollJob, closeOrdersJob, submitRefundsJob];
}
