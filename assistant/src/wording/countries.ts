import type { Country } from '@daymark/core/places/country';

const TAKES_THE =
  /^(United|Netherlands|Philippines|Bahamas|Maldives|Seychelles|Gambia|Comoros|Isle) ?|Republic|Islands$/;

/** A country's name inside a sentence: "France", but "the United States". */
export function sayCountry({ name }: Pick<Country, 'name'>): string {
  return TAKES_THE.test(name) ? `the ${name}` : name;
}

/** "euro" or "Japanese yen": the last word of a currency's name is a common noun. */
export function sayCurrency({ name }: NonNullable<Country['currency']>): string {
  return name.replace(/\S+$/, (noun) => noun.toLowerCase());
}
