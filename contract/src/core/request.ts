import { type Endpoint, hasJsonBody, type InputOf } from './endpoint.ts';

/** Every reply gives the server's time in Unix milliseconds, so countdowns do not rest on the phone's clock. */
export const serverTimeHeader = 'x-server-time';

type QueryValue = string | number | boolean | string[];

export interface HttpRequest {
  method: Endpoint['method'];
  path: string;
  headers: Record<string, string>;
  body?: string;
}

/** Lays an endpoint's input out as an HTTP request. */
export function toRequest<E extends Endpoint>(endpoint: E, input: InputOf<E>, token?: string): HttpRequest {
  const fields = { ...input } as Record<string, QueryValue | null | undefined>;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = fields[name];
    delete fields[name];
    return encodeURIComponent(String(value));
  });
  const { method } = endpoint;
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  if (hasJsonBody(endpoint)) {
    return {
      method,
      path,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(fields),
    };
  }
  const query = Object.entries(fields)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method, path: query ? `${path}?${query}` : path, headers };
}
