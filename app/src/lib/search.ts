import { foldText } from '@daymark/core/text';

/** Whether each typed word begins a word of the names, whatever the case and accents. */
export function matchesSearch(query: string, names: string[]): boolean {
  const text = ` ${foldText(names.join(' '))}`;
  return foldText(query)
    .split(' ')
    .every((word) => text.includes(` ${word}`));
}
