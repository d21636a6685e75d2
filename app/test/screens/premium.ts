import { screen } from '@testing-library/react-native';

import { sandboxStore } from '../../../dev/app/billing';
import { launch, seedTrip, tap } from '../driver';
import { phone } from '../phone';

async function openPaywall() {
  phone.api.world.user.tier = 'free';
  seedTrip();
  await launch('account');
  await tap(/^Get Premium/);
}

describe('Paywall', () => {
  afterEach(() => {
    sandboxStore.outcome = 'purchased';
  });

  it('returns to Account with the trial running', async () => {
    await openPaywall();
    await tap('Start 7-day free trial');
    expect(screen.getByText('First payment on Saturday 8 May 2027')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /you have not been charged/],
    ['failed', /The store couldn't finish that/],
  ] as const)('explains a %s purchase', async (outcome, message) => {
    sandboxStore.outcome = outcome;
    await openPaywall();
    await tap('Start 7-day free trial');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('restores a pending purchase once it is approved', async () => {
    sandboxStore.outcome = 'pending';
    await openPaywall();
    await tap('Start 7-day free trial');
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
    await tap('Restore purchases');
    expect(screen.getByText('Premium member')).toBeOnTheScreen();
  });
});
