import { z } from 'zod';

import { type EntityType, type Mention, mentionSchema } from './entities/entity';
import { intentSchema } from './intents';

/** One thing that a message asks for. */
export const requestSchema = z.object({
  intent: intentSchema,
  /** As typed. */
  text: z.string(),
  /** Folded, repaired and spaced, with a symbol such as `@day` for each mention. */
  gist: z.string(),
  mentions: z.array(mentionSchema),
  /** Words that are in no guide: an activity's title, a dish or a note. */
  phrase: z.string().optional(),
  /** What a search has shown already, when it is asked for others. */
  seenVenueIds: z.array(z.string()).optional(),
});

export type Request = z.infer<typeof requestSchema>;

/** The mentions of some types, those of the request's own clause first. */
export function mentionsOf<Type extends EntityType>(
  { mentions }: Pick<Request, 'mentions'>,
  ...types: Type[]
): Mention<Type>[] {
  return mentions
    .filter((mention): mention is Mention<Type> => types.some((type) => type === mention.type))
    .sort((a, b) => a.rank - b.rank);
}

/** Of mentions in order of rank, those that share the first one's clause. */
export function foremost<Found extends Mention>(mentions: Found[]): Found[] {
  return mentions.filter(({ rank }) => rank === mentions[0]?.rank);
}

/** Whether the request has any of these words or phrases. */
export function says({ gist }: Pick<Request, 'gist'>, phrases: readonly string[]): boolean {
  return phrases.some((phrase) => ` ${gist} `.includes(` ${phrase} `));
}
