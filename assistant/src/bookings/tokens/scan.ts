import type { Atlas } from '@daymark/atlas/atlas';
import { foldText } from '@daymark/core/text';
import type { CalendarDate } from '@daymark/core/time/dates';

import { createLexicon, detectLanguages } from '../words/lexicon';
import { findCarriers } from './findCarriers';
import { findHeadings } from './findHeadings';
import { findPhrases, type Phrase } from './findPhrases';
import { findReferences } from './findReferences';
import { findRoles } from './findRoles';
import { findServices } from './findServices';
import { findCompactTimes, shareMeridiems } from './findTimes';
import { resolveAmbiguousCues } from './resolveAmbiguousCues';
import type { Token } from './token';
import { tokenise } from './tokenise';

export type Scan = {
  text: string;
  tokens: Token[];
  phrases: Phrase[];
  isEnglish: boolean;
  isCased: boolean;
};

/**
 * Finds the dates, times, references, services and possible places in plain text.
 * `isCased` says that its capitals can be trusted to mark names and codes.
 */
export function scan(
  atlas: Atlas,
  text: string,
  today: CalendarDate,
  isCased = /\p{Lu}/u.test(text) && /\p{Ll}/u.test(text),
): Scan {
  const languages = detectLanguages(foldText(text).split(' '));
  const tokens = tokenise(
    text,
    languages,
    createLexicon(atlas, languages),
    Number(today.slice(0, 4)),
  );
  findHeadings(tokens);
  findCarriers(atlas, tokens, isCased);
  resolveAmbiguousCues(tokens);
  findReferences(tokens, isCased);
  findServices(atlas, tokens, isCased);
  findCompactTimes(tokens);
  shareMeridiems(tokens);
  findRoles(tokens);
  return {
    text,
    tokens,
    phrases: findPhrases(tokens, isCased),
    isEnglish: languages.length === 1,
    isCased,
  };
}
