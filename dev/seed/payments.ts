import { payments } from '@expat/contract/payments';
import type { Client } from '../client.ts';
import type { Environment } from '../environment.ts';

/** Launches a pending ticket's or tip's payment and pays it in the simulator. */
export async function payDemoOrder(
  { standIns }: Pick<Environment, 'standIns'>,
  payer: Client,
  paymentId: string,
  options?: { notify?: boolean },
): Promise<void> {
  const { state, launch } = await payer.call(payments.launchPayment, { paymentId });
  if (!launch) throw new Error(`Payment ${paymentId} is ${state}; expected pending`);
  await standIns.wechatPay.simulator.payOrder(launch, options);
}
