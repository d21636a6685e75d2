import { screen } from '@testing-library/react-native';

import { launch, seedTrip, tap, wait } from '../driver';
import { phone } from '../phone';

describe('Picks on a trip', () => {
  it('lists an unplaced pick with its reason and remedy', async () => {
    const trip = seedTrip();
    trip.unplaced = [
      {
        sightId: 'lisbon:fado-museum',
        name: 'Fado Museum',
        reason: 'It is closed',
        remedy: 'Stay until Tuesday',
      },
    ];
    await launch(`trips/${trip.id}`);
    expect(screen.getByText("1 pick didn't fit")).toBeOnTheScreen();
    expect(screen.getByText('It is closed. Stay until Tuesday.')).toBeOnTheScreen();
  });

  it('turns changed picks into a proposal', async () => {
    phone.api.world.user.tier = 'premium';
    const trip = seedTrip();
    await launch(`trips/${trip.id}`);
    await tap('Options for Lisbon');
    await tap('Pick what to see');
    await wait();
    await tap('Pick São Jorge Castle', 'checkbox');
    await tap('Plan around these picks');
    expect(screen.getByLabelText('Apply')).toBeOnTheScreen();
    expect(phone.api.world.trips.get(trip.id)).toBe(trip);
  });
});
