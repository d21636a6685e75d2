import { describe, expect, it } from 'vitest';

import { everyDay, toPlan } from '../src/plan/day';
import { addDays } from '../src/time/dates';
import {
  daysUntil,
  findNextItem,
  findToday,
  groupTrips,
  hasEndedToday,
  isPast,
} from '../src/trips/timeline';
import { sampleTrip } from './plan/sampleTrip';

const sample = sampleTrip([
  [
    ['Palace', '09:00-13:00'],
    ['Market', '13:00-14:00'],
    ['Bar', '00:30-01:30', { afterMidnight: true }],
  ],
  [['Temple', '08:00-09:00']],
]);
const bangkok = toPlan(
  everyDay(sample).map((day, index) => ({
    ...day,
    date: addDays('2027-11-17', index),
    timeZone: 'Asia/Bangkok',
  })),
);

const dated = (startDate: string, endDate: string, ...zones: string[]) => ({
  startDate,
  endDate,
  timeZone: zones[0] ?? 'UTC',
  places: zones.map((timeZone) => ({ timeZone })),
});

describe('today and next', () => {
  it('F2: are judged at the destination', () => {
    const now = new Date('2027-11-17T01:30Z');
    expect(findToday(bangkok, now)?.date).toBe('2027-11-17');
    expect(findNextItem(bangkok, now)).toMatchObject({
      item: { title: 'Palace' },
      minutesAway: 30,
    });
  });

  it.each([
    ['2027-11-16T23:59', undefined, undefined],
    ['2027-11-17T12:59', '2027-11-17', 'Market'],
    ['2027-11-17T13:00', '2027-11-17', 'Bar'],
    ['2027-11-18T00:10', '2027-11-18', 'Bar'],
    ['2027-11-18T00:30', '2027-11-18', 'Temple'],
    ['2027-11-18T08:00', '2027-11-18', undefined],
    ['2027-11-19T00:00', undefined, undefined],
  ])('at %s there are %s and %s', (local, date, title) => {
    const now = new Date(`${local}+07:00`);
    expect([findToday(bangkok, now)?.date, findNextItem(bangkok, now)?.item.title]).toEqual([
      date,
      title,
    ]);
  });

  it.each([
    ['2027-11-17T12:59', []],
    ['2027-11-17T13:00', ['Palace']],
    ['2027-11-17T23:00', ['Palace', 'Market']],
    ['2027-11-18T15:00', []],
  ])('at %s the items of day 1 that have ended today are %j', (local, expectedTitles) => {
    const day = bangkok.days[0]!;
    const ended = day.items.filter((item) => hasEndedToday(item, day, new Date(`${local}+07:00`)));
    expect(ended.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('F4: an evening in California is still that day', () => {
    expect(
      daysUntil(
        { date: '2027-09-14', timeZone: 'America/Los_Angeles' },
        new Date('2027-09-15T02:30Z'),
      ),
    ).toBe(0);
  });
});

describe('Upcoming and Past', () => {
  it('F5: a trip is past only from midnight at its last stop', () => {
    const trip = dated('2027-10-08', '2027-10-12', 'Europe/Madrid', 'America/Mexico_City');
    expect(isPast(trip, new Date('2027-10-13T05:59Z'))).toBe(false);
    expect(isPast(trip, new Date('2027-10-13T06:00Z'))).toBe(true);
  });

  it('put the trips nearest to now first', () => {
    const [january, march, may, july] = ['01', '03', '05', '07'].map((month) =>
      dated(`2027-${month}-01`, `2027-${month}-09`),
    );
    expect(groupTrips([january!, july!, march!, may!], new Date('2027-05-05'))).toEqual({
      upcoming: [may, july],
      past: [march, january],
    });
  });
});
