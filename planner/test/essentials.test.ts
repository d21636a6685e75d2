import { randomUUID } from 'node:crypto';

import { everyItem } from '@daymark/core/plan/day';
import type { TripDetail } from '@daymark/core/trips/trip';
import { describe, expect, it } from 'vitest';

import { eateriesIn, guideOf, plan, sightsIn } from './support/plans';

const listTitles = (trip: TripDetail) => everyItem(trip).map(({ title }) => title);

describe('the sight that a destination is known for', () => {
  it.each([
    ['cusco', 'Machu Picchu citadel'],
    ['beijing', 'Great Wall at Mutianyu'],
  ])('gets a day trip in three nights at %s', (placeId, expectedTitle) => {
    expect(listTitles(plan(placeId, 3))).toContain(expectedTitle);
  });

  it('is split by lunch when it fits neither before nor after it', () => {
    expect(listTitles(plan('hobart', 3))).toContain('Mona, continued');
  });

  it('starts early when that lets it end before lunch', () => {
    expect(listTitles(plan('xian', 2))).toContain('Terracotta Army');
  });

  it('is planned when it is an all-day tour that leaves late in the morning', () => {
    const trip = plan('rarotonga', 2, { pickedSights: ['rarotonga:muri-lagoon-cruise'] });
    expect(trip.unplaced).toEqual([]);
  });

  it('takes the last morning when it is closed until then', () => {
    const { departure } = plan('agra', 1, { startDate: '2027-11-05' });
    expect(departure!.summary).toBe('Taj Mahal, then home');
  });

  it('is planned on the first day', () => {
    const trip = plan('siem-reap', 3, { startDate: '2027-02-02' });
    expect(sightsIn(trip, trip.days.slice(0, 1)).map(({ fame }) => fame)).toContain(5);
  });
});

describe('too many picks', () => {
  const { sights } = guideOf('rome');
  const ownSight = {
    id: randomUUID(),
    name: 'Cooking class',
    minutes: 180,
    placeId: 'rome',
    areaId: null,
  };
  const trip = plan('rome', 2, {
    pickedSights: sights.slice(0, 35).map(({ id }) => id),
    ownSights: [ownSight],
  });

  it("keep the traveller's own sight", () => {
    expect(listTitles(trip)).toContain('Cooking class');
  });

  it("keep the guide's first sight on a single day", () => {
    const pickedSights = sights.slice(0, 10).map(({ id }) => id);
    const oneNightTrip = plan('rome', 1, {
      pickedSights,
      startDate: '2027-02-09',
      departureTime: '09:00',
    });
    expect(listTitles(oneNightTrip)).toContain('Colosseum');
  });

  it('keep a long famous visit ahead of short minor ones', () => {
    expect(listTitles(trip)).toContain('Vatican Museums and Sistine Chapel');
  });
});

describe('a plan', () => {
  it('visits a remote area of a short guide on one day', () => {
    const trip = plan('hiroshima', 3, { startDate: '2027-11-15' });
    const islandDays = trip.days.filter((day) =>
      sightsIn(trip, [day]).some(({ areaName }) => areaName === 'Miyajima'),
    );
    expect(islandDays).toHaveLength(1);
  });

  it('starts a long day trip early', () => {
    const outbound = everyItem(plan('cusco', 3)).find(({ role }) => role === 'outing');
    expect(outbound!.startTime).toBe('06:30');
  });

  it('does not call the time before an early drive a slow morning', () => {
    const trip = plan('bali', 5, { startDate: '2027-06-01', children: 2 });
    const slowMornings = everyItem(trip).filter(({ title }) => title === 'A slow morning');
    expect(slowMornings.filter(({ endTime }) => endTime! <= '09:30')).toEqual([]);
  });

  it('gives young children a rest before their hotel is known', () => {
    expect(listTitles(plan('queenstown', 3, { children: 2 }))).toContain('Rest at your hotel');
  });

  it('names one branch of a restaurant chain at most', () => {
    const trip = plan('beijing', 10, { dayTrips: false });
    expect(eateriesIn(trip).filter(({ name }) => name.startsWith('Siji Minfu'))).toHaveLength(1);
  });
});
