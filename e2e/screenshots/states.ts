import { ERROR_STATUS, type ErrorCode } from '@daymark/core/api/errors';
import type { TripDetail } from '@daymark/core/trips/trip';
import { expect, type Page } from '@playwright/test';

import { createAccountWithTrip } from '../support/apiTrips';
import { callApi } from '../support/chat';
import { type CheckoutValues, fillCheckout } from '../support/checkout';
import { button, dateIn } from '../support/traveller';

export const DAYS_UNTIL_TRIP = 122;
export const TRIP_DATES = {
  startDate: dateIn(DAYS_UNTIL_TRIP),
  endDate: dateIn(DAYS_UNTIL_TRIP + 4),
};

const OUTBOUND_FLIGHT = {
  type: 'flight',
  carrier: 'TAP Air Portugal',
  number: 'TP1351',
  reference: 'K7Q2MD',
  fromCode: 'LHR',
  fromName: 'London',
  toCode: 'LIS',
  toName: 'Lisbon',
  departAt: `${TRIP_DATES.startDate}T06:10:00Z`,
  departTz: 'Europe/London',
  arriveAt: `${TRIP_DATES.startDate}T08:55:00Z`,
  arriveTz: 'Europe/Lisbon',
} as const;

/** Signs in to a Premium account with four nights in Lisbon, a flight, and a stay for three nights. */
export function createBookedTrip(page: Page) {
  return createAccountWithTrip(page, 'premium', {
    ...TRIP_DATES,
    dayTrips: false,
    bookings: [OUTBOUND_FLIGHT],
    stays: [
      {
        hotelName: 'Casa do Rio',
        checkIn: TRIP_DATES.startDate,
        checkOut: dateIn(DAYS_UNTIL_TRIP + 3),
      },
    ],
  });
}

export const openTab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', { name, exact: true }).tap();

/** Closes the top sheet, and waits until it has unmounted. */
export async function closeSheet(page: Page) {
  const sheets = page.locator('[role=dialog]');
  const sheetCount = await sheets.count();
  await button(page, 'Close').tap();
  await expect(sheets).toHaveCount(sheetCount - 1);
}

/** Leaves requests to `path` pending, to hold a loading state. */
export const stallRequests = (page: Page, path: string) =>
  page.route(
    ({ pathname }) => pathname === path,
    () => undefined,
  );

/** Answers requests to `path` with status 503. */
export const failRequests = (page: Page, path: string) =>
  page.route(
    ({ pathname }) => pathname === path,
    (route) => route.fulfill({ status: 503 }),
  );

/** Answers requests to `path` with the API error `code`. */
export const refuseRequests = (page: Page, path: string, code: ErrorCode) =>
  page.route(
    ({ pathname }) => pathname === path,
    (route) =>
      route.fulfill({ status: ERROR_STATUS[code], json: { error: { code, message: code } } }),
  );

/** Serves `trip` in place of the server's copy, for a status that the server holds only briefly. */
export const stubTrip = (page: Page, trip: TripDetail) =>
  page.route(
    ({ pathname }) => pathname === `/trips/${trip.id}`,
    (route) => route.fulfill({ json: trip }),
  );

/** Creates a share link through the API, and returns its `id` and `token`. */
export async function createShareLink(page: Page, targetType: string, targetId: string) {
  const response = await callApi(page, 'POST', '/shares', { targetType, targetId });
  return response.json();
}

/** Opens Checkout for the first hotel in the results at `searchPath`. */
export async function openCheckout(page: Page, searchPath: string) {
  await page.goto(searchPath);
  await page.getByTestId('hotel-result').first().tap();
  await button(page, 'Book').tap();
}

export async function submitCheckout(page: Page, values?: CheckoutValues) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill('ada@example.com');
  await fillCheckout(page, values);
  await button(page, /^Pay /).tap();
}

/** Stops timers of `minDelayMs` or more from firing until the next page load, to keep a toast open. */
export const disableLongTimers = (page: Page, minDelayMs = 3000) =>
  page.evaluate((minMs) => {
    const originalSetTimeout = window.setTimeout.bind(window);
    const setShortTimeout = (callback: () => void, delayMs = 0) =>
      delayMs < minMs ? originalSetTimeout(callback, delayMs) : 0;
    Object.assign(window, { setTimeout: setShortTimeout });
  }, minDelayMs);
