import { compileGuide } from '@daymark/atlas/guides/compileGuide';
import { guideFileSchema } from '@daymark/atlas/guides/guideFile';
import { everyItem } from '@daymark/core/plan/day';
import { endOf, startOf } from '@daymark/core/plan/item';
import { describe, expect, it } from 'vitest';

import { atlas, hoursADay, plan, sightsIn, visitsOn } from './support/plans';
import { tripFor } from './support/trips';

const SENTENCE =
  'A made-up sentence that is long enough for any field of a guide that needs a sentence or two.';

/** A made-up resort with two beaches, three hikes and a few other sights. */
function planResort(rhythm: string, nights: number, startDate: string) {
  const kinds =
    'beach hike beach hike hike viewpoint museum market church quarter garden castle'.split(' ');
  const venue = (name: string, index: number) => ({
    name: `${name} ${index}`,
    area: 'Harbour',
    at: [37.1 + index / 1000, -8.67],
    price: 1,
    hours: '07:00-23:00',
    why: 'Made up for a test',
  });
  const file = guideFileSchema.parse({
    name: 'Test Cove',
    depth: 'short',
    country: 'PT',
    region: 'europe',
    timeZone: 'Europe/Lisbon',
    at: [37.1, -8.67],
    categories: ['beach'],
    rhythm,
    tagline: 'Made up for a test',
    expect: SENTENCE,
    highlights: Array(3).fill('A made-up highlight'),
    bestMonths: [6],
    nights: [3, 7],
    climate: {
      highC: [15, 16, 18, 20, 23, 26, 28, 28, 26, 23, 19, 16],
      lowC: Array(12).fill(10),
      rainDays: Array(12).fill(3),
    },
    transport: { mode: 'taxi', kmh: 30, accessMinutes: 8, advice: SENTENCE },
    areas: [{ name: 'Harbour', at: [37.1, -8.67], about: SENTENCE }],
    hubs: [
      {
        name: 'Cove station',
        is: 'station',
        at: [37.11, -8.67],
        by: 'walk',
        minutes: 15,
        how: SENTENCE,
      },
    ],
    dishes: ['clams', 'stew', 'bream'].map((name) => ({ name, for: 'meal', about: SENTENCE })),
    sights: kinds.map((is, index) => ({
      ...venue(is, index),
      is,
      tags: ['nature'],
      fame: index < 4 ? 4 : 3,
      minutes: index < 5 ? 150 : 75,
      setting: 'outdoor',
      about: SENTENCE,
    })),
    eateries: [0, 1, 2].map((index) => ({
      ...venue('Grill', index),
      cuisine: ['seafood'],
      serves: ['lunch', 'dinner'],
    })),
  });
  const guide = compileGuide('test-cove', file);
  return tripFor(
    { ...atlas, findGuide: () => guide, findPlace: () => guide.place },
    { stops: [['test-cove', nights]], startDate },
  );
}

describe('rhythms', () => {
  const beachTimes = (startDate: string) =>
    everyItem(planResort('beach', 7, startDate)).filter(
      ({ title }) => title === 'Time on the beach',
    );

  it('give a beach town fewer sights, and the beach on most days when it is warm', () => {
    expect(hoursADay(planResort('beach', 3, '2027-06-15'))).toBeLessThan(
      hoursADay(planResort('city', 3, '2027-06-15')) - 1,
    );
    expect(beachTimes('2027-06-15').length).toBeGreaterThanOrEqual(4);
    expect(beachTimes('2027-01-12')).toEqual([]);
  });

  it('give walkers one hike a day, in the morning', () => {
    const hikes = planResort('nature', 3, '2027-05-11').days.map((day) =>
      visitsOn(day).filter(({ title }) => title.startsWith('hike')),
    );
    expect(hikes.map(({ length }) => length)).toEqual([1, 1, 1]);
    expect(hikes.flat().every(({ startTime }) => startTime <= '11:00')).toBe(true);
  });

  it('name the neighbourhood and a dish once the places to eat run out', () => {
    const meals = everyItem(planResort('beach', 3, '2027-06-15')).filter(({ meal }) => meal);
    expect(meals.filter(({ eateryId }) => eateryId)).toHaveLength(3);
    for (const { title, hint } of meals.filter(({ eateryId }) => !eateryId))
      expect(`${title}: ${hint}`).toMatch(
        /^(Lunch|Dinner) in the harbour: Try (clams|stew|bream)$/,
      );
  });

  it('leave no hole in a stay that is far longer than its guide', () => {
    const { days } = planResort('city', 21, '2027-10-12');
    expect(days.slice(-7).flatMap(visitsOn).length).toBeGreaterThan(1);
    for (const { items } of days) {
      expect(items[0]!.startTime <= '10:30').toBe(true);
      expect(
        items.slice(1).every((item, index) => startOf(item) - endOf(items[index]!) <= 90),
      ).toBe(true);
    }
  });
});

describe('a place with no guide', () => {
  it('gets an outline that names only real towns, and differs every day', () => {
    const trip = plan('Bielefeld', 14);
    expect(sightsIn(trip)).toEqual([]);
    expect(
      new Set(
        trip.days.map((day) =>
          visitsOn(day)
            .map(({ title }) => title)
            .join(),
        ),
      ).size,
    ).toBe(14);
    const towns = atlas.townsNear(trip.places[0]!, 80).map(({ name }) => name);
    const named = new Set(everyItem(trip).flatMap(({ placeName }) => placeName || []));
    expect(named.size).toBeGreaterThan(3);
    expect(towns).toEqual(expect.arrayContaining([...named]));
  });

  it('makes a day trip to a guide within reach', () => {
    const trip = plan('Slough', 3);
    expect(trip.days.map(({ summary }) => summary)).toContain('Day trip to London');
    expect(sightsIn(trip)[0]!.id).toMatch(/^london:/);
  });

  it('keeps its sights to itself when it is a stop as well as a day trip', () => {
    const trip = tripFor(atlas, {
      stops: [
        ['lisbon', 4],
        ['Sintra', 1],
      ],
      pickedSights: ['lisbon:pena-palace'],
    });
    expect(trip.days.map(({ summary }) => summary)).not.toContain('Day trip to Sintra');
    expect(trip.unplaced).toEqual([]);
  });

  it('uses what another guide knows of it', () => {
    expect(sightsIn(plan('Sintra', 1)).map(({ name }) => name)).toContain('Pena Palace');
  });

  it.each([
    ['2027-12-14', 'twilight'],
    ['2027-06-15', 'midnight sun'],
  ])('promises no sunset in the Arctic on %s', (startDate, instead) => {
    const titles = everyItem(plan('Hammerfest', 3, { startDate }))
      .map(({ title }) => title)
      .join();
    expect(titles).toMatch(instead);
    expect(titles).not.toMatch(/sunset/i);
  });
});

describe('a guide with little open', () => {
  it.each([
    ['yellowstone', '2028-04-24'],
    ['interlaken', '2028-01-16'],
    ['lofoten', '2028-11-25'],
  ])('has something to do on each of seven days in %s from %s', (placeId, startDate) => {
    const { days } = tripFor(atlas, { stops: [[placeId, 7]], startDate, adults: 6 });
    expect(days.filter(({ items }) => !items.some(({ kind }) => kind === 'sight'))).toEqual([]);
  });
});
