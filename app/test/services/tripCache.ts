import { createTripCache } from '@/services/trips/tripCache';

import { seedTrip } from '../driver';

function createCacheWithTrips() {
  const tickets = { acceptTrip: () => true, eraseTrip: jest.fn() };
  const cache = createTripCache({ userId: 'user', tickets, onChange: jest.fn() });
  const trips = ['02', '06', '09'].map((month) => seedTrip(`2027-${month}-10`, `2027-${month}-11`));
  trips.forEach(cache.acceptDetail);
  const listCachedMonths = () =>
    Object.values(cache.contents().list)
      .filter((trip) => trip.cachedOffline)
      .map((trip) => trip.startDate.slice(5, 7));
  return { cache, trips, listCachedMonths };
}

describe('The trip cache on a full device', () => {
  it('evicts a past trip first', () => {
    const { cache, trips, listCachedMonths } = createCacheWithTrips();
    const write = jest.fn().mockReturnValueOnce(false).mockReturnValue(true);
    expect(cache.writeWithEviction(trips[1]!.id, write)).toBe(true);
    expect(listCachedMonths()).toEqual(['06', '09']);
  });

  it('never evicts a sooner trip for a later one', () => {
    const { cache, trips, listCachedMonths } = createCacheWithTrips();
    expect(cache.writeWithEviction(trips[2]!.id, () => false)).toBe(false);
    expect(listCachedMonths()).toContain('06');
  });
});
