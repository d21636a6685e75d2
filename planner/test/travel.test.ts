import type { Day } from '@daymark/core/plan/day';
import { durationOf, endOf } from '@daymark/core/plan/item';
import { describe, expect, it } from 'vitest';

import { estimateJourney } from '../src/travel/estimateJourney';
import {
  atlas,
  guideOf,
  hoursOn,
  mealOn,
  plan,
  sightsIn,
  skeletonOf,
  visitsOn,
} from './support/plans';
import { booking, stay, tripFor } from './support/trips';

const [LISBON, PARIS, TOKYO, SEATTLE] = [
  'Europe/Lisbon',
  'Europe/Paris',
  'Asia/Tokyo',
  'America/Los_Angeles',
];

const bookedTimes = ({ items }: Day) =>
  items
    .filter(({ bookingId }) => bookingId)
    .map(({ startTime, endTime }) => `${startTime}-${endTime}`);

const transferOn = ({ items }: Day) => items.find(({ role }) => role === 'transfer')!;

describe('with nothing booked', () => {
  it('ends with check-out and an easy morning', () => {
    const { departure } = plan('paris', 3);
    expect(skeletonOf(departure!)).toEqual(['check-out', 'bags']);
    expect(visitsOn(departure!).length).toBeGreaterThan(0);
    expect(endOf(departure!.items.at(-1)!)).toBeLessThan(13 * 60);
  });

  it('gives a same-day trip one day and no hotel', () => {
    const { days, departure } = plan('london', 0);
    expect([days.length, departure, skeletonOf(days[0]!)]).toEqual([1, undefined, []]);
    expect(hoursOn(days[0]!)).toBeGreaterThan(4);
  });

  it('keeps to rough times of arriving and leaving', () => {
    const { days, departure } = plan('kyoto', 2, { arrivalTime: '14:00', departureTime: '17:00' });
    expect(visitsOn(days[0]!)[0]!.startTime > '14:30').toBe(true);
    expect(skeletonOf(departure!)).toEqual(['check-out', 'bags', 'journey']);
    expect(mealOn(departure!, 'lunch')).toBeDefined();
  });

  it('starts from the neighbourhood chosen to stay in', () => {
    const { lat, lng, id } = guideOf('lisbon').areas.find(({ name }) => name === 'Belém')!;
    expect(plan('lisbon', 2, { stayAreaIds: [id] }).departure!.items[0]).toMatchObject({
      lat,
      lng,
    });
  });
});

describe('bookings', () => {
  it('keep a late landing and its check-in on the day of the flight', () => {
    const flight = booking(
      'flight',
      ['Paris', '2027-04-13 21:30', PARIS],
      ['Lisbon', '2027-04-13 23:00', LISBON],
    );
    const [first] = plan('lisbon', 2, { bookings: [flight] }).days;
    expect(first!.items.map(({ kind }) => kind)).toEqual(['booking', 'transit', 'rest']);
    expect(bookedTimes(first!)).toEqual(['20:30-23:00']);
    expect(first!.items[2]).toMatchObject({ role: 'check-in', afterMidnight: true });
  });

  it.each([
    ['flight', 'Paris', 'ORY', 'Orly'],
    ['flight', 'paris orly', '', 'Orly'],
    ['flight', 'Paris', '', 'Charles de Gaulle'],
    ['train', 'Paris Gare de Lyon', '', 'Gare de Lyon'],
    ['train', 'Paris', '', 'the station'],
  ] as const)('send a %s from "%s" %s by way of %s', (type, name, code, terminal) => {
    const home = booking(
      type,
      [name, '2027-04-14 18:00', PARIS, code],
      ['Nice', '2027-04-14 21:00', PARIS],
    );
    const transfer = transferOn(plan('paris', 1, { bookings: [home] }).departure!);
    expect(transfer.title).toMatch(terminal);
    expect(transfer.endTime).toBe(type === 'flight' ? '16:00' : '17:40');
  });

  it('follow a connection through the night, and go gently afterwards', () => {
    const bookings = [
      booking(
        'flight',
        ['Lisbon', '2027-04-13 10:00', LISBON],
        ['Paris', '2027-04-13 13:30', PARIS],
      ),
      booking('flight', ['Paris', '2027-04-13 20:45', PARIS], ['Tokyo', '2027-04-14 16:50', TOKYO]),
    ];
    const { days } = plan('tokyo', 5, { bookings, dayTrips: false });
    expect(days.slice(0, 2).map(bookedTimes)).toEqual([
      ['10:00-12:30', '20:45-24:00'],
      ['00:00-16:50'],
    ]);
    expect(visitsOn(days[0]!)).toEqual([]);
    expect(hoursOn(days[2]!)).toBeLessThan(hoursOn(days[3]!) - 1);
  });

  it('cross the date line in either role', () => {
    const bookings = [
      booking(
        'flight',
        ['Tokyo', '2027-11-09 17:20', TOKYO],
        ['Seattle', '2027-11-09 09:25', SEATTLE],
      ),
    ];
    const leaving = plan('tokyo', 1, { startDate: '2027-11-08', bookings }).departure!;
    const arriving = plan('Seattle', 1, { startDate: '2027-11-09', bookings }).days[0]!;
    expect([leaving, arriving].flatMap(bookedTimes)).toEqual(['17:20-24:00', '00:20-09:25']);
    expect(visitsOn(arriving).length).toBeGreaterThan(0);
  });

  it('leave the last day whole when a flight after midnight lands the day before', () => {
    const home = booking(
      'flight',
      ['Tokyo', '2027-04-15 00:30', TOKYO],
      ['Seattle', '2027-04-14 17:30', SEATTLE],
    );
    const lastDay = plan('tokyo', 2, { bookings: [home] }).days[1]!;
    expect(hoursOn(lastDay)).toBeGreaterThan(4);
    expect(skeletonOf(lastDay)).toEqual(['check-out', 'transfer', 'booking']);
  });

  it('plan a booked day out at the place that it goes to', () => {
    const bookings = [
      booking(
        'train',
        ['Rossio', '2027-04-14 09:11', LISBON],
        ['Sintra', '2027-04-14 09:50', LISBON],
      ),
      booking(
        'train',
        ['Sintra', '2027-04-14 17:20', LISBON],
        ['Rossio', '2027-04-14 18:00', LISBON],
      ),
    ];
    const day = plan('lisbon', 4, { bookings }).days[1]!;
    expect(skeletonOf(day)).toEqual(['transfer', 'booking', 'booking', 'transfer']);
    expect(visitsOn(day).map(({ title }) => title)).toContain('Pena Palace');
  });

  it('plan nothing after leaving for good', () => {
    const away = booking(
      'train',
      ['Paris', '2027-04-14 16:00', PARIS],
      ['Lyon', '2027-04-14 18:00', PARIS],
    );
    const { days, departure } = plan('paris', 3, { bookings: [away] });
    expect(skeletonOf(days[1]!)).toEqual(['check-out', 'bags', 'transfer', 'booking']);
    expect([days[2]!, departure!].flatMap(visitsOn)).toEqual([]);
  });

  it('ignore travel outside the dates', () => {
    const early = booking(
      'flight',
      ['Oslo', '2027-04-02 09:00', PARIS],
      ['Paris', '2027-04-02 11:30', PARIS],
    );
    expect(skeletonOf(plan('paris', 2, { bookings: [early] }).days[0]!)).toEqual([]);
  });
});

describe('several stops', () => {
  it('are joined by an estimated journey, with each day in its own city', () => {
    const trip = tripFor(atlas, {
      stops: [
        ['tokyo', 2],
        ['kyoto', 2],
      ],
    });
    const move = trip.days[2]!;
    expect(skeletonOf(move)).toEqual(['check-out', 'journey', 'check-in']);
    expect(durationOf(move.items[1]!)).toBeGreaterThan(150);
    for (const day of trip.days)
      expect(new Set(sightsIn(trip, [day]).map(({ id }) => id.split(':')[0]))).toEqual(
        new Set([day.placeId]),
      );
  });

  it('use the booked train and both stays', () => {
    const { days } = tripFor(atlas, {
      stops: [
        ['lisbon', 2],
        ['Porto', 2],
      ],
      startDate: '2027-10-04',
      stays: [
        stay('Casa Tejo', '2027-10-04', '2027-10-06'),
        stay('Casa Douro', '2027-10-06', '2027-10-08'),
      ],
      bookings: [
        booking(
          'train',
          ['Lisbon', '2027-10-06 14:00', LISBON],
          ['Porto', '2027-10-06 16:50', LISBON],
        ),
      ],
    });
    expect(skeletonOf(days[2]!)).toEqual([
      'check-out',
      'bags',
      'transfer',
      'booking',
      'transfer',
      'check-in',
    ]);
    expect(days[2]!.items.map(({ title }) => title).join()).toMatch(
      /Check out of Casa Tejo.*Check in at Casa Douro/,
    );
  });

  it.each([
    ['London', 'Paris', 'train'],
    ['Rome', 'Florence', 'train'],
    ['London', 'Dublin', 'flight'],
    ['Barcelona', 'Palma', 'flight'],
    ['Helsinki', 'Tallinn', 'ferry'],
    ['Paris', 'Tokyo', 'flight'],
  ])('go from %s to %s by %s', (from, to, mode) => {
    expect(
      estimateJourney(atlas, atlas.searchPlaces(from)[0]!, atlas.searchPlaces(to)[0]!).mode,
    ).toBe(mode);
  });
});
