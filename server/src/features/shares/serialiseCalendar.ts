import ICAL from 'ical.js';

// RFC 5545 allows 75 octets in a line, and ical.js does not count a continuation's leading space.
ICAL.foldLength = 74;

export type CalendarEvent = {
  id: string;
  start: Date;
  end?: Date;
  isAllDay?: boolean;
  summary: string;
  location?: string;
  description?: string;
};

type Calendar = { name: string; updatedAt: Date; sequence: number; events: CalendarEvent[] };

/** A property in jCal (RFC 7265), which ical.js escapes and folds. */
type Property = [name: string, parameters: object, type: string, value: string | number];

export function serialiseCalendar({ name, updatedAt, sequence, events }: Calendar): string {
  const components = events.map(({ id, start, end, isAllDay, summary, location, description }) => {
    const properties: Property[] = [
      ...createTextProperties({ uid: id, summary, location, description }),
      ['sequence', {}, 'integer', sequence],
      createTimeProperty('dtstamp', updatedAt),
      createTimeProperty('dtstart', start, isAllDay),
      ...(end ? [createTimeProperty('dtend', end, isAllDay)] : []),
    ];
    return ['vevent', properties, []];
  });
  const calendarProperties = createTextProperties({
    version: '2.0',
    prodid: '-//Daymark//Trip//EN',
    name,
    'x-wr-calname': name,
  });
  return ICAL.stringify(['vcalendar', calendarProperties, components]);
}

/** Omits empty values. */
function createTextProperties(values: Record<string, string | undefined>): Property[] {
  return Object.entries(values).flatMap(([name, text]): Property[] =>
    text ? [[name, {}, 'text', normaliseControlCharacters(text)]] : [],
  );
}

/** A text value can represent only line feeds and tabs, and ical.js writes the others unescaped. */
function normaliseControlCharacters(text: string): string {
  return text.replace(/\r\n|[\r\v\f]/g, '\n').replace(/(?![\n\t])\p{Control}/gu, '');
}

function createTimeProperty(name: string, instant: Date, isAllDay = false): Property {
  const text = instant.toISOString();
  return isAllDay
    ? [name, {}, 'date', text.slice(0, 10)]
    : [name, {}, 'date-time', text.replace(/\.\d+/, '')];
}
