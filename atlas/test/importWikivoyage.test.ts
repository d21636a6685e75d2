import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sightSchema } from '@daymark/core/places/venue';
import { describe, expect, it, vi } from 'vitest';

import { extendAtlas } from '../src/additions/extendAtlas';
import { saveImportedGuides } from '../src/additions/saveImportedGuides';
import { parseHours } from '../src/guides/parseHours';
import { importWikivoyage } from '../src/importers/wikivoyage/importWikivoyage';
import { parseListingHours } from '../src/importers/wikivoyage/parseListingHours';
import { scratchFolder } from './support/scratchFolder';
import { atlas, place } from './support/testAtlas';

const oulu = place('Oulu');

function createListing(name: string, fields = '', { lat, lng } = oulu) {
  return `* {{see | name=${name} | lat=${lat} | long=${lng} | ${fields} }}\n`;
}

function createPage(title: string, ...listings: string[]) {
  return `<page><title>${title}</title><ns>0</ns><revision><text>${listings.join('')}</text></revision></page>`;
}

const CITY_PAGE = createPage(
  'Oulu',
  createListing(
    'Test Museum',
    "hours=Tu–Su 10AM–5PM | wikidata=Q1 | content=Tar &amp; '''salmon''' [https://example.org trade]. A second sentence.",
  ),
  createListing('Test Park'),
  createListing('Test Church'),
);
const DISTRICT_PAGE = createPage(
  'Oulu/North',
  createListing('Test Beach'),
  createListing('Test Tower'),
);

function startImport(xml: string) {
  const additionsDirectory = scratchFolder();
  const path = join(additionsDirectory, 'dump.xml');
  writeFileSync(path, xml);
  const onWarning = vi.fn();
  const result = importWikivoyage(path, {
    atlas,
    additionsDirectory,
    onWarning,
    onProgress: vi.fn(),
  });
  return { result, onWarning, reopenAtlas: () => extendAtlas(atlas, additionsDirectory) };
}

async function importPages(...pages: string[]) {
  const { result, onWarning, reopenAtlas } = startImport(
    `<mediawiki>${pages.join('')}</mediawiki>`,
  );
  const counts = await result;
  const extended = reopenAtlas();
  return { counts, onWarning, extended, sights: extended.findGuide(oulu.id)?.sights };
}

describe('importWikivoyage', () => {
  it("merges a city's district pages into one guide with valid sights", async () => {
    const { sights } = await importPages(DISTRICT_PAGE, createPage('Packing'), CITY_PAGE);
    expect(sightSchema.array().parse(sights)).toHaveLength(5);
  });

  it('converts a listing to plain text, with its hours and a link for attribution', async () => {
    const { sights } = await importPages(CITY_PAGE, DISTRICT_PAGE);
    expect(sights![0]).toMatchObject({
      category: 'museum',
      about: 'Tar & salmon trade.',
      hours: parseHours('Tu-Su 10:00-17:00'),
      source: { url: 'https://en.wikivoyage.org/wiki/Oulu', hasAssumedHours: false },
    });
  });

  it('flags the hours of a listing that states none', async () => {
    const { sights } = await importPages(CITY_PAGE, DISTRICT_PAGE);
    expect(sights![1]!.source).toMatchObject({ hasAssumedHours: true });
  });

  it('marks the place as having a guide in search results', async () => {
    const { extended } = await importPages(CITY_PAGE, DISTRICT_PAGE);
    expect(extended.searchPlaces('Oulu')[0]).toMatchObject({ id: oulu.id, guide: 'short' });
  });

  it('skips a place that has a shipped guide', async () => {
    const { counts } = await importPages(
      createPage('Lisbon', createListing('Test Museum', '', place('Lisbon'))),
    );
    expect(counts).toMatchObject({ pagesWithShippedGuide: 1, guides: 0 });
  });

  it('skips a page whose listings are far from every place of that name', async () => {
    const { counts } = await importPages(
      createPage('Oulu', createListing('Test Museum', '', place('Lisbon'))),
    );
    expect(counts).toMatchObject({ unmatchedPages: 1, guides: 0 });
  });

  it('names a listing with invalid coordinates', async () => {
    const { onWarning } = await importPages(
      createPage('Oulu', createListing('Test Museum', '', { ...oulu, lat: 650 })),
    );
    expect(onWarning).toHaveBeenCalledWith(expect.stringContaining('Oulu: skipped "Test Museum"'));
  });

  it.each([
    ['a closed sight', createListing('Old Fort', 'hours=Closed for renovation')],
    ['an event', createListing('Street Festival').replace('{{see', '{{do')],
  ])('leaves out %s', async (_, listing) => {
    const { sights } = await importPages(
      CITY_PAGE,
      DISTRICT_PAGE,
      createPage('Oulu/East', listing),
    );
    expect(sights).toHaveLength(5);
  });

  it.each([
    ['Amusement Pier', '', { category: 'landmark' }],
    ['Newcastle Monument', '', { category: 'landmark' }],
    ['Old Mill', 'price=Free for children, adults €10', { price: 1 }],
  ])('reads %j with fields %j as %j', async (name, fields, expected) => {
    const page = createPage('Oulu/East', createListing(name, fields));
    const { sights } = await importPages(CITY_PAGE, DISTRICT_PAGE, page);
    expect(sights!.find((sight) => sight.name === name)).toMatchObject(expected);
  });

  it('imports nothing from a truncated dump', async () => {
    const { result, reopenAtlas } = startImport(`<mediawiki>${CITY_PAGE}${DISTRICT_PAGE}<page>`);
    await expect(result).rejects.toThrow(/dump\.xml.*unclosed tag/);
    expect(reopenAtlas().findGuide(oulu.id)).toBeUndefined();
  });
});

describe('saveImportedGuides', () => {
  it('leaves no files if it fails after the first guide', async () => {
    const additionsDirectory = scratchFolder();
    async function* generateGuides() {
      yield atlas.findGuide('lisbon')!;
      throw new Error('Disk full');
    }

    await expect(saveImportedGuides(additionsDirectory, generateGuides())).rejects.toThrow(
      'Disk full',
    );

    expect(readdirSync(additionsDirectory)).toEqual([]);
  });
});

describe('parseListingHours', () => {
  it.each([
    ['09:00-17:00 daily', '09:00-17:00'],
    ['Daily 11:00–20:00 (last entrance 19:30)', '11:00-20:00'],
    [
      'M-F 11:00-14:00, 16:00-22:00, Sa Su 11:00-22:00',
      'Mo-Fr 11:00-14:00,16:00-22:00; Sa,Su 11:00-22:00',
    ],
    ['Mon-Fri: 9:30 am to 5 pm; Sun noon-4PM', 'Mo-Fr 09:30-17:00; Su 12:00-16:00'],
    ['W–M 1-5PM', 'We-Mo 13:00-17:00'],
    ['9-5PM', '09:00-17:00'],
    ['10:00-18:00, closed on Mondays', '10:00-18:00; Mo off'],
    [
      'Apr-Oct: Tu-Su 08:00-20:00, Nov-Mar 08:30-15:30',
      'Apr-Oct Tu-Su 08:00-20:00; Nov-Mar 08:30-15:30',
    ],
    ['24 hours', '24/7'],
  ])('reads "%s"', (text, expected) => {
    expect(parseListingHours(text)).toEqual(parseHours(expected));
  });

  it.each([
    '',
    'By appointment',
    'Closed on Sundays',
    '09:00-17:00 in summer',
    '09:00-17:00 (closed Tu)',
    '09:00-17:00 (Sa Su only)',
    '09:00-17:00 (May-Sep)',
  ])('returns undefined for "%s"', (text) => {
    expect(parseListingHours(text)).toBeUndefined();
  });
});
