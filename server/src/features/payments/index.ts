export type { PaymentHandler } from './handlers.ts';
export { isRefundFailed } from './owed-refunds.ts';
export { cancelPayments, createPayment, requestRefunds } from './requests.ts';
export { createPaymentsFeature } from './routes.ts';
