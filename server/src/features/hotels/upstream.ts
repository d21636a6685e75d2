import ky, { HTTPError, type KyResponse } from 'ky';

const READ_RETRY = {
  limit: 2,
  methods: ['get', 'post'],
  statusCodes: [408, 429, 500, 502, 503, 504],
};

export type UpstreamRequest = {
  method: string;
  path: string;
  body?: unknown;
  /** Covers all attempts and the response body. */
  timeoutMs: number;
  /** Only a request with no side effects is retried. */
  isReadOnly: boolean;
};

/** Rejects with ky's `HTTPError` unless the status is 2xx. */
export type SendUpstream = (request: UpstreamRequest) => Promise<KyResponse>;

export function createUpstream(baseUrl: string, headers: Record<string, string>): SendUpstream {
  return ({ method, path, body, timeoutMs, isReadOnly }) =>
    ky(baseUrl + path, {
      method,
      headers,
      json: body,
      // A redirect would forward the API key to another host.
      redirect: 'error',
      retry: isReadOnly ? READ_RETRY : 0,
      timeout: false,
      signal: AbortSignal.timeout(timeoutMs),
    });
}

/** A rejection handler that turns a 404 into undefined. */
export function ignoreNotFound(error: unknown): undefined {
  if (error instanceof HTTPError && error.response.status === 404) return undefined;
  throw error;
}
