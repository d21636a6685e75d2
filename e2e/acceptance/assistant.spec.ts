import { everyItem } from '@daymark/core/plan/day';
import { expect, type Page } from '@playwright/test';

import { createAccountWithTrip } from '../support/apiTrips';
import {
  applyThroughApi,
  callApi,
  fetchTrip,
  latestReply,
  openChat,
  sendMessage,
} from '../support/chat';
import { test } from '../support/fixtures';
import { button, planRows } from '../support/traveller';

/** From Wednesday, so that museums and markets are open on day 2. */
const PARIS_TRIP = {
  placeId: 'paris',
  startDate: '2031-05-14',
  endDate: '2031-05-18',
  dayTrips: false,
};

/** Creates a trip, and asks the Assistant to remove its first sight. */
async function proposeRemoval(page: Page) {
  const trip = await createAccountWithTrip(page, 'free');
  const sight = everyItem(trip).find(({ sightId }) => sightId)!;
  await openChat(page, trip);
  await sendMessage(page, `remove ${sight.title}`);
  return { trip, sight };
}

test('acceptance 8: a swap is only proposed, and Apply replaces the item', async ({ page }) => {
  const generated = await createAccountWithTrip(page, 'free', PARIS_TRIP);
  // Day 2 gets exactly one museum, whatever the planner chose.
  await applyThroughApi(page, generated, 'keep day 2 completely free');
  await applyThroughApi(page, generated, "put the Musée d'Orsay on day 2 at 10:00");
  const trip = await fetchTrip(page, generated);
  await openChat(page, trip);

  await sendMessage(page, 'swap the museum on day 2 for a food market');
  await expect(latestReply(page)).toContainText('Proposed');
  expect((await fetchTrip(page, trip)).days).toEqual(trip.days);

  await button(page, 'Apply').tap();
  await latestReply(page).getByRole('button', { name: 'See Thursday' }).tap();
  const { days, venues } = await fetchTrip(page, trip);
  const sights = days[1]!.items.flatMap(({ sightId }) => (sightId ? venues[sightId]! : []));
  expect(sights).toMatchObject([{ category: 'market' }]);
  await expect(planRows(page).filter({ hasText: sights[0]!.name }).first()).toBeVisible();
});

test('acceptance 9: Add to trip turns a mentioned train into a booking', async ({ page }) => {
  const trip = await createAccountWithTrip(page, 'free', PARIS_TRIP);
  await openChat(page, trip);

  await sendMessage(page, 'I booked train X1 Paris to Lyon on day 3 at 9:00');
  await expect(latestReply(page)).toContainText('(estimated)');
  await button(page, 'Add to trip').tap();
  await expect(button(page, 'See booking')).toBeVisible();

  const { bookings } = await fetchTrip(page, trip);
  expect(bookings).toMatchObject([{ type: 'train', number: 'X1', source: 'assistant' }]);
  expect(new Date(bookings[0]!.departAt)).toEqual(new Date('2031-05-16T09:00+02:00'));
});

test('Pick what to see opens from the chat and comes back as a proposal', async ({ page }) => {
  const trip = await createAccountWithTrip(page, 'premium', PARIS_TRIP);
  await openChat(page, trip);

  await sendMessage(page, 'let me pick what to see');
  await latestReply(page).getByRole('button', { name: 'Pick what to see' }).tap();
  await page.getByRole('searchbox').fill('Catacombs');
  await page.getByRole('checkbox', { name: 'Pick Paris Catacombs' }).tap();
  await button(page, 'Plan around these picks').tap();
  await button(page, 'Apply').tap();
  await expect(button(page, 'Undo')).toBeVisible();

  expect(everyItem(await fetchTrip(page, trip)).map(({ title }) => title)).toContain(
    'Paris Catacombs',
  );
});

test('Undo restores the plan', async ({ page }) => {
  const { trip } = await proposeRemoval(page);
  await button(page, 'Apply').tap();
  await button(page, 'Undo').tap();
  await expect(latestReply(page)).toContainText('Undone');

  const expectedItems = everyItem(trip).map(({ id, title, startTime }) => ({
    id,
    title,
    startTime,
  }));
  expect(everyItem(await fetchTrip(page, trip))).toMatchObject(expectedItems);
});

test('a proposal whose item was deleted elsewhere is rejected', async ({ page }) => {
  const { sight } = await proposeRemoval(page);
  await callApi(page, 'DELETE', `/items/${sight.id}`);

  await button(page, 'Apply').tap();
  await expect(latestReply(page)).toContainText('Plan changed; ask again');
  await expect(button(page, 'Ask again')).toBeVisible();
});
