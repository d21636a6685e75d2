import { foldText } from '@daymark/core/text';

import { hasMeaning } from '../words/lexicon';

const MAX_HEADING_WORDS = 3;

/** Where the way out and the way back stand side by side, puts the second column under the first. */
export function unstackColumns(lines: string[]): string[] {
  const result: string[] = [];
  let wayBack: string[] | undefined;
  for (const line of lines) {
    const cells = line.split('\t');
    if (wayBack && cells.length !== 2 && cells.length !== 3 && cells.length !== 4) {
      result.push(wayBack.join('\n'));
      wayBack = undefined;
    }
    if (!wayBack && isPairOfHeadings(cells)) wayBack = [];
    if (wayBack) {
      // A row has one label for both columns, one for each, or none.
      const label = cells.splice(0, cells.length % 2);
      wayBack.push([...label, ...cells.splice(cells.length / 2)].join('\t'));
      result.push([...label, ...cells].join('\t'));
    } else {
      result.push(line);
    }
  }
  return result.concat(wayBack ?? []);
}

function isPairOfHeadings(cells: string[]): boolean {
  if (cells.length < 2 || cells.length > 3) return false;
  const [left = [], right = []] = cells
    .slice(-2)
    .map((cell) => foldText(cell).split(' ', MAX_HEADING_WORDS));
  return (
    left.some((word) => hasMeaning(word, 'outward') || hasMeaning(word, 'depart')) &&
    right.some((word) => hasMeaning(word, 'return'))
  );
}
