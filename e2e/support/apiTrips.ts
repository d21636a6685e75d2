import type { RequestOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import type { TripDetail } from '@daymark/core/trips/trip';
import { expect, type Page } from '@playwright/test';

type TripFields = Partial<RequestOf<typeof endpoints.generateTrip>['body']>;

const LISBON_TRIP = {
  placeId: 'lisbon',
  startDate: '2031-05-06',
  endDate: '2031-05-09',
  adults: 2,
};

/** Signs the browser in to a new account of `tier`, and builds it a trip through the API. */
export async function createAccountWithTrip(
  page: Page,
  tier: 'free' | 'premium',
  fields: TripFields = {},
) {
  const session = await (await page.request.post('/dev/login', { data: { tier } })).json();
  await page
    .context()
    .addInitScript(
      (json) => localStorage.setItem('daymark.session', json),
      JSON.stringify(session),
    );

  const headers = { authorization: `Bearer ${session.accessToken}` };
  const data = { ...LISBON_TRIP, ...fields };
  const { id } = await (await page.request.post('/trips/generate', { headers, data })).json();
  const fetchTrip = async (): Promise<TripDetail> =>
    (await page.request.get(`/trips/${id}`, { headers })).json();
  await expect.poll(fetchTrip).toMatchObject({ status: 'ready' });
  return fetchTrip();
}
