import { describe, expect, it, vi } from 'vitest';

import { toPlan } from '../src/plan/day';
import { listReminders, MAX_REMINDERS } from '../src/reminders/reminders';
import { addDays } from '../src/time/dates';
import type { TripStatus } from '../src/trips/trip';
import { sampleTrip } from './plan/sampleTrip';

const BERLIN = 'Europe/Berlin';
const BEFORE_ALL_TRIPS = '2027-01-01T00:00Z';
const [sampleDay] = sampleTrip([[['Museum', '09:00-11:00']]]).days;

function createTrip(startDate: string, zones: string[], status: TripStatus = 'ready') {
  const days = zones.map((timeZone, index) => ({
    ...sampleDay!,
    date: addDays(startDate, index),
    timeZone,
  }));
  return {
    id: startDate,
    title: 'Trip',
    status,
    startDate,
    endDate: days.at(-1)!.date,
    bookings: [],
    ...toPlan(days),
  };
}

function getReminders(trips: ReturnType<typeof createTrip>[], now = BEFORE_ALL_TRIPS) {
  return listReminders(trips, (tripId) => trips.find(({ id }) => id === tripId), new Date(now));
}

const getFireTimes = (...args: Parameters<typeof getReminders>) =>
  getReminders(...args).map(({ fireAtLocal }) => new Date(fireAtLocal).toISOString().slice(0, 16));

const createLongTrips = () =>
  ['2027-09-01', '2027-03-01', '2027-06-01'].map((date) =>
    createTrip(date, Array(31).fill(BERLIN)),
  );

describe('listReminders', () => {
  it('F3: fires at 08:00 local time across a daylight saving change', () => {
    expect(getFireTimes([createTrip('2027-10-30', [BERLIN, BERLIN])])).toEqual([
      '2027-10-30T06:00',
      '2027-10-31T07:00',
    ]);
  });

  it('uses the zone of the previous night on a day that changes zones', () => {
    const trip = createTrip('2027-05-10', ['Asia/Tokyo', 'Asia/Bangkok', 'Asia/Bangkok']);
    expect(getFireTimes([trip])).toEqual([
      '2027-05-09T23:00',
      '2027-05-10T23:00',
      '2027-05-12T01:00',
    ]);
  });

  it('omits reminders whose time has passed', () => {
    expect(getFireTimes([createTrip('2027-05-10', [BERLIN, BERLIN])], '2027-05-10T06:00Z')).toEqual(
      ['2027-05-11T06:00'],
    );
  });

  it("has its trip's id and is not yet scheduled", () => {
    const trip = createTrip('2027-05-10', [BERLIN]);
    expect(getReminders([trip])).toMatchObject([{ tripId: trip.id, scheduled: false }]);
  });

  it('omits archived trips', () => {
    expect(getReminders([createTrip('2027-05-10', [BERLIN], 'archived')])).toEqual([]);
  });

  it('numbers every day except the departure card', () => {
    const reminders = getReminders([createTrip('2027-05-10', [BERLIN, BERLIN, BERLIN])]);
    expect(reminders.map(({ dayNumber }) => dayNumber)).toEqual([1, 2, undefined]);
  });

  it('keeps the soonest reminders when over the limit', () => {
    const dates = getReminders(createLongTrips()).map(({ date }) => date);
    expect(dates).toHaveLength(MAX_REMINDERS);
    expect([dates[0], dates.at(-1)]).toEqual(['2027-03-01', '2027-06-29']);
  });

  it('does not read the plan of a trip beyond the limit', () => {
    const trips = createLongTrips();
    const readPlan = vi.fn((tripId: string) => trips.find(({ id }) => id === tripId));
    listReminders(trips, readPlan, new Date(BEFORE_ALL_TRIPS));
    expect(readPlan).not.toHaveBeenCalledWith('2027-09-01');
  });
});
