import type { LaunchParameters } from '@expat/contract/payments';
import type { Clock } from '../../../server/src/ports/clock.ts';
import { type ApiBehaviour, createApi } from './api.ts';
import { buildAdapterSettings } from './credentials.ts';
import {
  buildPaymentNotification,
  buildRefundNotification,
  type NotificationOverrides,
  sendNotification,
} from './notifications.ts';
import { type Order, OrderStore } from './orders.ts';
import { type Refund, type RefundState, RefundStore } from './refunds.ts';
import { verifyLaunchParameters } from './signing.ts';

const deliveryCounts = { send: 1, drop: 0, repeat: 5 };

interface Behaviour extends ApiBehaviour {
  /** `repeat` delivers each notification five times at once. */
  notifications: keyof typeof deliveryCounts;
  /** The state that an accepted refund moves to at once. */
  refundState: RefundState;
}

const defaultBehaviour: Behaviour = { api: 'normal', notifications: 'send', refundState: 'SUCCESS' };

export interface WechatPaySimulator {
  /** The `WECHAT_PAY_*` environment variables for a server, in this process or another. */
  settings: Record<string, string>;
  orders: OrderStore;
  refunds: RefundStore;
  /** Replaces the behaviour. Omitted fields return to their defaults. */
  setBehaviour(behaviour?: Partial<Behaviour>): void;
  /** Checks `launch` as the WeChat app does, and returns its order. */
  openCashier(launch: LaunchParameters): Order;
  /** Pays the order, and resolves once its notifications have been answered. */
  payOrder(launch: LaunchParameters, options?: { notify?: boolean }): Promise<void>;
  /** Sends one notification of a paid order, whatever the behaviour. */
  notifyPayment(paymentId: string, overrides?: NotificationOverrides): Promise<Response>;
  finishRefund(refund: Refund, state: RefundState): Promise<void>;
  close(): Promise<void>;
}

interface SimulatorOptions {
  clock: Clock;
  /** The origin of the server that receives notifications. */
  getServerUrl: () => string;
}

/** WeChat Pay has no sandbox. This speaks its wire protocol on loopback and enforces its documented limits. */
export async function startWechatPaySimulator({
  clock,
  getServerUrl,
}: SimulatorOptions): Promise<WechatPaySimulator> {
  const orders = new OrderStore(clock);
  const refunds = new RefundStore(clock, orders);
  let behaviour = defaultBehaviour;

  /** A failed delivery is not retried: the server has to recover by polling. */
  async function deliverNotification(notification: Parameters<typeof sendNotification>[1]): Promise<void> {
    const length = deliveryCounts[behaviour.notifications];
    await Promise.allSettled(Array.from({ length }, () => sendNotification(getServerUrl(), notification)));
  }

  function openCashier(launch: LaunchParameters): Order {
    verifyLaunchParameters(launch);
    return orders.getOrderByPrepayId(launch.prepayId);
  }

  async function finishRefund(refund: Refund, state: RefundState): Promise<void> {
    refund.state = state;
    if (state !== 'PROCESSING') await deliverNotification(buildRefundNotification(refund));
  }

  const http = createApi({
    orders,
    refunds,
    getBehaviour: () => behaviour,
    async onRefundAccepted(refund) {
      if (refund.state === 'PROCESSING') await finishRefund(refund, behaviour.refundState);
    },
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  return {
    settings: buildAdapterSettings(url),
    orders,
    refunds,
    openCashier,
    finishRefund,
    setBehaviour(overrides) {
      behaviour = { ...defaultBehaviour, ...overrides };
    },
    async payOrder(launch, { notify = true } = {}) {
      const order = openCashier(launch);
      orders.payOrder(order);
      if (notify) await deliverNotification(buildPaymentNotification(order));
    },
    notifyPayment(paymentId, overrides) {
      const order = orders.getOrder(paymentId.replaceAll('-', ''));
      return sendNotification(getServerUrl(), buildPaymentNotification(order), overrides);
    },
    close: () => http.close(),
  };
}
