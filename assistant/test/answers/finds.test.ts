import { isOpenThroughout, openSpansOn } from '@daymark/core/places/hours';
import type { Eatery } from '@daymark/core/places/venue';
import { everyItem } from '@daymark/core/plan/day';
import { instantAt } from '@daymark/core/time/zones';
import { describe, expect, it } from 'vitest';

import type { Situation } from '../../src/situation';
import type { CallOf } from '../../src/tools/answers/answerCall';
import { ask, at, paris, sightOn, tokyo, tour, TUESDAY, unguided } from './situations';

const near = { is: 'stay' } as const;

function food(situation: Situation, fields: Partial<CallOf<'findFood'>>) {
  const answer = ask(situation, { tool: 'findFood', words: '', diets: [], ...fields });
  return { ...answer, eateries: (answer.places ?? []).map(({ venue }) => venue as Eatery) };
}

describe('findFood', () => {
  it('names every card in its text, with the way from the hotel', () => {
    const { text, places } = food(paris, { near });
    expect(places).toHaveLength(3);
    for (const { name, distance } of places!) {
      expect(distance).toMatchObject({ from: 'Hotel Central', mode: 'walk' });
      expect(text).toContain(`${name} (${distance!.minutes} minute`);
    }
  });

  it('finds a cuisine, and the shops that would sell a dish', () => {
    expect(
      food(tokyo, { words: 'best RAMEN' }).eateries.map(({ cuisines }) =>
        cuisines.includes('ramen'),
      ),
    ).toEqual([true, true, true]);
    const { text, eateries } = food(paris, { words: 'croissant', near });
    expect(text).toMatch(/^For a croissant near Hotel Central/);
    expect(eateries[0]!.cuisines.join()).toMatch(/bakery|patisserie/);
  });

  it('keeps to what is open at the time asked', () => {
    const { eateries } = food(paris, { date: TUESDAY, time: '16:30' });
    expect(
      eateries.map(({ hours }) => isOpenThroughout(openSpansOn(hours, TUESDAY), [990, 1020])),
    ).toEqual([true, true, true]);
  });

  it('admits that nothing matches before it offers something else', () => {
    const { text, links } = food(paris, { words: 'uzbek', near });
    expect(text).toMatch(/^My Paris guide has no match for uzbek/);
    expect(new URL(links![0]!.url).searchParams.get('query')).toMatch(/^uzbek near 48\./);
  });

  it('never widens a diet', () => {
    const { eateries } = food(tokyo, { words: 'pizza', diets: ['halal'], near });
    expect(eateries.length).toBeGreaterThan(0);
    for (const { diets } of eateries) expect(diets).toContain('halal');
    expect(food(tokyo, { diets: ['halal', 'kosher', 'vegan'] }).eateries).toEqual([]);
  });

  it('leaves out what has been shown', () => {
    const exceptVenueIds = food(paris, { near }).eateries.map(({ id }) => id);
    const others = food(paris, { near, exceptVenueIds }).eateries;
    expect(others.filter(({ id }) => !exceptVenueIds.includes(id))).toHaveLength(3);
  });

  it("says what stands in for the hotel, at that day's stop", () => {
    expect(food(tour, { near }).text).toMatch(
      /^You have no hotel saved, so I've used .+, where your plan spends most time/,
    );
    const inRome = food(tour, { near, date: '2027-05-13' });
    expect(inRome.text).toContain("I don't know where Albergo Sole is");
    expect(inRome.eateries[0]!.id).toMatch(/^rome:/);
  });

  it('looks round where the plan has them during the trip', () => {
    const { title, startTime } = sightOn(tokyo, 1, 0);
    const then = at(tokyo, instantAt({ date: TUESDAY, time: startTime }, 'Asia/Tokyo'));
    expect(food(then, {}).places![0]!.distance!.from).toBe(title);
  });

  it('invents nothing where there is no guide', () => {
    const { text, eateries, links } = food(unguided, { near });
    expect(text).toContain('I have no guide');
    expect([eateries.length, links!.length]).toEqual([0, 1]);
  });
});

describe('findSights', () => {
  it('offers sights of the kind that are not yet in the plan', () => {
    const kind = { words: 'museums', categories: ['museum' as const], tags: [] };
    const { text, places } = ask(paris, { tool: 'findSights', kind });
    const planned = everyItem(paris.trip).map(({ sightId }) => sightId);
    expect(places).toHaveLength(3);
    for (const { venue } of places!) {
      expect(venue).toMatchObject({ category: 'museum' });
      expect(planned).not.toContain(venue.id);
    }
    expect(text).toContain('Your plan already has');
  });

  it('sends nobody to a garden in the dark', () => {
    const { places } = ask(tokyo, { tool: 'findSights', date: TUESDAY, time: '21:00' });
    expect(places!.map(({ venue }) => venue.kind === 'sight' && venue.needsDaylight)).toEqual([
      false,
      false,
      false,
    ]);
  });

  it("uses another city's guide when that city is named", () => {
    const { places } = ask(paris, { tool: 'findSights', near: { is: 'place', placeId: 'kyoto' } });
    expect(places![0]!.venue.id).toMatch(/^kyoto:/);
  });
});

describe('findErrand', () => {
  it("links a map search and adds the country's advice", () => {
    const { text, links } = ask(paris, { tool: 'findErrand', words: 'farmacy', near });
    expect(text).toMatch(/nearest pharmacy.*Hotel Central.*green cross/);
    expect(links![0]!.url).toContain('query=pharmacy+near+48.');
  });

  it('keeps typed words inside the query', () => {
    const { links } = ask(paris, { tool: 'findErrand', words: 'keys&api=2#x' });
    expect(new URL(links![0]!.url).searchParams.getAll('api')).toEqual(['1']);
  });
});
