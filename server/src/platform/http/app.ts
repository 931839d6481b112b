import type { Endpoint } from '@expat/contract/core/endpoint';
import { serverTimeHeader } from '@expat/contract/core/request';
import { transportLimits } from '@expat/contract/core/limits';
import { socketPath } from '@expat/contract/core/socket';
import staticFiles from '@fastify/static';
import websocket from '@fastify/websocket';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../context.ts';
import { serveSocket } from '../realtime/connection.ts';
import type { SocketHub } from '../realtime/hub.ts';
import { Refusal } from '../refusal.ts';
import { sendError } from './errors.ts';
import type { Route } from './route.ts';

const idleConnectionMs = 120_000;
// The server sends no HTML, so the other browser headers would only add 500 bytes to each response.
const securityHeaders = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};
const socketOptions = {
  maxPayload: transportLimits.socketFrameBytes,
  // A phone that lost its network never answers a close frame, and the default of 30 s outlasts the shutdown timeout.
  closeTimeout: 1000,
};

function setBodyParser(scope: FastifyInstance, body: Endpoint['body']): void {
  if (body) scope.removeAllContentTypeParsers();
  if (body === 'stream') scope.addContentTypeParser('*', (_request, stream, done) => done(null, stream));
  if (body === 'bytes') {
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  }
}

function addRoute(scope: FastifyInstance, ctx: Context, route: Route): void {
  const { method, path, sendsFile } = route.endpoint;
  scope.route({
    method,
    url: path,
    async handler(request, reply) {
      reply.header(serverTimeHeader, ctx.clock.now().getTime());
      // iOS would otherwise keep chats and wallets in its disk cache after sign-out.
      if (!sendsFile) reply.header('cache-control', 'no-store');
      const answer = await route.handle(ctx, { request, reply });
      if (reply.sent) return reply;
      return answer === undefined ? reply.status(204).send() : answer;
    },
  });
}

export async function createHttp(ctx: Context, routes: Route[], hub: SocketHub): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const http = fastify({
    loggerInstance,
    childLoggerFactory: (logger) => logger,
    // Addresses hold search words and ids, so requests are logged by route below.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: transportLimits.jsonBodyBytes,
    connectionTimeout: idleConnectionMs,
    trustProxy: ctx.settings.TRUSTED_PROXIES,
    frameworkErrors: (error, request, reply) => sendError(ctx, error, { request, reply }),
  });

  http.setErrorHandler<Refusal>((error, request, reply) => sendError(ctx, error, { request, reply }));
  http.setNotFoundHandler((request, reply) => sendError(ctx, new Refusal('not_found'), { request, reply }));
  http.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const level = status >= 400 || elapsedTime > 1000 ? 'info' : 'debug';
    if (ctx.log.isLevelEnabled(level)) {
      const { method, routeOptions } = request;
      ctx.log[level]({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'request');
    }
    done();
  });

  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(securityHeaders);
    done();
  });
  await http.register(staticFiles, { serve: false });
  await http.register(websocket, {
    options: socketOptions,
    // A protocol violation, such as an oversized frame, is a client error and `ws` already closes the socket.
    errorHandler: (error) => ctx.log.info({ err: error }, 'socket error'),
  });

  http.get(socketPath, { websocket: true }, (socket) => serveSocket(ctx, hub, socket));
  // One scope for each kind of body, because a scope's routes share its body parsers.
  for (const [body, scopeRoutes] of Map.groupBy(routes, ({ endpoint }) => endpoint.body)) {
    http.register((scope, _options, done) => {
      setBodyParser(scope, body);
      for (const route of scopeRoutes) addRoute(scope, ctx, route);
      done();
    });
  }
  return http;
}
