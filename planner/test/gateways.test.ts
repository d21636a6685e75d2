import { describe, expect, it, vi } from 'vitest';

import { createSetting } from '../src/setting/setting';
import { type BookingEnd, findGateway, needsTerminalSearch } from '../src/travel/gateways';
import { atlas } from './support/plans';
import { briefFor } from './support/trips';

const brief = briefFor(atlas, { stops: [['paris', 3]] });
const places = brief.stops.map(({ place }) => place);

describe.each<[string, boolean, BookingEnd]>([
  ['an airport code', false, { type: 'flight', name: 'Hannover', code: 'HAJ' }],
  ["a guide's hub", false, { type: 'train', name: 'Gare du Nord', code: '' }],
  ["a stop's name", false, { type: 'flight', name: 'Paris', code: '' }],
  ['another town', true, { type: 'flight', name: 'Hannover', code: '' }],
])('a booking end with %s (search needed: %s)', (_label, expected, end) => {
  it('is classified by needsTerminalSearch', () => {
    expect(needsTerminalSearch(atlas, places, end)).toBe(expected);
  });

  it('is searched by findGateway only if needed', () => {
    const searchTerminals = vi.fn(() => []);
    findGateway(createSetting({ ...atlas, searchTerminals }, brief), end);
    expect(searchTerminals).toHaveBeenCalledTimes(expected ? 1 : 0);
  });
});
