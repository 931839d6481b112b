import { randomUUID } from 'node:crypto';
import { buildTransaction, type Order } from './orders.ts';
import { buildRefundBody, type Refund } from './refunds.ts';
import { buildSignatureHeaders, encryptResource } from './signing.ts';

// WeChat Pay waits 5 s, which a loaded test machine can exceed.
const responseTimeoutMs = 30_000;

/** Ways to corrupt a notification. */
export interface NotificationOverrides {
  /** Fields replaced before encryption, so the signature stays valid. */
  resource?: object;
  /** Headers replaced after signing. */
  headers?: Record<string, string>;
  /** Changes the body after signing. */
  transformBody?: (body: string) => string;
  ageSeconds?: number;
}

interface Notification {
  notifyUrl: string;
  eventType: string;
  resourceType: 'transaction' | 'refund';
  resource: object;
}

export function buildPaymentNotification(order: Order): Notification {
  return {
    notifyUrl: order.request.notify_url,
    eventType: 'TRANSACTION.SUCCESS',
    resourceType: 'transaction',
    resource: buildTransaction(order),
  };
}

export function buildRefundNotification(refund: Refund): Notification {
  return {
    notifyUrl: refund.request.notify_url ?? refund.order.request.notify_url,
    eventType: `REFUND.${refund.state}`,
    resourceType: 'refund',
    resource: buildRefundBody(refund, 'refund_status'),
  };
}

/** Posts to the path of the notify URL on `serverUrl`, so that nothing leaves this machine. */
export function sendNotification(
  serverUrl: string,
  { notifyUrl, eventType, resourceType, resource }: Notification,
  overrides: NotificationOverrides = {},
): Promise<Response> {
  const envelope = {
    id: randomUUID(),
    create_time: new Date().toISOString(),
    event_type: eventType,
    resource_type: 'encrypt-resource',
    summary: resourceType === 'transaction' ? '支付成功' : '退款结果',
    resource: encryptResource(resourceType, { ...resource, ...overrides.resource }),
  };
  // Indented, so that a receiver that verifies re-serialised JSON fails.
  const body = JSON.stringify(envelope, undefined, 1);
  return fetch(serverUrl + new URL(notifyUrl).pathname, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...buildSignatureHeaders(body, overrides.ageSeconds),
      ...overrides.headers,
    },
    body: overrides.transformBody?.(body) ?? body,
    signal: AbortSignal.timeout(responseTimeoutMs),
  });
}
