import { setTimeout as sleep } from 'node:timers/promises';

import { Agent, type Dispatcher, errors, request } from 'undici';

const MAX_RESPONSE_BYTES = 5 * 2 ** 20;
const RETRY_DELAYS_MS = [250, 750];
const RETRYABLE_STATUS_CODES = [408, 429, 500, 502, 503, 504];

const utf8Decoder = new TextDecoder();

export type UpstreamRequest = {
  method: Dispatcher.HttpMethod;
  path: string;
  body?: unknown;
  /** Covers all attempts and the response body. */
  timeoutMs: number;
  /** Only a request with no side effects is retried. */
  isReadOnly: boolean;
};

export type UpstreamResponse = { contentType: string; bytes: Buffer };

/** Rejects unless the status is 2xx. It follows no redirect, which could send the API key to another host. */
export type SendUpstream = (request: UpstreamRequest) => Promise<UpstreamResponse>;

class UpstreamStatusError extends Error {
  constructor(readonly statusCode: number) {
    super(`The upstream server responded with status ${statusCode}`);
  }
}

export function createUpstream(baseUrl: string, headers: Record<string, string>): SendUpstream {
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });

  async function sendAttempt(
    { method, path, body }: UpstreamRequest,
    signal: AbortSignal,
  ): Promise<UpstreamResponse> {
    const response = await request(baseUrl + path, {
      dispatcher,
      method,
      headers: { ...headers, ...(body !== undefined && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
      signal,
    });
    if (response.statusCode >= 300) {
      await response.body.dump();
      throw new UpstreamStatusError(response.statusCode);
    }
    return {
      contentType: String(response.headers['content-type']),
      bytes: Buffer.from(await response.body.arrayBuffer()),
    };
  }

  // undici's RetryAgent fails on a 1xx response, and on a truncated body unless the server supports Range.
  return async (upstreamRequest) => {
    const signal = AbortSignal.timeout(upstreamRequest.timeoutMs);
    const retryDelaysMs = upstreamRequest.isReadOnly ? RETRY_DELAYS_MS : [];
    for (const delayMs of retryDelaysMs) {
      try {
        return await sendAttempt(upstreamRequest, signal);
      } catch (error) {
        if (signal.aborted || !isRetryable(error)) throw error;
        await sleep(delayMs, undefined, { signal });
      }
    }
    return sendAttempt(upstreamRequest, signal);
  };
}

function isRetryable(error: unknown): boolean {
  return error instanceof UpstreamStatusError
    ? RETRYABLE_STATUS_CODES.includes(error.statusCode)
    : !(error instanceof errors.ResponseExceededMaxSizeError);
}

export function parseJsonBody({ bytes }: UpstreamResponse): unknown {
  return JSON.parse(utf8Decoder.decode(bytes));
}

/** A rejection handler that turns a 404 into undefined. */
export function ignoreNotFound(error: unknown): undefined {
  if (error instanceof UpstreamStatusError && error.statusCode === 404) return undefined;
  throw error;
}
