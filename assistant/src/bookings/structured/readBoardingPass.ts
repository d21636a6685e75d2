import type { Atlas } from '@daymark/atlas/atlas';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';

import type { Draft, End } from '../draft';

const OPENING = /(?:^|\s)M[1-4][A-Z][A-Z '-]{0,19}\//;
/** The fields that every leg has under IATA's Resolution 792, with their padding as pasting leaves it. */
const LEG =
  /(?<reference>[A-Z\d]{5,6}\s{1,4}|[A-Z\d]{7})(?<from>[A-Z]{3})(?<to>[A-Z]{3})(?<airline>[A-Z\d]{2}\s{1,2}|[A-Z]{3})\s{0,3}(?<digits>\d{1,4})[A-Z]?\s{0,4}(?<day>[0-3]\d\d)[A-Z]/g;
/** A pass is issued shortly before its flight, but may be pasted a while after. */
const DAYS_KEPT = 30;

export function isBoardingPass(text: string): boolean {
  return OPENING.test(text.toUpperCase());
}

/** Reads the string in a boarding pass's barcode. It has the day of each flight, but no times. */
export function readBoardingPass(atlas: Atlas, text: string, today: CalendarDate): Draft[] {
  if (!isBoardingPass(text)) return [];
  const endAt = (code: string): End => {
    const airport = atlas.findAirport(code);
    return { code, name: airport?.townName, zone: airport?.timeZone, point: airport };
  };

  return [...text.toUpperCase().matchAll(LEG)].map(({ groups = {} }) => {
    const { reference = '', from = '', to = '', airline = '', digits, day } = groups;
    const year = Number(today.slice(0, 4));
    const date = [year - 1, year, year + 1]
      .map((each) => addDays(`${each}-01-01`, Number(day) - 1))
      .find((each) => each >= addDays(today, -DAYS_KEPT));
    return {
      type: 'flight',
      carrier: atlas.findAirlineName(airline.trim()),
      number: airline.trim() + Number(digits),
      reference: reference.trim(),
      from: endAt(from),
      to: endAt(to),
      depart: { date },
      arrive: {},
      doubtful: [],
    };
  });
}
