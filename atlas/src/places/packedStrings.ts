/** Many strings held as one, which takes a fraction of the memory of an array. */
export type PackedStrings = { text: string; ends: Uint32Array };

export function packStrings(strings: string[]): PackedStrings {
  let end = 0;
  return {
    text: strings.join(''),
    ends: new Uint32Array(strings.map(({ length }) => (end += length))),
  };
}

export function stringAt({ text, ends }: PackedStrings, position: number): string {
  return text.slice(position === 0 ? 0 : ends[position - 1], ends[position]);
}
