import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@daymark/core/api/errors';

import { commonWords } from '@/words/common';

export type ApiProblem =
  | {
      kind:
        | 'offline'
        | 'unreachable'
        | 'timeout'
        | 'unavailable'
        | 'bad-reply'
        | 'signed-out'
        | 'unexpected';
    }
  | { kind: 'rate-limited'; message: string }
  /** The only kind for which sending the same request again is pointless. */
  | ({ kind: 'refused' } & ErrorReply['error']);

/** What every call of an `ApiClient` rejects with, so that screens never see a status code. */
export class ApiError extends Error {
  constructor(readonly problem: ApiProblem) {
    super(problem.kind);
  }
}

export function problemOf(error: unknown): ApiProblem {
  return error instanceof ApiError ? error.problem : { kind: 'unexpected' };
}

export function isRefusal(error: unknown, code?: ErrorCode): boolean {
  const problem = problemOf(error);
  return problem.kind === 'refused' && (!code || problem.code === code);
}

/** An error without Daymark's own body came from a proxy or a hotel's Wi-Fi page, and decides nothing. */
export function problemForStatus(
  status: number,
  error: ErrorReply['error'] | undefined,
): ApiProblem {
  if (!error || status >= ERROR_STATUS.internal) return { kind: 'unavailable' };
  if (status === ERROR_STATUS.unauthorized) return { kind: 'signed-out' };
  if (status === ERROR_STATUS.rate_limited) return { kind: 'rate-limited', message: error.message };
  return { kind: 'refused', ...error };
}

export function describeError(error: unknown): string {
  const problem = problemOf(error);
  if ('message' in problem) return problem.message;
  return problem.kind === 'offline' ? commonWords.offline : commonWords.problems[problem.kind];
}
