import type { Endpoint } from '@expat/contract/core/endpoint';

export interface QueryTraits {
  /** Kept on the phone, to open with no network. */
  offline?: boolean;
  /** Changed by socket events, so fetched again whenever the socket returns. */
  live?: boolean;
}

/** Without `input`, or with part of it, a key matches every query of the endpoint that fits. */
export function keyOf(endpoint: Endpoint, input?: object): [string, object?] {
  return input ? [endpoint.path, input] : [endpoint.path];
}

const dayMs = 24 * 60 * 60 * 1000;

export function optionsFor({ offline, live }: QueryTraits): {
  meta: Record<string, unknown>;
  gcTime?: number;
} {
  return { meta: { offline, live }, ...(offline && { gcTime: 7 * dayMs }) };
}
