import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { id } from './core/fields.ts';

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
};

export const paymentsContract = {
  endpoints: payments,
  errors: { payment_unavailable: 502 },
  events: { paymentSettled: z.object({ paymentId: id, purpose: paymentPurpose, state: paymentState }) },
} satisfies FeatureContract;
