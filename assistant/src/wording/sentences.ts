import { capitalise } from '@daymark/core/wording/grammar';

export { capitalise };

/** Words, or nothing where a condition left them out. */
export type Part = string | false | null | undefined;

/** "Alfama, Belém and Chiado". */
export function sayList(things: string[], joiner: 'and' | 'or' = 'and'): string {
  if (things.length < 2) return things.join('');
  // A comma keeps "Trianon and the Queen's Hamlet" from reading as two things.
  const comma = things.slice(-2).some((thing) => / (and|or) /.test(thing)) ? ',' : '';
  return `${things.slice(0, -1).join(', ')}${comma} ${joiner} ${things.at(-1)}`;
}

/** "1 night", "5 nights" or, with its own plural, "2 children". */
export function sayCount(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

/** One paragraph. Each part is given a capital and a full stop if it has none. */
export function sentences(...parts: Part[]): string {
  return spoken(parts)
    .map((part) => capitalise(/[.?!:][”)]?$/.test(part) ? part : `${part}.`))
    .join(' ');
}

export function lines(...parts: Part[]): string {
  return spoken(parts).join('\n');
}

export function bullets(parts: Part[]): string {
  return lines(...spoken(parts).map((part) => `• ${part}`));
}

function spoken(parts: Part[]): string[] {
  return parts.flatMap((part) => part || []);
}
