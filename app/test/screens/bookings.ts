import type { Tier } from '@daymark/core/accounts/user';
import { transportBookingSchema } from '@daymark/core/bookings/transport';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { launch, seedTrip, setConnected, tap, type } from '../driver';
import { phone } from '../phone';
import { signInByCode } from '../signIn';

async function openBookings(tier: Tier) {
  phone.api.world.user = { ...phone.api.world.user, tier };
  const { id } = seedTrip();
  await launch(`trips/${id}?tab=bookings`);
  return () => phone.api.world.trips.get(id)!;
}

async function pasteConfirmation(text: string) {
  await tap('Add booking');
  await tap('Paste confirmation');
  await type('Confirmation text', text);
  await tap('Read confirmation');
}

describe('Bookings', () => {
  it('fills the code, time zone and airline from what is typed', async () => {
    await openBookings('free');
    await tap('Add booking');
    await type('Flight number', 'tp 1351');
    await tap(/^From/);
    await type('Airport, code or city', 'heath');
    await tap(/^Heathrow/);
    expect(screen.getByLabelText('From, London (LHR)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time zone, London time')).toBeOnTheScreen();
    expect(screen.getByLabelText('Airline')).toHaveDisplayValue('TAP Air Portugal');
  });

  it('saves a pasted booking only after its changes are confirmed', async () => {
    const getServerTrip = await openBookings('premium');
    await pasteConfirmation('Your flight');
    expect(screen.getByText('Check this against your ticket')).toBeOnTheScreen();
    await tap('Save');
    expect(getServerTrip().bookings).toEqual([]);
    await tap('Save and update plan');
    expect(getServerTrip().bookings).toMatchObject([{ reference: 'K7Q2MD', source: 'pasted' }]);
    expect(screen.getByLabelText(/^Next · in 9 days, London → Lisbon/)).toBeOnTheScreen();
  });

  it('keeps pasted text that holds no booking', async () => {
    await openBookings('premium');
    await pasteConfirmation('See you soon');
    expect(screen.getByText(/^No flight, train, bus, ferry or cruise/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Confirmation text')).toHaveDisplayValue('See you soon');
  });

  it('empties To sort with a stay that was booked elsewhere', async () => {
    await openBookings('free');
    await tap(/^No stay for nights 1–3/);
    await tap('Add a stay booked elsewhere');
    await type('Name', 'Casa do Rio');
    await tap('Save');
    await tap('Save and update plan');
    expect(screen.getByText('Nothing left to sort')).toBeOnTheScreen();
  });

  it('deletes a stay', async () => {
    phone.api.world.user = { ...phone.api.world.user, tier: 'free' };
    const { id, startDate, endDate } = seedTrip();
    const stay = {
      id: crypto.randomUUID(),
      hotelName: 'Casa do Rio',
      checkIn: startDate,
      checkOut: endDate,
    };
    await phone.api
      .connect(phone.api.world.accessToken)
      .changeTrip({ params: { id }, body: { stays: [stay] } });
    await launch(`trips/${id}?tab=bookings`);
    await tap(/^Check out · Casa do Rio/);
    await tap('Delete');
    await tap('Delete booking');
    expect(screen.getByText('No bookings yet')).toBeOnTheScreen();
  });

  it('opens Sign-in for a guest', async () => {
    await openBookings('guest');
    await tap('Add booking');
    expect(screen.getByText('Sign in to add a booking')).toBeOnTheScreen();
  });

  it('opens the form once the guest has signed in', async () => {
    await openBookings('guest');
    await tap('Add booking');
    await signInByCode();
    expect(screen.getByLabelText('Flight number')).toBeOnTheScreen();
  });
});

describe("A booking's sheet in the plan", () => {
  async function openFlightItem() {
    const trip = seedTrip();
    const flight = transportBookingSchema.parse({
      id: randomUUID(),
      tripId: trip.id,
      type: 'flight',
      source: 'typed',
      carrier: '',
      number: 'TP1351',
      reference: 'K7Q2MD',
      fromName: 'London',
      fromCode: 'LHR',
      toName: 'Lisbon',
      toCode: 'LIS',
      departAt: '2027-05-10T07:10:00+01:00',
      departTz: 'Europe/London',
      arriveAt: '2027-05-10T09:55:00+01:00',
      arriveTz: 'Europe/Lisbon',
    });
    trip.bookings = [flight];
    Object.assign(trip.days[0]!.items[0]!, {
      kind: 'booking',
      title: 'Flight',
      bookingId: flight.id,
    });
    await launch(`trips/${trip.id}`);
    await tap(/^Flight, /);
  }

  it('shows the reference', async () => {
    await openFlightItem();
    expect(screen.getByText('K7Q2MD')).toBeOnTheScreen();
  });

  it('opens directions to the departure', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openFlightItem();
    await tap('Directions');
    expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining('London%20LHR'));
  });
});

describe('Trip options', () => {
  async function openOptions() {
    const { id } = seedTrip();
    await launch('trips');
    await tap('Options for Lisbon');
    return () => phone.api.world.trips.get(id)!;
  }

  it('F9: lists what shorter dates would drop, and changes nothing until confirmed', async () => {
    const getServerTrip = await openOptions();
    await tap('Change dates');
    await tap(/^Dates/);
    await tap(/^Monday 17 May/);
    await tap(/^Wednesday 19 May/);
    await tap('Done');
    await tap('Review changes');
    expect(screen.getByText('No longer fits')).toBeOnTheScreen();
    expect(getServerTrip().startDate).toBe('2027-05-10');
    await tap('Change dates');
    expect(screen.getByLabelText(/^Lisbon, 17–19 May/)).toBeOnTheScreen();
  });

  it('keeps a new name while offline, and saves it once online', async () => {
    await openOptions();
    await tap('Rename trip');
    await type('Trip name', 'Honeymoon');
    await setConnected(false);
    await tap('Save');
    await setConnected(true);
    await tap('Save');
    expect(screen.getByLabelText('Options for Honeymoon')).toBeOnTheScreen();
  });

  it('archives a trip and restores it', async () => {
    await openOptions();
    await tap(/^Archive trip/);
    expect(screen.queryByText('Upcoming')).toBeNull();
    await tap('Show 1 archived trip');
    await tap('Options for Lisbon');
    await tap(/^Bring back/);
    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  });
});
