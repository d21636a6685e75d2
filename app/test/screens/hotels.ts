import { fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import { toEuros } from '../../../dev/app/sampleHotels';
import { TEST_CARDS } from '../../../dev/src/payments/testCards';
import { launch, relaunch, seedTrip, setConnected, tap, type, wait } from '../driver';
import { phone } from '../phone';

const SELECTION = {
  hotelId: 'casa-do-rio',
  checkIn: '2027-05-10',
  checkOut: '2027-05-13',
  rooms: [{ adults: 2, childAges: [], roomId: 'classic', rateId: 'saver', bedId: 'double' }],
};

function seedMemberTrip() {
  phone.api.world.user = { ...phone.api.world.user, tier: 'free', email: 'ada@example.com' };
  return seedTrip();
}

async function payWithCard(cardNumber: string) {
  const values = {
    'First name': 'Ada',
    'Last name': 'Lovelace',
    'Phone, with country code': '+44 20 7946 0958',
    'Card number': cardNumber,
    Expiry: '1230',
    'Security code': '123',
    'Name on card': 'Ada Lovelace',
  };
  for (const [label, text] of Object.entries(values))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await tap(/^Pay /);
  await wait();
}

async function openCheckout() {
  const { id } = seedMemberTrip();
  await launch(`checkout?tripId=${id}&selection=${encodeURIComponent(JSON.stringify(SELECTION))}`);
}

describe('Hotel search', () => {
  it("is prefilled with the trip's dates and guests", async () => {
    await launch(`hotels?tripId=${seedTrip().id}`);
    expect(screen.getByLabelText('10–13 May · 3 nights, 2 adults · 1 room')).toBeOnTheScreen();
  });

  it('replaces the results with "You\'re offline"', async () => {
    await launch('hotels?placeId=lisbon');
    await setConnected(false);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText('Casa do Rio')).toBeNull();
  });

  it("F16: formats prices in the phone's locale", async () => {
    phone.locale.languageTag = 'de-DE';
    await launch('hotels?placeId=lisbon');
    expect(screen.getByText('1.249,50\u00a0€ in total')).toBeOnTheScreen();
  });

  it('F16: filters by a price typed with a decimal comma', async () => {
    await launch('hotels?placeId=lisbon');
    await tap('Filters');
    await type(/^Most you'd pay/, '416,4');
    await tap('Show hotels');
    expect(screen.getByText('No hotel matches')).toBeOnTheScreen();
  });
});

describe('Hotel detail', () => {
  it('passes the chosen beds to Checkout', async () => {
    seedMemberTrip();
    await launch('hotels/casa-do-rio');
    await tap('2 single beds', 'radio');
    await tap('Book');
    expect(screen.getByText('2 single beds · 2 guests')).toBeOnTheScreen();
  });

  it('disables Book if the party does not fit', async () => {
    await launch('hotels/casa-do-rio?in=2027-05-10&out=2027-05-13&adults=3&rooms=1');
    expect(screen.getByText('Sleeps 2, too small for 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Book')).toBeDisabled();
  });
});

describe('Checkout', () => {
  it('keeps the form after a declined card', async () => {
    await openCheckout();
    await payWithCard(TEST_CARDS.declined);
    expect(screen.getByText(/^Your card was declined/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4000 0000 0000 0002');
  });

  it('shows a changed price and asks again', async () => {
    await openCheckout();
    phone.api.world.hotelTotal = toEuros('1300.25');
    await payWithCard(TEST_CARDS.authorised);
    expect(screen.getByText(/changed from €1,249.50 to €1,300.25/)).toBeOnTheScreen();
    await tap('Pay €1,300.25');
    await wait();
    expect(screen.getByText("You're booked")).toBeOnTheScreen();
  });

  it('stops offering a room that sold out before it opened', async () => {
    seedMemberTrip();
    await launch('hotels/casa-do-rio');
    phone.api.world.isHotelSoldOut = true;
    await tap('Book');
    await tap('Other rooms');
    expect(screen.getByText(/^This hotel is full on these dates/)).toBeOnTheScreen();
  });

  describe('after a room sells out at payment', () => {
    beforeEach(async () => {
      seedMemberTrip();
      await launch('hotels/casa-do-rio');
      await tap('Book');
      phone.api.failures.authoriseCheckout = 'sold_out';
      await payWithCard(TEST_CARDS.authorised);
      await tap('Other rooms');
      await tap('Book');
    });

    it('prefills the lead guest for the next room', () => {
      expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Lovelace');
    });

    it('does not keep the card', () => {
      expect(screen.getByLabelText('Card number')).toHaveDisplayValue('');
    });
  });

  it('offers to open a stay whose confirmation is delayed', async () => {
    phone.api.world.isReservationPending = true;
    await openCheckout();
    await payWithCard(TEST_CARDS.authorised);
    await tap('View stay');
    expect(screen.getByText(/^The hotel hasn't answered yet/)).toBeOnTheScreen();
  });

  it("opens the bank's challenge in the system browser", async () => {
    jest
      .mocked(openAuthSessionAsync)
      .mockResolvedValueOnce({ type: 'cancel' } as WebBrowserAuthSessionResult);
    await openCheckout();
    await payWithCard(TEST_CARDS.challenged);
    await tap('Verify with your bank');
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
      'https://bank.test',
      'daymark://app/payment-return',
    );
  });
});

describe('A booked stay', () => {
  beforeEach(async () => {
    await openCheckout();
    await payWithCard(TEST_CARDS.authorised);
  });

  it('opens offline after a restart', async () => {
    phone.isConnected = false;
    await relaunch('stays');
    await tap(/^Casa do Rio/);
    expect(screen.getByText('RSV-55120')).toBeOnTheScreen();
  });

  it('offers to attach a ticket', async () => {
    await tap('View stay');
    expect(screen.getByLabelText('Choose photo')).toBeEnabled();
  });

  it('is cancelled for the refund that was shown', async () => {
    await tap('View stay');
    await tap('Cancel stay');
    await tap('Cancel and refund €600');
    expect(screen.getByText(/^€600 was refunded/)).toBeOnTheScreen();
  });
});
