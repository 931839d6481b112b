import type { OutputOf, ParsedInputOf } from '@expat/contract/core/endpoint';
import type { LaunchParameters, payments, PaymentState } from '@expat/contract/payments';
import type { Context } from '../../platform/context.ts';
import { recordFault } from '../../platform/faults.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { PaymentHandlers } from './handlers.ts';
import { requireProvider } from './provider.ts';
import { syncOrder } from './sync.ts';

// Each request spends the merchant's shared quota at the provider.
const checkoutRate: RateRule = { name: 'checkout', points: 30, seconds: 60, unsharedPoints: 30 };

interface OwnPayment {
  paymentId: string;
  amountFen: number;
  description: string;
  state: PaymentState;
  expiresAt: Date;
}

async function getOwnPayment({ sql }: Context, paymentId: string, payerId: string): Promise<OwnPayment> {
  return found(
    await sql<OwnPayment[]>`
      select id as payment_id, amount_fen, description, state, expires_at
      from payments where id = ${paymentId} and payer_id = ${payerId}`,
  );
}

/** A pending payment reads as expired from its deadline, whether or not the poll has closed it. */
function getEffectiveState({ clock }: Context, { state, expiresAt }: OwnPayment): PaymentState {
  return state === 'pending' && expiresAt <= clock.now() ? 'expired' : state;
}

function refuseAsUnavailable(ctx: Context, error: unknown): never {
  recordFault(ctx, error, 'payment provider call');
  throw new Refusal('payment_unavailable');
}

export async function launchPayment(
  ctx: Context,
  handlers: PaymentHandlers,
  paymentId: string,
  payerId: string,
): Promise<OutputOf<typeof payments.launchPayment>> {
  const provider = requireProvider(ctx);
  const payment = await getOwnPayment(ctx, paymentId, payerId);
  let launch: LaunchParameters | null = null;

  if (getEffectiveState(ctx, payment) === 'pending') {
    await ctx.limits.consume(checkoutRate, payerId);
    try {
      launch = await provider.createOrder(payment);
    } catch (error) {
      // The provider also refuses an order that is already paid or closed, which a query reveals.
      await syncOrder(ctx, handlers, paymentId).catch(() => refuseAsUnavailable(ctx, error));
      if ((await getOwnPayment(ctx, paymentId, payerId)).state === 'pending') refuseAsUnavailable(ctx, error);
    }
  }

  // Read again: a payment that ended during the call is no longer polled, so it must not become payable.
  const state = getEffectiveState(ctx, await getOwnPayment(ctx, paymentId, payerId));
  return { state, launch: state === 'pending' ? launch : null };
}

export async function reportCashierResult(
  ctx: Context,
  handlers: PaymentHandlers,
  { paymentId, result }: ParsedInputOf<typeof payments.reportResult>,
  payerId: string,
): Promise<OutputOf<typeof payments.reportResult>> {
  if ((await getOwnPayment(ctx, paymentId, payerId)).state === 'paid') return { state: 'paid' };

  await ctx.limits.consume(checkoutRate, payerId);
  // A refused order stays payable at the provider, so it is closed before the payment is marked failed.
  await syncOrder(ctx, handlers, paymentId, result === 'error' ? 'failed' : undefined).catch((error) =>
    refuseAsUnavailable(ctx, error),
  );
  return { state: getEffectiveState(ctx, await getOwnPayment(ctx, paymentId, payerId)) };
}
