import { payments } from '@expat/contract/payments';
import type { Feature } from '../../platform/feature.ts';
import { action, open, read } from '../../platform/http/route.ts';
import { launchPayment, reportCashierResult } from './checkout.ts';
import type { PaymentHandlers } from './handlers.ts';
import { createPaymentJobs } from './jobs.ts';
import { recordManualRefund, retryRefund, selectOwedRefunds } from './owed-refunds.ts';
import { receiveNotification } from './receive-notification.ts';

/** `handlers` come from the features that take payments, which this one may not import. */
export function createPaymentsFeature(handlers: PaymentHandlers): Feature {
  return {
    routes: [
      action(payments.launchPayment, (ctx, { paymentId }, payer) =>
        launchPayment(ctx, handlers, paymentId, payer.id),
      ),
      action(payments.reportResult, (ctx, input, payer) =>
        reportCashierResult(ctx, handlers, input, payer.id),
      ),
      open(payments.receiveNotification, (ctx, _input, exchange) =>
        receiveNotification(ctx, handlers, exchange),
      ),
      read(payments.listOwedRefunds, selectOwedRefunds),
      action(payments.retryRefund, retryRefund),
      action(payments.recordManualRefund, (ctx, input, editor) =>
        recordManualRefund(ctx, handlers, input, editor),
      ),
    ],
    jobs: createPaymentJobs(handlers),
  };
}
