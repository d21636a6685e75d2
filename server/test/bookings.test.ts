import { randomUUID } from 'node:crypto';

import { minutesAboard } from '@daymark/core/bookings/dates';
import { MAX_CONFIRMATION_LENGTH } from '@daymark/core/bookings/parsedLeg';
import { scheduleOf } from '@daymark/core/bookings/schedule';
import { listToSort } from '@daymark/core/bookings/toSort';
import type { TransportType } from '@daymark/core/bookings/transport';
import { findConflicts } from '@daymark/core/plan/conflicts';
import { everyDay, everyItem, findItem } from '@daymark/core/plan/day';
import type { PlanEdit } from '@daymark/core/plan/edits';
import { createItem } from '@daymark/core/plan/item';
import { reorderItem } from '@daymark/core/plan/moves';
import { instantAt } from '@daymark/core/time/zones';
import { isPast } from '@daymark/core/trips/timeline';
import type { TripDetail } from '@daymark/core/trips/trip';
import { planTrip } from '@daymark/planner/planTrip';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { TRAIN, type Traveller, type TripFields } from './support/client';
import { atlas, useTestServer } from './support/testServer';

const server = await useTestServer({
  planner: { threads: 1, plan: async ({ brief }) => planTrip(atlas, brief), close: async () => {} },
});

type Change = Parameters<Traveller['previewTripChange']>[0]['body'];
type End = [name: string, local: string, zone: string];

const LISBON = 'Europe/Lisbon';
const SERVER_TIME_ZONES = ['America/Los_Angeles', 'Pacific/Kiritimati'];

const idOf = (name: string) => atlas.searchPlaces(name)[0]!.id;

function leg(type: TransportType, from: End, to: End) {
  const at = ([, local, zone]: End) =>
    instantAt({ date: local.slice(0, 10), time: local.slice(11) }, zone);
  return {
    type,
    fromName: from[0],
    departAt: at(from),
    departTz: from[2],
    toName: to[0],
    arriveAt: at(to),
    arriveTz: to[2],
  };
}

const LATE_FLIGHT = leg(
  'flight',
  ['London', '2031-05-06 17:00', 'Europe/London'],
  ['Lisbon', '2031-05-06 19:45', LISBON],
);

async function withTrip(fields?: TripFields, tier: 'guest' | 'free' = 'free') {
  const ana = await server.login(tier);
  const trip = await ana.build(fields);
  const params = { id: trip.id };
  const preview = (body: Change) => ana.previewTripChange({ params, body });
  async function agree(body: Change) {
    const { leftOut } = await preview(body);
    const answers = leftOut.map(({ item, offer }) => ({ itemId: item.id, takesOffer: !!offer }));
    return ana.changeTrip({ params, body: { ...body, answers } });
  }
  return { ana, trip, tripId: trip.id, params, preview, agree };
}

const conflictsOf = (trip: TripDetail) => everyDay(trip).flatMap((day) => findConflicts(day, trip));
const gapsOf = (trip: TripDetail) =>
  listToSort(trip, new Date('2027-01-01'), null).filter(({ kind }) => kind !== 'book-ahead');

describe.each(SERVER_TIME_ZONES)('field cases, with the server in %s', (timeZone) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    return () => vi.unstubAllEnvs();
  });

  it('F1: takes a flight that lands at an earlier clock time, and reads it back as ticketed', async () => {
    const { ana, tripId } = await withTrip({
      placeId: idOf('Tokyo'),
      startDate: '2027-11-07',
      endDate: '2027-11-09',
    });
    const flight = leg(
      'flight',
      ['Tokyo', '2027-11-09 17:20', 'Asia/Tokyo'],
      ['Seattle', '2027-11-09 09:25', 'America/Los_Angeles'],
    );
    const saved = await ana.addBooking({ body: { ...flight, tripId } });
    expect([saved.departAt, saved.arriveAt, minutesAboard(saved)]).toEqual([
      '2027-11-09T17:20:00+09:00',
      '2027-11-09T09:25:00-08:00',
      545,
    ]);
  });

  it.each([
    ['2027-10-31', 220],
    ['2028-03-26', 100],
  ])('F3: times a bus through the change of clocks on %s', async (date, minutes) => {
    const { ana, trip, tripId } = await withTrip({
      placeId: idOf('Berlin'),
      startDate: date,
      endDate: date,
    });
    const bus = leg(
      'bus',
      ['Hamburg', `${date} 01:30`, 'Europe/Berlin'],
      ['Berlin', `${date} 04:10`, 'Europe/Berlin'],
    );
    const saved = await ana.addBooking({ body: { ...bus, tripId } });
    expect(minutesAboard(saved)).toBe(minutes);
    expect(everyItem(await ana.read(trip))[0]).toMatchObject({
      bookingId: saved.id,
      startTime: '01:30',
      endTime: '04:10',
    });
  });

  it('F4: stores the dates of a trip to California as given', async () => {
    const dates = { startDate: '2027-09-14', endDate: '2027-09-17' };
    const { trip } = await withTrip({ placeId: idOf('San Francisco'), ...dates });
    expect(trip).toMatchObject(dates);
    expect(trip.days[0]!.date).toBe('2027-09-14');
  });

  it('F5: lists a trip that is past only from midnight at its destination', async () => {
    const { ana } = await withTrip({
      placeId: idOf('Mexico City'),
      startDate: '2027-10-11',
      endDate: '2027-10-12',
    });
    const [trip] = (await ana.listTrips({})).trips;
    expect(isPast(trip!, new Date('2027-10-13T03:00Z'))).toBe(false);
    expect(isPast(trip!, new Date('2027-10-13T06:00Z'))).toBe(true);
  });

  it('F6: keeps an overnight ferry as it is when saved again, and needs no bed that night', async () => {
    const { ana, trip, tripId } = await withTrip({
      placeId: idOf('Athens'),
      startDate: '2027-09-20',
      endDate: '2027-09-22',
    });
    const ferry = leg(
      'ferry',
      ['Piraeus', '2027-09-21 21:00', 'Europe/Athens'],
      ['Heraklion', '2027-09-22 06:30', 'Europe/Athens'],
    );
    const saved = await ana.addBooking({ body: { ...ferry, tripId } });
    const once = await ana.read(trip);
    await ana.reviseBooking({ params: { id: saved.id }, body: saved });
    const twice = await ana.read(trip);
    expect(twice.bookings).toMatchObject([ferry]);
    expect(everyDay(twice)).toEqual(everyDay(once));
    expect(gapsOf(twice)).toMatchObject([{ kind: 'stay', firstNight: 1, checkOut: '2027-09-21' }]);
  });

  it('F7: reads check-out, train, check-in on the day of a move, with nothing left to sort', async () => {
    const { ana, trip, tripId } = await withTrip({
      startDate: '2027-10-04',
      endDate: '2027-10-08',
      laterStops: [{ placeId: idOf('Porto'), nights: 2 }],
    });
    expect(gapsOf(trip).map(({ kind }) => kind)).toEqual(['stay', 'stay', 'journey']);
    await ana.addStay({
      body: { tripId, hotelName: 'Casa do Rio', checkIn: '2027-10-04', checkOut: '2027-10-06' },
    });
    await ana.addStay({
      body: { tripId, hotelName: 'Ribeira Rooms', checkIn: '2027-10-06', checkOut: '2027-10-08' },
    });
    const train = leg(
      'train',
      ['Lisbon', '2027-10-06 14:00', LISBON],
      ['Porto', '2027-10-06 16:50', LISBON],
    );
    await ana.addBooking({ body: { ...train, tripId } });

    const booked = await ana.read(trip);
    const steps = booked.days[2]!.items.map(({ kind, role }) => role ?? kind);
    expect(steps.filter((step) => /check|booking/.test(step))).toEqual([
      'check-out',
      'booking',
      'check-in',
    ]);
    expect(
      scheduleOf(booked)
        .map(({ kind }) => kind)
        .slice(1, 4),
    ).toEqual(['check-out', 'travel', 'check-in']);
    expect([gapsOf(booked), conflictsOf(booked)]).toEqual([[], []]);
  });

  it('F8: keeps a dragged order and an added dinner around a booked train', async () => {
    const { ana, trip, tripId, params } = await withTrip({ endDate: '2031-05-07' });
    const train = leg(
      'train',
      ['Lisbon', '2031-05-06 11:00', LISBON],
      ['Sintra', '2031-05-06 11:40', LISBON],
    );
    await ana.addBooking({ body: { ...train, tripId } });
    const day = (await ana.read(trip)).days[0]!;
    const sendEdits = (edits: PlanEdit[]) =>
      ana.editPlan({ params, body: { key: randomUUID(), ageMs: 0, edits } });
    const createVisit = (title: string, startTime: string, endTime: string) =>
      createItem({
        id: randomUUID(),
        dayId: day.id,
        kind: 'sight',
        origin: 'traveller',
        title,
        startTime,
        endTime,
      });
    const garden = createVisit('Garden', '15:00', '16:00');
    const preparedTrip = await sendEdits([
      ...day.items
        .filter(({ kind }) => kind !== 'booking')
        .map(({ id }): PlanEdit => ({ op: 'remove', itemId: id })),
      { op: 'add', item: createVisit('Market', '09:00', '10:00') },
      { op: 'add', item: createVisit('Palace', '12:30', '14:30') },
      { op: 'add', item: garden },
    ]);

    await sendEdits(reorderItem(preparedTrip, garden.id, 2));
    await sendEdits([{ op: 'add', item: createVisit('Dinner', '19:30', '21:00') }]);

    const { items } = (await ana.read(trip)).days[0]!;
    const startTimes = items.map(({ startTime }) => startTime);
    expect(items.map(({ title }) => title)).toEqual([
      'Market',
      'Train to Sintra',
      'Garden',
      'Palace',
      'Dinner',
    ]);
    expect(startTimes).toEqual(startTimes.toSorted());
    expect(items[1]).toMatchObject({ startTime: '11:00', endTime: '11:40' });
  });

  it('F9: a move keeps every item and note, and a cut waits for a yes', async () => {
    const { ana, trip, params, preview, agree } = await withTrip(
      { startDate: '2027-09-06', endDate: '2027-09-10' },
      'guest',
    );
    const { id } = trip.days[1]!.items[0]!;
    await ana.reviseItem({ params: { id }, body: { notes: 'bring cash' } });

    const moved = await ana.changeTrip({
      params,
      body: { dates: { startDate: '2027-09-20', endDate: '2027-09-24' } },
    });
    expect(everyItem(trip).filter((item) => !findItem(moved, item.id))).toEqual([]);
    expect(moved.days[1]).toMatchObject({
      date: '2027-09-21',
      items: expect.arrayContaining([expect.objectContaining({ notes: 'bring cash' })]),
    });
    expect([moved.info?.stops[0]?.startDate, await ana.plansUsed()]).toEqual(['2027-09-20', 1]);

    const body = { dates: { startDate: '2027-09-20', endDate: '2027-09-22' } };
    const named = (await preview(body)).leftOut.map(({ item }) => item.sightId);
    const doomed = moved.days
      .slice(2)
      .flatMap(({ items }) => items.flatMap(({ sightId }) => sightId ?? []));
    expect(named).toEqual(expect.arrayContaining(doomed));
    await expect(ana.changeTrip({ params, body })).rejects.toMatchObject({ code: 'plan_changed' });
    expect(await ana.read(trip)).toEqual(moved);

    const cut = await agree(body);
    expect(everyDay(cut).map(({ date }) => date)).toEqual([
      '2027-09-20',
      '2027-09-21',
      '2027-09-22',
    ]);
    expect([cut.departure?.id, findItem(cut, id)?.notes]).toEqual([
      trip.departure?.id,
      'bring cash',
    ]);
  });

  it.each([
    ['11:40 AM', '1:15 PM', '11:40', '13:15'],
    ['12:05 AM', '1:40 AM', '00:05', '01:40'],
    ['12:05 PM', '1:40 PM', '12:05', '13:40'],
  ])(
    'F17: parses a pasted flight from %s to %s',
    async (departs, arrives, departTime, arriveTime) => {
      const premium = await server.login('premium');
      const text = `Flight ZZ 214, Oct 14, 2027. Departs Chicago (ORD) ${departs}, arrives Denver (DEN) ${arrives}`;
      expect((await premium.parseConfirmation({ body: { text } })).legs).toMatchObject([
        {
          departAt: `2027-10-14T${departTime}:00-05:00`,
          arriveAt: `2027-10-14T${arriveTime}:00-06:00`,
        },
      ]);
    },
  );
});

describe('bookings', () => {
  it('changes only the fields given, and gives the day back when the booking is deleted', async () => {
    const { ana, trip, tripId } = await withTrip();
    const { id, leftOut } = await ana.addBooking({
      body: { ...LATE_FLIGHT, reference: 'QX7K2M', tripId },
    });
    expect(leftOut).not.toEqual([]);
    expect(await ana.reviseBooking({ params: { id }, body: { number: 'TP1351' } })).toMatchObject({
      number: 'TP1351',
      reference: 'QX7K2M',
    });
    await expect(
      ana.reviseBooking({ params: { id }, body: { arriveAt: LATE_FLIGHT.departAt } }),
    ).rejects.toMatchObject({ fields: { arriveAt: 'The arrival must be after the departure' } });

    await ana.deleteBooking({ params: { id } });
    const after = await ana.read(trip);
    expect(everyItem(after).filter((item) => (item.bookingId ?? item.servesId) === id)).toEqual([]);
    expect(after.days[0]!.items.some(({ kind }) => kind === 'sight')).toBe(true);
    expect(after.days[0]!.summary).not.toMatch(/arriv/i);
  });

  it('shows the missing way back until it is booked', async () => {
    const { ana, trip, tripId } = await withTrip();
    const out = leg(
      'train',
      ['Lisbon', '2031-05-07 08:00', LISBON],
      ['Coimbra', '2031-05-07 10:00', LISBON],
    );
    const back = leg(
      'train',
      ['Coimbra', '2031-05-07 18:00', LISBON],
      ['Lisbon', '2031-05-07 20:00', LISBON],
    );
    const kinds = async () => gapsOf(await ana.read(trip)).map(({ kind }) => kind);
    await ana.addBooking({ body: { ...out, tripId } });
    expect(await kinds()).toEqual(['stay', 'way-back']);
    await ana.addBooking({ body: { ...back, tripId } });
    expect(await kinds()).toEqual(['stay']);
  });

  it('shortens and deletes a stay, and the plan and To sort follow', async () => {
    const { ana, trip, tripId } = await withTrip();
    const { id } = await ana.addStay({
      body: {
        tripId,
        hotelName: 'Casa do Rio',
        checkIn: trip.startDate,
        checkOut: trip.endDate,
        lat: 38.71,
        lng: -9.14,
      },
    });
    expect(
      await ana.reviseStay({ params: { id }, body: { checkOut: '2031-05-08' } }),
    ).toMatchObject({ lat: 38.71 });
    expect(gapsOf(await ana.read(trip))).toMatchObject([{ firstNight: 3, checkIn: '2031-05-08' }]);
    await ana.deleteStay({ params: { id } });
    expect(JSON.stringify(await ana.read(trip))).not.toContain('Casa do Rio');
  });

  it("refuses a guest, and keeps each trip's bookings from everyone else", async () => {
    const [{ ana, trip, tripId }, other, guest] = [
      await withTrip(),
      await withTrip(),
      await withTrip({}, 'guest'),
    ];
    const { id } = await ana.addBooking({ body: { ...TRAIN, tripId } });
    const change = { bookings: [{ ...TRAIN, id, toName: 'Faro' }] };
    await expect(guest.agree(change)).rejects.toMatchObject({ code: 'sign_in_required' });
    await expect(other.agree(change)).rejects.toMatchObject({ status: 404 });
    await expect(other.ana.addBooking({ body: { ...TRAIN, tripId } })).rejects.toMatchObject({
      status: 404,
    });
    await expect(other.ana.deleteBooking({ params: { id } })).rejects.toMatchObject({
      status: 404,
    });
    await other.agree({ removeId: id });
    expect((await ana.read(trip)).bookings).toMatchObject([{ id, toName: 'Porto' }]);
  });
});

describe('a change that is previewed', () => {
  it('stores nothing until each left-out item has an answer, and is made once if sent twice', async () => {
    const { ana, trip, params, preview, agree } = await withTrip();
    const body = { bookings: [{ ...LATE_FLIGHT, id: randomUUID() }] };
    const { change, leftOut } = await preview(body);
    expect(change.after.map(({ title }) => title)).toContain('Flight to Lisbon');
    await expect(ana.changeTrip({ params, body })).rejects.toMatchObject({ code: 'plan_changed' });
    expect(await ana.read(trip)).toEqual(trip);

    const once = await agree(body);
    const dateOf = (id: string) =>
      everyDay(once).find((day) => day.items.some((item) => item.id === id))?.date ?? null;
    expect(leftOut.map(({ item }) => dateOf(item.id))).toEqual(leftOut.map(({ offer }) => offer));
    expect(conflictsOf(once)).toEqual([]);
    const twice = await agree(body);
    expect([twice.bookings.length, everyDay(twice)]).toEqual([1, everyDay(once)]);
  });
});

describe("a trip's dates", () => {
  it('grows to take in a booking only when asked, and never past the limit', async () => {
    const { ana, trip, tripId } = await withTrip();
    const on = (date: string) => ({
      ...leg('train', ['Lisbon', `${date} 15:00`, LISBON], ['Porto', `${date} 18:00`, LISBON]),
      tripId,
    });
    await expect(ana.addBooking({ body: on('2031-05-11') })).rejects.toMatchObject({
      code: 'outside_trip',
    });
    await expect(
      ana.addBooking({ body: { ...on('2031-07-01'), extendTrip: true } }),
    ).rejects.toMatchObject({ message: 'A trip can last up to 30 nights' });

    const { id } = await ana.addBooking({ body: { ...on('2031-05-11'), extendTrip: true } });
    const longer = await ana.read(trip);
    expect([longer.endDate, longer.stops[0]?.nights]).toEqual(['2031-05-11', 5]);
    expect(longer.departure?.items.some(({ bookingId }) => bookingId === id)).toBe(true);
  });

  it('drops a stop whose nights are all cut, and its name from the title', async () => {
    const { agree } = await withTrip({ laterStops: [{ placeId: idOf('Porto'), nights: 1 }] });
    const cut = await agree({ dates: { startDate: '2031-05-06', endDate: '2031-05-08' } });
    expect([cut.title, cut.stops.length, cut.departure?.placeName]).toEqual([
      'Lisbon',
      1,
      'Lisbon',
    ]);
  });
});

describe('a booking that leaves for another city', () => {
  async function createTripLeavingFor(toName: string) {
    const context = await withTrip();
    const flight = leg(
      'flight',
      ['Lisbon', '2031-05-07 08:00', LISBON],
      [toName, '2031-05-07 11:00', 'Europe/Madrid'],
    );
    const { id } = await context.ana.addBooking({ body: { ...flight, tripId: context.tripId } });
    return { ...context, bookingId: id };
  }

  it('re-plans the remaining days at its destination', async () => {
    const { agree, bookingId } = await createTripLeavingFor('Barcelona');
    const trip = await agree({ relocation: { bookingId } });
    const guideIds = trip.days[2]!.items.flatMap(({ sightId }) => sightId?.split(':')[0] ?? []);
    expect(trip.title).toBe('Lisbon and Barcelona');
    expect(trip.stops.map(({ nights }) => nights)).toEqual([1, 2]);
    expect(new Set(guideIds)).toEqual(new Set(['barcelona']));
    expect(gapsOf(trip).map(({ kind }) => kind)).toEqual(['stay', 'stay']);
    expect(conflictsOf(trip)).toEqual([]);
  });

  it('needs a placeId when its destination is unknown', async () => {
    const { preview, bookingId } = await createTripLeavingFor('Xqzzyv');
    await expect(preview({ relocation: { bookingId } })).rejects.toMatchObject({
      code: 'conflict',
    });
    const { stops } = await preview({ relocation: { bookingId, placeId: 'barcelona' } });
    expect(stops.map(({ place }) => place.id)).toEqual(['lisbon', 'barcelona']);
  });
});

describe('updating a trip', () => {
  const ONE_NIGHT = { endDate: '2031-05-07' };

  it('keeps a new title when the dates change', async () => {
    const { ana, params, agree } = await withTrip(ONE_NIGHT);
    await ana.updateTrip({ params, body: { title: ' Honeymoon ' } });
    const trip = await agree({ dates: { startDate: '2031-05-13', endDate: '2031-05-14' } });
    expect(trip.title).toBe('Honeymoon');
  });

  it('archives and restores it', async () => {
    const { ana, params } = await withTrip(ONE_NIGHT);
    expect((await ana.updateTrip({ params, body: { isArchived: true } })).status).toBe('archived');
    expect((await ana.updateTrip({ params, body: { isArchived: false } })).status).toBe('ready');
  });

  it('rejects a blank title', async () => {
    const { ana, params } = await withTrip(ONE_NIGHT);
    await expect(ana.updateTrip({ params, body: { title: ' ' } })).rejects.toMatchObject({
      fields: { title: 'Give the trip a name' },
    });
  });

  it('returns 404 to another user', async () => {
    const { params } = await withTrip(ONE_NIGHT);
    const otherUser = await server.login('free');
    await expect(otherUser.updateTrip({ params, body: { title: 'Mine' } })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('help with filling in a booking', () => {
  it('reads a confirmation for Premium members, up to a length', async () => {
    const text =
      'Flight ZZ 214, Oct 14, 2027. Departs Chicago (ORD) 11:40 AM, arrives Denver (DEN) 1:15 PM';
    const [free, premium] = [await server.login('free'), await server.login('premium')];
    await expect(free.parseConfirmation({ body: { text } })).rejects.toMatchObject({
      code: 'premium_required',
    });
    expect((await premium.parseConfirmation({ body: { text } })).legs).toHaveLength(1);
    await expect(
      premium.parseConfirmation({ body: { text: 'x'.repeat(MAX_CONFIRMATION_LENGTH + 1) } }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it('refuses a confirmation with more legs than a trip holds', async () => {
    const text = Array.from(
      { length: 500 },
      (_, index) => `Flight TP${index + 1}, 6 May 2027, LHR 07:10 - LIS 09:55`,
    ).join('\n');
    const premium = await server.login('premium');
    await expect(premium.parseConfirmation({ body: { text } })).rejects.toThrow(
      'at most 100 bookings',
    );
  });

  it('finds terminals and airlines, also for a guest in the builder', async () => {
    const guest = await server.login('guest');
    const { terminals } = await guest.searchTerminals({ query: { q: 'heathrow', type: 'flight' } });
    expect(terminals[0]).toMatchObject({ code: 'LHR', timeZone: 'Europe/London' });
    expect(await guest.findAirline({ params: { code: 'ba' } })).toEqual({
      name: 'British Airways',
    });
  });
});
