import type { Country } from '@daymark/core/places/country';

import { homeCountryOf } from '../../../info/home';
import { sayEntries } from '../../../info/sayEntries';
import { sayCountry } from '../../../wording/countries';
import { lines, sayList } from '../../../wording/sentences';
import type { Link, Said } from '../answer';
import { webSearchLink } from '../links';
import type { Question } from './question';
import { afterLoss } from './safety';

const COMMON_PASSPORTS = ['US', 'GB', 'CA', 'AU'];

export function visa(question: Question): Said {
  const { situation, countries, fromCountry, mentions } = question;
  const { atlas, traveller } = situation;
  if (mentions('lost, lose, stolen')) return afterLoss(question);

  const links = [...new Map(countries.map(officialLink).map((link) => [link.url, link])).values()];
  const there = sayList(countries.map(sayCountry));
  const passport = atlas.findCountry(fromCountry ?? traveller.passport ?? '');
  if (passport) {
    const isBeyondTourism = mentions(
      'work, working, study, studying, student, live, move, nomad, transit, layover',
    );
    return {
      text: lines(
        isBeyondTourism &&
          'I only know the rules for tourists, so check the official source for that.',
        ...sayEntries(countries, passport),
      ),
      links,
    };
  }
  if (countries.every(({ entryPolicy }) => entryPolicy.rules.length === 0)) {
    return {
      text: `I have no entry rules for ${there}, and you may need a visa. Check with its embassy before you book.`,
      links,
    };
  }
  const likely = new Set([homeCountryOf(atlas, traveller)?.code ?? [], COMMON_PASSPORTS].flat());
  return {
    text: `Whether you need a visa for ${there} depends on your passport. Which country is yours from?`,
    needs: 'passport',
    choices: [...likely]
      .slice(0, COMMON_PASSPORTS.length)
      .flatMap((code) => atlas.findCountry(code)?.name ?? []),
  };
}

function officialLink({ name, entryPolicy: { source } }: Country): Link {
  return source
    ? { label: source.name, url: source.url }
    : webSearchLink(`Entry rules: ${name}`, `${name} official visa requirements`);
}
