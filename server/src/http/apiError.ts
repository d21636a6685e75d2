import type { ErrorCode } from '@daymark/core/api/errors';

/** A refusal whose message is fit to show to the traveller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAt: Date,
  ) {
    super('rate_limited', message);
  }
}

/** What is missing and what is another's get the same answer. */
export function notFound(thing: string): ApiError {
  return new ApiError('not_found', `That ${thing} was not found`);
}

export function fieldError(
  field: string,
  message: string,
  code: ErrorCode = 'invalid_request',
): ApiError {
  return new ApiError(code, message, { [field]: message });
}
