import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { PaymentProvider } from '../../ports/payments.ts';

export function requireProvider({ payments }: Context): PaymentProvider {
  if (!payments) throw new Refusal('not_configured');
  return payments;
}
