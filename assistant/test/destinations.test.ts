import { fileURLToPath } from 'node:url';

import { distanceKm } from '@daymark/core/geo/point';
import { suggestionResultSchema } from '@daymark/core/places/suggestion';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDestinationSuggester, type SuggestionRequest } from '../src/destinations/suggester';
import { NEGATION_EFFECTS, THEMES } from '../src/destinations/themes/themes';
import { chooseDestination } from '../src/tools/answers/chooseDestination';
import { loadModel } from '../src/understanding/model/model';
import { atlas, paris } from './answers/situations';

const models = loadModel(fileURLToPath(new URL('../../dist/assistant', import.meta.url)));
const suggestDestinations = createDestinationSuggester(atlas, models);

const DEFAULTS = {
  now: new Date('2027-01-07T10:00Z'),
  homeTimeZone: 'UTC',
  units: 'metric',
} as const;

function getResult(text: string, overrides: Partial<SuggestionRequest> = {}) {
  return suggestDestinations({ ...DEFAULTS, text, ...overrides });
}

function listSuggestedIds(text: string) {
  return getResult(text).suggestions.map(({ id }) => id);
}

describe('the criteria read from a mood', () => {
  it.each([
    ['cheap beches in may', ['Beaches', 'May', 'Low prices']],
    ['we may want wine', ['Wine']],
    ['somewhere nice and warm', ['Warm']],
    ['anywhere but Spain, Portugal or Greece', ['Not Spain', 'Not Portugal', 'Not Greece']],
    ['no beaches, museums', ['Art and museums', 'Not beaches']],
    ['museums bore me', ['Not art and museums']],
    ['Bali is overrated', ['Not Bali']],
    ["I've never been to Africa", ['Africa']],
    ["we've been to Rome", ['Not Rome']],
    ['no crowds in Italy', ['Fewer crowds', 'Italy']],
    ['not too hot', ['Not hot']],
    ['nothing expensive', ['Low prices']],
    ['£40 a day', ['Low prices']],
    ['with a five year old', ['Children']],
    ["it's freezing, I need sun", ['Warm']],
    ['summer in Australia', ['Australia', 'December, January or February']],
    ["I'm Australian and want to escape our winter", ['Warm', 'June, July or August']],
    ['next month', ['February']],
    ['3 hours from Leeds', ['Within 3 hours of Leeds by air']],
    ['somewhere like Lisbon', ['Like Lisbon']],
    ["I'd like Peru", ['Peru']],
    ['Bali and Thailand are popular, so not those', ['Not Bali', 'Not Thailand']],
    ['I hate sand. And heat.', ['Not hot', 'Not beaches']],
    ['sun without leaving Europe', ['Europe', 'Warm']],
    ['we get altitude sickness', ['Not high altitude']],
    ['we have never touched snow', ['Snow']],
    ['🏖️', ['Beaches']],
    ['the last thing we need is a museum', ['Not art and museums']],
    ['beaches are my idea of hell', ['Not beaches']],
    ['museums leave me cold', ['Not art and museums']],
    ["skiing isn't my cup of tea", ['Not skiing']],
    ['no more temples', ['Not temples']],
    ["I can't cope with heat", ['Not hot']],
    ['not somewhere with lots of tourists', ['Fewer crowds']],
    ["I don't think I want a beach", ['Not beaches']],
    ['escape to somewhere with beaches', ['Beaches']],
    ['no car and good food', ['Food']],
    ['wine, yes. Beaches? No thanks', ['Wine', 'Not beaches']],
    ["I'd rather hike than lie on a beach", ['Hiking', 'Not beaches']],
    ['nothing better than a beach', ['Beaches']],
    ["I can't do without wine", ['Wine']],
    ['the emerald isle', ['Ireland']],
    ['escape the grey', ['Warm']],
    ['I melt in August', ['Not hot', 'August']],
    ['a concrete jungle', ['Big-city energy']],
    ['paint the town red', ['Nightlife']],
    ['work has left me utterly depleted', ['A slow pace']],
    ["skiing that won't need a second mortgage", ['Skiing', 'Low prices']],
    ['altitude makes me ill', ['Not high altitude']],
    ['history more than beaches', ['History and culture', 'Not beaches']],
    ['not Thailand, Vietnam, Laos', ['Not Thailand', 'Not Vietnam', 'Not Laos']],
    ['Delhi is 46 degrees, I need a sweater', ['Cool', 'Not Delhi']],
    ['Bali before it got popular', ['Like Bali']],
    ['anywhere in Italy except the north', ['Southern Italy']],
    ['a Tuscan villa', ['A villa holiday', 'Tuscany']],
    ['US city', ['A city break', 'United States']],
    ['ok, lakes', ['Lakes']],
    ["I can't do humid", ['Not humid']],
    ['2 hours from Stansted', ['Within 2 hours of London by air']],
    ['driving from Paris, 5 hours', ['Within 1 hour of Paris by air']],
    ['from Mumbai, somewhere abroad', ['Not Mumbai', 'Not India']],
  ])('%j gives %j', (text, expectedCriteria) => {
    expect(getResult(text).criteria).toEqual(expectedCriteria);
  });

  it("reads a season in the traveller's own hemisphere", () => {
    const { criteria } = getResult('in summer', { homeTimeZone: 'Australia/Sydney' });
    expect(criteria).toEqual(['December, January or February']);
  });

  it('infers a theme from a word that is not in the lexicon', () => {
    expect(getResult('chardonnay').criteria).toContain('Wine');
  });

  it.each([
    'I DON’T WANT BEACHES, JUST CAFÉS',
    " i don't want\u00a0beaches,\r\njust cafe\u0301s ",
    "\ufeffI don't want bea\u200bches， just ｃａｆｅｓ",
  ])('ignores the typography of %j', (text) => {
    expect(getResult(text)).toEqual(getResult("I don't want beaches, just cafes"));
  });
});

describe('suggestions', () => {
  it('have the weather asked for in the month asked for', () => {
    for (const id of listSuggestedIds('somewhere hot in January'))
      expect(atlas.findGuide(id)!.climate[0]!.highC).toBeGreaterThanOrEqual(27);
  });

  it('follow a season into the southern hemisphere', () => {
    expect(getResult('skiing in August').suggestions[0]!.lat).toBeLessThan(0);
  });

  it('stay in the country asked for', () => {
    const countries = getResult('a Greek island').suggestions.map(({ country }) => country);
    expect(new Set(countries)).toEqual(new Set(['GR']));
  });

  it('stay in the part of a country asked for', () => {
    for (const { lat } of getResult('southern Italy').suggestions) expect(lat).toBeLessThan(43);
  });

  it('lead with the place that is known for a speciality', () => {
    expect(listSuggestedIds('tango')[0]).toBe('buenos-aires');
  });

  it('lead with the place that several words bring to mind', () => {
    expect(listSuggestedIds('cicadas, plane trees, boules')[0]).toBe('avignon');
  });

  it('name the associations that matched', () => {
    expect(getResult('cicadas and boules').suggestions[0]!.reason).toMatch(
      /Think cicadas and boules/,
    );
  });

  it('prefer places that have every theme asked for', () => {
    for (const { reason } of getResult('a city and a beach').suggestions)
      expect(reason).toMatch(/^Good for beaches and a city break/);
  });

  it('leave out a place that is ruled out', () => {
    expect(listSuggestedIds('romantic')).toContain('paris');
    expect(listSuggestedIds('romantic, but not Paris')).not.toContain('paris');
  });

  it('stay within a flight limit', () => {
    for (const place of getResult('beaches, 3 hours from London').suggestions)
      expect(distanceKm(place, atlas.findPlace('london')!)).toBeLessThanOrEqual(2000);
  });

  it('have low prices for a low budget', () => {
    for (const { reason } of getResult('great food on a shoestring').suggestions)
      expect(reason).toMatch(/Prices are (very )?low/);
  });

  it('come from several countries', () => {
    const countries = getResult('art museums').suggestions.map(({ country }) => country);
    expect(new Set(countries).size).toBeGreaterThanOrEqual(3);
  });

  it('quote the guide on the thing asked for', () => {
    expect(getResult('penguins').suggestions[0]!.reason).toMatch(/penguin/i);
  });

  it('number 3 to 6 distinct places for any text', () => {
    const word = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('not', 'from', 'like', 'Asia', 'Peru', 'Rome', 'ski', 'May', '1 hour', ','),
    );
    const property = fc.property(fc.array(word, { maxLength: 8 }), (words) => {
      const { suggestions } = suggestionResultSchema.parse(getResult(words.join(' ')));
      expect(new Set(suggestions.map(({ id }) => id)).size).toBe(suggestions.length);
      expect([3, 4, 5, 6]).toContain(suggestions.length);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('are still given when the whole world is ruled out', () => {
    const { suggestions, caveat } = getResult('not the northern hemisphere or southern hemisphere');
    expect(suggestions.length).toBeGreaterThanOrEqual(3);
    expect(caveat).toMatch(/^Nowhere/);
  });
});

describe('the caveat', () => {
  it.each([
    ['asdf qwerty', /couldn't tell/],
    ['a tent', /guessing/],
    ['northern lights in June', /^Nowhere/],
    ['tango', /^Few places/],
    ['Liechtenstein', /few guides/],
  ])('for %j matches %s', (text, expectedCaveat) => {
    expect(getResult(text).caveat).toMatch(expectedCaveat);
  });

  it('is absent when the suggestions fit', () => {
    expect(getResult('wine in France').caveat).toBeNull();
  });

  it('explains why a country with an advisory of 3 is left out', () => {
    const italy = structuredClone(atlas.findCountry('IT')!);
    italy.facts!.advisory.score = 3;
    const findCountry = (code: string) => (code === 'IT' ? italy : atlas.findCountry(code));
    const suggest = createDestinationSuggester({ ...atlas, findCountry }, models);

    const { suggestions, caveat } = suggest({ ...DEFAULTS, text: 'art in Italy' });

    expect(suggestions.map(({ country }) => country)).not.toContain('IT');
    expect(caveat).toMatch(/advise against/);
  });
});

describe('the themes', () => {
  it('are those that reputations.yaml lists', () => {
    const { profiles } = atlas.getGuideIndex();
    const listedIds = profiles.flatMap(({ reputations }) => [...reputations.keys()]);
    const expectedIds = [...THEMES].filter(([, { guideIds }]) => !guideIds).map(([id]) => id);
    expect(new Set(listedIds)).toEqual(new Set(expectedIds));
  });

  it('list only guides that exist', () => {
    const guideIds = [...THEMES.values()].flatMap((theme) => theme.guideIds ?? []);
    expect(guideIds.filter((id) => !atlas.findPlace(id))).toEqual([]);
  });

  it('refer only to themes that exist', () => {
    const referencedIds = [
      ...[...THEMES.values()].flatMap(({ conflicts = [] }) => conflicts),
      ...Object.values(NEGATION_EFFECTS).flatMap((effect) => [effect?.likes, effect?.dislikes]),
    ];
    expect(referencedIds.filter((id) => id && !THEMES.has(id))).toEqual([]);
  });
});

describe('chooseDestination', () => {
  it("suggests places other than the trip's own", () => {
    const call = { tool: 'chooseDestination', mood: 'art in France' } as const;
    const { text } = chooseDestination(paris, call, suggestDestinations);
    expect(text).toMatch(/^• .+, France\./m);
    expect(text).not.toMatch(/^• Paris/m);
  });
});
