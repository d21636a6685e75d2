import type { CountryFacts } from '@daymark/core/places/country';

import { sayCountry } from '../../../wording/countries';
import { WEEKDAY_NAMES } from '../../../wording/days';
import { type Part, sayList, sentences } from '../../../wording/sentences';
import { saySpan } from '../../../wording/times';
import type { Said } from '../answer';
import { webSearchLink } from '../links';
import { fromFacts, type Question } from './question';
import { notesAbout, tippingFacet } from './sharedFacets';

const FACETS: [cues: string, say: (facts: CountryFacts) => Part][] = [
  [
    'wear*, dress*, shorts, cloth*, cover*, sleeve*, skirt*, bikini*, vest, jeans, headscarf',
    ({ customs }) => customs.dress,
  ],
  ['greet*, hello, kiss*, bow, bowing, handshake*, shake hands', ({ customs }) => customs.greeting],
  ['alcohol*, drinking, beer, wine', ({ customs }) => customs.alcohol],
  ['smok*, cigarette*', ({ customs }) => customs.smoking],
  [
    'weekend*',
    ({ weekend }) =>
      `The weekend is ${sayList(weekend.flatMap((day) => WEEKDAY_NAMES[day - 1] ?? []))}`,
  ],
  ['weekend*, sunday*, siesta, shops, stores, opening', ({ customs }) => customs.shopHours],
  ['table, dining, restaurant*, chopstick*', ({ customs }) => customs.dining],
];

export function customs(question: Question): Said {
  const { mentions } = question;
  const tipping = tippingFacet(question);
  if (tipping) return tipping;
  if (mentions('time, times, when, late, early') && mentions('eat, lunch, dinner, dine, meal*'))
    return { text: sayMealTimes(question) };
  if (mentions('declare, duty free, allowance*, through customs, import')) {
    return {
      text: "I don't have the limits on what you may take across the border. The customs service there publishes them.",
      links: question.countries.map(({ name }) =>
        webSearchLink(`Allowances: ${name}`, `${name} official customs allowances for travellers`),
      ),
    };
  }
  if (mentions('photo*, filming, drone*, haggl*, bargain*, gift*')) {
    return {
      text: "My notes don't cover that. Look for signs, and ask if in doubt.",
      links: question.countries.map(({ name }) =>
        webSearchLink(`Look it up for ${name}`, `${question.text} ${name}`),
      ),
    };
  }
  return fromFacts(question, 'local customs', (facts) => {
    const { manners, ...habits } = facts.customs;
    const asked = FACETS.map(([cues, say]) => mentions(cues) && say(facts));
    if (asked.some(Boolean)) return asked;
    const pointed = notesAbout(question, [...manners, ...Object.values(habits)]);
    if (pointed.length > 0) return pointed;
    const isGeneral = mentions(
      'custom*, etiquette, manners, cultur*, faux pas, taboo*, offend*, polite, donts, norms, behave, know, avoid',
    );
    return [
      !isGeneral && 'I have nothing on that exactly, but these are the main courtesies',
      habits.greeting,
      ...manners,
    ];
  });
}

function sayMealTimes({ situation: { atlas, traveller }, countries }: Question): string {
  return sentences(
    ...countries.map((country) => {
      const { lunch, dinner } = atlas.mealTimesIn(country.code);
      return `In ${sayCountry(country)} people usually sit down to lunch from ${saySpan(lunch, traveller)}, and to dinner from ${saySpan(dinner, traveller)}`;
    }),
  );
}
