import { foldText } from '@daymark/core/text';

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['koh', 'ko'],
  ['the', ''],
  ['and', ''],
]);

export function wordsOf(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}

/** The forms under which a name is filed and looked up: unspaced, in full and with "St" for "Saint". */
export function keysOf(words: string[]): string[] {
  const full = words.join('');
  const short = words.map((word) => SHORT_FORMS.get(word) ?? word).join('');
  return (short === full || words.length === 1 ? [full] : [full, short]).filter(Boolean);
}

export function keysOfName(name: string): string[] {
  return keysOf(wordsOf(name));
}
