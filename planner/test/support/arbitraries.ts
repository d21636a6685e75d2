import type { Atlas } from '@daymark/atlas/atlas';
import { transportTypeSchema } from '@daymark/core/bookings/transport';
import type { Place } from '@daymark/core/places/place';
import { dietSchema, tagSchema } from '@daymark/core/places/venue';
import { toClockTime } from '@daymark/core/time/clock';
import { addDays } from '@daymark/core/time/dates';
import { instantAt, wallClockAt } from '@daymark/core/time/zones';
import { budgetSchema, paceSchema } from '@daymark/core/trips/preferences';
import fc from 'fast-check';

import { booking, stay, type Wish } from './trips';

const UNGUIDED = ['Oulu', 'Hammerfest', 'Sintra', 'Reading', 'Hilo', 'Dunedin'];
const ELSEWHERE = ['Hannover', 'Seattle', 'Sydney', 'Lyon', 'Sintra', 'Nara'];

const whole = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const clockTime = whole(0, 1439).map(toClockTime);

/** Any trip that the builder could ask for, without bookings or stays. */
export function anyWish(atlas: Atlas): fc.Arbitrary<Wish> {
  const guided = atlas.destinations.map(({ id }) => id);
  const place = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...guided) },
    fc.constantFrom(...UNGUIDED),
  );
  const stops = fc.oneof(
    fc.tuple(fc.tuple(place, fc.constantFrom(0, 1, 2, 3, 4, 5, 7, 12))),
    fc.array(fc.tuple(place, whole(1, 3)), { minLength: 2, maxLength: 3 }),
  );
  return stops.chain((chosen) => {
    const sights = chosen
      .flatMap(([id]) => atlas.findGuide(id) ?? [])
      .flatMap((guide) => [guide, ...guide.dayTrips].flatMap((each) => each.sights));
    const ids = [...new Set(sights.map(({ id }) => id))];
    return fc.record({
      stops: fc.constant(chosen),
      startDate: whole(0, 364).map((days) => addDays('2027-01-01', days)),
      adults: whole(1, 8),
      children: fc.constantFrom(0, 0, 1, 3),
      childAges: fc.array(whole(0, 17), { maxLength: 1 }),
      pace: fc.constantFrom(...paceSchema.options),
      budget: fc.constantFrom(...budgetSchema.options),
      interests: fc.subarray(tagSchema.options, { maxLength: 2 }),
      diets: fc.subarray(dietSchema.options, { maxLength: 1 }),
      lessWalking: fc.boolean(),
      arrivalTime: fc.option(clockTime, { freq: 2 }),
      departureTime: fc.option(clockTime, { freq: 2 }),
      pickedSights: fc.subarray(ids, { maxLength: Math.min(ids.length, 6) }),
    });
  });
}

/** Bookings and stays in and around a trip. They need make no sense together, as typed ones may not. */
export function anyTravel(atlas: Atlas, { stops, startDate = '' }: Wish) {
  const find = (name: string): Place => atlas.findPlace(name) ?? atlas.searchPlaces(name)[0]!;
  const here = fc.constantFrom(...stops.map(([name]) => find(name)));
  const place = fc.oneof(here, fc.constantFrom(...ELSEWHERE.map(find)));
  const nights = stops.reduce((sum, [, each]) => sum + each, 0);
  const date = whole(-1, nights + 1).map((days) => addDays(startDate, days));
  const length = fc.oneof(whole(30, 240), whole(30, 240), whole(240, 2000));

  const anyBooking = fc
    .tuple(fc.constantFrom(...transportTypeSchema.options), place, place, date, clockTime, length)
    .map(([type, from, to, day, time, minutes]) => {
      const leaves = Date.parse(instantAt({ date: day, time }, from.timeZone));
      const arrives = wallClockAt(new Date(leaves + minutes * 60_000), to.timeZone);
      return booking(
        type,
        [from.name, `${day} ${time}`, from.timeZone],
        [to.name, `${arrives.date} ${arrives.time}`, to.timeZone],
      );
    });
  const anyStay = fc
    .tuple(date, whole(1, 5), fc.option(here), whole(-40, 40))
    .map(([checkIn, count, near, offset]) =>
      stay(
        `Hotel ${offset}`,
        checkIn,
        addDays(checkIn, count),
        near ? { lat: near.lat + offset / 1000, lng: near.lng } : undefined,
      ),
    );
  return fc.record({
    bookings: fc.array(anyBooking, { maxLength: 3 }),
    stays: fc.array(anyStay, { maxLength: 2 }),
  });
}
