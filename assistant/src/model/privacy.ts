import type { TripDetail } from '@daymark/core/trips/trip';

const EMAIL = /[^\s@<>(),;]+@[\p{L}\d-]+(?:\.[\p{L}\d-]+)*/giu;
const LABELLED_CODE =
  /(?<=\b(?:ref|reference|confirmation|locator|pnr|code)\b(?:\W+(?:is|no|number|code)\b)*\W+)(?!(?:is|no|number|code)\b)[a-z\d][a-z\d-]{3,}/gi;
const LONG_NUMBER = /\b(?!\d{4}-\d\d-\d\d\b)(?:\d{6,}|\d{3,}(?:[ -]\d{3,}){2,})\b/g;
/** Letters and digits together, unless they are a time or a length. */
const MIXED_CODE =
  /\b(?!\d+(?:[ap]m|h\d*|hrs?|hours?|mins?|minutes?)\b)(?=[a-z]*\d)(?=\d*[a-z])[a-z\d]{5,}\b/gi;
const PLACEHOLDER = /\[#(\d+)\]/g;

export type Veil = { hide(text: string): string; reveal(text: string): string };

/** Swaps references and e-mail addresses for numbered placeholders, and back again in a note or a title. */
export function createVeil({ bookings, stays }: Pick<TripDetail, 'bookings' | 'stays'>): Veil {
  const known = [
    ...bookings.map(({ reference }) => reference),
    ...stays.map(({ providerReservationId }) => providerReservationId),
  ]
    .flatMap((reference) => reference || [])
    .map(
      (reference) => new RegExp(`(?<![\\w#])${reference.replace(/[^\w\s]/g, '\\$&')}(?!\\w)`, 'gi'),
    );
  const secrets: string[] = [];
  const toPlaceholder = (secret: string): string => `[#${secrets.push(secret)}]`;
  return {
    hide: (text) =>
      [EMAIL, ...known, LABELLED_CODE, LONG_NUMBER, MIXED_CODE].reduce(
        (rest, pattern) => rest.replace(pattern, toPlaceholder),
        text,
      ),
    reveal: (text) =>
      text.replace(
        PLACEHOLDER,
        (placeholder, number) => secrets[Number(number) - 1] ?? placeholder,
      ),
  };
}
