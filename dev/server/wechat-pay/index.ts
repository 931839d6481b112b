import type { CashierResult, LaunchParameters } from '@expat/contract/payments';
import { createWechatPayProvider, wechatPaySettings } from '../../../server/adapters/wechat-pay/index.ts';
import type { Sql } from '../../../server/src/platform/db/connection.ts';
import { readSettings } from '../../../server/src/platform/environment.ts';
import type { StandIn, Surroundings } from '../stand-in.ts';
import { startWechatPaySimulator, type WechatPaySimulator } from './simulator.ts';

/** The simulator keeps orders in memory. This lets payments from an earlier `npm run dev` be refunded. */
async function restorePaidOrders(sql: Sql, { orders, settings }: WechatPaySimulator): Promise<void> {
  const payments = await sql<{ orderNumber: string; amountFen: number }[]>`
    select replace(id::text, '-', '') as order_number, amount_fen from payments where state = 'paid'`;
  for (const { orderNumber, amountFen } of payments) {
    orders.createOrder({
      appid: settings.WECHAT_PAY_APP_ID,
      mchid: settings.WECHAT_PAY_MERCHANT_ID,
      notify_url: settings.WECHAT_PAY_NOTIFY_URL,
      out_trade_no: orderNumber,
      description: 'Restored order',
      amount: { total: amountFen },
    });
    orders.payOrder(orders.getOrder(orderNumber));
  }
}

/** The real adapter on the simulator, with the routes behind the preview's cashier sheet. */
export async function startWechatPay({
  clock,
  serverUrl,
}: Surroundings): Promise<StandIn<'payments'> & { simulator: WechatPaySimulator }> {
  const simulator = await startWechatPaySimulator({ clock, getServerUrl: serverUrl });
  // A loaded test machine can exceed the production timeout.
  const settings = readSettings(wechatPaySettings, { ...simulator.settings, WECHAT_PAY_TIMEOUT_MS: '30000' });

  return {
    simulator,
    ports: { payments: createWechatPayProvider(settings) },
    attach({ http, ctx }) {
      http.addHook('onReady', () => restorePaidOrders(ctx.sql, simulator));
      http.post<{ Body: LaunchParameters }>('/dev/cashier/order', ({ body }) => {
        const { description, amount } = simulator.openCashier(body).request;
        return { description, amountFen: amount.total };
      });
      http.post<{ Body: LaunchParameters }>('/dev/cashier/payment', async ({ body }) => ({
        result: await simulator.payOrder(body).then(
          (): CashierResult => 'success',
          (): CashierResult => 'error',
        ),
      }));
    },
    close: () => simulator.close(),
  };
}
