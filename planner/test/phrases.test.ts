import { expect, it } from 'vitest';

import { inArea } from '../src/wording/phrases';

it.each([
  ['Alfama', 'in Alfama'],
  ['Old Delhi', 'in Old Delhi'],
  ['Banff town', 'in Banff town'],
  ['The City', 'in the City'],
  ['Centre', 'in the centre'],
  ['Historic centre', 'in the historic centre'],
  ['Old Town', 'in the Old Town'],
  ['Latin Quarter', 'in the Latin Quarter'],
  ['South coast', 'on the south coast'],
  ['Upper East Side', 'on the Upper East Side'],
])('phrases the area %s as "%s"', (areaName, expected) => {
  expect(inArea(areaName)).toBe(expected);
});
