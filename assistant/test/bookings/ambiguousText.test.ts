import { describe, expect, it } from 'vitest';

import { readConfirmation } from '../../src/bookings/readConfirmation';
import { atlas } from '../answers/situations';

const readLines = (...lines: string[]) => readConfirmation(atlas, lines.join('\n'), '2027-03-01');

describe('times', () => {
  it.each([
    ['Pick up', 'Drop off'],
    ['Boarding', 'Getting off'],
  ])('reads %j and %j as the departure and arrival of a bus', (departLabel, arriveLabel) => {
    const legs = readLines(
      'Bus ticket, 4 May 2027',
      `${departLabel}: 08:00 Leeds`,
      `${arriveLabel}: 12:30 London`,
    );
    expect(legs).toMatchObject([
      { departAt: '2027-05-04T08:00:00+01:00', arriveAt: '2027-05-04T12:30:00+01:00' },
    ]);
  });

  it('does not read a car rental as the flight that it mentions', () => {
    const legs = readLines(
      'Reservation K4410928833',
      'Pickup: Denver Airport (DEN) May 7, 2027 at 10:30 AM',
      'Return: Salt Lake City Airport (SLC) May 14, 2027 at 4:00 PM',
      'Arriving flight: UA 512',
    );
    expect(legs).toEqual([]);
  });

  it('reads a four-digit time after a date and a weekday', () => {
    const legs = readLines(
      'FLIGHT JL501',
      'TOKYO (HND) 04MAY27 TUE 0630',
      'SAPPORO (CTS) 04MAY27 TUE 0800',
    );
    expect(legs).toMatchObject([{ departAt: '2027-05-04T06:30:00+09:00' }]);
  });

  it('reads "14.05" before a time as a date', () => {
    const legs = readLines('Train EIP 1305', '14.05 09:45 Warszawa -> Kraków 14.05 12:10');
    expect(legs).toMatchObject([{ departAt: '2027-05-14T09:45:00+02:00' }]);
  });

  it("ignores the phone's clock in text copied from a screenshot", () => {
    const legs = readLines(
      '9:41',
      'Perth',
      'Booking ref UE2YSD',
      'Fri 7 May',
      'SYD',
      'PER',
      '1:00pm',
      '4:05pm',
      'Sydney',
      'Perth',
      'Flight QF645',
    );
    expect(legs).toMatchObject([{ fromCode: 'SYD', departAt: '2027-05-07T13:00:00+10:00' }]);
  });

  it('ignores the boarding column of a boarding pass', () => {
    const legs = readLines(
      'HEL → OUL',
      'FLIGHT DATE BOARDING DEPARTURE',
      'AY431 4 MAY 06:30 07:10',
    );
    expect(legs).toMatchObject([{ departAt: '2027-05-04T07:10:00+03:00' }]);
  });

  it('takes the new time of a rescheduled flight as its departure', () => {
    const legs = readLines(
      'Flight AI 2993 DEL-BOM on 14MAY is rescheduled from 10:30 to 11:45. PNR 6HJ2KL',
    );
    expect(legs).toMatchObject([{ departAt: '2027-05-14T11:45:00+05:30' }]);
  });

  it("ignores a ticket's validity period", () => {
    const legs = readLines(
      'Berlin - Hamburg',
      'Validity: 04.05.2027 00:00 to 05.05.2027 03:00',
      'ICE 802, 04.05.2027',
      'Berlin Hbf dep 09:38',
      'Hamburg Hbf arr 11:24',
    );
    expect(legs).toMatchObject([{ departAt: '2027-05-04T09:38:00+02:00' }]);
  });

  it("does not take the date after a connection's arrival for its departure date", () => {
    const legs = readLines(
      'Tue 4 May',
      'Delta 1187',
      'Miami 1:10pm',
      'Atlanta 3:10pm',
      'Delta 82',
      'Atlanta 5:55pm',
      'Paris 8:20am Wed 5 May',
    );
    expect(legs[1]?.departAt).toBe('2027-05-04T17:55:00-04:00');
  });
});

describe('stops', () => {
  it("prefers an unknown station beside its time to the journey's heading", () => {
    const legs = readLines('Train 61, 6 July 2027', 'Oslo → Bergen', '08:25 Oslo', '13:05 Myrdal');
    expect(legs).toMatchObject([{ toName: 'Myrdal' }]);
  });

  it('splits two airports with codes and no separator', () => {
    const legs = readLines(
      'BKK Bangkok ICN Seoul KE 660',
      '04MAY2027(Tue) 09:50 (Local Time) 04MAY2027(Tue) 17:35 (Local Time)',
    );
    expect(legs).toMatchObject([{ fromCode: 'BKK', toCode: 'ICN' }]);
  });

  it("reads an airport code that is also an operator's name", () => {
    const legs = readLines('4 May 2027', 'Newcastle (NCL) 06:05 - Amsterdam (AMS) 08:30');
    expect(legs).toMatchObject([{ type: 'flight', fromCode: 'NCL' }]);
  });

  it('joins a generic station name to its town', () => {
    const legs = readLines(
      'Amtrak, May 4, 2027',
      'Chicago, IL - Union Station to Omaha, NE',
      'Depart 2:00 PM',
      'Arrive 10:55 PM',
    );
    expect(legs).toMatchObject([{ fromName: 'Chicago Union Station' }]);
  });

  it('names an airport by its city in the language of the ticket', () => {
    const legs = readLines(
      'Flight AZ1710, 4 May 2027',
      'Catania (CTA) Roma, Fiumicino (FCO) 10:15 11:40',
    );
    expect(legs).toMatchObject([{ toName: 'Roma' }]);
  });

  it("prefers the route under a time range to the journey's heading", () => {
    const legs = readLines(
      'Boise (BOI) to Juneau (JNU)',
      'Alaska Airlines confirmation: NRVJKP',
      'May 4, 6:00am - 6:38am',
      'Boise (BOI) to Seattle (SEA)',
    );
    expect(legs).toMatchObject([{ toCode: 'SEA' }]);
  });

  it('separates the columns under "Going out" and "Coming back"', () => {
    const legs = readLines(
      'Going out\tComing back',
      'Leeds to Faro\tFaro to Leeds',
      '4 May 2027\t11 May 2027',
      'Flight LS251\tFlight LS252',
      'Depart 08:30\tDepart 12:20',
      'Arrive 11:30\tArrive 15:15',
    );
    expect(legs).toMatchObject([{ toCode: 'FAO' }, { fromCode: 'FAO' }]);
  });
});

describe('service numbers', () => {
  it.each([
    ['U22715', 'easyJet\nEZY2715\nBristol 06:20 - Malaga 10:00'],
    ['5', 'TRAIN 5: California Zephyr\nChicago 2:00 PM\nOmaha 10:55 PM'],
    ['G21', 'China Railway\n07:00 G21 11:30\nBeijing - Shanghai'],
    ['3009', 'Tangier 11:00 - Rabat 12:20\nTrain Al Boraq no. 3009'],
    [
      '12002',
      'New Delhi 06:00 - Agra 07:50\nPNR Train No. Class\n2847105593 12002 / BHOPAL EXP CC',
    ],
  ])('reads %s', (expectedNumber, text) => {
    expect(readLines('4 May 2027', text)).toMatchObject([{ number: expectedNumber }]);
  });

  it("does not take a coach's number for a flight", () => {
    const legs = readLines(
      'National Express',
      '4 May 2027 NX 201 Bristol 03:40 Heathrow Airport 05:55',
    );
    expect(legs).toMatchObject([{ type: 'bus', number: 'NX201' }]);
  });
});

describe('carriers', () => {
  it.each([
    ['Northern', 'Northern'],
    ['Visit Northern Ireland', undefined],
  ])('reads %j as the carrier %j', (line, expectedCarrier) => {
    const [leg] = readLines('Train, 4 May 2027', '09:12 Leeds', '09:50 Harrogate', line);
    expect(leg).toMatchObject({ type: 'train' });
    expect(leg?.carrier).toBe(expectedCarrier);
  });
});

describe('references', () => {
  const OUTBOUND = 'Flight SK1463, 4 May 2027, Oslo (OSL) 08:00 - Copenhagen (CPH) 09:10';
  const INBOUND = 'Flight LO483, 9 May 2027, Warsaw (WAW) 17:05 - Oslo (OSL) 19:10';

  it("prefers each airline's locator in a list to the agency's", () => {
    const legs = readLines(
      'Agency record locator VUX55P',
      OUTBOUND,
      INBOUND,
      'Airline locators: SAS R3BQ7W; LOT M9CZ2H',
    );
    expect(legs).toMatchObject([{ reference: 'R3BQ7W' }, { reference: 'M9CZ2H' }]);
  });

  it('prefers the reference after each leg to the one above them all', () => {
    const legs = readLines(
      'Booking code VUX55P',
      OUTBOUND,
      'Reservation code R3BQ7W',
      INBOUND,
      'Reservation code M9CZ2H',
    );
    expect(legs).toMatchObject([{ reference: 'R3BQ7W' }, { reference: 'M9CZ2H' }]);
  });

  it('reads the last column of a table whose gaps were lost', () => {
    const legs = readLines(
      'Booking No. 1578934402216',
      OUTBOUND,
      'Name Class Booking Reference',
      'OKAFOR/ADA Economy R3BQ7W',
    );
    expect(legs).toMatchObject([{ reference: 'R3BQ7W' }]);
  });
});
