import { changedDaysOf, describeClosure } from '@/lib/changeRows';
import { createFormatter } from '@/lib/format';
import { readPhoneSettings } from '@/lib/settings';

import { castle } from '../../../dev/app/sampleGuide';
import { seedTrip } from '../driver';

describe('a previewed departure from another time zone', () => {
  const flight = {
    id: 'flight',
    departAt: '2027-05-10T09:00+02:00',
    departTz: 'Europe/Berlin',
    arriveAt: '2027-05-10T13:00+01:00',
    arriveTz: 'Europe/Lisbon',
  };
  const laterFlight = { ...flight, departAt: '2027-05-10T11:00+02:00' };

  function setUpLisbonTrip() {
    const trip = seedTrip('2027-05-10');
    const item = {
      ...trip.days[0]!.items[0]!,
      bookingId: flight.id,
      startTime: '08:00',
      endTime: null,
    };
    return { trip, item, format: createFormatter(readPhoneSettings()) };
  }

  it('is added at its local time', () => {
    const { trip, item, format } = setUpLisbonTrip();
    const change = { before: [], after: [item] };
    const [day] = changedDaysOf(trip, change, { before: [], after: [flight] }, format);
    expect(day!.rows).toMatchObject([{ time: '09:00' }]);
  });

  it('is retimed from its previous local time', () => {
    const { trip, item, format } = setUpLisbonTrip();
    const change = { before: [item], after: [{ ...item, startTime: '10:00' }] };
    const [day] = changedDaysOf(trip, change, { before: [flight], after: [laterFlight] }, format);
    expect(day!.rows).toMatchObject([{ time: '11:00', detail: 'Was 09:00' }]);
  });
});

describe('describeClosure', () => {
  function setUpClosedCastle() {
    const trip = seedTrip('2027-05-10');
    const item = { ...trip.days[0]!.items[0]!, sightId: castle.id };
    const surroundings = {
      ...trip,
      venues: { [castle.id]: { ...castle, hours: [{ spans: [] }] } },
    };
    return { trip, item, surroundings, format: createFormatter(readPhoneSettings()) };
  }

  it('names the date on which a left-out sight is closed', () => {
    const { trip, item, surroundings, format } = setUpClosedCastle();
    expect(describeClosure(trip, item, surroundings, format)).toMatch(
      /^Mon\s10\sMay · Usually closed on this day$/,
    );
  });

  it('returns undefined for a sight whose day was cut', () => {
    const { trip, item, surroundings, format } = setUpClosedCastle();
    const shorterPlan = { days: trip.days.slice(1) };
    expect(describeClosure(shorterPlan, item, surroundings, format)).toBeUndefined();
  });
});
