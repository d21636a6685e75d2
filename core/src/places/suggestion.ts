import { z } from 'zod';

import { placeSchema } from './place';

export const MAX_MOOD_LENGTH = 500;

export const suggestionSchema = placeSchema.extend({ reason: z.string() });

export const suggestionResultSchema = z.object({
  suggestions: z.array(suggestionSchema),
  /** A label for each thing understood from the text, such as "Beaches" or "Not Europe". */
  criteria: z.array(z.string()),
  /** A message for the traveller when the suggestions are not what was asked for. */
  caveat: z.string().nullable(),
});

export type Suggestion = z.infer<typeof suggestionSchema>;
export type SuggestionResult = z.infer<typeof suggestionResultSchema>;
