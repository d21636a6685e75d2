import { type Entry, entryFor, type EntryPolicy } from '@daymark/core/places/country';

/**
 * The policy with the later `asOf` decides each passport that both name. Where they agree, the base
 * policy's note is kept, and its official link always is.
 */
export function mergeEntryPolicies(base: EntryPolicy, imported: EntryPolicy): EntryPolicy {
  const isImportCurrent = (imported.source?.asOf ?? '') >= (base.source?.asOf ?? '');
  const entriesByPassport = new Map(listEntries(base));
  for (const [passport, importedEntry] of listEntries(imported)) {
    const baseEntry = entriesByPassport.get(passport);
    const isUnchanged =
      baseEntry?.entry === importedEntry.entry &&
      baseEntry.days === (importedEntry.days ?? baseEntry.days);
    if (!baseEntry || (isImportCurrent && !isUnchanged))
      entriesByPassport.set(passport, importedEntry);
  }
  const source = base.source ?? imported.source;
  const name = base.source ? `${base.source.name} (rules from Passport Index)` : 'Passport Index';
  const asOf = (isImportCurrent ? imported : base).source?.asOf ?? '';
  return {
    country: base.country,
    rules: groupIntoRules(entriesByPassport),
    source: source && { ...source, name, asOf },
  };
}

export function groupIntoRules(entriesByPassport: Map<string, Entry>): EntryPolicy['rules'] {
  const rulesByKey = new Map<string, EntryPolicy['rules'][number]>();
  for (const [passport, entry] of entriesByPassport) {
    const key = [entry.entry, entry.days, entry.note].join();
    const rule = rulesByKey.get(key) ?? { ...entry, passports: [] };
    rule.passports.push(passport);
    rulesByKey.set(key, rule);
  }
  return [...rulesByKey.values()];
}

function listEntries(policy: EntryPolicy): [string, Entry][] {
  return policy.rules
    .flatMap(({ passports }) => passports)
    .map((passport) => [passport, entryFor(policy, passport)]);
}
