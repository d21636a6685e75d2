import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { type Country, countryFactsSchema } from '@daymark/core/places/country';
import { countries, getCountryDataList, languages } from 'countries-list';

import { DataFileError } from '../dataFileError';
import { readYamlFile } from '../readYamlFile';
import {
  electricityFileSchema,
  entryFileSchema,
  factsFileSchema,
  passportGroupsFileSchema,
} from './countryFiles';
import { readPhrasebook } from './readPhrasebook';

const CURRENCY_NAMES = new Intl.DisplayNames('en', { type: 'currency' });

/** Reads and checks the country files. Every country is in the result, with whatever is known of it. */
export function readCountries(
  dir = fileURLToPath(new URL('../../countries', import.meta.url)),
): Country[] {
  const groups = readYamlFile(join(dir, 'passports.yaml'), passportGroupsFileSchema);
  const supplies = readYamlFile(join(dir, 'electricity.yaml'), electricityFileSchema);
  const policies = readFolder(join(dir, 'entry'), (path) =>
    readYamlFile(path, entryFileSchema(groups)),
  );
  const phrasebooks = readFolder(join(dir, 'languages'), readPhrasebook);
  const files = readFolder(join(dir, 'facts'), (path) => readYamlFile(path, factsFileSchema));

  const covered = [...policies.values()].flatMap((policy) => policy.in);
  const faults = [
    ...covered.map(
      (code, index) => covered.indexOf(code) !== index && `entry: ${code} is in two policies`,
    ),
    ...[...files].flatMap(([code, { language }]) => [
      !Object.hasOwn(countries, code) && `${code}.yaml: its name is not a country code`,
      language &&
        !phrasebooks.has(language) &&
        `${code}.yaml: there is no languages/${language}.yaml`,
    ]),
  ].flatMap((fault) => fault || []);
  if (faults.length > 0) throw new DataFileError(faults);

  return getCountryDataList().map(({ iso2: code, name, currency, languages: spoken }) => {
    const file = files.get(code);
    const policy = [...policies.values()].find((each) => each.in.includes(code));
    const supply = supplies.find((row) => row.in.includes(code));
    return {
      code,
      name,
      currency: currency[0] ? describeCurrency(currency[0]) : null,
      languages: spoken.map((language) => languages[language].name),
      electricity: supply ? { plugs: supply.plugs, volts: supply.volts } : null,
      entryPolicy: { country: code, rules: policy?.rules ?? [], source: policy?.source ?? null },
      phrasebook: phrasebooks.get(file?.language ?? '') ?? null,
      facts: file ? countryFactsSchema.parse(file) : null,
    };
  });
}

/** A folder's YAML files, by name. */
function readFolder<Contents>(
  folder: string,
  read: (path: string) => Contents,
): Map<string, Contents> {
  return new Map(
    readdirSync(folder)
      .filter((name) => name.endsWith('.yaml') && !name.startsWith('.'))
      .map((name) => [basename(name, '.yaml'), read(join(folder, name))]),
  );
}

function describeCurrency(code: string): Country['currency'] {
  const symbol = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: code,
    currencyDisplay: 'narrowSymbol',
  })
    .formatToParts(0)
    .find(({ type }) => type === 'currency');
  return { code, name: CURRENCY_NAMES.of(code) ?? code, symbol: symbol?.value ?? code };
}
