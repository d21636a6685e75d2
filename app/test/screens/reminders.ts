import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { DateTriggerInput } from 'expo-notifications';
import { Linking } from 'react-native';

import { launch, relaunch, seedTrip, setConnected, tap, wait } from '../driver';
import { phone } from '../phone';

const SYNC_DELAY_MS = 1000;

const listScheduled = () => [...phone.notifications.scheduled.values()];

async function launchWithTrip(getPath: (tripId: string) => string = () => 'trips') {
  const trip = seedTrip('2027-05-10', '2027-05-12');
  await launch(getPath(trip.id));
  await wait(SYNC_DELAY_MS);
  return trip;
}

describe('Reminders', () => {
  it('do not request permission before a trip is ready', async () => {
    await launch('trips');
    await wait(SYNC_DELAY_MS);
    expect(phone.notifications.promptCount).toBe(0);
  });

  it("fire at 08:00 at the destination and name the day's first item", async () => {
    const trip = await launchWithTrip();
    expect(listScheduled().map(({ trigger }) => (trigger as DateTriggerInput).date)).toEqual(
      [10, 11, 12].map((day) => new Date(`2027-05-${day}T08:00+01:00`)),
    );
    expect(listScheduled()[0]!.content).toMatchObject({
      title: 'Lisbon · Day 1',
      body: expect.stringContaining(trip.days[0]!.items[0]!.title),
    });
  });

  it('are not scheduled again after a relaunch', async () => {
    await launchWithTrip();
    const [request] = listScheduled();
    await relaunch('trips');
    await wait(SYNC_DELAY_MS);
    expect(listScheduled()[0]).toBe(request);
  });

  it('follow an edit made offline', async () => {
    const trip = await launchWithTrip((tripId) => `trips/${tripId}`);
    const [first, second] = trip.days[0]!.items;
    await setConnected(false);
    await tap(new RegExp(`^${first!.title},`));
    await tap(/^Delete/);
    await wait(SYNC_DELAY_MS);
    const reminder = listScheduled().find(({ content }) => content.data?.day === '2027-05-10');
    expect(reminder?.content.body).toContain(second!.title);
  });

  it('are cancelled when the trip is deleted', async () => {
    await launchWithTrip();
    await tap(/^Options for/);
    await tap(/^Delete trip/);
    await wait(SYNC_DELAY_MS);
    expect(listScheduled()).toEqual([]);
  });

  it('are cancelled by the switch in Account', async () => {
    await launchWithTrip(() => 'account');
    fireEvent(screen.getByLabelText('Morning reminders'), 'valueChange', false);
    await wait();
    expect(listScheduled()).toEqual([]);
  });

  it('open their day from a cold start', async () => {
    await launchWithTrip();
    phone.notifications.lastResponse = { notification: { request: listScheduled()[1]! } };
    await relaunch('trips');
    expect(screen.getByLabelText(/^Day 2,/)).toBeSelected();
  });

  describe('when permission is denied', () => {
    beforeEach(() => {
      phone.notifications.promptResult = { status: 'denied', granted: false, canAskAgain: false };
    });

    it('show a banner in Account that opens Settings', async () => {
      await launchWithTrip(() => 'account');
      expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
      await tap('Open Settings');
      expect(Linking.openSettings).toHaveBeenCalled();
    });

    it('are scheduled on return from Settings with the permission granted', async () => {
      await launchWithTrip();
      act(() => focusManager.setFocused(false));
      phone.notifications.permission = { status: 'granted', granted: true };
      act(() => focusManager.setFocused(true));
      await wait();
      expect(listScheduled()).toHaveLength(3);
    });
  });
});
