import ICAL from 'ical.js';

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

/** Omits empty values. ical.js escapes line feeds only, so carriage returns are converted first. */
function createTextProperties(values: Record<string, string | undefined>): Property[] {
  return Object.entries(values).flatMap(([name, text]): Property[] =>
    text ? [[name, {}, 'text', text.replace(/\r\n?/g, '\n')]] : [],
  );
}

function createTimeProperty(name: string, instant: Date, isAllDay = false): Property {
  const text = instant.toISOString();
  return isAllDay
    ? [name, {}, 'date', text.slice(0, 10)]
    : [name, {}, 'date-time', text.replace(/\.\d+/, '')];
}
