import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatMoney, fromMinorUnits, moneySchema, toMinorUnits } from '../src/money/money';
import { parseMoney } from '../src/money/parseMoney';

describe.each([
  { amount: '48600', currency: 'JPY', text: '¥48,600', minorUnits: 48_600 },
  { amount: '310000', currency: 'KRW', text: '₩310,000', minorUnits: 310_000 },
  { amount: '92.125', currency: 'KWD', text: 'KWD\u00a092.125', minorUnits: 92_125 },
])('F15: $amount $currency', ({ text, minorUnits, ...money }) => {
  it('is formatted for en-US', () => {
    expect(formatMoney(money, 'en-US')).toBe(text);
  });

  it('converts to ISO 4217 minor units', () => {
    expect(toMinorUnits(money)).toBe(minorUnits);
  });
});

describe('F16: 1249.50 EUR', () => {
  it.each([
    ['de-DE', '1.249,50\u00a0€'],
    ['en-US', '€1,249.50'],
  ])('is formatted for %s', (locale, expected) => {
    expect(formatMoney({ amount: '1249.50', currency: 'EUR' }, locale)).toBe(expected);
  });

  it.each([
    '1.249,50',
    '1249,5',
    '1,249.50',
    '1\u202f249,50 €',
    "1'249.50",
    'EUR 1249.5',
    '１２４９．５０',
  ])('is parsed from %s', (text) => {
    expect(toMinorUnits(parseMoney(text, 'EUR')!)).toBe(124_950);
  });
});

describe('parseMoney', () => {
  it.each([
    ['1.249', 'EUR', '1249'],
    ['¥48,600', 'JPY', '48600'],
    ['92.125', 'KWD', '92.125'],
    ['1,24,950', 'INR', '124950'],
  ])('resolves the separators of %s in %s', (text, currency, amount) => {
    expect(parseMoney(text, currency)).toEqual({ amount, currency });
  });

  it.each([
    '',
    '.',
    'cheap',
    '-5',
    '1,2,3',
    '1.2345',
    '0.125',
    '1e5',
    '2k',
    '100-200',
    '9'.repeat(12),
  ])('rejects "%s"', (text) => {
    expect(parseMoney(text, 'EUR')).toBeUndefined();
  });

  it('parses what formatMoney writes', () => {
    const currencies = fc.constantFrom('EUR', 'JPY', 'INR', 'CHF');
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
    fc.assert(
      fc.property(fc.nat(), currencies, locales, (minorUnits, currency, locale) => {
        const text = formatMoney(fromMinorUnits(minorUnits, currency), locale);
        expect(toMinorUnits(parseMoney(text, currency)!)).toBe(minorUnits);
      }),
      { seed: 7 },
    );
  });
});

describe('moneySchema', () => {
  it.each([
    { amount: '100.5', currency: 'JPY' },
    { amount: '1.005', currency: 'EUR' },
    { amount: '10', currency: 'ZZZ' },
    { amount: 10, currency: 'EUR' },
  ])('rejects $amount $currency', (money) => {
    expect(moneySchema.safeParse(money).success).toBe(false);
  });
});

describe('formatMoney', () => {
  it('writes the decimals of a whole amount when keepZeros is set', () => {
    const money = { amount: '743', currency: 'EUR' };
    expect(formatMoney(money, 'en-US', { keepZeros: true })).toBe('€743.00');
  });

  it('keeps decimals that Intl omits by default', () => {
    expect(formatMoney({ amount: '1500.250', currency: 'IQD' }, 'en-US')).toBe(
      'IQD\u00a01,500.250',
    );
  });
});
