/** In characters. A shorter repeat may be two cells of a table, such as a leg's two dates. */
const MIN_BLOCK_LENGTH = 100;
/** Keeps the search linear in the length of the text. */
const MAX_BLOCK_LINE_COUNT = 300;

/** Drops each block of lines that is an exact copy of the block directly above it. */
export function dropRepeatedBlocks(text: string): string {
  const lines = text.split('\n');
  const kept: string[] = [];
  const lastIndexByLine = new Map<string, number>();
  let index = 0;
  while (index < lines.length) {
    const line = lines[index] ?? '';
    const blockStart = lastIndexByLine.get(line) ?? kept.length;
    const block = kept.length - blockStart <= MAX_BLOCK_LINE_COUNT ? kept.slice(blockStart) : [];
    const isRepeat = block.every((blockLine, offset) => blockLine === lines[index + offset]);
    if (isRepeat && block.join('\n').length >= MIN_BLOCK_LENGTH) {
      index += block.length;
    } else {
      lastIndexByLine.set(line, kept.length);
      kept.push(line);
      index += 1;
    }
  }
  return kept.join('\n');
}
