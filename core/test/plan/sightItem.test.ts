import { expect, it } from 'vitest';

import { itemForSight } from '../../src/plan/sightItem';
import { sampleTrip, sight } from './sampleTrip';

const day = sampleTrip([[]]).days[0]!;

it.each([
  ['morning', 1230, '10:00'],
  [undefined, 1230, '15:00'],
  ['sunset', 1232, '19:30'],
  ['sunset', 1440, '21:00'],
] as const)(
  'a sight that is best in the %s, with sunset at minute %i, asks for %s',
  (bestTime, sunset, startTime) => {
    const item = itemForSight('id', sight('terrace', { bestTime }), {
      ...day,
      daylight: [0, sunset],
    });
    expect(item).toMatchObject({ startTime, sightId: 'terrace', origin: 'traveller' });
  },
);
