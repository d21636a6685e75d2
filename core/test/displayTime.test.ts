import { describe, expect, it } from 'vitest';

import { getDisplayTime } from '../src/bookings/displayTime';
import { toItinerary } from '../src/sharing/toSharedTrip';
import { instantAt } from '../src/time/zones';
import type { TripDetail } from '../src/trips/trip';
import { sampleTrip } from './plan/sampleTrip';

describe('getDisplayTime', () => {
  const train = { id: 'train', departAt: '2027-02-12T07:01:00Z', departTz: 'Europe/London' };

  it("returns the ticket's time when the day is in another time zone", () => {
    const item = { bookingId: train.id, startTime: '08:01' };
    expect(getDisplayTime(item, '2027-02-12', [train])).toBe('07:01');
  });

  it("returns the item's own time on a later date of the journey", () => {
    const item = { bookingId: train.id, startTime: '00:00' };
    expect(getDisplayTime(item, '2027-02-13', [train])).toBe('00:00');
  });
});

describe('toItinerary', () => {
  /** The flight's item is from 08:00 to 11:00, Lisbon time. */
  function getFlightItem(departTz: string, arrivalTime = '11:00') {
    const plan = sampleTrip([[['Flight', '08:00-11:00', { bookingId: 'flight' }]]]);
    const { date, timeZone } = plan.days[0]!;
    const departAt = instantAt({ date, time: '08:00' }, timeZone);
    const arriveAt = instantAt({ date, time: arrivalTime }, timeZone);
    const trip = { ...plan, stays: [], bookings: [{ id: 'flight', departAt, departTz, arriveAt }] };
    return toItinerary(trip as unknown as TripDetail).days[0]!.items[0];
  }

  it('gives a departure from another time zone its local time and no end', () => {
    expect(getFlightItem('Europe/Berlin')).toMatchObject({ startTime: '09:00', endTime: null });
  });

  it('gives no end to an item that covers only part of its journey', () => {
    expect(getFlightItem('Europe/Lisbon', '20:00')).toMatchObject({ endTime: null });
  });

  it("keeps both times of a departure in the day's time zone", () => {
    expect(getFlightItem('Europe/Lisbon')).toMatchObject({ startTime: '08:00', endTime: '11:00' });
  });
});
