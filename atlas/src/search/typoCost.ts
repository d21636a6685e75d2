const DOUBLED_LETTER = 0.4;
const SOUNDS_ALIKE = 0.6;
const SWAPPED_PAIR = 0.6;
const QUIET_LETTER = 0.7;
const ANY_SLIP = 1;

const LETTER_A = 'a'.charCodeAt(0);
const QUIET_LETTERS = letterSetOf('aeiouyhj');
const LIKE_SOUNDS = ['aeiouy', 'ckq', 'csz', 'ijy', 'gj', 'fvw', 'mn'].map(letterSetOf);

/**
 * How far what was typed is from a name, both in the letters a to z: an edit distance in which the
 * slips that people really make count for less than 1. It gives up, with Infinity, past the limit.
 */
export function typoCost(typed: string, name: string, limit: number): number {
  let above = [0];
  for (let j = 0; j < name.length; j++) above.push(cell(above, j) + strayCost(name, j));
  let twoAbove = above;
  let leastAbove = 0;

  for (let i = 0; i < typed.length; i++) {
    const extraCost = strayCost(typed, i);
    const likeLetters = lettersLike(letterAt(typed, i));
    let least = cell(above, 0) + extraCost;
    const row = [least];
    for (let j = 0; j < name.length; j++) {
      const slipCost = likeLetters & letterAt(name, j) ? SOUNDS_ALIKE : ANY_SLIP;
      const isSwap = i > 0 && j > 0 && typed[i] === name[j - 1] && typed[i - 1] === name[j];
      const cost = Math.min(
        cell(above, j) + (typed[i] === name[j] ? 0 : slipCost),
        cell(above, j + 1) + extraCost,
        cell(row, j) + strayCost(name, j),
        isSwap ? cell(twoAbove, j - 1) + SWAPPED_PAIR : Infinity,
      );
      row.push(cost);
      least = Math.min(least, cost);
    }
    if (Math.min(least, leastAbove + SWAPPED_PAIR) > limit) return Infinity;
    twoAbove = above;
    above = row;
    leastAbove = least;
  }
  const cost = cell(above, name.length);
  return cost > limit ? Infinity : cost;
}

/** One bit for each letter from a to z that the word has. */
export function letterSetOf(word: string): number {
  let letters = 0;
  for (let position = 0; position < word.length; position++) letters |= letterAt(word, position);
  return letters;
}

function letterAt(word: string, position: number): number {
  return 1 << (word.charCodeAt(position) - LETTER_A);
}

function lettersLike(letter: number): number {
  return LIKE_SOUNDS.reduce((letters, sound) => (sound & letter ? letters | sound : letters), 0);
}

/** The cost of a letter that one word has and the other lacks. */
function strayCost(word: string, position: number): number {
  if (position > 0 && word[position] === word[position - 1]) return DOUBLED_LETTER;
  return QUIET_LETTERS & letterAt(word, position) ? QUIET_LETTER : ANY_SLIP;
}

function cell(row: number[], position: number): number {
  return row[position] ?? Infinity;
}
