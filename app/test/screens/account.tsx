import { render, screen } from '@testing-library/react-native';

import { Text } from '@/components/text/Text';
import { ErrorBoundary } from '@/components/views/ErrorBoundary';

import { launch, relaunch, seedTrip, shownPlan, tap } from '../driver';
import { phone } from '../phone';

describe('Account', () => {
  it('shows the quota and the credits', async () => {
    phone.api.world.user.tier = 'free';
    seedTrip();
    await launch('account');
    expect(screen.getByText('1 of 3 used')).toBeOnTheScreen();
    expect(screen.getByText(/^Plans come back on 1 Jun/)).toBeOnTheScreen();
    await tap('Credits');
    expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
  });

  it('follows the phone, except in what the traveller has chosen', async () => {
    phone.locale = { languageTag: 'en-US', temperatureUnit: 'fahrenheit' };
    phone.calendar.uses24hourClock = false;
    const { id } = seedTrip();
    await launch(`trips/${id}`);
    expect(shownPlan()[3]).toBe('Lisbon Cathedral, 2:30\u00a0PM');

    await relaunch('account');
    await tap('24-hour', 'radio');
    await relaunch(`trips/${id}`);
    expect(shownPlan()[3]).toBe('Lisbon Cathedral, 14:30');
    expect(screen.getByText('72° | 57°')).toBeOnTheScreen();
    expect(screen.getByText('May 10–13 · 2 adults')).toBeOnTheScreen();
  });
});

describe('The error boundary', () => {
  it('lets the traveller carry on', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let isBroken = true;
    const Fragile = () => {
      if (isBroken) throw new Error('Broken');
      return <Text>Mended</Text>;
    };
    render(
      <ErrorBoundary>
        <Fragile />
      </ErrorBoundary>,
    );
    isBroken = false;
    await tap('Carry on');
    expect(screen.getByText('Mended')).toBeOnTheScreen();
    log.mockRestore();
  });
});
