import type { Meaning } from './lexicon';
import type { Scope } from './resolveScopes';

/** One meaning of one phrase of the text, with the phrases on either side of it. */
export type Mention = Meaning & {
  scope: Scope;
  text: string;
  previousText: string;
  nextText: string;
};

export function filterMentions<Type extends Meaning['type']>(
  mentions: Mention[],
  type: Type,
): Extract<Mention, { type: Type }>[] {
  return mentions.filter(
    (mention): mention is Extract<Mention, { type: Type }> => mention.type === type,
  );
}
