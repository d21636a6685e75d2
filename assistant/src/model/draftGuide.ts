import { draftGuideSchema, saveDraftGuide } from '@daymark/atlas/additions/saveDraftGuide';
import { DataFileError } from '@daymark/atlas/dataFileError';
import type { Place } from '@daymark/core/places/place';
import { generateText, type ModelMessage, Output } from 'ai';
import { z } from 'zod';

import { createChatModel, describeFailure, type ModelSettings } from './openModel';

const DRAFT_TIMEOUT_MS = 120_000;
const MAX_OUTPUT_TOKENS = 8192;
const MAX_ATTEMPTS = 2;

const INSTRUCTIONS = `Write a short travel guide as one JSON object that fits the schema below.
Name only places that you are sure exist. If you know fewer than ten sights there, answer {}.
"at" is [latitude, longitude]. "area" is the name of one of "areas", within 4 km of the place.
"hours" uses OpenStreetMap notation, such as "Tu-Su 10:00-18:00" or "24/7".
"fame" runs from 1 (minor) to 5 (what the place is known for), and "price" from 0 (free) to 4.`;

/** Stores a draft guide for `place`. Failures go to `settings.onFailure`, and nothing is stored. */
export async function draftGuide(
  settings: ModelSettings,
  additionsDirectory: string,
  place: Place,
  timeoutMs = DRAFT_TIMEOUT_MS,
): Promise<void> {
  const { name, regionName, countryName, lat, lng } = place;
  const messages: ModelMessage[] = [
    { role: 'user', content: JSON.stringify({ name, regionName, countryName, lat, lng }) },
  ];
  const abortSignal = AbortSignal.timeout(timeoutMs);

  for (let attempt = 1; ; attempt += 1) {
    try {
      const { output, text } = await generateText({
        model: createChatModel(settings),
        system: `${INSTRUCTIONS}\n${JSON.stringify(z.toJSONSchema(draftGuideSchema, { io: 'input' }))}`,
        messages,
        output: Output.json(),
        temperature: 0,
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        maxRetries: 0,
        abortSignal,
      });
      if (JSON.stringify(output) === '{}')
        return settings.onFailure('The model does not know the place');
      messages.push({ role: 'assistant', content: text });
      return saveDraftGuide(additionsDirectory, place, output);
    } catch (error) {
      if (!(error instanceof DataFileError)) return settings.onFailure(describeFailure(error));
      if (attempt === MAX_ATTEMPTS) return settings.onFailure('The draft guide failed validation');
      messages.push({
        role: 'user',
        content: `Send the whole object again, with these faults fixed:\n${error.message}`,
      });
    }
  }
}
