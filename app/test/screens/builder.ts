import { fireEvent, screen } from '@testing-library/react-native';

import { launch, relaunch, seedTrip, setConnected, shownPlan, tap, type, wait } from '../driver';
import { phone } from '../phone';

const BUILD_MS = 4000;

const serverTrips = () => [...phone.api.world.trips.values()];

async function fillInLisbon() {
  await launch('explore/lisbon');
  await tap('Plan a trip here');
  await tap('Dates, Choose');
  await tap('Monday 10 May 2027');
  await tap('Thursday 13 May 2027');
  await tap('Done');
}

describe('Trip builder', () => {
  it("takes a guest through the server's stages to a 3-day plan", async () => {
    await fillInLisbon();
    expect(screen.getByText('1 of 1 plan left')).toBeOnTheScreen();
    await tap('Increase children');
    await tap('Build my trip');
    expect(screen.getByLabelText('Getting started, done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Checking every day can be done, to come')).toBeOnTheScreen();
    await wait(BUILD_MS);
    expect(screen.getByText('10–13 May · 2 adults, 1 child')).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { name: /^Day \d/ })).toHaveLength(3);
    expect(screen.getByRole('tab', { name: 'Departure, Thu 13 May' })).toBeOnTheScreen();
  });

  it('names each missing answer in place, and sends nothing', async () => {
    await launch('plan');
    await tap('Build my trip');
    expect(screen.getByText('Choose a destination')).toBeOnTheScreen();
    expect(screen.getByText('Choose your dates')).toBeOnTheScreen();
    expect(phone.api.calls).not.toContain('generateTrip');
  });

  it('finds a town with no guide, says so, and picks dates in a month', async () => {
    await launch('plan');
    await tap('Where to?');
    await type('Search for a city or town', ' TOM');
    await tap(/^Tomar/);
    expect(screen.getByText(/no guide to Tomar/)).toBeOnTheScreen();
    await tap('Pick dates for me', 'radio');
    await tap('Month, Choose');
    await tap('June 2027', 'radio');
    await tap('Decrease nights');
    await tap('Build my trip');
    await wait(BUILD_MS);
    expect(serverTrips()).toMatchObject([{ startDate: '2027-06-07', endDate: '2027-06-10' }]);
    expect(screen.getByText('These dates have the fewest closures.')).toBeOnTheScreen();
  });

  it('F4: offers the date that the phone shows, though UTC has moved on', async () => {
    jest.setSystemTime(new Date('2027-09-15T02:30:00Z'));
    phone.calendar.timeZone = 'America/Los_Angeles';
    await launch('plan');
    await tap('Dates, Choose');
    expect(screen.getByLabelText('Tuesday 14 September 2027')).toBeEnabled();
    expect(screen.getByLabelText('Monday 13 September 2027')).toBeDisabled();
  });

  it('keeps the draft over a restart, and notices when its dates have passed', async () => {
    await fillInLisbon();
    jest.setSystemTime(new Date('2027-05-11T09:00:00Z'));
    await relaunch('plan');
    expect(screen.getByText('10–13 May · 3 nights')).toBeOnTheScreen();
    await tap('Build my trip');
    expect(screen.getByText(/These dates have passed/)).toBeOnTheScreen();
  });

  it('makes one trip of a double tap, a lost reply and a restart', async () => {
    phone.api.world.user.tier = 'premium';
    await fillInLisbon();
    phone.api.failures.generateTrip = 'lost-reply';
    fireEvent.press(screen.getByLabelText('Build my trip'));
    await tap('Build my trip');
    expect(screen.getByText('That took too long. Try again.')).toBeOnTheScreen();
    phone.api.failures = {};
    await relaunch('plan');
    await tap('Build my trip');
    await wait(BUILD_MS);
    expect(serverTrips()).toHaveLength(1);
    expect(shownPlan()).toHaveLength(4);
  });

  it("shows the server's words when the plans are used up", async () => {
    seedTrip();
    await fillInLisbon();
    await tap('Build my trip');
    expect(screen.getByText('Sign in to plan another trip')).toBeOnTheScreen();
  });

  it('cannot build while offline', async () => {
    await launch('plan');
    await setConnected(false);
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Build my trip')).toBeDisabled();
  });
});

describe('Progress', () => {
  it('carries on after the traveller leaves', async () => {
    await fillInLisbon();
    await tap('Build my trip');
    await tap('Back');
    expect(screen.getByText('Building')).toBeOnTheScreen();
    await wait(2 * BUILD_MS);
    expect(screen.getByText('Saved offline')).toBeOnTheScreen();
  });

  it('says that a failure cost nothing, and retries', async () => {
    phone.api.world.failsToPlan = true;
    await fillInLisbon();
    await tap('Build my trip');
    await wait(BUILD_MS);
    expect(screen.getByText(/It cost you nothing/)).toBeOnTheScreen();
    phone.api.world.failsToPlan = false;
    await tap('Retry');
    await wait(BUILD_MS);
    expect(shownPlan()).toHaveLength(4);
  });
});
