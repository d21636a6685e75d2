import { distanceKm, isLocated } from '@daymark/core/geo/point';
import type { Sight } from '@daymark/core/places/venue';
import { everyItem } from '@daymark/core/plan/day';
import { durationOf, endOf, startOf } from '@daymark/core/plan/item';
import { walkingKm } from '@daymark/core/plan/legs';
import type { TripDetail } from '@daymark/core/trips/trip';
import { describe, expect, it } from 'vitest';

import { sumOf } from '../src/collections';
import {
  eateriesIn,
  guideOf,
  hoursADay,
  hoursOn,
  mealOn,
  plan,
  sightsIn,
  visitsOn,
} from './support/plans';

const shareOf = <Thing>(things: Thing[], holds: (thing: Thing) => unknown) =>
  things.filter(holds).length / things.length;

const count = (trip: TripDetail, holds: (sight: Sight) => boolean) =>
  sightsIn(trip).filter(holds).length;

describe('four usual days', () => {
  const trips = ['lisbon', 'paris', 'tokyo', 'new-york'].map((id) =>
    plan(id, 4, { dayTrips: false }),
  );
  const days = trips.flatMap((trip) =>
    trip.days.map((day) => ({ trip, day, sights: sightsIn(trip, [day]) })),
  );
  const visits = days.flatMap(({ day, sights }) =>
    sights.map((sight) => ({
      day,
      sight,
      item: day.items.find(({ sightId }) => sightId === sight.id)!,
    })),
  );

  it('take in what a first visit must', () => {
    for (const trip of trips) {
      const essentials = guideOf(trip.places[0]!.id).sights.slice(0, 8);
      expect(count(trip, (sight) => essentials.includes(sight))).toBeGreaterThanOrEqual(7);
    }
  });

  it('hold four to seven hours of sights, with no hole and no three museums', () => {
    expect(shareOf(days, ({ day }) => hoursOn(day) >= 4 && hoursOn(day) <= 7)).toBeGreaterThan(0.9);
    for (const { day, sights } of days) {
      const gaps = day.items
        .slice(1)
        .map((item, index) => startOf(item) - endOf(day.items[index]!));
      expect(Math.max(...gaps)).toBeLessThan(100);
      expect(sights.filter(({ category }) => category === 'museum').length).toBeLessThan(3);
    }
  });

  it('keep to one or two parts of town, and say which', () => {
    const hops = (sights: Sight[]) =>
      sights.slice(1).filter((sight, index) => distanceKm(sight, sights[index]!) > 2);
    expect(shareOf(days, ({ sights }) => hops(sights).length <= 1)).toBeGreaterThan(0.8);
    for (const { day, sights } of days)
      expect(sights.some(({ name }) => day.summary.includes(name))).toBe(true);
  });

  it('put markets in the morning and views at sunset', () => {
    const markets = visits.filter(
      ({ sight }) => sight.category === 'market' && sight.bestTime === 'morning',
    );
    expect(shareOf(markets, ({ item }) => item.startTime <= '11:00')).toBe(1);
    const views = visits.filter(({ sight }) => sight.bestTime === 'sunset');
    const seeIt = shareOf(
      views,
      ({ day, item }) => startOf(item) <= day.daylight[1] && day.daylight[1] <= endOf(item),
    );
    expect(seeIt).toBeGreaterThan(0.6);
  });

  it('go out on some evenings, not all', () => {
    const share = shareOf(days, ({ sights }) =>
      sights.some(({ bestTime }) => bestTime === 'evening'),
    );
    expect(share).toBeGreaterThan(0.2);
    expect(share).toBeLessThanOrEqual(0.5);
  });

  it('name a place for most meals, and say why for everything', () => {
    const items = days.flatMap(({ day }) => day.items);
    expect(
      shareOf(
        items.filter(({ meal }) => meal),
        ({ eateryId }) => eateryId,
      ),
    ).toBeGreaterThan(0.8);
    expect(items.filter(({ kind, hint }) => kind !== 'rest' && !hint)).toEqual([]);
  });
});

describe('a country with late dinners', () => {
  it('schedules a walk between the free time and dinner', () => {
    const { days } = plan('rome', 4, { startDate: '2027-05-11', dayTrips: false });
    const itemsBeforeDinner = days.map((day) => {
      const dinnerIndex = day.items.indexOf(mealOn(day, 'dinner'));
      return day.items.slice(dinnerIndex - 2, dinnerIndex).map(({ kind }) => kind);
    });
    expect(itemsBeforeDinner).toContainEqual(['rest', 'sight']);
  });
});

describe('choices', () => {
  const lisbon = (wish = {}, options = {}) =>
    plan('lisbon', 4, { dayTrips: false, ...wish }, options);
  const usual = lisbon();

  it('of pace change how much a day holds', () => {
    expect(hoursADay(lisbon({ pace: 'relaxed' }))).toBeLessThan(hoursADay(usual) - 1);
    expect(hoursADay(lisbon({ pace: 'full' }))).toBeGreaterThan(hoursADay(usual) + 1);
  });

  it.each(['art', 'nature', 'shopping', 'nightlife'] as const)('of %s bring more of it', (tag) => {
    const isTagged = ({ tags }: Sight) => tags.includes(tag);
    expect(count(lisbon({ interests: [tag] }), isTagged)).toBeGreaterThan(count(usual, isTagged));
  });

  it('of diet rule out places that cannot cook for it', () => {
    expect(
      shareOf(eateriesIn(lisbon({ diets: ['vegan'] })), ({ diets }) => diets.includes('vegan')),
    ).toBe(1);
  });

  it('of budget change what is spent', () => {
    const spend = (trip: TripDetail) =>
      sumOf([...eateriesIn(trip), ...sightsIn(trip)], ({ price }) => price);
    expect(spend(lisbon({ budget: 'low' }))).toBeLessThan(spend(usual));
    expect(spend(lisbon({ budget: 'high' }))).toBeGreaterThan(spend(usual));
  });

  it('of less walking spare the legs', () => {
    const walked = (trip: TripDetail) => sumOf(trip.days, ({ items }) => walkingKm(items, trip));
    const trip = lisbon({ lessWalking: true });
    expect(walked(trip)).toBeLessThan(walked(usual) * 0.8);
    expect(count(trip, ({ effort }) => effort === 'hard')).toBe(0);
  });

  it('give children shorter days, earlier dinners and things of their own', () => {
    const family = lisbon({ children: 2 });
    const dinnertime = ({ days }: TripDetail) =>
      sumOf(days, (day) => startOf(mealOn(day, 'dinner')));
    const isFun = ({ children }: Sight) => children === 'great';
    expect(hoursADay(family)).toBeLessThan(hoursADay(usual) - 0.5);
    expect(hoursADay(lisbon({ children: 1, childAges: [2] }))).toBeLessThan(hoursADay(family));
    expect(dinnertime(family)).toBeLessThan(dinnertime(usual));
    expect(shareOf(sightsIn(family), isFun)).toBeGreaterThan(shareOf(sightsIn(usual), isFun));
    expect(count(family, ({ children }) => children === 'no')).toBe(0);
  });

  it('give a big group slack', () => {
    const [group, couple] = [lisbon({ adults: 9 }), usual].map(({ days }) =>
      mealOn(days[0]!, 'lunch'),
    );
    expect(durationOf(group!)).toBeGreaterThan(durationOf(couple!));
  });

  it('are kept by Regenerate, which changes the rest each time', () => {
    const wish = { pickedSights: [guideOf('lisbon').sights[30]!.id] };
    const first = lisbon(wish);
    const second = lisbon(wish, { previous: first });
    const third = lisbon(wish, { previous: second });
    for (const [trip, before] of [
      [second, first],
      [third, second],
    ] as const) {
      expect(count(trip, (sight) => !sightsIn(before).includes(sight))).toBeGreaterThanOrEqual(3);
      expect(count(trip, ({ id }) => wish.pickedSights.includes(id))).toBe(1);
    }
  });
});

describe('the season', () => {
  it('keeps people out of the midday sun in great heat', () => {
    const minutesInSun = (startDate: string) => {
      const trip = plan('rome', 4, { startDate, dayTrips: false });
      const outdoors = sightsIn(trip)
        .filter(({ setting }) => setting === 'outdoor')
        .map(({ id }) => id);
      return sumOf(
        everyItem(trip).filter(({ sightId }) => outdoors.includes(sightId!)),
        (item) => Math.max(0, Math.min(endOf(item), 16 * 60) - Math.max(startOf(item), 12.5 * 60)),
      );
    };
    expect(minutesInSun('2027-08-03')).toBeLessThan(minutesInSun('2027-04-13') / 2);
  });

  it('warns of a public holiday wherever there is a door', () => {
    const [day] = plan('paris', 1, { startDate: '2027-11-11' }).days;
    expect(day!.holiday).toBeTruthy();
    expect(
      visitsOn(day!)
        .map(({ hint }) => hint)
        .join(),
    ).toMatch('Holiday: check the hours');
  });
});

describe('a long stay', () => {
  const trip = plan('lisbon', 21);

  it('starts with the essentials and is still good in its last week', () => {
    const lastWeek = trip.days.slice(14);
    expect(
      sightsIn(trip, trip.days.slice(0, 7)).filter(({ fame }) => fame === 5).length,
    ).toBeGreaterThan(3);
    expect(Math.min(...lastWeek.map(hoursOn))).toBeGreaterThan(1);
    expect(sightsIn(trip, lastWeek).filter(({ fame }) => fame >= 4).length).toBeGreaterThan(1);
  });

  it('has free half-days, and day trips with the journey each way', () => {
    expect(everyItem(trip).map(({ title }) => title)).toContain('A free afternoon');
    const outings = trip.days.filter(({ summary }) => summary.startsWith('Day trip'));
    expect(outings.length).toBeGreaterThanOrEqual(4);
    for (const { items } of outings) {
      const away = items.filter(({ dayTrip }) => dayTrip).filter(isLocated);
      expect([away[0]!.role, away.at(-1)!.role]).toEqual(['outing', 'outing']);
      expect(distanceKm(away.at(-1)!, trip.places[0]!)).toBeLessThan(1);
    }
  });

  it('has no day trips when asked for none', () => {
    expect(everyItem(plan('lisbon', 7, { dayTrips: false })).some(({ dayTrip }) => dayTrip)).toBe(
      false,
    );
  });
});
