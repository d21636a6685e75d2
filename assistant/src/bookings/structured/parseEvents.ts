import { calendarDateSchema } from '@daymark/core/time/dates';
import ICAL from 'ical.js';
import { FixedOffsetZone, IANAZone, type Zone } from 'luxon';

/** The group is the indentation or quote marks of each line. */
const FIRST_COMPONENT = /^([> \t]{0,20})BEGIN:V(?:EVENT|TIMEZONE)/i;
const LAST_COMPONENT = /END:V(?:EVENT|TIMEZONE)/i;
const CALENDAR_BOUNDARY = /^(?:BEGIN|END):VCALENDAR/i;
const CONTENT_LINE = /^(?:[ \t]|[a-z][a-z\d-]*[:;])/i;
/** ical.js expands a VTIMEZONE's rules without a limit, so only a few once-a-year rules are accepted. */
const YEARLY_RULE = /^FREQ=YEARLY(?:;(?:BYMONTH=\d\d?|BYDAY=-?[1-4][A-Z]{2}|UNTIL=\w+|WKST=\w+))+$/;
const MAX_ZONE_RULE_COUNT = 8;
/** Outlook's rules start in 1601, and ical.js would expand every year since then. */
const FIRST_RULE_YEAR = 2000;

/** `wallClock` is an ISO date or date-time without an offset. `zone` is undefined for a floating time. */
export type EventTime = { wallClock: string; zone?: Zone; hasUnknownZone: boolean };

export type CalendarEvent = {
  summary: string;
  location: string;
  description: string;
  start: EventTime;
  end?: EventTime;
  durationSeconds?: number;
};

/** The events in `text` that are not cancelled. Undefined if `text` has no valid iCalendar data. */
export function parseEvents(text: string): CalendarEvent[] | undefined {
  const source = extractCalendar(text);
  if (!source) return undefined;
  if (/\bMETHOD:CANCEL\b/i.test(text)) return [];
  try {
    const calendar = ICAL.Component.fromString(source);
    const customZones = findCustomZones(calendar);
    return calendar
      .getAllSubcomponents('vevent')
      .flatMap((event) => toEvent(event, customZones) ?? []);
  } catch {
    // ical.js throws on a malformed line or value. The caller then reads `text` as plain text.
    return undefined;
  }
}

/** Merges the calendars in `text` into one, and repairs the whitespace that mail and chat apps change. */
function extractCalendar(text: string): string | undefined {
  if (!LAST_COMPONENT.test(text)) return undefined;
  const lines = text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Zs}/gu, ' ')
    .split(/[\r\n]+/);
  const firstIndex = lines.findIndex((line) => FIRST_COMPONENT.test(line));
  const prefix = FIRST_COMPONENT.exec(lines[firstIndex] ?? '')?.[1];
  if (prefix === undefined) return undefined;
  const contentLines = lines
    .slice(firstIndex, lines.findLastIndex((line) => LAST_COMPONENT.test(line)) + 1)
    .map((line) => (line.startsWith(prefix) ? line.slice(prefix.length) : line))
    .filter((line) => /[^>\s]/.test(line) && !CALENDAR_BOUNDARY.test(line))
    .map((line) => (CONTENT_LINE.test(line) ? line : ` ${line}`))
    // A space before a fold is part of the value.
    .map((line, index, all) => (/^\s/.test(all[index + 1] ?? '') ? line : line.trimEnd()));
  return ['BEGIN:VCALENDAR', ...contentLines, 'END:VCALENDAR'].join('\r\n');
}

/** The VTIMEZONEs whose TZID is not an IANA name, such as Outlook's "W. Europe Standard Time". */
function findCustomZones(calendar: ICAL.Component): ICAL.Timezone[] {
  const zones = calendar
    .getAllSubcomponents('vtimezone')
    .map((component) => new ICAL.Timezone(component))
    .filter(({ tzid }) => !IANAZone.isValidZone(tzid));
  const observances = zones
    .flatMap(({ component }) => component.getAllSubcomponents())
    .filter((observance) => observance.hasProperty('rrule'));
  const areRulesYearly = observances.every((observance) =>
    YEARLY_RULE.test(String(observance.getFirstPropertyValue('rrule'))),
  );
  if (!areRulesYearly || observances.length > MAX_ZONE_RULE_COUNT) return [];

  for (const observance of observances) {
    const start = observance.getFirstPropertyValue('dtstart');
    if (start instanceof ICAL.Time) start.year = Math.max(start.year, FIRST_RULE_YEAR);
  }
  return zones;
}

function toEvent(event: ICAL.Component, customZones: ICAL.Timezone[]): CalendarEvent | undefined {
  const getText = (name: string): string => event.getFirstPropertyValue(name)?.toString() ?? '';
  const isCancelled = ['status', 'summary'].some((name) => /^\W*cancell?ed\b/i.test(getText(name)));
  const start = toEventTime(event.getFirstProperty('dtstart'), customZones);
  if (isCancelled || !start) return undefined;
  const duration = event.getFirstPropertyValue('duration');
  const seconds = duration instanceof ICAL.Duration ? duration.toSeconds() : 0;
  return {
    summary: getText('summary'),
    location: getText('location'),
    description: getText('description'),
    start,
    end: toEventTime(event.getFirstProperty('dtend'), customZones),
    durationSeconds: Number.isSafeInteger(seconds) && seconds > 0 ? seconds : undefined,
  };
}

function toEventTime(
  property: ICAL.Property | null,
  customZones: ICAL.Timezone[],
): EventTime | undefined {
  const time = property?.getFirstValue();
  if (!(time instanceof ICAL.Time)) return undefined;
  // The raw jCal value is validated, because `time` turns 31 February into 3 March.
  const wallClock = String(property?.toJSON()[3]).replace('Z', '');
  if (!calendarDateSchema.safeParse(wallClock.slice(0, 10)).success) return undefined;

  const tzid =
    time.zone === ICAL.Timezone.utcTimezone ? 'UTC' : property?.getFirstParameter('tzid');
  if (!tzid) return { wallClock, hasUnknownZone: false };
  if (IANAZone.isValidZone(tzid))
    return { wallClock, zone: IANAZone.create(tzid), hasUnknownZone: false };
  const customZone = customZones.find((zone) => zone.tzid === tzid);
  return {
    wallClock,
    zone: customZone && FixedOffsetZone.instance(customZone.utcOffset(time) / 60),
    hasUnknownZone: !customZone,
  };
}
