import type { CalendarDate } from '@daymark/core/time/dates';

const LIST = new Intl.ListFormat('en-GB');
const WEEKDAY = new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' });
const MONTH = new Intl.DateTimeFormat('en-GB', { month: 'long', timeZone: 'UTC' });

/** A hint's parts, leaving out those that do not apply. */
export function joinHints(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function listOf(words: string[]): string {
  return LIST.format(words);
}

export function weekdayName(date: CalendarDate): string {
  return WEEKDAY.format(new Date(date));
}

export function monthName(date: CalendarDate): string {
  return MONTH.format(new Date(date));
}

export function lengthInWords(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(' ');
}

/** A name such as teamLab keeps its own spelling. */
export function capitalise(text: string): string {
  if (/^\p{Ll}+\p{Lu}/u.test(text)) return text;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A name as it reads inside a sentence: "Lunch in the City". */
export function midSentence(name: string): string {
  return name.replace(/^(The|An?) /, (article) => article.toLowerCase());
}

export function inArea(name: string): string {
  return `in ${midSentence(name)}`;
}
