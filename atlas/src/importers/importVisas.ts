import type { Entry, EntryPolicy } from '@daymark/core/places/country';

import { getEntryPoliciesPath, writeAdditionFile } from '../additions/additionFiles';
import { groupIntoRules } from '../additions/mergeEntryPolicies';
import { readVisaTable } from './readVisaTable';

const PASSPORT_INDEX = { name: 'Passport Index', url: 'https://www.passportindex.org/' };

/** Replaces any earlier import with the table at `path`, whose rules were current in the month `asOf`. */
export async function importVisas(
  path: string,
  asOf: string,
  additionsDirectory: string,
): Promise<{ ruleCount: number; countryCount: number }> {
  const rules = await readVisaTable(path);
  const entriesByCountry = new Map<string, Map<string, Entry>>();
  for (const { passport, destination, entry } of rules) {
    const entries = entriesByCountry.get(destination) ?? new Map<string, Entry>();
    entriesByCountry.set(destination, entries.set(passport, entry));
  }
  const policies = [...entriesByCountry].map(([country, entries]): EntryPolicy => ({
    country,
    rules: groupIntoRules(entries),
    source: { ...PASSPORT_INDEX, asOf },
  }));
  writeAdditionFile(getEntryPoliciesPath(additionsDirectory), policies);
  return { ruleCount: rules.length, countryCount: policies.length };
}
