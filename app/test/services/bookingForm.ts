import type { ParsedLeg } from '@daymark/core/bookings/parsedLeg';
import { Settings } from 'luxon';

import { bookingFormSchema, type LegValues } from '@/lib/bookingForm';
import {
  applyDateReading,
  createLegValues,
  createPastedLegValues,
  createStayValues,
  updateLegEnd,
} from '@/lib/bookingFormValues';
import { describeArrival } from '@/lib/bookingText';
import { createFormatter } from '@/lib/format';
import { readPhoneSettings } from '@/lib/settings';

const PHONE_TIME_ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'];

const PASTED_FLIGHT: ParsedLeg = {
  type: 'flight',
  number: 'ZZ214',
  fromName: 'Chicago',
  departAt: '2027-10-14T11:40:00-05:00',
  departTz: 'America/Chicago',
  toName: 'Denver',
  arriveAt: '2027-10-14T13:15:00-06:00',
  arriveTz: 'America/Denver',
  doubtful: [],
};

/** Each end is written as "date time zone". */
function createLeg(departure: string, arrival: string): LegValues {
  const parseEnd = (text: string) => {
    const [date = '', time = '', timeZone = ''] = text.split(' ');
    return { name: 'Terminal', code: '', date, time, timeZone };
  };
  return { ...createLegValues(), departure: parseEnd(departure), arrival: parseEnd(arrival) };
}

const submitLeg = (leg: LegValues) =>
  bookingFormSchema.safeParse({
    mode: 'transport',
    legs: [leg],
    stay: createStayValues(),
    confirmationText: '',
  });

const getBooking = (leg: LegValues) => submitLeg(leg).data!.bookings[0]!;

function getUtcTimes(leg: LegValues) {
  const { departAt, arriveAt } = getBooking(leg);
  return [departAt, arriveAt].map((instant) => new Date(instant).toISOString().slice(0, 16));
}

const listErrorPaths = (leg: LegValues) =>
  submitLeg(leg).error?.issues.map(({ path }) => path.join('.'));

describe.each(PHONE_TIME_ZONES)('the booking form, with the phone in %s', (timeZone) => {
  beforeAll(() => {
    Settings.defaultZone = timeZone;
  });
  afterAll(() => {
    Settings.defaultZone = 'system';
  });

  it('F1: accepts a flight that lands at an earlier clock time', () => {
    const leg = createLeg('2027-11-09 17:20 Asia/Tokyo', '2027-11-09 09:25 America/Los_Angeles');
    expect(getUtcTimes(leg)).toEqual(['2027-11-09T08:20', '2027-11-09T17:25']);
  });

  it.each([
    ['2027-10-31', ['2027-10-30T23:30', '2027-10-31T03:10']],
    ['2028-03-26', ['2028-03-26T00:30', '2028-03-26T02:10']],
  ])('F3: resolves a bus across the daylight saving change on %s', (date, expectedTimes) => {
    const leg = createLeg(`${date} 01:30 Europe/Berlin`, `${date} 04:10 Europe/Berlin`);
    expect(getUtcTimes(leg)).toEqual(expectedTimes);
  });

  it('F6: keeps an overnight ferry when it is reopened, and dates its arrival', () => {
    const ferry = getBooking(
      createLeg('2027-09-21 21:00 Europe/Athens', '2027-09-22 06:30 Europe/Athens'),
    );
    expect(getUtcTimes(createLegValues(ferry))).toEqual(['2027-09-21T18:00', '2027-09-22T03:30']);
    expect(describeArrival(ferry, createFormatter(readPhoneSettings()))).toBe(
      'Arrives 06:30, 22 Sep',
    );
  });

  it('F17: shows a pasted flight in the local time of each end', () => {
    const leg = createPastedLegValues(PASTED_FLIGHT, []);
    expect([leg.departure.time, leg.arrival.time]).toEqual(['11:40', '13:15']);
    expect(getUtcTimes(leg)).toEqual(['2027-10-14T16:40', '2027-10-14T19:15']);
  });

  it('keeps a pasted time that has no zone, and requires the zone', () => {
    const leg = createPastedLegValues(
      { ...PASTED_FLIGHT, departAt: '2027-10-14T11:40:00', departTz: undefined },
      [],
    );
    expect(leg.departure.time).toBe('11:40');
    expect(listErrorPaths(leg)).toEqual(['legs.0.departure.timeZone']);
  });
});

describe('the booking form', () => {
  it('reports an arrival before the departure on the arrival time', () => {
    const leg = createLeg('2027-09-21 21:00 Europe/Athens', '2027-09-21 06:30 Europe/Athens');
    expect(listErrorPaths(leg)).toEqual(['legs.0.arrival.time']);
  });

  it('rejects a time that daylight saving skips', () => {
    const leg = createLeg('2028-03-26 02:30 Europe/Berlin', '2028-03-26 06:00 Europe/Berlin');
    expect(listErrorPaths(leg)).toEqual(['legs.0.departure.time']);
  });

  it.each(['+02:00', '+01:00'])('keeps the offset %s of a time in the repeated hour', (offset) => {
    const arriveAt = `2027-10-31T02:30:00${offset}`;
    const leg = createLegValues({ ...PASTED_FLIGHT, arriveAt, arriveTz: 'Europe/Berlin' });
    expect(getBooking(leg).arriveAt).toBe(arriveAt);
  });

  it('moves the arrival date with the departure date', () => {
    const leg = createLeg('2027-09-21 21:00 Europe/Athens', '2027-09-22 06:30 Europe/Athens');
    expect(updateLegEnd(leg, 'departure', { date: '2027-09-30' }).arrival.date).toBe('2027-10-01');
  });

  it('requires a choice between the two readings of an ambiguous date', () => {
    const dateReadings: ParsedLeg['dateReadings'] = [
      { date: '2027-05-06' },
      { date: '2027-06-05' },
    ];
    const leg = createPastedLegValues({ ...PASTED_FLIGHT, dateReadings }, []);
    expect(listErrorPaths(leg)).toEqual(['legs.0.dateReadings']);
    expect(getUtcTimes(applyDateReading(leg, dateReadings[1]))[0]).toBe('2027-06-05T16:40');
  });

  it('merges a pasted duplicate into the existing booking', () => {
    const existing = getBooking(createLegValues({ ...PASTED_FLIGHT, reference: 'QX7K2M' }));
    expect(createPastedLegValues(PASTED_FLIGHT, [existing])).toMatchObject({
      id: existing.id,
      reference: 'QX7K2M',
    });
  });
});
