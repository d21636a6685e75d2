import { getStems } from '@daymark/atlas/search/stems';
import { foldText } from '@daymark/core/text';

/** Whether the words hold any of these comma-separated cues. One that ends in * may be a word's start. */
export type Mentions = (cues: string) => boolean;

export function mentionsIn(text: string): Mentions {
  const padded = ` ${foldText(text)} `;
  return (cues) =>
    cues
      .split(', ')
      .some((cue) => padded.includes(cue.endsWith('*') ? ` ${cue.slice(0, -1)}` : ` ${cue} `));
}

/** Folded words with their plural endings off, so that "bakeries" meets "bakery". */
export function stemsOf(text: string): string[] {
  return getStems(text);
}
