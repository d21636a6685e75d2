import currencyCodes from 'currency-codes';
import { z } from 'zod';

const EXPONENTS = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

/** 11 integer digits and 4 decimals keep every amount a safe integer in minor units. */
const AMOUNT_PATTERN = /^\d{1,11}(\.\d{1,4})?$/;

export const moneySchema = z
  .object({
    amount: z
      .string()
      .regex(AMOUNT_PATTERN, { abort: true })
      .describe('A decimal in major units, such as "1249.50"'),
    currency: z
      .string()
      .refine((code) => EXPONENTS.has(code), { error: 'Expected an ISO 4217 code', abort: true })
      .describe('An ISO 4217 code'),
  })
  .refine(
    ({ amount, currency }) => countDecimals(amount) <= getExponent(currency),
    'The amount has more decimals than its currency',
  );

/** The amount is a decimal string, so that it never passes through floating-point arithmetic. */
export type Money = z.infer<typeof moneySchema>;

/** Returns the ISO 4217 number of decimals: 0 for JPY, 2 for EUR, 3 for KWD. */
export function getExponent(currency: string): number {
  const exponent = EXPONENTS.get(currency);
  if (exponent === undefined) throw new RangeError(`Unknown currency "${currency}"`);
  return exponent;
}

/** Throws if the conversion would round. */
export function toMinorUnits(
  { amount, currency }: Money,
  exponent = getExponent(currency),
): number {
  if (countDecimals(amount) > exponent) {
    throw new RangeError(`${amount} ${currency} has more than ${exponent} decimals`);
  }
  const [integer = '', fraction = ''] = amount.split('.');
  return Number(integer + fraction.padEnd(exponent, '0').slice(0, exponent));
}

export function fromMinorUnits(
  minorUnits: number,
  currency: string,
  exponent = getExponent(currency),
): Money {
  const digits = String(minorUnits).padStart(exponent + 1, '0');
  const amount =
    exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
  return { amount, currency };
}

export function isZeroMoney({ amount }: Money): boolean {
  return Number(amount) === 0;
}

export function isSameMoney(left: Money, right: Money): boolean {
  return left.currency === right.currency && toMinorUnits(left) === toMinorUnits(right);
}

/**
 * Omits the decimals of a whole amount unless `keepZeros` is set, and never rounds.
 * `locale` defaults to the runtime's.
 */
export function formatMoney(
  { amount, currency }: Money,
  locale: string | undefined,
  { keepZeros = false } = {},
): string {
  // Intl's own number of decimals is lower than ISO 4217's for some currencies, such as IQD.
  const decimalCount = countDecimals(amount) === 0 && !keepZeros ? 0 : getExponent(currency);
  return Number(amount).toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Trailing zeros are not counted. */
function countDecimals(amount: string): number {
  const pointIndex = amount.indexOf('.');
  if (pointIndex === -1) return 0;
  let lastIndex = amount.length - 1;
  while (amount[lastIndex] === '0') lastIndex -= 1;
  return lastIndex - pointIndex;
}
