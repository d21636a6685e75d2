import { z } from 'zod';

/** Every error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  sign_in_required: 403,
  premium_required: 403,
  quota_exceeded: 403,
  not_found: 404,
  conflict: 409,
  plan_changed: 409,
  outside_trip: 409,
  price_changed: 409,
  sold_out: 409,
  gone: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each field at fault, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorCode = keyof typeof ERROR_STATUS;
export type ErrorReply = z.infer<typeof errorReplySchema>;
