import type { TransportType } from '@daymark/core/bookings/transport';

/** What a word or phrase tells the reader about the text round it. */
export type Meaning =
  | TransportType
  | 'depart'
  | 'arrive'
  | 'from'
  | 'to'
  /** Introduces a date or time that is not the journey's: check-in, payment, duration. */
  | 'aside'
  /** As `aside`, but only for what comes straight after: "by", "until". */
  | 'limit'
  | 'outward'
  | 'return'
  /** Heads the old times in a notice of change. */
  | 'former'
  /** Heads the new ones. */
  | 'revised'
  /** Labels of a reference, from the carrier's own down to a ticket's serial number. */
  | 'locator'
  | 'order'
  | 'ticket'
  /** May stand between a label and its value: "no.", "is". */
  | 'number'
  /** Labels a service's number without saying what the vehicle is. */
  | 'service'
  | 'operator'
  /** Labels a short value of no use here: a seat, a gate. */
  | 'detail'
  /** Introduces a name that is neither end of the leg: a passenger, a ship, a stop on the way. */
  | 'name'
  /** Part of a stop's name: "station", "Hbf". */
  | 'stop'
  /** May stand inside a name: "de", "upon". */
  | 'joiner'
  /** An everyday word of tickets, which is never a place. */
  | 'plain';

/** One language's words, in lower case without accents. Commas part the entries. */
export type Language = {
  /** From January, with a space between one month's spellings. */
  months: string;
  /** From Monday, likewise. */
  weekdays: string;
  nextDay: string;
  cues: Record<Meaning, string>;
};

export function entriesOf(list: string): string[] {
  return list.split(',').map((entry) => entry.trim().replace(/\s+/g, ' '));
}
