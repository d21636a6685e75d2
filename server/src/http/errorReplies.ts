import { BINARY_BODY_REQUIRED, bytesSchema } from '@daymark/core/api/binary';
import { ERROR_STATUS, type ErrorReply } from '@daymark/core/api/errors';
import { PlanEditError } from '@daymark/core/plan/edits';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, notFound, RateLimitError } from './apiError';

type Failure = Error & { code?: string; statusCode?: number };

export function replyWithError(error: Failure, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields } = toApiError(error, request);
  if (code === 'internal') request.log.error({ err: error }, 'A request failed');
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  if (error instanceof RateLimitError) {
    reply.header('retry-after', Math.ceil((error.retryAt.getTime() - Date.now()) / 1000));
  }
  reply.code(ERROR_STATUS[code]).send({ error: { code, message, fields } } satisfies ErrorReply);
}

function toApiError(error: Failure, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof PlanEditError) return new ApiError('conflict', error.message);
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new ApiError(
        'too_large',
        `Send at most ${request.routeOptions.bodyLimit / 2 ** 20} MB at a time`,
      );
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return request.routeOptions.schema?.body === bytesSchema
        ? new ApiError('invalid_request', BINARY_BODY_REQUIRED)
        : new ApiError('invalid_request', 'Send valid JSON, as application/json');
    case 'FST_ERR_BAD_URL':
    case 'FST_ERR_MAX_PARAM_LENGTH':
      return notFound('address');
  }
  return (error.statusCode ?? ERROR_STATUS.internal) < ERROR_STATUS.internal
    ? new ApiError('invalid_request', 'That request could not be read')
    : new ApiError('internal', 'Something went wrong on our side. Try again');
}
