import { z } from 'zod';

/** Error codes that any endpoint may give, with their HTTP statuses. */
export const commonErrors = {
  invalid_input: 400,
  signed_out: 401,
  profile_required: 403,
  forbidden: 403,
  not_found: 404,
  id_taken: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  not_configured: 501,
  unavailable: 503,
} as const;

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    /** Values that the wording needs, such as `retryAfterSeconds` or the `fields` that were refused. */
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
