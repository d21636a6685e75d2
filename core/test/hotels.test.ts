import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { guestSchema } from '../src/hotels/checkout';
import { countGuests, splitParty, stayQuerySchema, toStayCriteria } from '../src/hotels/criteria';
import { getRefund } from '../src/hotels/rates';
import { chooseRooms, type RoomOffer } from '../src/hotels/rooms';

const DATES = { in: '2031-05-06', out: '2031-05-09' };
const COUPLE = { adults: 2, childAges: [] };

const toEuros = (amount: string) => ({ amount, currency: 'EUR' });

function createOffer(id: string, sleeps: number, availableCount = 5): RoomOffer {
  const amount = toEuros('100');
  const price = {
    tier: 'standard',
    total: amount,
    nightly: amount,
    standardNightly: amount,
    savingPercent: 0,
  } as const;
  return {
    id,
    name: id,
    description: '',
    photoId: null,
    availableCount,
    bedOptions: [
      { id: 'double', label: 'Double', sleeps: 2 },
      { id: 'singles', label: 'Singles', sleeps },
    ],
    rates: [{ id: 'rate', price, hasBreakfast: false, freeCancellationUntil: null }],
  };
}

describe('stayQuerySchema', () => {
  it.each([
    { out: DATES.in },
    { out: '2031-06-06' },
    { adults: 1, rooms: 2 },
    { ages: '4,18' },
    { ages: '4,,9' },
    { adults: 0 },
  ])('rejects %o', (fields) => {
    expect(stayQuerySchema.safeParse({ ...DATES, ...fields }).success).toBe(false);
  });
});

describe('toStayCriteria', () => {
  it('assumes an age for each child without one', () => {
    expect(toStayCriteria({ ...DATES, adults: 2, children: 2, ages: '3' }).childAges).toEqual([
      3, 8,
    ]);
  });

  it.each([
    [2, 2, 1],
    [4, 0, 2],
    [2, 3, 2],
    [1, 6, 1],
  ])('gives %i adults and %i children %i rooms by default', (adults, children, roomCount) => {
    expect(toStayCriteria({ ...DATES, adults, children }).roomCount).toBe(roomCount);
  });
});

describe('splitParty', () => {
  const parties = fc
    .record({
      adults: fc.integer({ min: 1, max: 12 }),
      childAges: fc.array(fc.nat(17), { maxLength: 8 }),
      roomCount: fc.integer({ min: 1, max: 8 }),
    })
    .filter(({ adults, roomCount }) => roomCount <= adults);
  const samples = fc.sample(parties, { seed: 7, numRuns: 200 });

  it('assigns every guest once', () => {
    for (const party of samples) {
      const rooms = splitParty(party);
      expect(rooms.reduce((sum, { adults }) => sum + adults, 0)).toBe(party.adults);
      expect(rooms.flatMap(({ childAges }) => childAges).sort()).toEqual(
        [...party.childAges].sort(),
      );
    }
  });

  it('puts an adult in every room', () => {
    expect(samples.flatMap(splitParty).filter(({ adults }) => adults < 1)).toEqual([]);
  });

  it('balances the rooms', () => {
    for (const party of samples) {
      const sizes = splitParty(party).map(countGuests);
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    }
  });
});

describe('chooseRooms', () => {
  const offers = [createOffer('classic', 2, 1), createOffer('family', 4)];

  it('keeps the beds preferred for each room', () => {
    const rooms = [COUPLE, COUPLE].map((occupancy) => ({ occupancy, offers }));
    expect(chooseRooms(rooms, { 1: { bedId: 'singles' } }).map((room) => room?.bed.id)).toEqual([
      'double',
      'singles',
    ]);
  });

  it('overrides a preference that is too small for the guests', () => {
    const [room] = chooseRooms([{ occupancy: { adults: 2, childAges: [5] }, offers }], {
      0: { roomId: 'classic', bedId: 'double' },
    });
    expect(room).toMatchObject({ offer: { id: 'family' }, bed: { id: 'singles' } });
  });

  it('does not choose the last room of a type twice', () => {
    const rooms = [COUPLE, COUPLE].map((occupancy) => ({ occupancy, offers }));
    expect(chooseRooms(rooms).map((room) => room?.offer.id)).toEqual(['classic', 'family']);
  });

  it('chooses nothing if no type fits', () => {
    expect(chooseRooms([{ occupancy: { adults: 5, childAges: [] }, offers }])).toEqual([undefined]);
  });
});

describe('getRefund', () => {
  const quote = {
    total: toEuros('300.00'),
    refundWindows: [
      { until: '2031-05-03T18:00:00+09:00', refund: toEuros('300.00') },
      { until: '2031-05-05T18:00:00+09:00', refund: toEuros('150.00') },
    ],
  };

  it.each([
    ['2031-05-03T08:59:59Z', '300.00'],
    ['2031-05-03T09:00:00Z', '150.00'],
    ['2031-05-05T09:00:00Z', '0.00'],
  ])('at %s is %s', (instant, amount) => {
    expect(getRefund(quote, new Date(instant))).toEqual(toEuros(amount));
  });
});

describe("a guest's phone number", () => {
  it.each(['+44 20 7946 0958', '0044 (0)20 7946-0958', '\u202a+44\u00a020\u20117946.0958\u202c'])(
    'is normalised from %s',
    (text) => {
      expect(guestSchema.shape.phone.parse(text)).toBe('+442079460958');
    },
  );

  it('needs a country code', () => {
    expect(guestSchema.shape.phone.safeParse('020 7946 0958').success).toBe(false);
  });
});
