import { getExponent } from '@daymark/core/money/money';

/** Approximate, model-written exchange rates. They only give fictional prices a believable magnitude. */
// prettier-ignore
const UNITS_PER_USD: Record<string, number> = {
  AED: 3.7, ALL: 90, AMD: 390, ARS: 1200, AUD: 1.5, AZN: 1.7, BAM: 1.8, BBD: 2, BDT: 120, BHD: 0.38,
  BOB: 7, BRL: 5.5, BSD: 1, BWP: 13, BZD: 2, CAD: 1.4, CHF: 0.85, CLP: 950, CNY: 7.2, COP: 4100,
  CRC: 510, CZK: 22, DKK: 6.7, DOP: 60, DZD: 135, EGP: 50, ETB: 130, EUR: 0.9, FJD: 2.2, GBP: 0.77,
  GEL: 2.7, GHS: 13, GTQ: 7.7, HKD: 7.8, HUF: 360, IDR: 16000, ILS: 3.6, INR: 85, IQD: 1310, ISK: 130,
  JMD: 158, JOD: 0.71, JPY: 150, KES: 130, KGS: 87, KHR: 4000, KRW: 1380, KWD: 0.31, KZT: 500,
  LAK: 21500, LKR: 300, MAD: 9.6, MGA: 4500, MKD: 55, MNT: 3500, MOP: 8, MUR: 46, MVR: 15, MXN: 19,
  MYR: 4.4, NAD: 18, NGN: 1500, NOK: 10.5, NPR: 136, NZD: 1.7, OMR: 0.38, PEN: 3.7, PHP: 57, PKR: 280,
  PLN: 3.9, PYG: 7700, QAR: 3.6, RON: 4.5, RSD: 105, RUB: 90, RWF: 1400, SAR: 3.75, SCR: 14, SEK: 10,
  SGD: 1.3, THB: 34, TND: 3, TRY: 40, TWD: 31, TZS: 2600, UAH: 41, UGX: 3650, USD: 1, UYU: 41,
  UZS: 12700, VND: 25500, XAF: 590, XCD: 2.7, XOF: 590, XPF: 107, ZAR: 18,
};

/** Currencies with at least this many units per USD are priced in whole units. */
const WHOLE_UNIT_RATE = 20;

const EXPENSIVE_COUNTRIES = 'AE AU CA CH DK FR GB HK IE IL IS MC MV NL NO PF SC SE SG US'.split(
  ' ',
);
const INEXPENSIVE_COUNTRIES =
  'AL AR BG BO BR CN CO EG GE GT ID IN KE KH LA LK MA MX MY NP PE PH TH TN TR UZ VN ZA'.split(' ');

/** Falls back to USD if there is no exchange rate for `localCurrency`. */
export function selectCurrency(localCurrency: string | undefined): string {
  return localCurrency && localCurrency in UNITS_PER_USD ? localCurrency : 'USD';
}

export function getPriceLevel(country: string): number {
  if (EXPENSIVE_COUNTRIES.includes(country)) return 1.35;
  return INEXPENSIVE_COUNTRIES.includes(country) ? 0.5 : 1;
}

/** Converts to minor units of `currency`, as a round price of at most 3 significant digits. */
export function convertFromUsd(usd: number, currency: string): number {
  const majorUnits = Math.ceil(Number((usd * (UNITS_PER_USD[currency] ?? 1)).toPrecision(3)));
  return majorUnits * 10 ** getExponent(currency);
}

/** Rounds minor units to the smallest amount that prices use in `currency`. */
export function roundMinorUnits(minorUnits: number, currency: string): number {
  const step = (UNITS_PER_USD[currency] ?? 1) >= WHOLE_UNIT_RATE ? 10 ** getExponent(currency) : 1;
  return Math.round(minorUnits / step) * step;
}
