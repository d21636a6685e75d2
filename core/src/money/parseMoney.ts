import { getExponent, type Money, moneySchema } from './money';

export const MAX_AMOUNT_LENGTH = 30;
const GROUP_LENGTH = 3;

/** A number between an optional currency symbol or code on either side. */
const NUMBER_PATTERN = /^[\p{Sc}\p{L}]*([\d.,]+)[\p{Sc}\p{L}]*$/u;
/** "20k" must not be parsed as 20 in a currency named "k". */
const MULTIPLIER_PATTERN = /\d[km]\p{Sc}?$/iu;
/** Ungrouped digits, or groups with one separator. Groups of two allow Indian lakhs: 1,24,950. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,])(\d{2,3}\2)*\d{3})$/;

/**
 * Parses a typed or pasted amount with either decimal separator. A lone separator before three
 * digits groups thousands, unless `currency` has three decimals. Returns undefined if invalid.
 */
export function parseMoney(text: string, currency: string): Money | undefined {
  if (text.length > MAX_AMOUNT_LENGTH) return undefined;
  const compactText = text.normalize('NFKC').replace(/[\s\p{Cf}'’]/gu, '');
  const number = NUMBER_PATTERN.exec(compactText)?.[1];
  if (!number || !/\d/.test(number) || MULTIPLIER_PATTERN.test(compactText)) return undefined;

  const decimalIndex = findDecimalIndex(number, currency);
  const integer = number.slice(0, decimalIndex);
  const fraction = number.slice(decimalIndex + 1);
  if (!INTEGER_PATTERN.test(integer)) return undefined;

  const digits = integer.replace(/[.,]/g, '') || '0';
  return moneySchema.safeParse({ amount: fraction ? `${digits}.${fraction}` : digits, currency })
    .data;
}

/** Returns `number.length` if there is no decimal separator. */
function findDecimalIndex(number: string, currency: string): number {
  const separators = number.replace(/\d/g, '');
  const lastSeparator = separators.at(-1);
  if (!lastSeparator || lastSeparator === separators.at(-2)) return number.length;

  const index = number.lastIndexOf(lastSeparator);
  const isGroupSeparator =
    separators.length === 1 &&
    number.length - index - 1 === GROUP_LENGTH &&
    getExponent(currency) < GROUP_LENGTH;
  return isGroupSeparator ? number.length : index;
}
