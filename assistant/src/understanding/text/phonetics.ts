/** Applied in order. Each merges spellings that learners of English confuse. */
const RULES: [pattern: RegExp, replacement: string][] = [
  [/ph/g, 'f'],
  [/[cs]h|d?ge|j/g, 'x'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/w/g, 'v'],
  [/h/g, ''],
  [/(?<=...)e$/, ''],
  [/[aeiouy]+/g, 'a'],
  [/(.)\1/g, '$1'],
];

/** The same key for words that sound alike, such as "muv" and "move". */
export function getPhoneticKey(word: string): string {
  return RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), word);
}
