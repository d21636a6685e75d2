import type { Meaning } from './lexicon';
import type { Scope } from './tagScopes';

/** One meaning of one phrase of the text. */
export type Mention = Meaning & {
  scope: Scope;
  /** Empty if the meaning comes from the wish classifier. */
  text: string;
  /** Set if the wish classifier inferred the meaning. */
  probability?: number;
};

export function filterMentions<Type extends Meaning['type']>(
  mentions: Mention[],
  type: Type,
): Extract<Mention, { type: Type }>[] {
  return mentions.filter(
    (mention): mention is Extract<Mention, { type: Type }> => mention.type === type,
  );
}
