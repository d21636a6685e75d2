import { BINARY_MIME, bytesSchema, fileReplySchema } from '@daymark/core/api/binary';
import type { Endpoint } from '@daymark/core/api/endpoint';
import { type ApiClient, endpoints } from '@daymark/core/api/endpoints';
import { errorReplySchema } from '@daymark/core/api/errors';
import { buildRequestPath } from '@daymark/core/api/requestPath';

import { parseJson } from '@/lib/parseJson';

import { clientFrom } from './client';
import { ApiError, problemForStatus } from './problem';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 180_000;

type HttpOptions = { baseUrl: string; accessToken?: string; isOnline: () => boolean };

export function createHttpClient({ baseUrl, accessToken, isOnline }: HttpOptions): ApiClient {
  return clientFrom(async (name, request) => {
    if (!isOnline()) throw new ApiError({ kind: 'offline' });
    const endpoint: Endpoint = endpoints[name];
    const isUpload = endpoint.body === bytesSchema;
    const isDownload = endpoint.reply === fileReplySchema;
    const init: RequestInit = {
      method: endpoint.method,
      headers: {
        Accept: isDownload ? '*/*' : 'application/json',
        ...(endpoint.body && { 'Content-Type': isUpload ? BINARY_MIME : 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: isUpload
        ? bytesSchema.parse(request.body)
        : endpoint.body && JSON.stringify(request.body),
    };

    const controller = new AbortController();
    const timeoutMs = isUpload || isDownload ? FILE_TIMEOUT_MS : TIMEOUT_MS;
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const url = baseUrl + buildRequestPath(endpoint, request);
      return await readReply(endpoint, await fetch(url, { ...init, signal: controller.signal }));
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError({ kind: controller.signal.aborted ? 'timeout' : 'unreachable' });
    } finally {
      clearTimeout(timer);
    }
  });
}

async function readReply(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (!response.ok) {
    const errorReply = parseJson(await response.text(), errorReplySchema);
    throw new ApiError(problemForStatus(response.status, errorReply?.error));
  }
  if (endpoint.reply === fileReplySchema)
    return { bytes: new Uint8Array(await response.arrayBuffer()) };
  const reply = parseJson(await response.text(), endpoint.reply);
  if (reply === undefined) throw new ApiError({ kind: 'bad-reply' });
  return reply;
}
