import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { stringify } from 'yaml';
import type { z } from 'zod';

import { compileGuide } from '../../src/guides/compileGuide';
import { guideFileSchema } from '../../src/guides/guideFile';

export type Written = z.input<typeof guideFileSchema>;

/** The least that passes as a short guide. */
export function sampleGuide(changes: Partial<Written> = {}): Written {
  const at = changes.at ?? [41.15, -8.61];
  return {
    name: 'Porto',
    depth: 'short',
    country: 'PT',
    region: 'europe',
    timeZone: 'Europe/Lisbon',
    at,
    categories: ['city'],
    tagline: 'A place for tests',
    expect:
      'A small place with one neighbourhood, ten museums, three taverns and a single station.',
    highlights: ['The museums', 'The taverns', 'The station'],
    bestMonths: [5],
    nights: [2, 3],
    climate: { highC: Array(12).fill(20), lowC: Array(12).fill(10), rainDays: Array(12).fill(5) },
    transport: {
      mode: 'bus',
      kmh: 20,
      accessMinutes: 10,
      advice: 'Walk in the centre and take the bus for anything further.',
    },
    areas: [{ name: 'Old Town', at, about: 'Where everything is.' }],
    hubs: [
      {
        name: 'Main station',
        is: 'station',
        at,
        by: 'walk',
        minutes: 5,
        how: 'Walk across the square.',
      },
    ],
    dishes: [1, 2, 3].map((n) => ({
      name: `Dish ${n}`,
      for: 'meal',
      about: 'What everyone eats.',
    })),
    sights: Array.from({ length: 10 }, (_, n) => ({
      name: `Museum ${n}`,
      area: 'Old Town',
      at,
      is: 'museum',
      tags: ['art'],
      fame: 3,
      minutes: 60,
      hours: 'Tu-Su 10:00-18:00',
      setting: 'indoor',
      price: 1,
      why: `For painting ${n}`,
      about: `The home of painting ${n}.`,
    })),
    eateries: [1, 2, 3].map((n) => ({
      name: `Tavern ${n}`,
      area: 'Old Town',
      at,
      hours: '12:00-23:00',
      price: 2,
      why: `For dish ${n}`,
      cuisine: ['local'],
      serves: ['lunch', 'dinner'],
    })),
    ...changes,
  };
}

/** The sample, compiled after a change to it. */
export function compileSample(change: (written: Written) => void) {
  const written = sampleGuide();
  change(written);
  return compileGuide('porto', guideFileSchema.parse(written));
}

export function writeGuide(folder: string, id: string, written: Written) {
  const path = join(folder, `${id}.yaml`);
  writeFileSync(path, stringify(written, { aliasDuplicateObjects: false }));
  return path;
}
