import { tripInfoSchema } from '@daymark/core/trips/info';
import { describe, expect, it } from 'vitest';

import { buildTripInfo } from '../../src/info/buildTripInfo';
import { homeCountryOf } from '../../src/info/home';
import type { Situation } from '../../src/situation';
import { atlas, paris, situationFor, tour, unguided } from './situations';

const infoFor = (situation: Situation) =>
  tripInfoSchema.parse(buildTripInfo(situation.atlas, situation.trip, situation.traveller));
const packed = (situation: Situation) =>
  infoFor(situation).packingGroups.flatMap(({ items }) => items.map(({ id }) => id));

describe('buildTripInfo', () => {
  it('describes each stop and country of a tour', () => {
    const { stops, countries, advisoryScore, visa } = infoFor(tour);
    expect(
      stops.map((stop) => [stop.placeName, stop.startDate, stop.endDate, stop.minutesAhead]),
    ).toEqual([
      ['Paris', '2027-05-10', '2027-05-12', 360],
      ['Rome', '2027-05-12', '2027-05-15', 360],
      ['London', '2027-05-15', '2027-05-17', 300],
    ]);
    expect(countries.map(({ code }) => code)).toEqual(['FR', 'IT', 'GB']);
    expect(advisoryScore).toBe(2);
    expect(visa).toContain('UK ETA');
  });

  it('gives the weather as averages, and assumes no passport', () => {
    expect(infoFor(paris).weather).toContain('Paris averages 20°C (68°F)');
    expect(infoFor(paris).visa).toContain('depends on your passport');
  });

  it('says what it does not know', () => {
    const info = infoFor(unguided);
    expect(info).toMatchObject({ advisoryScore: null, stops: [{ climate: null, outlook: null }] });
    expect([info.weather, ...info.customs, ...info.safety]).toEqual(
      Array(3).fill(expect.stringMatching(/^Daymark has no /)),
    );
  });

  it('packs for the season', () => {
    const winter = packed(situationFor({ stops: [['new-york', 2]], startDate: '2027-01-18' }));
    const summer = packed(situationFor({ stops: [['new-york', 2]], startDate: '2027-07-19' }));
    expect(winter.filter((id) => !summer.includes(id))).toEqual(
      expect.arrayContaining(['warm-coat', 'hat-and-gloves']),
    );
    expect(summer.filter((id) => !winter.includes(id))).toEqual(
      expect.arrayContaining(['light-clothes', 'sunscreen']),
    );
  });

  it('packs for the party, the borders and the plan, each thing once', () => {
    const ids = packed(tour);
    expect(ids).toEqual(
      expect.arrayContaining(['pushchair', 'entry-GB', 'plug-adapter', 'cash-EUR', 'tickets']),
    );
    expect(ids).not.toContain('nappies');
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('needs no passport or adapter at home', () => {
    const ids = packed({
      ...paris,
      traveller: { ...paris.traveller, homeTimeZone: 'Europe/Paris' },
    });
    expect(ids.filter((id) => ['passport', 'plug-adapter', 'photo-id'].includes(id))).toEqual([
      'photo-id',
    ]);
  });

  it.each([
    ['Asia/Calcutta', null, 'IN'],
    ['America/Argentina/Buenos_Aires', 'IT', 'AR'],
    ['UTC', 'DE', 'DE'],
    ['UTC', null, undefined],
  ])('finds the home country of %s', (homeTimeZone, passport, code) => {
    expect(homeCountryOf(atlas, { homeTimeZone, passport })?.code).toBe(code);
  });
});
