import { parsedLegSchema } from '@daymark/core/bookings/parsedLeg';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readConfirmation } from '../../src/bookings/readConfirmation';
import { atlas } from '../answers/situations';
import { LAYOUTS, SMALL_PRINT } from './layouts';

const read = (text: string, today = '2027-03-01') =>
  readConfirmation(atlas, text, today).map((leg) => parsedLegSchema.parse(leg));

const outline = (text: string) =>
  read(text).map((leg) =>
    [
      leg.type,
      leg.number,
      leg.fromCode ?? leg.fromName,
      leg.departAt,
      leg.toCode ?? leg.toName,
      leg.arriveAt,
      leg.reference,
    ]
      .filter(Boolean)
      .join(' ')
      .replace(/:00(?=[+-]\d\d:)/g, ''),
  );

const inUtc = (text: string) =>
  read(text).flatMap(({ departAt, arriveAt }) =>
    [departAt, arriveAt].map((at) => new Date(at!).toISOString().slice(0, 16)),
  );

describe.each(LAYOUTS)('$name', ({ text, legs }) => {
  it('gives its legs', () => {
    expect(outline(text)).toEqual(legs);
  });

  it('gives no more with offers and small print after it', () => {
    expect(outline(`${text}\n${SMALL_PRINT}`)).toEqual(legs);
  });

  it.each([
    ['in capitals', text.toUpperCase()],
    ['in small letters', text.toLowerCase()],
    ['with Windows line ends and blank lines', text.replaceAll('\n', '\r\n\r\n')],
    ['with doubled spaces', text.replaceAll(' ', '  ')],
    ['with no-break spaces', text.replaceAll(' ', '\u00a0')],
    ['quoted in a reply', text.replace(/^/gm, '> ')],
  ])('gives the same %s', (_, variant) => {
    expect(outline(variant).join().toLowerCase()).toBe(legs.join().toLowerCase());
  });
});

describe('mixed transport', () => {
  const FLIGHT = 'Flight TP1352, 19 May 2027\nPorto (OPO) 10:15 - London Gatwick (LGW) 12:35';
  const TRAIN = 'Train, 16 May 2027\nDeparts Lisboa Oriente 14:09\nArrives Porto Campanha 16:50';

  it.each([
    ['before a flight', `${TRAIN}\n${FLIGHT}`],
    ['after a flight', `${FLIGHT}\n${TRAIN}`],
    [
      'written as a sentence',
      `Train from Lisboa Oriente to Porto Campanha on 16 May 2027, departs 14:09, arrives 16:50\n${FLIGHT}`,
    ],
    [
      'labelled below its times',
      `Lisboa Oriente to Porto Campanha\n16 May 2027 14:09 - 16:50\nTrain\n${FLIGHT}`,
    ],
  ])('reads a train %s', (_, text) => {
    expect(read(text)).toMatchObject([
      { type: 'train', toName: 'Porto Campanha', arriveTz: 'Europe/Lisbon' },
      { type: 'flight', number: 'TP1352' },
    ]);
  });

  it.each(['Boarding pass', 'Sleeper', 'Bus | Train | Ferry'])(
    'does not take %j for the label of a leg',
    (line) => {
      const text = `FlixBus, bus 074\n${line}\n16 May 2027\n09:30 Berlin\n11:45 Leipzig`;
      expect(read(text)).toMatchObject([{ type: 'bus' }]);
    },
  );

  it("does not give a port the code of its town's airport", () => {
    const text = `Ferry 13 July 2027 Piraeus 07:25 Naxos 12:40
Flight A3 7021 20 July 2027 Naxos (JNX) 09:00 Athens (ATH) 09:45`;
    expect(outline(text)[0]).toBe(
      'ferry Piraeus 2027-07-13T07:25+03:00 Naxos 2027-07-13T12:40+03:00',
    );
  });

  it("marks a flight's reference as doubtful on the train", () => {
    const legs = read(`Booking reference: K7Q2MD\n${FLIGHT}\n${TRAIN}`);
    expect(legs.map(({ doubtful }) => doubtful)).toEqual([['reference'], []]);
  });
});

it('reads the number after "Coach" as a bus service', () => {
  const text = 'Coach NX 230\n14 May 2027\nDepart: London 09:00\nArrive: Leeds 13:20';
  expect(read(text)).toMatchObject([{ type: 'bus', number: 'NX 230' }]);
});

it('keeps a station name that contains the word for a gate', () => {
  const text = `Renfe, tren AVE 02100, 22/03/2027
Salida Madrid Puerta de Atocha 10:00
Llegada Sevilla Santa Justa 12:38`;
  expect(read(text)).toMatchObject([{ fromName: 'Madrid Puerta de Atocha' }]);
});

it('names an airport by the town printed with its code, not by a slogan', () => {
  const text = `Madeira is waiting
Flight DE1414, 13 March 2027
Frankfurt (FRA) 09:50 - Funchal (FNC) 13:05`;
  expect(read(text)).toMatchObject([{ toName: 'Funchal' }]);
});

it('finds a leg and its reference among pages of terms', () => {
  const terms = 'Please read our Conditions of Carriage before you travel.\n'.repeat(200);
  const leg = 'Flight TP1351, 6 May 2027\nLondon (LHR) 07:10\nLisbon (LIS) 09:55\n';
  expect(read(`${terms}${leg}${terms}Booking reference\nK7Q2MD\n${terms}`)).toMatchObject([
    { number: 'TP1351', reference: 'K7Q2MD' },
  ]);
});

describe('times', () => {
  it('lands earlier on the clock across the date line', () => {
    const text = 'Flight NH178, 9 Nov 2027\nTokyo (NRT) 17:20\nSeattle (SEA) 09:25';
    expect(inUtc(text)).toEqual(['2027-11-09T08:20', '2027-11-09T17:25']);
  });

  it.each([
    ['31.10.2027', ['2027-10-30T23:30', '2027-10-31T03:10']],
    ['26.03.2028', ['2028-03-26T00:30', '2028-03-26T02:10']],
  ])('follows the change of the clocks on %s', (date, instants) => {
    expect(inUtc(`FlixBus, ${date}\n01:30 Berlin\n04:10 Leipzig`)).toEqual(instants);
  });

  it('lets one "pm" serve both times', () => {
    const text = 'Amtrak, June 2, 2027\nBoston to Providence\n2:35 – 3:15pm';
    expect(inUtc(text)).toEqual(['2027-06-02T18:35', '2027-06-02T19:15']);
  });

  it('arrives on the next day after a night at sea', () => {
    const text = 'Ferry Piraeus - Heraklion, 21 September 2027, 21:00 - 06:30';
    expect(inUtc(text)).toEqual(['2027-09-21T18:00', '2027-09-22T03:30']);
  });

  it.each([
    ['11:40 AM', '1:15 PM', ['2027-10-14T16:40', '2027-10-14T19:15']],
    ['12:05 AM', '1:40 AM', ['2027-10-14T05:05', '2027-10-14T07:40']],
    ['12:05 PM', '1:40 PM', ['2027-10-14T17:05', '2027-10-14T19:40']],
  ])('reads %s on the twelve-hour clock', (leaves, arrives, instants) => {
    const text = `Flight ZZ 214, Oct 14, 2027. Departs Chicago (ORD) ${leaves}, arrives Denver (DEN) ${arrives}`;
    expect(inUtc(text)).toEqual(instants);
    expect(read(text)).toMatchObject([
      { number: 'ZZ214', departTz: 'America/Chicago', arriveTz: 'America/Denver' },
    ]);
  });
});

describe('dates', () => {
  const on = (date: string, today?: string) =>
    read(`Flight EI520 on ${date}\nDublin (DUB) 07:00\nParis (CDG) 09:45`, today)[0]!;

  it.each([
    '14 June 2027',
    'June 14th, 2027',
    '14JUN27',
    '14-Jun-2027',
    '2027-06-14',
    '14/06/2027',
    '6/14/27',
    '14.6.2027',
    'Mon 14 Jun',
  ])('reads %s', (date) => {
    expect(on(date)).toMatchObject({ departAt: '2027-06-14T07:00:00+01:00', doubtful: [] });
  });

  it('takes the next occurrence of a date with no year', () => {
    expect(on('3 January', '2027-12-20').departAt).toMatch(/^2028-01-03/);
  });

  it('gives both readings of a date that could be either', () => {
    expect(on('05/06/2027')).toMatchObject({
      doubtful: ['departAt', 'arriveAt'],
      dateReadings: [
        { date: '2027-06-05', departAt: '2027-06-05T07:00:00+01:00' },
        { date: '2027-05-06', arriveAt: '2027-05-06T09:45:00+02:00' },
      ],
    });
  });

  it('lets a weekday settle which it is', () => {
    expect(on('Thu 05/06/2027')).toMatchObject({
      departAt: '2027-05-06T07:00:00+01:00',
      doubtful: [],
    });
  });
});

describe('markup and barcodes', () => {
  it('reads a table in HTML', () => {
    const html = `<style>td { margin: 10.30px }</style><p>Booking&nbsp;code: <b>TT41KQ</b></p><table>
      <tr><th>Train</th><th>From</th><th>Departs</th><th>To</th><th>Arrives</th></tr>
      <tr><td>EC 151</td><td>Z&uuml;rich HB</td><td>2 June 2027<br>09:33</td><td>Lugano</td><td>11:28</td></tr></table>`;
    expect(outline(html)).toEqual([
      'train EC 151 Zürich HB 2027-06-02T09:33+02:00 Lugano 2027-06-02T11:28+02:00 TT41KQ',
    ]);
  });

  it('reads schema.org reservations, once for all the passengers', () => {
    const reservation = {
      '@type': 'FlightReservation',
      reservationNumber: 'PL93XD',
      reservationFor: {
        flightNumber: '0431',
        airline: { iataCode: 'AY' },
        departureAirport: { iataCode: 'HEL' },
        arrivalAirport: { iataCode: 'OUL' },
        departureTime: '2027-06-02T04:10:00Z',
        arrivalTime: '2027-06-02T08:15:00+03:00',
      },
    };
    const html = `<script type="application/ld+json">${JSON.stringify([reservation, reservation])}</script>`;
    expect(outline(html)).toEqual([
      'flight AY431 HEL 2027-06-02T07:10+03:00 OUL 2027-06-02T08:15+03:00 PL93XD',
    ]);
  });

  it('reads the day, but no time, from a boarding pass', () => {
    const [leg] = read('M1OKAFOR/ADA          EQ7WX2L LISMADIB 3107 100Y012C0031 100');
    expect(leg).toMatchObject({
      number: 'IB3107',
      fromCode: 'LIS',
      toCode: 'MAD',
      departDate: '2027-04-10',
    });
    expect(leg).not.toHaveProperty('departAt');
  });
});

describe('doubt', () => {
  it('names no airport for a city that has several', () => {
    const [leg] = read('Flight BA1442, 2 June 2027, London 11:00 to Edinburgh 12:25');
    expect(leg).toMatchObject({ fromName: 'London', toCode: 'EDI' });
    expect(leg).not.toHaveProperty('fromCode');
  });

  it('gives a time with no offset where the zone is unknown', () => {
    const [leg] = read(
      'Ferry booking 552901\nFrom: Qwyllan Pier\nTo: Zxorva\nDeparts 2 June 2027 10:30',
    );
    expect(leg).toMatchObject({
      departAt: '2027-06-02T10:30:00',
      doubtful: ['fromName', 'toName'],
    });
    expect(leg).not.toHaveProperty('departTz');
  });

  it('marks times that no such journey could keep', () => {
    const [leg] = read(
      'Flight LH400, 2 June 2027\nDeparts Frankfurt (FRA) 10:50\nArrives New York (JFK) 06:10',
    );
    expect(leg?.doubtful).toEqual(['departAt', 'arriveAt']);
  });

  it.each([
    '',
    SMALL_PRINT,
    'Hotel Miramar, Porto. Confirmation number 8841207\nCheck-in 2 June 2027 15:00\nCheck-out 5 June 2027 11:00',
    'Parcel 77120934\n2 June 2027 19:20 Left Lyon\n3 June 2027 06:05 Reached Turin',
  ])('finds no booking in %j', (text) => {
    expect(read(text)).toEqual([]);
  });

  it('gives well-formed legs for any jumble of confirmations', { timeout: 30_000 }, () => {
    const pieces = LAYOUTS.flatMap(({ text }) => text.split(/[\n,]/));
    const jumble = fc.array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary' })), {
      maxLength: 30,
      size: 'max',
    });
    fc.assert(
      fc.property(jumble, (parts) => {
        for (const { departAt, arriveAt, departTz, arriveTz } of read(parts.join('\n')))
          if (departAt && arriveAt && departTz && arriveTz)
            expect(Date.parse(arriveAt)).toBeGreaterThan(Date.parse(departAt));
      }),
      { seed: 6, numRuns: 25 },
    );
  });
});
