import { foldText } from '@daymark/core/text';
import names from 'countries-list/minimal/countries.en.min.json';

/** What people type that is neither a country's name nor its code. */
const OTHER_NAMES: Record<string, string> = {
  AE: 'UAE',
  CI: "Côte d'Ivoire",
  CZ: 'Czech Republic Czechia',
  GB: 'UK Great Britain British England Scotland Wales',
  NL: 'Holland Dutch',
  TR: 'Turkey Türkiye',
  US: 'USA American',
};

export type CountryName = { id: string; name: string };

const COUNTRIES: CountryName[] = Object.entries(names)
  .map(([id, name]) => ({ id, name }))
  .sort((one, other) => (foldText(one.name) < foldText(other.name) ? -1 : 1));

export function countryName(code: string): string {
  return COUNTRIES.find(({ id }) => id === code)?.name ?? code;
}

/** Those with a word that begins so. With nothing typed, the likeliest one leads. */
export function searchCountries(text: string, likeliest: string | null): CountryName[] {
  const wanted = foldText(text);
  const wordsOf = ({ id, name }: CountryName): string =>
    ` ${foldText(`${name} ${id} ${OTHER_NAMES[id] ?? ''}`)} `;
  const leads = (country: CountryName): number =>
    Number(wanted ? wordsOf(country).includes(` ${wanted} `) : country.id === likeliest);
  return COUNTRIES.filter((country) => wordsOf(country).includes(` ${wanted}`)).sort(
    (one, other) => leads(other) - leads(one),
  );
}
