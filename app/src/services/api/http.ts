import type { Endpoint } from '@daymark/core/api/endpoint';
import { type ApiClient, endpoints } from '@daymark/core/api/endpoints';
import { errorReplySchema } from '@daymark/core/api/errors';
import { buildRequestPath } from '@daymark/core/api/requestPath';

import { parseJson } from '@/lib/parseJson';

import { clientFrom } from './client';
import { ApiError, problemForStatus } from './problem';

const TIMEOUT_MS = 15_000;

type HttpOptions = { baseUrl: string; accessToken?: string; isOnline: () => boolean };

export function createHttpClient({ baseUrl, accessToken, isOnline }: HttpOptions): ApiClient {
  return clientFrom(async (name, request) => {
    if (!isOnline()) throw new ApiError({ kind: 'offline' });
    const endpoint: Endpoint = endpoints[name];
    const { ok, status, text } = await exchange(baseUrl + buildRequestPath(endpoint, request), {
      method: endpoint.method,
      headers: {
        Accept: 'application/json',
        ...(endpoint.body && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: endpoint.body && JSON.stringify(request.body),
    });
    if (!ok) throw new ApiError(problemForStatus(status, parseJson(text, errorReplySchema)?.error));
    const reply = parseJson(text, endpoint.reply);
    if (reply === undefined) throw new ApiError({ kind: 'bad-reply' });
    return reply;
  });
}

async function exchange(
  url: string,
  init: RequestInit,
): Promise<{ ok: boolean; status: number; text: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch {
    throw new ApiError({ kind: controller.signal.aborted ? 'timeout' : 'unreachable' });
  } finally {
    clearTimeout(timer);
  }
}
