import { openChat, sendMessage } from '../support/chat';
import { button } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import { closeSheet, createBookedTrip, failRequests } from './states';

const MESSAGES = {
  'assistant-proposal': 'Plan day 2 for rain',
  'assistant-places': 'Dinner near my hotel',
  'assistant-hotels': 'Find a hotel',
  'assistant-booking': 'I booked train 131 to Porto on day 4 at 9:39',
};

test('Assistant', FAILS_REQUESTS, async ({ page, context, capture }) => {
  const trip = await createBookedTrip(page);
  await openChat(page, trip);
  await capture('assistant-empty');
  for (const [name, text] of Object.entries(MESSAGES)) {
    await sendMessage(page, text);
    await capture(name);
  }
  await button(page, 'Change arrival').tap();
  await capture('assistant-arrival');
  await closeSheet(page);
  await failRequests(page, `/trips/${trip.id}/chat`);
  await page.getByRole('textbox', { name: 'Message' }).fill('What should I pack?');
  await button(page, 'Send').tap();
  await page.getByText(/^Not sent/).waitFor();
  await capture('assistant-error');
  await context.setOffline(true);
  await capture('assistant-offline');
});
