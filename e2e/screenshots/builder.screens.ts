import { createAccountWithTrip } from '../support/apiTrips';
import { spendPlans } from '../support/quota';
import { button, dateIn, fillBuilder, tapDate } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import { closeSheet, stubTrip } from './states';

test('Empty builder', FAILS_REQUESTS, async ({ page, context, capture }) => {
  await page.goto('/app/plan');
  await capture('builder-empty');
  await button(page, 'Build my trip').tap();
  await capture('builder-invalid');
  await button(page, /^Where to\?/).tap();
  await page.getByRole('searchbox').fill('Japan');
  await button(page, /^Japan in one trip/).waitFor();
  await capture('builder-search');
  await button(page, /^Japan in one trip/).tap();
  await capture('builder-stops');
  await button(page, /Stop 2 of/).tap();
  await capture('builder-stop');
  await closeSheet(page);
  await context.setOffline(true);
  await capture('builder-offline');
});

test('Builder sheets', async ({ page, capture }) => {
  await createAccountWithTrip(page, 'premium');
  await fillBuilder(page);
  await capture('builder');
  const sheetButtons = {
    'builder-dates': /^Dates/,
    'builder-preferences': /^Pace and interests/,
    'builder-logistics': /^Stay and arrival/,
  };
  for (const [name, label] of Object.entries(sheetButtons)) {
    await button(page, label).tap();
    await capture(name);
    await closeSheet(page);
  }
  await button(page, 'Pick what to see').tap();
  await page
    .getByRole('checkbox', { name: /^Pick / })
    .first()
    .tap();
  await capture('picker');
  await page.getByRole('searchbox').fill('Tile workshop with Ana');
  await capture('picker-empty');
  await button(page, /^Add “/).tap();
  await capture('picker-own-sight');
});

test('Progress', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free');
  await stubTrip(page, { ...trip, status: 'generating', stage: 'routing' });
  await page.goto(`/app/trips/${trip.id}`);
  await capture('progress');
  await stubTrip(page, { ...trip, status: 'failed', revision: trip.revision + 1 });
  await page.getByText("This trip couldn't be built").waitFor();
  await capture('progress-failed');
});

test('Builder bookings', async ({ page, capture }) => {
  await fillBuilder(page, { inDays: 5, nights: 3 });
  await button(page, 'Bookings I already have').tap();
  await page.getByRole('radio', { name: 'Stay' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Casa do Rio');
  await button(page, /^Nights/).tap();
  await tapDate(page, dateIn(9));
  await tapDate(page, dateIn(10));
  await button(page, 'Done').tap();
  await capture('builder-booking-form');
  await button(page, 'Save').tap();
  await capture('builder-bookings');
  await closeSheet(page);
  await button(page, 'Extend').waitFor();
  await capture('builder-booking-outside');
});

test('Builder notices', FAILS_REQUESTS, async ({ page, capture }) => {
  await createAccountWithTrip(page, 'free');
  await fillBuilder(page, { place: 'Ludlow' });
  await capture('builder-no-guide');
  await page.getByRole('radio', { name: 'Pick dates for me' }).tap();
  await button(page, /^Month/).tap();
  await capture('builder-month');
  await page.getByRole('dialog').getByRole('radio').nth(3).tap();
  await capture('builder-suggested-dates');
  await spendPlans(page, 2);
  await button(page, 'Build my trip').tap();
  await page.getByRole('heading', { name: 'What you get' }).waitFor();
  await capture('paywall-quota');
  await button(page, 'Close').tap();
  await page.getByText('No plans left').waitFor();
  await capture('builder-no-quota');
});
