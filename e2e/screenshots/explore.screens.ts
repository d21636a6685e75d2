import { button } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import { closeSheet, failRequests, stallRequests } from './states';

test('Explore', async ({ page, capture }) => {
  await page.goto('/app/explore');
  await capture('explore');
  await button(page, 'All regions').tap();
  await capture('explore-regions');
  await closeSheet(page);
  await button(page, 'Search').tap();
  await page.getByRole('searchbox').fill('port');
  await capture('explore-search');
  await page.getByRole('searchbox').fill('zzqqx');
  await page.getByText('No place found').waitFor();
  await capture('explore-search-empty');
});

test('Destination', FAILS_REQUESTS, async ({ page, capture }) => {
  await page.goto('/app/explore/kyoto');
  await capture('destination');
  await page.getByRole('heading', { name: 'What to expect' }).scrollIntoViewIfNeeded();
  await capture('destination-climate');
  await button(page, /^Fushimi Inari/).tap();
  await capture('destination-sight');
  await page.goto('/app/explore/atlantis');
  await capture('destination-missing');
});

test('Help me choose', FAILS_REQUESTS, async ({ page, context, capture }) => {
  const submitMood = async (text: string) => {
    await page.getByRole('textbox').fill(text);
    await button(page, 'Suggest places').tap();
  };
  await page.goto('/app/choose');
  await capture('choose');
  await submitMood('Somewhere warm and slow, with great food');
  await capture('choose-results');
  await failRequests(page, '/destinations/suggest');
  await submitMood('Mountains');
  await page.getByRole('alert').waitFor();
  await capture('choose-error');
  await stallRequests(page, '/destinations/suggest');
  await submitMood('Islands');
  await capture('choose-loading', { isLoading: true });
  await page.reload();
  await page.getByRole('textbox').waitFor();
  await context.setOffline(true);
  await capture('choose-offline');
});
