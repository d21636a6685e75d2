import { openSpansOn } from '@daymark/core/places/hours';
import { describe, expect, it } from 'vitest';

import { lintGuide } from '../src/guides/lintGuide';
import { lintGuideSet } from '../src/guides/lintGuideSet';
import { readGuide } from '../src/guides/readGuide';
import { compileSample, sampleGuide, writeGuide, type Written } from './support/sampleGuide';
import { scratchFolder } from './support/scratchFolder';

type SightChanges = Partial<Written['sights'][number]>;

function withFirstSight(changes: SightChanges) {
  return compileSample((written) => {
    written.closingDays = 'Dec 25 off';
    Object.assign(written.sights[0]!, changes);
  });
}

describe('compileGuide', () => {
  it('makes ids from names, unless one is written', () => {
    expect(withFirstSight({ name: 'Sé do Porto' }).sights[0]).toMatchObject({
      id: 'porto:se-do-porto',
      areaId: 'porto:old-town',
    });
    expect(withFirstSight({ id: 'cathedral' }).sights[0]?.id).toBe('porto:cathedral');
  });

  it('puts the most famous first, and keeps the written order of equals', () => {
    const { sights } = compileSample(({ sights }) => (sights[5]!.fame = 5));
    expect(sights.slice(0, 3).map(({ name }) => name)).toEqual([
      'Museum 5',
      'Museum 0',
      'Museum 1',
    ]);
  });

  it.each<[SightChanges, boolean]>([
    [{}, false],
    [{ everyDay: true }, true],
    [{ hours: '24/7' }, true],
  ])('with %j, a sight is open on a closing day: %s', (changes, isOpen) => {
    const { hours } = withFirstSight(changes).sights[0]!;
    expect(openSpansOn(hours, '2027-12-25').length > 0).toBe(isOpen);
  });

  it.each<[SightChanges, boolean]>([
    [{ is: 'garden', setting: 'outdoor' }, true],
    [{ is: 'garden', setting: 'indoor' }, false],
    [{ is: 'square', setting: 'outdoor' }, false],
    [{ is: 'square', setting: 'outdoor', daylight: true }, true],
  ])('with %j, a sight needs daylight: %s', (changes, needsDaylight) => {
    expect(withFirstSight(changes).sights[0]).toMatchObject({ needsDaylight });
  });
});

describe('lintGuide', () => {
  it.each<[SightChanges, string[]]>([
    [{}, []],
    [{ name: 'museum 1' }, ['porto:museum-1 is listed twice']],
    [{ why: 'For painting 1' }, ['"For painting 1" is written twice']],
    [{ area: 'Docks' }, ['Museum 0: area: "Docks" is not one of the areas']],
    [{ at: [41.25, -8.61] }, ['Museum 0: at: 11.1 km from Old Town']],
    [{ hours: '10:00-10:30' }, ['Museum 0: hours: never open long enough for its visit']],
    [{ best: 'evening' }, ['Museum 0: best: it is never open in the evening']],
  ])('with %j, finds %j', (changes, faults) => {
    expect(lintGuide(withFirstSight(changes))).toEqual(faults);
  });

  it('finds a link to an unknown area', () => {
    const guide = compileSample(
      ({ transport }) => (transport.links = [['Old Town', 'Docks', 'ferry', 20]]),
    );
    expect(lintGuide(guide)).toEqual(['transport.links: porto:docks is not one of the areas']);
  });

  it('holds a full guide to its depth', () => {
    const faults = lintGuide(compileSample((written) => (written.depth = 'full')));
    expect(faults).toHaveLength(4);
    expect(faults).toContain('a full guide needs 35 sights, and this has 10');
  });
});

describe('lintGuideSet', () => {
  function createCopies(count: number, latitudeStep: number) {
    const guide = compileSample(() => undefined);
    return Array.from({ length: count }, (_, index) => ({
      ...guide,
      place: { ...guide.place, id: `town-${index}`, lat: guide.place.lat + index * latitudeStep },
    }));
  }

  it('finds two guides to one place', () => {
    expect(lintGuideSet(createCopies(2, 0.01))).toEqual([
      'town-0.yaml, town-1.yaml: at: less than 3 km apart',
    ]);
  });

  it('allows a sentence in three guides', () => {
    expect(lintGuideSet(createCopies(3, 1))).toEqual([]);
  });

  it('finds a sentence that is in four guides', () => {
    expect(lintGuideSet(createCopies(4, 1))).toContain(
      'town-0.yaml, town-1.yaml, town-2.yaml, town-3.yaml: "For painting 1" is repeated in 4 guides',
    );
  });
});

describe('readGuide', () => {
  it('refuses a file whose name cannot be an id', () => {
    const path = writeGuide(scratchFolder(), 'são paulo', sampleGuide());
    expect(() => readGuide(path)).toThrow('name the file like new-york.yaml');
  });

  it('refuses a country that does not exist', () => {
    const path = writeGuide(scratchFolder(), 'york', sampleGuide({ country: 'UK' }));
    expect(() => readGuide(path)).toThrow(
      'york.yaml:3: country: Use an ISO country code such as GB',
    );
  });
});
