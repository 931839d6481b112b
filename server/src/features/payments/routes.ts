import { payments } from '@expat/contract/payments';
import type { Feature } from '../../platform/feature.ts';
import { action, open } from '../../platform/http/route.ts';
import { launchPayment, reportCashierResult } from './checkout.ts';
import type { PaymentHandlers } from './handlers.ts';
import { createPaymentJobs } from './jobs.ts';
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
    ],
    jobs: createPaymentJobs(handlers),
  };
}
