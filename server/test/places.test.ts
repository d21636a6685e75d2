import { expect, test } from 'vitest';

import { atlas, useTestServer } from './support/testServer';

const guest = await (await useTestServer()).login('guest');
const params = { id: 'lisbon' };

test('a place with a guide is found, listed and described', async () => {
  const [place] = (await guest.searchPlaces({ query: { q: ' lisboa ' } })).places;
  expect(place).toMatchObject({ id: 'lisbon', guide: 'full' });
  expect((await guest.listDestinations({})).destinations).toContainEqual(place);
  const { climate, areas } = await guest.getPlace({ params });
  expect(climate).toHaveLength(12);
  expect(areas.map(({ id }) => id)).toEqual(atlas.findGuide('lisbon')!.areas.map(({ id }) => id));
});

test('a place with no guide has no sights, and names the guides nearby', async () => {
  const town = (await guest.searchPlaces({ query: { q: 'Torres Vedras' } })).places[0]!;
  expect(await guest.listSights({ params: town, query: {} })).toEqual({ sights: [] });
  const { nearbyGuides } = await guest.getPlace({ params: town });
  expect(nearbyGuides.map(({ id }) => id)).toContain('lisbon');
});

test.each([
  ['Lisbon', 'Sintra'],
  ['Torres Vedras', 'Lisbon'],
])('the day-trip sights of %s include those in %s', async (q, expectedArea) => {
  const place = (await guest.searchPlaces({ query: { q } })).places[0]!;
  const { sights } = await guest.listDayTripSights({ params: place });
  expect(sights.map(({ areaName }) => areaName)).toContain(expectedArea);
});

test("with a date, sights have that day's hours", async () => {
  const monday = await guest.listSights({ params, query: { date: '2031-05-05' } });
  const hours = monday.sights.map(({ open }) => open);
  expect(hours).toContainEqual([]);
  expect(hours).toContainEqual([['00:00', '24:00']]);
  expect((await guest.listSights({ params, query: {} })).sights[0]).not.toHaveProperty('open');
});

test.each(['atlantis', '../guides/lisbon'])('%s is not found', async (id) => {
  await expect(guest.getPlace({ params: { id } })).rejects.toMatchObject({ status: 404 });
  await expect(guest.listSights({ params: { id }, query: {} })).rejects.toMatchObject({
    status: 404,
  });
});

test('a search for a country lists its guided places for a route', async () => {
  const { area } = await guest.searchPlaces({ query: { q: 'Portugal' } });
  expect(area?.name).toBe('Portugal');
  expect(area?.stops[0]).toMatchObject({ place: { id: 'lisbon' }, nights: 3 });
});

test('a short guide has a summary', async () => {
  const destination = await guest.getDestination({ params: { id: 'lyon' } });
  expect(destination).toMatchObject({ guide: 'short', tagline: atlas.findGuide('lyon')!.tagline });
});

test('a place with no guide has no summary', async () => {
  const town = atlas.searchPlaces('Torres Vedras')[0]!;
  await expect(guest.getDestination({ params: town })).rejects.toMatchObject({ status: 404 });
});

test('a guest gets suggestions in the requested units', async () => {
  const body = { text: 'somewhere hot in January', units: 'imperial' } as const;
  const { suggestions } = await guest.suggestDestinations({ body });
  expect(suggestions[0]?.reason).toMatch(/\d+°F in January/);
});

test.each(['  ', 'x'.repeat(501)])('an empty or overlong mood is refused (%#)', async (text) => {
  await expect(guest.suggestDestinations({ body: { text } })).rejects.toMatchObject({
    status: 400,
  });
});
