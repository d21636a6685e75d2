import { toClockTime } from '@daymark/core/time/clock';
import { countries } from 'countries-list';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { openAtlas } from '../src/openAtlas';
import { atlas, atlasDir, place } from './support/testAtlas';

describe('mealTimesIn', () => {
  it('gives every country an hour or more to sit down in, at sensible times', () => {
    for (const country of Object.keys(countries)) {
      const { lunch, dinner } = atlas.mealTimesIn(country);
      const times = [
        '11:30',
        ...lunch.map(toClockTime),
        '15:00',
        '17:30',
        ...dinner.map(toClockTime),
        '22:00',
      ];
      expect(times, country).toEqual(times.toSorted());
      expect(Math.min(lunch[1] - lunch[0], dinner[1] - dinner[0]), country).toBeGreaterThanOrEqual(
        60,
      );
    }
  });

  it('has Spain dine after Norway has finished', () => {
    expect(atlas.mealTimesIn('ES').dinner[0]).toBeGreaterThan(atlas.mealTimesIn('NO').dinner[1]);
  });
});

describe.each(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
  'holidayOn, with the process in %s',
  (zone) => {
    afterEach(() => vi.unstubAllEnvs());

    it.each([
      ['Lisbon', '2027-12-25', 'Christmas Day'],
      ['Lisbon', '2027-12-24', undefined],
      ['Lisbon', '2027-12-26', undefined],
      ['Munich', '2027-01-06', 'Epiphany'],
      ['Berlin', '2027-01-06', undefined],
      ['London', '2027-08-30', 'Summer bank holiday'],
      ['Edinburgh', '2027-08-30', undefined],
      ['Beijing', '2027-02-06', 'Spring Festival'],
      ['Dubai', '2027-03-11', 'End of Ramadan (Eid al-Fitr)'],
      ['Thimphu', '2027-05-04', undefined],
    ])('in %s on %s is %s', (text, date, name) => {
      vi.stubEnv('TZ', zone);
      expect(openAtlas(atlasDir).holidayOn(place(text), date)).toBe(name);
    });
  },
);

it('works out the holidays of every country', () => {
  const names = Object.keys(countries).map((country) =>
    atlas.holidayOn({ ...place('Lisbon'), country, regionName: null }, '2027-01-01'),
  );
  expect(names.filter(Boolean).length).toBeGreaterThan(180);
});
