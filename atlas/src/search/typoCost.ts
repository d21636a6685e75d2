const DOUBLED_LETTER = 0.4;
const SOUNDS_ALIKE = 0.6;
const SWAPPED_PAIR = 0.6;
const QUIET_LETTER = 0.7;
const ANY_SLIP = 1;

const QUIET_LETTERS = 'aeiouyhj';
const LIKE_SOUNDS = ['aeiouy', 'ckq', 'csz', 'ijy', 'gj', 'fvw', 'mn'];

/**
 * How far what was typed is from a name: an edit distance in which the slips that people really
 * make count for less than 1. It gives up, with Infinity, once past the limit.
 */
export function typoCost(typed: string, name: string, limit: number): number {
  const missingCosts = Array.from(name, (_, position) => strayCost(name, position));
  let total = 0;
  let above = [0, ...missingCosts.map((cost) => (total += cost))];
  let twoAbove = above;

  for (let i = 0; i < typed.length; i++) {
    const extraCost = strayCost(typed, i);
    const row = [cell(above, 0) + extraCost];
    for (let j = 0; j < name.length; j++) {
      const isSwap = i > 0 && j > 0 && typed[i] === name[j - 1] && typed[i - 1] === name[j];
      row.push(
        Math.min(
          cell(above, j) + replacementCost(typed.charAt(i), name.charAt(j)),
          cell(above, j + 1) + extraCost,
          cell(row, j) + cell(missingCosts, j),
          isSwap ? cell(twoAbove, j - 1) + SWAPPED_PAIR : Infinity,
        ),
      );
    }
    if (Math.min(...row) > limit && Math.min(...above) + SWAPPED_PAIR > limit) return Infinity;
    [twoAbove, above] = [above, row];
  }
  const cost = cell(above, name.length);
  return cost > limit ? Infinity : cost;
}

function strayCost(word: string, position: number): number {
  const letter = word.charAt(position);
  if (letter === word.charAt(position - 1)) return DOUBLED_LETTER;
  return QUIET_LETTERS.includes(letter) ? QUIET_LETTER : ANY_SLIP;
}

function replacementCost(one: string, other: string): number {
  if (one === other) return 0;
  const soundAlike = LIKE_SOUNDS.some((sound) => sound.includes(one) && sound.includes(other));
  return soundAlike ? SOUNDS_ALIKE : ANY_SLIP;
}

function cell(row: number[], position: number): number {
  return row[position] ?? Infinity;
}
