import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launch, relaunch, seedTrip, setConnected, tap, type, wait } from '../driver';
import { phone } from '../phone';

async function openInfo(placeId?: string) {
  const path = `trips/${seedTrip(undefined, undefined, placeId).id}?tab=info`;
  await launch(path);
  return path;
}

describe('Info', () => {
  it('shows averages, safety and customs with no signal', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    phone.locale.temperatureUnit = 'fahrenheit';
    const path = await openInfo();
    await setConnected(false);
    await relaunch(path);

    for (const text of [
      '72°',
      'Averages for the time of year, not a forecast',
      '1 h ahead of home',
      'Portugal · Advisory score 1 of 4',
      'Shake hands.',
      'Types C, F · 230 V',
      'Olá',
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
    await tap('Call 112: Police, Ambulance, Fire');
    expect(openUrl).toHaveBeenLastCalledWith('tel:112');
  });

  it('keeps packing ticks on the phone, until the trip is deleted', async () => {
    const path = await openInfo();
    await tap('Walking shoes, For the hills', 'checkbox');
    await relaunch(path);
    expect(screen.getByLabelText('Walking shoes, For the hills')).toBeChecked();
    expect(screen.getByText('1 of 2 packed')).toBeOnTheScreen();

    await tap('Options for Lisbon');
    await tap(/^Delete trip/);
    await wait(9000);
    expect(phone.disk.get('device.packed')?.size).toBe(0);
  });

  it('answers for a passport that is chosen offline, and tells the account later', async () => {
    const path = await openInfo();
    await setConnected(false);
    const choose = async (typed: string, country: string) => {
      await tap(/^Your passport, /);
      await type('Search countries', typed);
      await tap(country);
      await relaunch(path);
    };
    await choose('brazil', 'Brazil');
    expect(screen.getByText('You may need a visa')).toBeOnTheScreen();
    await choose('uk', 'United Kingdom');
    expect(screen.getByText('Portugal · Up to 90 days')).toBeOnTheScreen();

    await setConnected(true);
    expect(phone.api.world.user.passport).toBe('GB');
    expect(screen.getByText('No visa needed')).toBeOnTheScreen();
  });

  it('says what it does not know', async () => {
    await openInfo('kyoto');
    expect(
      screen.getByText(/no safety notes, advisory score or emergency numbers for Japan/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Advisory score \d/)).toBeNull();
  });
});
