import { type Country, entryFor, type EntryKind } from '@daymark/core/places/country';

import { sayCountry } from '../wording/countries';
import { sayMonthAndYear } from '../wording/days';
import { sayList, sentences } from '../wording/sentences';

const NEEDS: Record<Exclude<EntryKind, 'unknown'>, string> = {
  'visa-free': 'you need no visa',
  eta: 'you need an online travel authorisation, but no visa,',
  'on-arrival': 'you need a visa, which is issued on arrival,',
  'e-visa': 'you need an e-visa, applied for online,',
  visa: 'you need a visa',
};

/** What a tourist with that passport needs. Countries with the same rule share a paragraph. */
export function sayEntries(destinations: Country[], passport: Country): string[] {
  const ruleOf = ({ entryPolicy }: Country): string =>
    JSON.stringify([entryFor(entryPolicy, passport.code), entryPolicy.source]);
  const examples = new Map(destinations.map((destination) => [ruleOf(destination), destination]));
  return [...examples].map(([rule, example]) => {
    const alike = destinations.filter((destination) => ruleOf(destination) === rule);
    return sayEntry(example, sayList(alike.map(sayCountry)), passport);
  });
}

function sayEntry({ code, entryPolicy }: Country, there: string, passport: Country): string {
  if (code === passport.code) return `As a citizen, you need no visa for ${there}.`;
  const { entry, days, note } = entryFor(entryPolicy, passport.code);
  const { source } = entryPolicy;
  const holding = `a passport from ${sayCountry(passport)}`;
  if (entry === 'unknown') {
    return `Daymark has no entry rule for visiting ${there} on ${holding}. You may need a visa, so check with the embassy before you book.`;
  }
  return sentences(
    `With ${holding}, ${NEEDS[entry]} to visit ${there}${days ? ` for up to ${days} days` : ''}`,
    note,
    source && `That was the rule in ${sayMonthAndYear(source.asOf)}; confirm it before you travel`,
  );
}
