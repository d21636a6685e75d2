import type { LanguageModel } from '@daymark/assistant/assistant';
import type { FastifyBaseLogger } from 'fastify';

import type { Settings } from '../../settings';
import { StartupError } from '../../startupError';

/** Returns undefined unless MODEL_URL is set. The SDK is imported lazily to keep startup fast. */
export async function openLanguageModel(
  { MODEL_URL, MODEL_NAME, MODEL_API_KEY, MODEL_TIMEOUT_MS }: Settings,
  log: FastifyBaseLogger,
): Promise<LanguageModel | undefined> {
  if (!MODEL_URL) return undefined;
  if (!MODEL_NAME) throw new StartupError('The setting MODEL_NAME is required with MODEL_URL.');
  const { openModel } = await import('@daymark/assistant/model/openModel');
  return openModel({
    url: MODEL_URL,
    name: MODEL_NAME,
    apiKey: MODEL_API_KEY,
    timeoutMs: MODEL_TIMEOUT_MS,
    onFailure: (reason) => log.warn({ reason }, 'The model failed, so the built-in reply was used'),
  });
}
