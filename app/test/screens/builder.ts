import { stayDraftSchema } from '@daymark/core/bookings/tripChange';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { EMPTY_DRAFT, type TripDraft } from '@/lib/tripDraft';
import { draftFormat } from '@/storage/formats';
import { openStore } from '@/storage/store';

import { placeWithId } from '../../../dev/app/fakePlaces';
import { castle } from '../../../dev/app/sampleGuide';
import { launch, relaunch, seedTrip, setConnected, shownPlan, tap, type, wait } from '../driver';
import { phone } from '../phone';
import { signInByCode } from '../signIn';

const BUILD_MS = 4000;

const serverTrips = () => [...phone.api.world.trips.values()];

/** Starts from a stored draft, because rendering the calendar is slow. */
async function openLisbonDraft(changes: Partial<TripDraft> = {}) {
  const dates = { first: '2027-05-10', last: '2027-05-13' };
  openStore(draftFormat, 'device').write('value', {
    ...EMPTY_DRAFT,
    place: placeWithId('lisbon'),
    dates,
    ...changes,
  });
  await launch('plan');
}

describe('Trip builder', () => {
  it("takes a guest through the server's stages to a 3-day plan", async () => {
    await launch('explore/lisbon');
    await tap('Plan a trip here');
    await tap('Dates, Choose');
    await tap('Monday 10 May 2027');
    await tap('Thursday 13 May 2027');
    await tap('Done');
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
    await wait();
    expect(screen.getByText('Mon 7 Jun – Thu 10 Jun')).toBeOnTheScreen();
    await tap('Build my trip');
    await wait(BUILD_MS);
    expect(serverTrips()).toMatchObject([{ startDate: '2027-06-07', endDate: '2027-06-10' }]);
    expect(
      screen.getByText('Why these dates? These dates have the fewest closures.'),
    ).toBeOnTheScreen();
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
    await openLisbonDraft();
    await tap('Increase children');
    jest.setSystemTime(new Date('2027-05-11T09:00:00Z'));
    await relaunch('plan');
    expect(screen.getByText('Age of child 1')).toBeOnTheScreen();
    await tap('Build my trip');
    expect(screen.getByText(/These dates have passed/)).toBeOnTheScreen();
  });

  it('makes one trip of a double tap, a lost reply and a restart', async () => {
    phone.api.world.user.tier = 'premium';
    await openLisbonDraft();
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

  it('sends the preferences, ages and arrival time', async () => {
    await openLisbonDraft();
    await tap('Increase children');
    await tap(/^Age of child 1/);
    await tap('4 years', 'radio');
    await tap(/^Pace and interests/);
    await tap('Relaxed', 'radio');
    await tap('Art', 'checkbox');
    await tap('Done');
    await tap('Stay and arrival');
    await tap(/^Get to town/);
    await tap(/^Evening/, 'radio');
    await tap('Done');
    await tap('Build my trip');
    expect(serverTrips()).toMatchObject([
      {
        preferences: { childAges: [4], pace: 'relaxed', interests: ['art'], arrivalTime: '19:00' },
      },
    ]);
  });

  it('shares the nights between two stops', async () => {
    await openLisbonDraft();
    await tap('Add a stop');
    await tap(/^Kyoto/);
    await tap('Increase nights in kyoto');
    expect(screen.getByLabelText('Stop 1 of 2, Lisbon, 1 night, 10–11 May')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stop 2 of 2, Kyoto, 2 nights, 11–13 May')).toBeOnTheScreen();
  });

  it('takes a guest through Paywall and Sign-in to the picker, and keeps the draft', async () => {
    await openLisbonDraft();
    await tap('Pick what to see, Premium');
    await tap('Start 7-day free trial');
    await signInByCode();
    await tap('Pick São Jorge Castle', 'checkbox');
    expect(screen.getByText('Fits easily in 3 days')).toBeOnTheScreen();
    await tap('Done');
    await tap('Build my trip');
    expect(serverTrips()).toMatchObject([{ startDate: '2027-05-10', pickedSights: [castle.id] }]);
  });

  it('extends the dates to include a held stay', async () => {
    const stay = {
      id: randomUUID(),
      hotelName: 'Casa Azul',
      checkIn: '2027-05-14',
      checkOut: '2027-05-15',
    };
    await openLisbonDraft({ stays: [stayDraftSchema.parse(stay)] });
    await tap('Bookings I already have, 1');
    expect(screen.getByText('Casa Azul')).toBeOnTheScreen();
    await tap('Done');
    await tap('Extend');
    expect(screen.getByText('10–15 May · 5 nights')).toBeOnTheScreen();
  });

  it('closes when its quota gate is dismissed', async () => {
    seedTrip();
    await launch('trips');
    await tap('New trip');
    expect(screen.getByText('Sign in to plan another trip')).toBeOnTheScreen();
    await tap('Close');
    expect(screen.getByLabelText('New trip')).toBeOnTheScreen();
  });

  it('tells a Premium member with no plans left when they come back', async () => {
    phone.api.world.user.tier = 'premium';
    phone.api.world.plansUsed = 10;
    await launch('plan');
    expect(screen.getByText(/They come back on 1 Jun/)).toBeOnTheScreen();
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
    await openLisbonDraft();
    await tap('Build my trip');
    await tap('Back');
    expect(screen.getByText('Building')).toBeOnTheScreen();
    await wait(2 * BUILD_MS);
    expect(screen.getByText('Saved offline')).toBeOnTheScreen();
  });

  it('says that a failure cost nothing, and retries', async () => {
    phone.api.world.failsToPlan = true;
    await openLisbonDraft();
    await tap('Build my trip');
    await wait(BUILD_MS);
    expect(screen.getByText(/It cost you nothing/)).toBeOnTheScreen();
    phone.api.world.failsToPlan = false;
    await tap('Retry');
    await wait(BUILD_MS);
    expect(shownPlan()).toHaveLength(4);
  });
});

describe('Regenerate', () => {
  async function regenerateTrip() {
    await launch(`trips/${seedTrip().id}`);
    await tap('Options for Lisbon');
    await tap('Regenerate plan');
    await tap('Regenerate');
  }

  it('spends one plan', async () => {
    phone.api.world.user.tier = 'free';
    await regenerateTrip();
    expect(screen.getByText('Building your trip')).toBeOnTheScreen();
    expect(phone.api.world.plansUsed).toBe(2);
  });

  it('opens Sign-in for a guest', async () => {
    await regenerateTrip();
    expect(screen.getByLabelText('E-mail me a link')).toBeOnTheScreen();
  });
});
