import type { LanguageModel } from '@daymark/assistant/assistant';
import type { ModelSettings } from '@daymark/assistant/model/openModel';
import type { FastifyBaseLogger } from 'fastify';

import { requireSetting, type Settings } from '../../settings';
import type { DraftGuide } from '../generation/guideDrafter';

/** Returns neither function unless MODEL_URL is set. The SDK is imported lazily to keep startup fast. */
export async function openLanguageModel(
  settings: Settings,
  additionsDirectory: string,
  log: FastifyBaseLogger,
): Promise<{ model?: LanguageModel; draftGuide?: DraftGuide }> {
  if (!settings.MODEL_URL) return {};
  const modelSettings: ModelSettings = {
    url: settings.MODEL_URL,
    name: requireSetting(settings, 'MODEL_NAME', 'MODEL_URL'),
    apiKey: settings.MODEL_API_KEY,
    timeoutMs: settings.MODEL_TIMEOUT_MS,
    onFailure: (reason) =>
      log.warn({ reason }, 'The model failed, so the built-in result was used'),
  };
  const { openModel } = await import('@daymark/assistant/model/openModel');
  const { draftGuide } = await import('@daymark/assistant/model/draftGuide');
  return {
    model: openModel(modelSettings),
    draftGuide: (place) => draftGuide(modelSettings, additionsDirectory, place),
  };
}
