import {
  type Access,
  type Endpoint,
  hasJsonBody,
  type OutputOf,
  type ParsedInputOf,
} from '@expat/contract/core/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { admit, checkSession, levelOf, selectStanding } from '../auth/session-access.ts';
import type { Claims } from '../auth/tokens.ts';
import type { Context } from '../context.ts';
import type { Fragment } from '../db/connection.ts';
import { literal } from '../db/paging.ts';
import { precompile } from '../db/precompile.ts';
import { createLazyValue } from '../lazy.ts';
import type { RateRule } from '../rate-limits.ts';
import { Refusal } from '../refusal.ts';

/** The signed-in caller. */
export interface Viewer {
  id: string;
  sessionId: string;
}

export interface Actor extends Viewer {
  isEditor: boolean;
}

/** The caller of a `write`, whose token is valid but whose session has not been checked. */
export interface UnverifiedCaller {
  claims: Claims;
  verifySession: () => Promise<unknown>;
}

/** For the few handlers that need more than their input: the caller's address, a raw body, a file reply. */
export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route {
  endpoint: Endpoint;
  handle(ctx: Context, exchange: Exchange): Promise<unknown>;
}

type SignedIn = Endpoint & { access: 'account' | 'member' | 'editor' };
type Answer<E extends Endpoint> = OutputOf<E> | Promise<OutputOf<E>>;

const memberWrites: RateRule = { name: 'writes', points: 600, seconds: 60, unsharedPoints: 60 };
const mostFieldsReported = 20;

function parseInput<E extends Endpoint>(endpoint: E, request: FastifyRequest): ParsedInputOf<E> {
  const fields = (hasJsonBody(endpoint) ? request.body : request.query) ?? {};
  const isObject = typeof fields === 'object' && !Array.isArray(fields);
  const result = endpoint.input.safeParse(isObject ? { ...fields, ...(request.params as object) } : fields);
  if (result.success) return result.data as ParsedInputOf<E>;

  throw new Refusal('invalid_input', {
    fields: result.error.issues
      .slice(0, mostFieldsReported)
      .map(({ path, message }) => ({ path: path.join('.'), message })),
  });
}

function readClaims(ctx: Context, request: FastifyRequest): Claims {
  return ctx.tokens.verify(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
}

const viewerOf = ({ memberId, sessionId }: Claims): Viewer => ({ id: memberId, sessionId });

/** Selects one JSON value. No row means `not_found`. */
type BodySelect<Input> = (ctx: Context, input: Input, viewer: Viewer) => Fragment;
/** Selects the `Standing` of `claims` and, if it is sufficient, the response as `body`. */
type AuthorizedSelect<Input> = (ctx: Context, input: Input, claims: Claims) => Fragment;

function authorizeSelect<Input>(access: Access, select: BodySelect<Input>): AuthorizedSelect<Input> {
  return (ctx, input, claims) => ctx.sql`
    select level, is_due_touch,
      case when level >= ${literal(ctx.sql, levelOf(access))} then (${select(ctx, input, viewerOf(claims))}) end as body
    from (${selectStanding(ctx, claims)}) standing`;
}

/** The statement of a `precompiledRead`. See `precompile` for `boundFields` and what `select` may do. */
export function precompileRead<Input extends object>(
  select: BodySelect<Input>,
  boundFields: (keyof Input)[],
): AuthorizedSelect<Input> {
  return precompile(authorizeSelect('member', select), boundFields);
}

function createReadRoute<E extends SignedIn>(endpoint: E, select: AuthorizedSelect<ParsedInputOf<E>>): Route {
  return {
    endpoint,
    async handle(ctx, { request, reply }) {
      const claims = readClaims(ctx, request);
      // Raw buffers, so that the body is not decoded from UTF-8 only to be encoded again.
      const [row] = await select(ctx, parseInput(endpoint, request), claims).raw();
      const [level, isDueTouch, body] = row ?? [];
      const standing = row && { level: Number(String(level)), isDueTouch: String(isDueTouch) === 't' };

      await admit(ctx, claims, endpoint.access, standing);
      if (!body) throw new Refusal('not_found');
      reply.type('application/json; charset=utf-8');
      return body;
    },
  };
}

/** A read in one prepared statement: PostgreSQL checks the session and builds the response, which is sent unparsed. */
export function read<E extends SignedIn>(endpoint: E, select: BodySelect<ParsedInputOf<E>>): Route {
  return createReadRoute(endpoint, authorizeSelect(endpoint.access, select));
}

/** A frequent `read`, whose statement comes from `precompileRead`. */
export function precompiledRead<E extends Endpoint & { access: 'member' }>(
  endpoint: E,
  select: AuthorizedSelect<ParsedInputOf<E>>,
): Route {
  return createReadRoute(endpoint, select);
}

/**
 * A frequent write in one round trip. The session is not checked before `run`, which must either put
 * `isSignedInMember` in its statement and refuse when no row results, or await `caller.verifySession` first.
 */
export function write<E extends Endpoint & { access: 'member' }>(
  endpoint: E,
  run: (ctx: Context, input: ParsedInputOf<E>, caller: UnverifiedCaller) => Answer<E>,
): Route {
  return {
    endpoint,
    async handle(ctx, { request }) {
      const claims = readClaims(ctx, request);
      const verifySession = createLazyValue(() => checkSession(ctx, claims, endpoint.access));
      try {
        await ctx.limits.consume(memberWrites, claims.memberId, verifySession);
        return await run(ctx, parseInput(endpoint, request), { claims, verifySession });
      } catch (error) {
        // A session error takes precedence over the refusal that it caused.
        if (error instanceof Refusal) await verifySession();
        throw error;
      }
    },
  };
}

/** Anything else that a signed-in caller does. Access is checked before the use case runs. */
export function action<E extends SignedIn>(
  endpoint: E,
  run: (ctx: Context, input: ParsedInputOf<E>, actor: Actor, exchange: Exchange) => Answer<E>,
): Route {
  return {
    endpoint,
    async handle(ctx, exchange) {
      const claims = readClaims(ctx, exchange.request);
      const { level } = await checkSession(ctx, claims, endpoint.access);
      if (endpoint.method !== 'GET') await ctx.limits.consume(memberWrites, claims.memberId);

      const actor = { ...viewerOf(claims), isEditor: level >= levelOf('editor') };
      return run(ctx, parseInput(endpoint, exchange.request), actor, exchange);
    },
  };
}

/** An endpoint that needs no sign-in. */
export function open<E extends Endpoint & { access: 'public' }>(
  endpoint: E,
  run: (ctx: Context, input: ParsedInputOf<E>, exchange: Exchange) => Answer<E>,
): Route {
  return {
    endpoint,
    handle: async (ctx, exchange) => run(ctx, parseInput(endpoint, exchange.request), exchange),
  };
}
