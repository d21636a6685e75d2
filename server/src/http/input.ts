import { BINARY_MIME, bytesSchema } from '@daymark/core/api/binary';
import { errorCodes, type FastifyInstance } from 'fastify';
import type { z } from 'zod';

import { ApiError, notFound } from './apiError';

export const BODY_LIMIT_MB = 1;
const MAX_FAULTS_NAMED = 20;

/** Parses JSON and binary bodies, and checks each part of a request with its route's zod schema. */
export function checkInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients name this type even when they send nothing.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
  );
  app.addContentTypeParser(BINARY_MIME, { parseAs: 'buffer' }, (request, body, done) => {
    if (request.routeOptions.schema?.body === bytesSchema) done(null, body);
    else done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
  });

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {}, { error: inPlainWords });
    if (!error) return { value: data };
    return { error: httpPart === 'params' ? notFound('address') : toRefusal(error.issues) };
  });
}

/** Checks what a handler has put together from its input, and refuses it as that input would be. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input, { error: inPlainWords });
  if (!result.success) throw toRefusal(result.error.issues);
  return result.data;
}

function toRefusal(issues: z.core.$ZodIssue[]): ApiError {
  const fields = new Map<string, string>();
  for (const { path, message } of issues.slice(0, MAX_FAULTS_NAMED)) {
    const field = path.join('.') || 'body';
    if (!fields.has(field)) fields.set(field, message);
  }
  const message = [...new Set(fields.values())].join('. ');
  return new ApiError('invalid_request', message, Object.fromEntries(fields));
}

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  int: 'a whole number',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

/** Words for a fault whose schema has none of its own. */
function inPlainWords(issue: z.core.$ZodRawIssue): string {
  const name = issue.path?.findLast((key) => typeof key === 'string') ?? 'request';
  const subject = `The ${name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)}`;
  if (issue.input === undefined) return `${subject} must be given`;
  switch (issue.code) {
    case 'invalid_type':
      return `${subject} must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `${subject} must be one of: ${issue.values.join(', ')}`;
    case 'too_small':
      return `${subject} must ${issue.origin === 'array' ? 'number' : 'be'} at least ${issue.minimum}`;
    case 'too_big':
      return `${subject} must ${issue.origin === 'array' ? 'number' : 'be'} at most ${issue.maximum}`;
    default:
      return `${subject} could not be understood`;
  }
}
