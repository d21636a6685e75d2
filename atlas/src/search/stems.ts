import { foldText } from '@daymark/core/text';

/** Removes the plural ending of a folded word, so that "bakeries" matches "bakery". */
export function stemWord(word: string): string {
  return word.replace(/ies?$/, 'y').replace(/(?<=[cs]h)es$|(?<=..[^s])s$/, '');
}

export function getStems(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean).map(stemWord);
}
