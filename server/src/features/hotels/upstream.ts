import { Agent, type Dispatcher, request, RetryAgent } from 'undici';

const MAX_RESPONSE_BYTES = 5 * 2 ** 20;

export type UpstreamRequest = {
  method: Dispatcher.HttpMethod;
  path: string;
  body?: unknown;
  /** Covers all attempts and the response body. */
  timeoutMs: number;
  /** Only a request with no side effects is retried. */
  isReadOnly: boolean;
};

export type UpstreamResponse = Dispatcher.ResponseData;

/** Rejects unless the status is 2xx. It follows no redirect, which could send the API key to another host. */
export type SendUpstream = (request: UpstreamRequest) => Promise<UpstreamResponse>;

class UpstreamStatusError extends Error {
  constructor(readonly statusCode: number) {
    super(`The upstream server responded with status ${statusCode}`);
  }
}

export function createUpstream(baseUrl: string, headers: Record<string, string>): SendUpstream {
  const agent = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });
  const retryAgent = new RetryAgent(agent, {
    maxRetries: 2,
    minTimeout: 300,
    maxTimeout: 1000,
    methods: ['GET', 'POST'],
    statusCodes: [408, 429, 500, 502, 503, 504],
  });

  return async ({ method, path, body, timeoutMs, isReadOnly }) => {
    const response = await request(baseUrl + path, {
      dispatcher: isReadOnly ? retryAgent : agent,
      method,
      headers: { ...headers, ...(body !== undefined && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.statusCode < 300) return response;
    await response.body.dump();
    throw new UpstreamStatusError(response.statusCode);
  };
}

/** A rejection handler that turns a 404 into undefined. */
export function ignoreNotFound(error: unknown): undefined {
  if (error instanceof UpstreamStatusError && error.statusCode === 404) return undefined;
  throw error;
}
