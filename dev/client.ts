import { isDeepStrictEqual } from 'node:util';
import type { Endpoint, InputOf, OutputOf } from '@expat/contract/core/endpoint';
import { errorReply } from '@expat/contract/core/errors';
import { toRequest } from '@expat/contract/core/request';
import type { z } from 'zod';

export interface Client {
  /** Calls an endpoint and holds its reply strictly to the contract. A refusal is thrown with its `code`. */
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>, file?: Uint8Array): Promise<OutputOf<E>>;
  /** Sends the same request and gives the reply as it came. */
  send<E extends Endpoint>(endpoint: E, input: InputOf<E>, init?: RequestInit): Promise<Response>;
}

/** Parsing drops unknown fields, so a value that parsing changes held something the contract does not name. */
export function parseStrictly<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  source: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success && isDeepStrictEqual(result.data, value)) return result.data;
  throw new Error(
    `${source} breaks the contract: ${result.error?.message ?? 'extra fields'} in ${JSON.stringify(value)}`,
  );
}

export function createClient(serverUrl: string, token?: string): Client {
  const send: Client['send'] = (endpoint, input, init) => {
    const { path, ...request } = toRequest(endpoint, input, token);
    const headers = { ...request.headers, ...Object.fromEntries(new Headers(init?.headers)) };
    return fetch(serverUrl + path, { ...request, ...init, headers });
  };

  async function call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    file?: Uint8Array,
  ): Promise<OutputOf<E>> {
    const upload = file && { body: file, headers: { 'content-type': 'application/octet-stream' } };
    const response = await send(endpoint, input, upload);
    const source = `${endpoint.method} ${endpoint.path}`;
    const reply: unknown = response.status === 204 ? undefined : await response.json();
    if (response.ok) return parseStrictly<E['output']>(endpoint.output, reply, source);

    const { error } = parseStrictly(errorReply, reply, source);
    throw Object.assign(new Error(`${source} refused: ${JSON.stringify(error)}`), error);
  }

  return { call, send };
}
