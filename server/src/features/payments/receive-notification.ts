import type { Context } from '../../platform/context.ts';
import { recordFault } from '../../platform/faults.ts';
import type { Exchange } from '../../platform/http/route.ts';
import { InvalidNotificationError } from '../../ports/payments.ts';
import type { PaymentHandlers } from './handlers.ts';
import { requireProvider } from './provider.ts';
import { PaymentMismatchError, settlePaidOrder, settleRefund } from './settlement.ts';

export async function receiveNotification(
  ctx: Context,
  handlers: PaymentHandlers,
  { request, reply }: Exchange,
): Promise<void> {
  const body = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
  try {
    const notification = requireProvider(ctx).parseNotification(request.headers, body);
    if ('order' in notification) await settlePaidOrder(ctx, handlers, notification.order);
    else await settleRefund(ctx, handlers, notification.refund);
  } catch (error) {
    if (error instanceof PaymentMismatchError) recordFault(ctx, error, 'payment notification');
    // Not a fault: anyone can post here, and the provider itself probes with wrong signatures.
    else if (error instanceof InvalidNotificationError)
      ctx.log.warn({ reason: error.message }, 'notification refused');
    else throw error;
    await reply.status(400).send({ code: 'FAIL', message: error.message });
  }
}
