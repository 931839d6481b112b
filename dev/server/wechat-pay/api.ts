import { once } from 'node:events';
import { fastify, type FastifyInstance, type FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from './api-error.ts';
import { merchant } from './credentials.ts';
import { buildTransaction, type OrderStore } from './orders.ts';
import { buildRefundBody, type Refund, type RefundStore } from './refunds.ts';
import { buildSignatureHeaders, verifyRequest } from './signing.ts';

type Operation = 'createOrder' | 'queryOrder' | 'closeOrder' | 'createRefund' | 'queryRefund';
type ApiRequest = FastifyRequest<{ Params: { number: string }; Body: string | undefined }>;

export interface ApiBehaviour {
  /** `stall` never answers, `error` answers SYSTEM_ERROR, and `forge` answers with an invalid signature. */
  api: 'normal' | 'stall' | 'error' | 'forge';
  /** Runs before an operation takes effect. It may delay the operation or throw an `ApiError`. */
  beforeOperation?: (operation: Operation) => void | Promise<void>;
}

interface ApiOptions {
  orders: OrderStore;
  refunds: RefundStore;
  getBehaviour: () => ApiBehaviour;
  onRefundAccepted: (refund: Refund) => Promise<void>;
}

const merchantField = z.strictObject({ mchid: z.literal(merchant.id) });
const parseBody = (request: ApiRequest): unknown => JSON.parse(request.body ?? '');

/** The HTTP side of WeChat Pay API v3. */
export function createApi({ orders, refunds, getBehaviour, onRefundAccepted }: ApiOptions): FastifyInstance {
  const http = fastify({ forceCloseConnections: true });
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );
  http.setErrorHandler<Error>((error, _request, reply) => {
    const { status, code } = error instanceof ApiError ? error : { status: 400, code: 'PARAM_ERROR' };
    return reply.status(status).send({ code, message: error.message });
  });
  http.addHook<string | undefined>('onSend', (_request, reply, body, done) => {
    reply.headers(buildSignatureHeaders(getBehaviour().api === 'forge' ? 'another body' : (body ?? '')));
    done();
  });

  function addRoute(
    operation: Operation,
    method: string,
    url: string,
    respond: (request: ApiRequest) => unknown,
  ): void {
    http.route({
      method,
      url,
      async handler(request: ApiRequest, reply) {
        const { api, beforeOperation } = getBehaviour();
        if (api === 'stall') return once(reply.raw, 'close');
        if (api === 'error') throw new ApiError(500, 'SYSTEM_ERROR', 'Simulated outage');

        const { authorization = '', accept } = request.headers;
        verifyRequest({ method, url: request.url, authorization, body: request.body ?? '' });
        if (accept !== 'application/json')
          throw new ApiError(400, 'INVALID_REQUEST', 'Accept must be application/json');
        await beforeOperation?.(operation);
        return (await respond(request)) ?? reply.status(204).send();
      },
    });
  }

  addRoute('createOrder', 'POST', '/v3/pay/transactions/app', (request) => ({
    prepay_id: orders.createOrder(parseBody(request)),
  }));
  addRoute('queryOrder', 'GET', '/v3/pay/transactions/out-trade-no/:number', ({ params, query }) => {
    merchantField.parse({ ...(query as object) });
    return buildTransaction(orders.getOrder(params.number));
  });
  addRoute('closeOrder', 'POST', '/v3/pay/transactions/out-trade-no/:number/close', (request) => {
    merchantField.parse(parseBody(request));
    orders.closeOrder(request.params.number);
  });
  addRoute('createRefund', 'POST', '/v3/refund/domestic/refunds', async (request) => {
    const refund = refunds.createRefund(parseBody(request));
    // Built first, so the notification overtakes a PROCESSING response: the hardest order for the receiver.
    const response = buildRefundBody(refund, 'status');
    await onRefundAccepted(refund);
    return response;
  });
  addRoute('queryRefund', 'GET', '/v3/refund/domestic/refunds/:number', ({ params }) =>
    buildRefundBody(refunds.getRefund(params.number), 'status'),
  );
  return http;
}
