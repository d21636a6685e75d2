import type { Find } from './token';

const STRUCK_OUT = '¤';

export type Groups = Partial<Record<string, string>>;

/** A text from which patterns take their matches in turn, so that nothing is read twice. */
export type Sheet = {
  finds: Find[];
  /** The pattern sees lower case without accents. A match that `read` declines stays for later patterns. */
  take(pattern: RegExp, read: (groups: Groups) => Omit<Find, 'start' | 'end'> | undefined): void;
};

export function createSheet(text: string): Sheet {
  // Letter by letter, so that positions are those of the text.
  let rest = text
    .replace(/[\u00c0-\u024f\u1e00-\u1eff]/g, (letter) => letter.normalize('NFD').charAt(0))
    .replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase());
  const finds: Find[] = [];
  return {
    finds,
    take(pattern, read) {
      const pieces: string[] = [];
      let done = 0;
      for (const match of rest.matchAll(pattern)) {
        const found = read(match.groups ?? {});
        if (!found) continue;
        pieces.push(rest.slice(done, match.index), STRUCK_OUT.repeat(match[0].length));
        done = match.index + match[0].length;
        const { date, time, isDuration, isSpent } = found;
        finds.push({ start: match.index, end: done, date, time, isDuration, isSpent });
      }
      rest = pieces.join('') + rest.slice(done);
    },
  };
}
