import { stayDraftSchema } from '@daymark/core/bookings/tripChange';
import { randomUUID } from 'expo-crypto';

import { findDatesForBookings, findPlaceIdForNight, upsertBookings } from '@/lib/draftBookings';
import { addStop, changeStopNights, removeStop, reorderStop } from '@/lib/draftStops';
import { EMPTY_DRAFT, getStops, toTripRequest, type TripDraft } from '@/lib/tripDraft';

import { placeWithId } from '../../../dev/app/fakePlaces';

const [lisbon, tomar, kyoto] = [placeWithId('lisbon'), placeWithId('tomar'), placeWithId('kyoto')];
const WEEK: TripDraft = {
  ...EMPTY_DRAFT,
  place: lisbon,
  dates: { first: '2027-05-10', last: '2027-05-17' },
};
const TOUR: TripDraft = {
  ...WEEK,
  laterStops: [
    { place: tomar, nights: 2 },
    { place: kyoto, nights: 2 },
  ],
};

const describeStops = (draft: TripDraft, changes: Partial<TripDraft>) =>
  getStops({ ...draft, ...changes })
    .map(({ place, nights }) => `${place.id} ${nights}`)
    .join(', ');

const createStay = (checkIn: string, checkOut: string) =>
  stayDraftSchema.parse({ id: randomUUID(), hotelName: 'Casa Azul', checkIn, checkOut });

describe("The draft's stops", () => {
  it('share the nights of fixed dates with a new stop', () => {
    expect(describeStops(WEEK, addStop(WEEK, tomar))).toBe('lisbon 4, tomar 3');
  });

  it('lengthen a trip without fixed dates', () => {
    const draft: TripDraft = { ...WEEK, timing: 'flexible' };
    expect(describeStops(draft, addStop(draft, tomar))).toBe('lisbon 4, tomar 2');
  });

  it.each([
    [0, 1, 'lisbon 4, tomar 2, kyoto 1'],
    [1, -1, 'lisbon 3, tomar 1, kyoto 3'],
    [2, 1, 'lisbon 3, tomar 1, kyoto 3'],
  ])('keep fixed dates when stop %i changes by %i', (index, nightCount, expected) => {
    expect(describeStops(TOUR, changeStopNights(TOUR, index, nightCount))).toBe(expected);
  });

  it('shrink to fit shorter dates', () => {
    const dates = { first: '2027-05-10', last: '2027-05-13' };
    expect(describeStops(TOUR, { dates })).toBe('lisbon 1, tomar 1, kyoto 1');
  });

  it('keep their nights when reordered', () => {
    expect(describeStops(TOUR, reorderStop(TOUR, 0, 1))).toBe('tomar 2, lisbon 3, kyoto 2');
  });

  it('merge when a removal leaves one place twice in a row', () => {
    const draft = {
      ...WEEK,
      laterStops: [
        { place: tomar, nights: 2 },
        { place: lisbon, nights: 1 },
      ],
    };
    expect(describeStops(draft, removeStop(draft, 1))).toBe('lisbon 7');
  });

  it('assign the night of a move to the new stop', () => {
    expect(findPlaceIdForNight(TOUR, '2027-05-13')).toBe('tomar');
  });
});

describe("The draft's request", () => {
  it('omits the picks and neighbourhood of a removed stop', () => {
    const entries = [
      { id: 'kyoto:gion', placeId: 'kyoto' },
      { id: 'lisbon:tram', placeId: 'lisbon' },
    ];
    const stayAreas = [{ id: 'kyoto:gion', name: 'Gion', placeId: 'kyoto' }];
    const request = toTripRequest({ ...WEEK, stayAreas, selection: { entries, ownSights: [] } });
    expect(request).toMatchObject({ pickedSights: ['lisbon:tram'], stayAreaIds: [] });
  });

  it('has only the given ages of the children who travel', () => {
    expect(toTripRequest({ ...WEEK, children: 2, childAges: [null, 0, 9] }).childAges).toEqual([0]);
  });
});

describe("The draft's bookings", () => {
  it('replace an edited entry', () => {
    const stay = createStay('2027-05-10', '2027-05-12');
    const edited = { bookings: [], stays: [{ ...stay, hotelName: 'Casa Verde' }] };
    expect(upsertBookings({ bookings: [], stays: [stay] }, edited)).toEqual(edited);
  });

  it.each([
    [WEEK.dates, { first: '2027-05-10', last: '2027-05-20' }],
    [null, { first: '2027-05-18', last: '2027-05-20' }],
    [{ first: '2027-05-18', last: '2027-05-21' }, undefined],
  ])('turn the dates %j into %j', (dates, expected) => {
    const stays = [createStay('2027-05-18', '2027-05-20')];
    expect(findDatesForBookings({ ...WEEK, dates, stays })).toEqual(expected);
  });
});
