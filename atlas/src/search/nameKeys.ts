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

/** Hebrew and Arabic vowel marks and the hamza, which are written or left out at will. */
const OPTIONAL_MARKS = /[\u0591-\u05c7\u064b-\u065f]/g;
const SHORTEST_NAME_BYTES = 3;

export function wordsOf(text: string): string[] {
  return foldText(text).replace(OPTIONAL_MARKS, '').split(' ').filter(Boolean);
}

/** Three Latin letters can be a name, as can one Chinese character. */
export function isNameLength(words: string[]): boolean {
  return Buffer.byteLength(words.join('')) >= SHORTEST_NAME_BYTES;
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
