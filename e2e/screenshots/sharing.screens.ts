import { callApi } from '../support/chat';
import { button } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import { createBookedTrip } from './states';

test('Sharing', FAILS_REQUESTS, async ({ page, capture }) => {
  const trip = await createBookedTrip(page);
  const target = { targetType: 'trip', targetId: trip.id };
  const link = await (await callApi(page, 'POST', '/shares', target)).json();
  await page.goto(`/app/trips/${trip.id}`);
  await button(page, 'Share').tap();
  await capture('share');
  await page.goto(`/app/shared/${link.token}`);
  await capture('shared-trip');
  await page.goto(`/shared/${link.token}`);
  await capture('shared-page');

  await callApi(page, 'DELETE', `/shares/${link.id}`);
  await page.reload();
  await capture('shared-page-revoked');
  await page.goto(`/app/shared/${link.token}`);
  await capture('shared-trip-revoked');
});
