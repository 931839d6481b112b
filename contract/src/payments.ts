import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { id, instant } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { line } from './core/text.ts';

const paymentPurpose = z.enum(['ticket', 'tip']);
export type PaymentPurpose = z.infer<typeof paymentPurpose>;

/** `failed` and `expired` still become `paid` if the provider later confirms the payment. */
const paymentState = z.enum(['pending', 'paid', 'failed', 'expired']);
export type PaymentState = z.infer<typeof paymentState>;

/** The signed parameters that open WeChat's cashier. */
const launchParameters = z.object({
  appId: z.string(),
  partnerId: z.string(),
  prepayId: z.string(),
  nonceStr: z.string(),
  timeStamp: z.string(),
  sign: z.string(),
});
export type LaunchParameters = z.infer<typeof launchParameters>;

/** What WeChat told the phone. It triggers a query and is never proof of payment. */
const cashierResult = z.enum(['success', 'error', 'cancelled']);
export type CashierResult = z.infer<typeof cashierResult>;

/** The number of a transfer that an editor made by hand. */
export const transferReference = line({ min: 1, max: 64 });

const owedRefund = z.object({
  paymentId: id,
  purpose: paymentPurpose,
  description: z.string(),
  amountFen: z.int(),
  /** Finds the payment in the merchant console. */
  transactionId: z.string(),
  payer: z.object({ id, displayName: z.string() }).nullable(),
  state: z.enum(['pending', 'processing', 'failed']),
  errorCode: z.string().nullable(),
  createdAt: instant,
});
export type OwedRefund = z.infer<typeof owedRefund>;

export const payments = {
  launchPayment: endpoint({
    method: 'POST',
    path: '/payments/:paymentId/launch',
    summary:
      "Create the provider's order for the caller's ticket or tip. `launch` is null unless it is pending",
    access: 'member',
    input: z.object({ paymentId: id }),
    output: z.object({ state: paymentState, launch: launchParameters.nullable() }),
  }),
  reportResult: endpoint({
    method: 'POST',
    path: '/payments/:paymentId/result',
    summary: "Report the cashier's result and get the state that the provider confirms",
    access: 'member',
    input: z.object({ paymentId: id, result: cashierResult }),
    output: z.object({ state: paymentState }),
  }),
  receiveNotification: endpoint({
    method: 'POST',
    path: '/payments/notifications',
    summary: "WeChat Pay's signed payment and refund notifications. Refusals use its error format",
    access: 'public',
    body: 'bytes',
    input: noInput,
    output: noContent,
  }),
  listOwedRefunds: endpoint({
    method: 'GET',
    path: '/refunds',
    summary: 'Refunds that have not reached their payer, oldest first',
    access: 'editor',
    input: z.object({ view: z.enum(['failed', 'inProgress']).default('failed'), ...paging }),
    output: pageOf(owedRefund),
  }),
  retryRefund: endpoint({
    method: 'POST',
    path: '/refunds/:paymentId/retry',
    summary: 'Submit a failed refund to the provider again',
    access: 'editor',
    input: z.object({ paymentId: id }),
    output: noContent,
  }),
  recordManualRefund: endpoint({
    method: 'POST',
    path: '/refunds/:paymentId/manual-transfer',
    summary: "Record that another member's failed refund was repaid outside the provider",
    access: 'editor',
    input: z.object({ paymentId: id, reference: transferReference }),
    output: noContent,
  }),
};

export const paymentsContract = {
  endpoints: payments,
  errors: { payment_unavailable: 502, refund_not_failed: 409, own_refund: 403 },
  events: { paymentSettled: z.object({ paymentId: id, purpose: paymentPurpose, state: paymentState }) },
} satisfies FeatureContract;
