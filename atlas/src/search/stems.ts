import { foldText } from '@daymark/core/text';

const FUNCTION_WORD =
  /^(a|an|the|of|and|in|on|at|to|by|for|from|with|into|that|s|i|al|la|el|de|st)$/;

/** Removes the plural ending of a folded word, so that "bakeries" matches "bakery". */
export function stemWord(word: string): string {
  return word.replace(/ies?$/, 'y').replace(/(?<=[cs]h)es$|(?<=..[^s])s$/, '');
}

export function getStems(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean).map(stemWord);
}

/** Also removes a verb ending, so that "carved" matches "carves" and "bowing" matches "bow". */
export function getRoot(word: string): string {
  return stemWord(word).replace(/(?<=\w{3})(ing|ed)$|(?<=\w{4})e$/, '');
}

/** The distinct roots of `text`, without articles, prepositions and conjunctions. */
export function getContentRoots(text: string): string[] {
  const words = foldText(text).split(' ');
  return [...new Set(words.filter((word) => !FUNCTION_WORD.test(word)).map(getRoot))];
}
