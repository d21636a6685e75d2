import { everyDay } from '@daymark/core/plan/day';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launch, seedTrip, shownPlan, tap } from '../driver';
import { phone } from '../phone';

/** 08:30 on 17 November in Bangkok, and 20:30 on the 16th on the phone. */
async function launchInBangkok() {
  jest.setSystemTime(new Date('2027-11-17T01:30Z'));
  phone.calendar.timeZone = 'America/New_York';
  const trip = seedTrip('2027-11-16', '2027-11-19');
  for (const day of everyDay(trip)) day.timeZone = 'Asia/Bangkok';
  const today = trip.days[1]!;
  const palace = {
    title: 'Grand Palace',
    startTime: '09:00',
    endTime: '13:00',
    lat: 13.75,
    lng: 100.49,
  };
  today.items = [{ ...today.items[0]!, ...palace }];
  await launch(`trips/${trip.id}`);
}

describe('A trip in progress', () => {
  it('F2: opens on today at the destination, with its first item next', async () => {
    await launchInBangkok();
    expect(shownPlan()).toEqual(['Grand Palace, 09:00']);
    expect(screen.getByLabelText(/^Next, in 30.min, Grand Palace/)).toBeOnTheScreen();
  });

  it('is one tap away from Explore', async () => {
    seedTrip('2027-04-30', '2027-05-03');
    await launch();
    await tap("Today's plan, Lisbon");
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('opens directions to the next item', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchInBangkok();
    await tap('Directions to what is next');
    expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining('13.75%2C100.49'));
  });
});
