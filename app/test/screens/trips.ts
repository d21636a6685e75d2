import { screen } from '@testing-library/react-native';

import { launch, relaunch, seedTrip, shownPlan, tap, wait } from '../driver';
import { phone } from '../phone';

describe('Trips', () => {
  it('invites a first trip', async () => {
    await launch();
    await tap('Trips', 'tab');
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    await tap('Plan a trip');
    expect(screen.getByLabelText('Build my trip')).toBeOnTheScreen();
  });

  it('groups trips, and saves the upcoming ones for a cold start with no network', async () => {
    seedTrip();
    seedTrip('2026-11-02', '2026-11-04', 'kyoto');
    await launch('trips');
    expect(screen.getByText('Past')).toBeOnTheScreen();

    phone.isConnected = false;
    phone.api.world.accessToken = 'a newer one';
    await relaunch('trips');
    await tap('Lisbon, 10–13 May · 2 adults, 9 days away, Saved offline');
    expect(shownPlan()).toHaveLength(4);
    await tap('Back');
    await tap('Kyoto, 2–4 Nov 2026 · 2 adults');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('deletes a trip everywhere, unless that is undone in time', async () => {
    const { id } = seedTrip();
    await launch('trips');
    await tap('Options for Lisbon');
    await tap(/^Delete trip/);
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    await tap('Undo');
    await wait(9000);
    expect(phone.api.world.trips.size).toBe(1);

    await tap(/^Lisbon, 10/);
    await tap('Options for Lisbon');
    await tap(/^Delete trip/);
    await wait(9000);
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    expect(phone.api.world.trips.size).toBe(0);
    expect([...phone.disk.values()].some((file) => file.has(id))).toBe(false);
  });

  it('says when the list cannot be fetched, and retries', async () => {
    seedTrip();
    phone.api.failures.listTrips = 'unavailable';
    await launch('trips');
    await wait(4000);
    expect(screen.queryByText('No trips yet')).toBeNull();
    phone.api.failures = {};
    await tap('Retry');
    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  });

  it('drops a trip that was deleted on another device', async () => {
    const { id } = seedTrip();
    await launch('trips');
    phone.api.world.trips.clear();
    await relaunch(`trips/${id}`);
    expect(screen.getByText('Trip not found')).toBeOnTheScreen();
    await tap('See my trips');
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });
});
