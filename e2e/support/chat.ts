import type { TripDetail } from '@daymark/core/trips/trip';
import { expect, type Page } from '@playwright/test';

import { getAuthorizationHeader } from './quota';
import { button } from './traveller';

export const latestReply = (page: Page) => page.getByTestId('latest-reply');

export async function openChat(page: Page, trip: TripDetail) {
  await page.goto(`/app/trips/${trip.id}?tab=assistant`);
}

/** Sends `text` and waits until its reply is shown. */
export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  const response = page.waitForResponse(
    (each) => each.url().endsWith('/chat') && each.request().method() === 'POST',
  );
  await button(page, 'Send').tap();
  const reply = await (await response).json();
  await expect(latestReply(page)).toContainText(reply.text);
}

/** Calls the API as the page's user. */
export async function callApi(page: Page, method: string, path: string, data?: object) {
  // The session is in local storage, which needs a page of the app's origin.
  if (page.url() === 'about:blank') await page.goto('/health');
  const response = await page.request.fetch(path, {
    method,
    data,
    headers: await getAuthorizationHeader(page),
  });
  await expect(response).toBeOK();
  return response;
}

export async function fetchTrip(page: Page, { id }: TripDetail): Promise<TripDetail> {
  return (await callApi(page, 'GET', `/trips/${id}`)).json();
}

export async function applyThroughApi(page: Page, trip: TripDetail, text: string) {
  const reply = await (await callApi(page, 'POST', `/trips/${trip.id}/chat`, { text })).json();
  await callApi(page, 'POST', `/messages/${reply.id}/apply`, {});
}
