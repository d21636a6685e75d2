import { describe, expect, it } from 'vitest';

import { readConfirmation, TooManyLegsError } from '../../src/bookings/readConfirmation';
import { atlas } from '../answers/situations';

const readText = (text: string) => readConfirmation(atlas, text, '2027-03-01');
const buildComponent = (name: string, ...lines: string[]) =>
  [`BEGIN:${name}`, ...lines, `END:${name}`].join('\n');
const buildEvent = (...lines: string[]) => buildComponent('VEVENT', ...lines);
const buildCalendar = (...components: string[]) =>
  buildComponent('VCALENDAR', 'VERSION:2.0', ...components);
const readEvent = (...lines: string[]) => readText(buildCalendar(buildEvent(...lines)));

const SUMMARY = 'SUMMARY:Flight BA117 London Heathrow (LHR) to New York (JFK)';
const UTC_TIMES = 'DTSTART:20270514T091000Z\nDTEND:20270514T171000Z';
const OUTLOOK_TIMES = `DTSTART;TZID=W. Europe Standard Time:20270514T111000
DTEND;TZID=W. Europe Standard Time:20270514T191000`;
const CALENDAR = buildCalendar(buildEvent(SUMMARY.replace('Heath', 'Heath\n '), UTC_TIMES));
const EXPECTED_FLIGHT = {
  number: 'BA117',
  fromCode: 'LHR',
  toCode: 'JFK',
  departAt: '2027-05-14T10:10:00+01:00',
  arriveAt: '2027-05-14T13:10:00-04:00',
};

const buildOutlookZone = (frequency: string) =>
  buildComponent(
    'VTIMEZONE',
    'TZID:W. Europe Standard Time',
    buildComponent(
      'STANDARD',
      'DTSTART:16010101T030000\nTZOFFSETFROM:+0200\nTZOFFSETTO:+0100',
      `RRULE:FREQ=${frequency};INTERVAL=1;BYDAY=-1SU;BYMONTH=10`,
    ),
    buildComponent(
      'DAYLIGHT',
      'DTSTART:16010101T020000\nTZOFFSETFROM:+0100\nTZOFFSETTO:+0200',
      `RRULE:FREQ=${frequency};INTERVAL=1;BYDAY=-1SU;BYMONTH=3`,
    ),
  );

describe('times', () => {
  it.each([
    ['UTC', UTC_TIMES],
    [
      'a TZID for each end',
      'DTSTART;TZID=Europe/London:20270514T101000\nDTEND;TZID=America/New_York:20270514T131000',
    ],
    [
      'the TZID of neither end',
      'DTSTART;TZID=Asia/Tokyo:20270514T181000\nDTEND;TZID=Asia/Tokyo:20270515T021000',
    ],
    ['floating times', 'DTSTART:20270514T101000\nDTEND:20270514T131000'],
    ['a duration', 'DTSTART:20270514T101000\nDURATION:PT8H'],
  ])('gives local times from %s', (_, times) => {
    expect(readEvent(SUMMARY, times)).toMatchObject([{ ...EXPECTED_FLIGHT, doubtful: [] }]);
  });

  it('gives no leg for a date that does not exist', () => {
    expect(readEvent(SUMMARY, 'DTSTART:20270231T091000Z')).toEqual([]);
  });

  it('converts a custom TZID with its VTIMEZONE', () => {
    const text = buildCalendar(buildOutlookZone('YEARLY'), buildEvent(SUMMARY, OUTLOOK_TIMES));
    expect(readText(text)).toMatchObject([EXPECTED_FLIGHT]);
  });

  it.each([
    ['is missing', ''],
    ['recurs every second', buildOutlookZone('SECONDLY')],
  ])('marks the times as doubtful when the VTIMEZONE %s', (_, zone) => {
    const text = buildCalendar(zone, buildEvent(SUMMARY, OUTLOOK_TIMES));
    expect(readText(text)).toMatchObject([{ doubtful: ['departAt', 'arriveAt'] }]);
  });

  it('gives the local date when it differs from the UTC date', () => {
    expect(readEvent('SUMMARY:BA178 JFK-LHR', 'DTSTART:20270515T010000Z')).toMatchObject([
      { departAt: '2027-05-14T21:00:00-04:00' },
    ]);
  });

  it('omits a UTC time when the local zone is unknown', () => {
    const [leg] = readEvent('SUMMARY:Train 4410 from Qwyllan to Zxorva', UTC_TIMES);
    expect(leg).toMatchObject({ number: '4410' });
    expect(leg).not.toHaveProperty('departAt');
  });

  it.each([
    ['negative', '-PT5H'],
    ['too large for a number', `P${'9'.repeat(400)}W`],
  ])('omits the arrival when the duration is %s', (_, duration) => {
    const legs = readEvent(SUMMARY, 'DTSTART:20270514T091000Z', `DURATION:${duration}`);
    expect(legs.map(({ arriveAt }) => arriveAt)).toEqual([undefined]);
  });

  it('gives only the date of an all-day event', () => {
    expect(readEvent(SUMMARY, 'DTSTART;VALUE=DATE:20270514')).toMatchObject([
      { departDate: '2027-05-14' },
    ]);
  });
});

describe('routes', () => {
  it.each([
    'SUMMARY:✈ LHR → JFK (BA 117)',
    'SUMMARY:Flight BA117\nLOCATION:London (LHR) - New York (JFK)',
    'SUMMARY:Flight to New York JFK (BA 117)\nLOCATION:London LHR',
    'SUMMARY:Your trip\nDESCRIPTION:Flight BA117\\nFrom: Heathrow\\, Terminal 5\\nTo: JFK',
    'SUMMARY:Your trip\nDESCRIPTION:Flight BA117<br>LHR to JFK<br>Help desk 08:00-20:00',
  ])('reads %j', (properties) => {
    expect(readEvent(properties, UTC_TIMES)).toMatchObject([EXPECTED_FLIGHT]);
  });

  it('gives each train that the description lists', () => {
    const legs = readEvent(
      'SUMMARY:Köln Hbf -> Basel SBB',
      'DTSTART:20270521T065500Z\nDTEND:20270521T104700Z',
      'DESCRIPTION:ICE 103\\n08:55 Köln Hbf\\n10:23 Mannheim Hbf\\n',
      ' ICE 275\\n10:36 Mannheim Hbf\\n12:47 Basel',
    );
    expect(legs).toMatchObject([
      { number: 'ICE 103', departAt: '2027-05-21T08:55:00+02:00' },
      { number: 'ICE 275', arriveAt: '2027-05-21T12:47:00+02:00' },
    ]);
  });

  it('marks both ends of a connection as doubtful when they are in different cities', () => {
    const legs = readEvent(
      'SUMMARY:Köln Hbf -> Basel SBB',
      'DTSTART:20270521T065500Z\nDTEND:20270521T104700Z',
      'DESCRIPTION:ICE 103\\n08:55 Köln Hbf\\n10:23 Mannheim Hbf\\n',
      ' ICE 275\\n11:36 Zürich HB\\n12:47 Basel',
    );
    expect(legs).toMatchObject([
      { doubtful: ['toName', 'arriveTz'] },
      { doubtful: ['fromName', 'departTz'] },
    ]);
  });

  it("marks an origin as doubtful when it is the summary's destination", () => {
    const legs = readEvent(
      'SUMMARY:Qwyllan -> Köln Hbf',
      'DTSTART:20270521T065500Z',
      'DESCRIPTION:ICE 103\\n08:55 Köln Hbf\\n10:23 Mannheim Hbf',
    );
    expect(legs).toMatchObject([{ doubtful: ['fromName', 'departTz'] }]);
  });

  it('gives a leg for each event', () => {
    const returnEvent = buildEvent('SUMMARY:BA178 JFK-LHR', 'DTSTART:20270521T120000Z');
    const text = buildCalendar(returnEvent, buildEvent(SUMMARY, UTC_TIMES));
    expect(readText(text)).toMatchObject([{ number: 'BA117' }, { number: 'BA178' }]);
  });

  it.each([
    `${SUMMARY}\nSTATUS:CANCELLED`,
    'SUMMARY:Check in for flight BA117 LHR-JFK',
    'SUMMARY:Workshop\nDESCRIPTION:Take the train from Hamburg to Berlin',
    'SUMMARY:Hotel Linden\nLOCATION:Berlin\nDESCRIPTION:Take bus 100 to Brandenburg Gate',
  ])('finds no booking in %j', (properties) => {
    expect(readEvent(properties, UTC_TIMES)).toEqual([]);
  });
});

describe('pasted text', () => {
  it.each([
    ['with CRLF line ends', CALENDAR.replaceAll('\n', '\r\n')],
    ['with blank lines', CALENDAR.replaceAll('\n', '\n\n')],
    ['without the space of a folded line', CALENDAR.replaceAll('\n ', '\n')],
    ['with no-break spaces', CALENDAR.replaceAll(' ', '\u00a0')],
    ['quoted in a reply', `Here it is:\n${CALENDAR.replace(/^/gm, '> ')}\nSee you there`],
    ['without its last line', CALENDAR.replace('END:VCALENDAR', '')],
    ['twice', `${CALENDAR}\n${CALENDAR}`],
  ])('reads a calendar %s', (_, text) => {
    expect(readText(text)).toMatchObject([{ ...EXPECTED_FLIGHT, fromName: 'London Heathrow' }]);
  });

  it('reads two calendars pasted together', () => {
    const returnCalendar = buildCalendar(
      buildEvent('SUMMARY:BA178 JFK-LHR', 'DTSTART:20270521T120000Z'),
    );
    expect(readText(`${CALENDAR}\n${returnCalendar}`)).toMatchObject([
      { number: 'BA117' },
      { number: 'BA178' },
    ]);
  });

  it('finds no booking in an event with a malformed time', () => {
    expect(readEvent(SUMMARY, 'DTSTART:tomorrow')).toEqual([]);
  });

  it('reads the text above a calendar that has no journey', () => {
    const mail = 'Flight BA117, 14 May 2027\nLondon (LHR) 10:10\nNew York (JFK) 13:10';
    const reminder = buildCalendar(buildEvent('SUMMARY:Online check-in opens', UTC_TIMES));
    expect(readText(`${mail}\n${reminder}`)).toMatchObject([EXPECTED_FLIGHT]);
  });

  it('refuses events that need too many atlas searches', () => {
    const toName = (index: number) =>
      `Zx${index}`.replace(/\d/g, (digit) => 'abcdefghij'.charAt(Number(digit)));
    const events = Array.from({ length: 100 }, (_, index) => toName(index)).map((name) =>
      buildEvent(
        `SUMMARY:Train ${name}k to ${name}l`,
        `DESCRIPTION:${name}m\\n${name}n`,
        UTC_TIMES,
      ),
    );
    const emptyAtlas = { ...atlas, searchTerminals: () => [] };
    expect(() => readConfirmation(emptyAtlas, buildCalendar(...events), '2027-03-01')).toThrow(
      TooManyLegsError,
    );
  });

  it('refuses events with too many times in any format', () => {
    const event = buildEvent(SUMMARY, UTC_TIMES, `DESCRIPTION:${'London 5pm\\n'.repeat(50)}`);
    expect(() => readText(buildCalendar(...Array<string>(10).fill(event)))).toThrow(
      TooManyLegsError,
    );
  });

  it('refuses more events than a trip holds', () => {
    const events = Array<string>(101).fill(buildEvent(SUMMARY, UTC_TIMES));
    expect(() => readText(buildCalendar(...events))).toThrow(TooManyLegsError);
  });
});
