import { expect, type Page } from '@playwright/test';

import { dateIn } from './traveller';

export async function getAuthorizationHeader(page: Page) {
  const session = await page.evaluate(() => localStorage.getItem('daymark.session'));
  return { authorization: `Bearer ${JSON.parse(session!).accessToken}` };
}

/** Spends `planCount` of the page's user's plans through the API, on one-night trips to Rome. */
export async function spendPlans(page: Page, planCount: number) {
  const headers = await getAuthorizationHeader(page);
  const data = { placeId: 'rome', startDate: dateIn(40), endDate: dateIn(41), adults: 1 };
  for (let index = 0; index < planCount; index += 1) {
    await expect(await page.request.post('/trips/generate', { headers, data })).toBeOK();
  }
}

export async function countTrips(page: Page) {
  const response = await page.request.get('/trips', {
    headers: await getAuthorizationHeader(page),
  });
  return (await response.json()).trips.length;
}
