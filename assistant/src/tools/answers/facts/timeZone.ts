import { groupBy } from '@daymark/core/groupBy';
import type { Place } from '@daymark/core/places/place';
import { getZoneCity, instantAt, wallClockAt } from '@daymark/core/time/zones';
import { DateTime } from 'luxon';

import { homeCountryOf, minutesAhead } from '../../../info/home';
import { sayWeekday } from '../../../wording/days';
import { lines, type Part, sayList, sentences } from '../../../wording/sentences';
import { sayDuration, sayTime } from '../../../wording/times';
import type { Said } from '../answer';
import { dateAt } from '../context/whereabouts';
import type { Question } from './question';

const LEAST_JET_LAG_MINUTES = 180;

type Home = Pick<Place, 'name' | 'timeZone'>;

export function timeZone(question: Question): Said {
  const { places, situation } = question;
  const home = homeOf(question);
  const clocks = groupBy(places, (place) =>
    minutesAhead(place.timeZone, home.timeZone, situation.now),
  );
  return {
    text: lines(
      ...[...clocks.values()].map(
        (alike) => alike[0] && sayClock({ ...question, places: alike }, alike[0], home),
      ),
    ),
  };
}

function homeOf({ situation: { atlas, traveller }, fromCountry }: Question): Home {
  const own = { name: getZoneCity(traveller.homeTimeZone), timeZone: traveller.homeTimeZone };
  const country = atlas.findCountry(fromCountry ?? '');
  if (!country || homeCountryOf(atlas, { ...traveller, passport: null }) === country) return own;
  return atlas.searchPlaces(country.name).find((place) => place.country === country.code) ?? own;
}

function sayClock(
  { situation, places, mentions, text }: Question,
  place: Place,
  home: Home,
): string {
  const { now, traveller, trip } = situation;
  const zone = place.timeZone;
  const names = sayList(places.map(({ name }) => name));
  const { date, time } = wallClockAt(now, zone);
  const gapNow = minutesAhead(zone, home.timeZone, now);
  const arrival = new Date(instantAt({ date: dateAt(situation, place), time: '12:00' }, zone));
  const isToCome = arrival > now && trip.places.some(({ id }) => id === place.id);
  const gapThen = isToCome ? minutesAhead(zone, home.timeZone, arrival) : gapNow;

  const reading = `${sayTime(time, traveller)} on ${sayWeekday(date)}`;
  const zoneName = DateTime.fromJSDate(now, { zone }).setLocale('en').toFormat("ZZZZZ '(UTC'Z')'");
  const change =
    gapThen !== gapNow &&
    `The clocks change before your trip, when it will be ${sayGap(gapThen, home)}`;
  const asked = minuteNamedIn(text);
  if (asked !== undefined && gapThen !== 0) {
    const [named, there, atHome] = [0, gapThen, -gapThen].map((shift) =>
      sayTime(asked + shift, traveller),
    );
    const prefix = isToCome ? 'During your trip, ' : '';
    return `${prefix}${named} in ${home.name} is ${there} in ${names}, and ${named} there is ${atHome} in ${home.name}.`;
  }
  if (mentions('jet lag*, jetlag*'))
    return sentences(
      `On your dates, the time in ${names} is ${sayGap(gapThen, home)}`,
      sayJetLag(gapThen),
    );
  if (mentions('differ*, ahead, behind'))
    return sentences(
      `The time in ${names} is ${sayGap(gapNow, home)}, so it's ${reading} there now`,
      change,
    );
  if (mentions('zone*, timezone*, utc, gmt'))
    return sentences(
      `The zone in ${names} is ${zoneName}, ${sayGap(gapNow, home)}`,
      `It's ${reading} there now`,
      change,
    );
  return sentences(`It's ${reading} in ${names}, ${sayGap(gapNow, home)}`, change);
}

/** "9am" or "17:30", in minutes since midnight. */
function minuteNamedIn(text: string): number | undefined {
  const [, hour, minute = 0, half] =
    /\b([01]?\d|2[0-3])(?=[:.]\d\d| ?[ap]m)(?:[:.]([0-5]\d))? ?([ap]m)?\b/i.exec(text) ?? [];
  if (hour === undefined) return undefined;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'pm' ? 12 : 0) : Number(hour);
  return hours * 60 + Number(minute);
}

function sayGap(minutes: number, { name }: Home): string {
  if (minutes === 0) return `the same as in ${name}`;
  return `${sayDuration(Math.abs(minutes))} ${minutes > 0 ? 'ahead of' : 'behind'} ${name}`;
}

function sayJetLag(minutes: number): Part {
  return Math.abs(minutes) < LEAST_JET_LAG_MINUTES
    ? "You shouldn't feel any jet lag"
    : 'Expect a few days of jet lag. Daylight and eating at local times help, and I can make your first day slower';
}
