import { z } from 'zod';

/** Each level includes those before it. An `account` is signed in; a `member` also has a profile. */
export const accessLevels = ['public', 'account', 'member', 'editor'] as const;
export type Access = (typeof accessLevels)[number];

export interface Endpoint<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
  Level extends Access = Access,
> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: `/${string}`;
  summary: string;
  access: Level;
  /** Fields named in the path travel there; the rest go in the JSON body or, lacking one, the query. */
  input: Input;
  output: Output;
  /** A body that is not JSON: a `stream` is a file of any size, `bytes` a small signed message. */
  body?: 'stream' | 'bytes';
  /** Set when the reply is a file instead of JSON. */
  sendsFile?: true;
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

/** What one feature adds to the API: its endpoints, its error codes with their statuses, its socket events. */
export interface FeatureContract {
  endpoints: Record<string, Endpoint>;
  errors: Record<string, number>;
  events: Record<string, z.ZodType>;
}

export const noInput = z.object({});
export const noContent = z.void();

export function endpoint<Input extends z.ZodObject, Output extends z.ZodType, Level extends Access>(
  definition: Endpoint<Input, Output, Level>,
): Endpoint<Input, Output, Level> {
  return definition;
}

export function hasJsonBody({ method, body }: Endpoint): boolean {
  return (method === 'POST' || method === 'PUT') && body === undefined;
}
