import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { payments } from '@expat/contract/payments';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { logEditorAction } from '../audit/index.ts';
import type { PaymentHandlers } from './handlers.ts';
import { enqueueBatch, submitRefundsJobName } from './requests.ts';
import { completeRefund, lockPayer } from './settlement.ts';

/** A condition on `refunds r`. */
export function isRefundFailed(sql: Sql): Fragment {
  return sql`r.state = 'failed'`;
}

export function selectOwedRefunds(
  { sql }: Context,
  { view, cursor, limit }: ParsedInputOf<typeof payments.listOwedRefunds>,
): Fragment {
  const keyset = byTime(sql, ['r.created_at', 'r.payment_id'], cursor, 'oldestFirst');
  return pageJson(
    sql,
    limit,
    sql`
      select ${keyset.cursor} as cursor, json_build_object(
        'paymentId', p.id, 'purpose', p.purpose, 'description', p.description, 'amountFen', p.amount_fen,
        'transactionId', p.transaction_id, 'state', r.state, 'errorCode', r.error_code, 'createdAt', r.created_at,
        'payer', (select json_build_object('id', id, 'displayName', display_name) from users where id = p.payer_id)) as item
      from refunds r join payments p on p.id = r.payment_id
      where r.state <> 'succeeded' and (${isRefundFailed(sql)}) = ${view === 'failed'} and ${keyset.isPastCursor}
      order by ${keyset.order}`,
  );
}

export async function retryRefund(
  ctx: Context,
  { paymentId }: ParsedInputOf<typeof payments.retryRefund>,
  editor: Viewer,
): Promise<void> {
  await runTransaction(ctx, async (ctx, tx) => {
    // Any attempt but a closed one may still pay out, so it keeps its number.
    const retried = await tx`
      update refunds set state = 'pending', error_code = null,
        attempt_id = case when error_code = 'CLOSED' then gen_random_uuid() else attempt_id end
      where payment_id = ${paymentId} and state = 'failed'`;
    if (retried.count === 0) throw new Refusal('refund_not_failed');
    await enqueueBatch(ctx, tx, submitRefundsJobName, [paymentId]);
    await logEditorAction(ctx, tx, { editorId: editor.id, action: 'refund.retry', targetId: paymentId });
  });
}

export async function recordManualRefund(
  ctx: Context,
  handlers: PaymentHandlers,
  { paymentId, reference }: ParsedInputOf<typeof payments.recordManualRefund>,
  editor: Viewer,
): Promise<void> {
  await runTransaction(ctx, async (ctx, tx) => {
    if ((await lockPayer(tx, paymentId)) === editor.id) throw new Refusal('own_refund');
    const [refund] = await tx<{ attemptId: string }[]>`
      update refunds set manual_reference = ${reference} where payment_id = ${paymentId} and state = 'failed'
      returning attempt_id`;
    if (!refund) throw new Refusal('refund_not_failed');
    await completeRefund(ctx, tx, handlers, refund.attemptId);
    await logEditorAction(ctx, tx, { editorId: editor.id, action: 'refund.settle', targetId: paymentId });
  });
}
