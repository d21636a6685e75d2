import { type ClockTime, toClockTime } from '../time/clock';

const TIME =
  /(?:^|[\s,(])(at\s+|@\s*)?(?:(noon|midday|midnight)|(\d{1,2})(?:([:.h])([0-5]\d))?(?:\s*([ap])\.?m\b\.?)?)(?=$|[\s)!]|[,.](?!\d))\)?/giu;
const MORNING_WORDS = /\b(breakfast|sunrise|morning)\b/i;
const EVENING_WORDS = /\b(dinner|supper|drinks|bar|show|concert|sunset|evening|night|tonight)\b/i;

/** With nothing else to go by, "at 7" is in the evening and "at 8" in the morning. */
const FIRST_MORNING_HOUR = 8;

/** Reads "Fado at 9pm" as "Fado" and 21:00. Numbers that are not clearly times, as in "Tram 28", are left alone. */
export function splitTitleTime(text: string): { title: string; time: ClockTime } | undefined {
  for (const match of text.matchAll(TIME)) {
    const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
    const title = `${before} ${after}`
      .replace(/\s+/g, ' ')
      .replace(/ ,/g, ',')
      .replace(/^[ ,:–-]+|[ ,.:–-]+$/g, '');
    const minutes = minutesOf(match, title, after);
    if (minutes !== undefined && title) return { title, time: toClockTime(minutes) };
  }
  return undefined;
}

function minutesOf(match: RegExpMatchArray, title: string, after: string): number | undefined {
  const [, at, word, digits = '', separator, minuteDigits, period] = match;
  if (word) return at ? (word.toLowerCase() === 'midnight' ? 0 : 12 * 60) : undefined;

  const [hour, minute] = [Number(digits), Number(minuteDigits ?? 0)];
  if (hour > (period ? 12 : 23)) return undefined;
  const onTwelveHourClock = (isAfterNoon: boolean): number =>
    ((hour % 12) + (isAfterNoon ? 12 : 0)) * 60 + minute;
  if (period) return onTwelveHourClock(period.toLowerCase() === 'p');

  // "12.50" may be a price, and "at 10 Downing Street" is an address.
  const endsThePhrase = /^\s*($|[,.!]|(with|in|at|for|near|from)\b)/i.test(after);
  const isTime = separator ? separator !== '.' || at : at && endsThePhrase;
  if (!isTime) return undefined;
  if (hour >= 12 || digits.startsWith('0') || separator?.toLowerCase() === 'h')
    return hour * 60 + minute;
  return onTwelveHourClock(
    !MORNING_WORDS.test(title) && (hour < FIRST_MORNING_HOUR || EVENING_WORDS.test(title)),
  );
}
