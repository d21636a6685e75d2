import type { Hours } from '@daymark/core/places/hours';

import { parseHours } from '../../guides/parseHours';

/** Applied in order, to lower-case text, to turn Wikivoyage's notation into that of guides. */
const REWRITES: [RegExp, string][] = [
  [/\([^)]*\)|,? ?closed (on )?(public )?holidays|\b(daily|every day|open|next day)\b|\.$/g, ''],
  [/\s*([–—～~-]|\bto\b)\s*/g, '-'],
  [/\b24 ?(hours|hrs?)\b/g, '24/7'],
  [/\bnoon\b/g, '12:00'],
  [/\bmidnight\b/g, '24:00'],
  [/\s+(and|&)\s+/g, ','],
  [/\b(monday|mon|m)s?\b:?/g, 'Mo'],
  [/\b(tuesday|tue|tu)s?\b:?/g, 'Tu'],
  [/\b(wednesday|wed|w)s?\b:?/g, 'We'],
  [/\b(thursday|thur|thu|th)s?\b:?/g, 'Th'],
  [/\b(friday|fri|f)s?\b:?/g, 'Fr'],
  [/\b(saturday|sat|sa)s?\b:?/g, 'Sa'],
  [/\b(sunday|sun|su)s?\b:?/g, 'Su'],
  [/(?<=[A-Z][a-z]),? (?=[A-Z])/g, ','],
  [/closed (?:on )?([A-Z][a-z](?:[,-][A-Z][a-z])*)/g, '$1 off'],
  [/(?<=\d|off)[,.]\s*(?=[A-Za-z])/g, '; '],
  [/(?<=[a-z]):/g, ''],
];

/** Any parenthesis but a remark on the last entry may limit the days or months, so it cannot be dropped. */
const RESTRICTING_PARENTHESIS = /\((?!\s*(last|final|ticket|kitchen)\b)|\([^)]*(closed|except)/i;

/** Returns undefined unless the whole of `text` is understood. */
export function parseListingHours(text: string): Hours | undefined {
  if (RESTRICTING_PARENTHESIS.test(text)) return undefined;
  const notation = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    convertTo24Hours(text.toLowerCase()),
  );
  try {
    const hours = parseHours(notation);
    return hours.some(({ spans }) => spans.length > 0) ? hours : undefined;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

function convertTo24Hours(text: string): string {
  return (
    text
      // The opening time of "1-5PM" is in the afternoon, and that of "9-5PM" in the morning.
      .replace(
        /\b(\d{1,2})(?::\d\d)?(?=\s*[–-]\s*(\d{1,2})(?::\d\d)? ?pm)/g,
        (time, openingHour: string, closingHour: string) =>
          time + (Number(openingHour) % 12 < Number(closingHour) % 12 ? 'pm' : 'am'),
      )
      .replace(
        /\b(\d{1,2})(?::(\d\d))? ?([ap])m\b/g,
        (_, hour: string, minute: string | undefined, half: string) =>
          `${(Number(hour) % 12) + (half === 'p' ? 12 : 0)}:${minute ?? '00'}`,
      )
  );
}
