const LISTS = {
  and: new Intl.ListFormat('en-GB', { type: 'conjunction' }),
  or: new Intl.ListFormat('en-GB', { type: 'disjunction' }),
};

/** Words, or nothing where a condition left them out. */
export type Part = string | false | null | undefined;

/** "Alfama, Belém and Chiado". */
export function sayList(things: string[], joiner: keyof typeof LISTS = 'and'): string {
  return LISTS[joiner].format(things);
}

/** "1 night", "5 nights" or, with its own plural, "2 children". */
export function sayCount(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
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
