import type { MonthClimate, Place } from '@daymark/core/places/place';
import { monthOf } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';
import { daylightAt, sunsetOf } from '@daymark/planner/setting/sun';

import { sayOutlook, sayRainOdds } from '../../../info/climate';
import { describeStops } from '../../../info/describeStops';
import { MONTH_NAMES } from '../../../wording/days';
import { sayTemperature } from '../../../wording/measures';
import { lines, sayList, sentences } from '../../../wording/sentences';
import { sayTime } from '../../../wording/times';
import type { Said } from '../answer';
import { dateAt, sayWhen } from '../context/whereabouts';
import { webSearchLink } from '../links';
import type { Question } from './question';

const WARMEST_SNOWY_NIGHT_C = 3;
const FORECAST_CUES = 'forecast*, today*, tomorrow*, tonight, now, current*, outside, this';

export function weather(question: Question): Said {
  const { mentions, places, date } = question;
  if (mentions('sunset*, sunrise*, sun set, sun rise, sun go, dark, daylight, dusk, dawn')) {
    return { text: lines(...places.map((place) => sayDaylight(question, place))) };
  }
  if (mentions('best time, best month*, best season, good time')) {
    return { text: lines(...places.map((place) => sayBestMonths(question, place))) };
  }
  const wantsForecast = date !== undefined || mentions(FORECAST_CUES);
  const hasAverages = places.some(({ guide }) => guide);
  return {
    text: (places.length > 1 ? lines : sentences)(
      wantsForecast && hasAverages && "I can't see a forecast, only averages.",
      ...places.map((place) => sayClimate(question, place)),
      !wantsForecast && hasAverages && 'Those are averages, not a forecast.',
    ),
    links: places.map(({ name, countryName }) =>
      webSearchLink(`Forecast: ${name}`, `weather forecast ${name}, ${countryName}`),
    ),
  };
}

export function sayClimate(question: Question, place: Place): string {
  const { mentions, situation } = question;
  const { climate, period } = climateAsked(question, place);
  if (!climate) return `I have no forecast or weather averages for ${place.name}.`;
  const here = `${place.name} ${period}`;
  const [high, low] = [climate.highC, climate.lowC].map((celsius) =>
    sayTemperature(celsius, situation.traveller),
  );
  const range = `about ${high} by day and ${low} at night`;
  if (mentions('rain*, wet, umbrella*, shower*, dry, storm*, drizzl*, waterproof*')) {
    return sentences(`In ${here} it rains ${sayRainOdds(climate)}`, `It's usually ${range}`);
  }
  if (mentions('snow*, frost*, icy')) {
    return sentences(
      `Snow and frost are ${climate.lowC <= WARMEST_SNOWY_NIGHT_C ? 'possible' : 'unlikely'} in ${here}, at ${range}`,
    );
  }
  if (
    mentions('wind, windy, humid*, uv, pollen, fog*, sea, typhoon*, hurricane*, blossom*, foliage')
  ) {
    return sentences(
      `I only have temperature and rain: ${here} is ${range}, and it rains ${sayRainOdds(climate)}`,
    );
  }
  return sentences(
    `${here} is usually ${sayOutlook(climate).toLowerCase()}: ${range}`,
    `It rains ${sayRainOdds(climate)}`,
  );
}

/** For the month named, or the date, or else the days that they spend there. */
function climateAsked(
  { situation, mentions, date }: Question,
  place: Place,
): { climate: MonthClimate | undefined; period: string } {
  const { atlas, trip, traveller, now } = situation;
  // "May" is a month only after "in".
  const named =
    MONTH_NAMES.findIndex((name) => mentions(name === 'May' ? 'in may' : name.toLowerCase())) + 1;
  const today = mentions('today*, tonight, now, current*')
    ? wallClockAt(now, place.timeZone).date
    : undefined;
  const day = date ?? today;
  const stop = describeStops(trip, traveller.homeTimeZone).find(
    ({ placeId }) => placeId === place.id,
  );
  if (!named && !day && stop && monthOf(stop.startDate) !== monthOf(stop.endDate)) {
    return { climate: stop.climate ?? undefined, period: 'on your dates' };
  }
  const month = named || monthOf(day ?? dateAt(situation, place));
  return {
    climate: atlas.findGuide(place.id)?.climate[month - 1],
    period: `in ${MONTH_NAMES[month - 1]}`,
  };
}

function sayDaylight({ situation, date: asked }: Question, place: Place): string {
  const date = asked ?? dateAt(situation, place);
  const daylight = daylightAt(place, date);
  const [sunrise, sunset] = daylight.map((minute) => sayTime(minute, situation.traveller));
  const here = `In ${place.name} ${sayWhen(situation, date)} the sun`;
  if (sunsetOf(daylight) !== undefined) return `${here} rises at ${sunrise} and sets at ${sunset}.`;
  return `${here} never ${daylight[0] === daylight[1] ? 'rises' : 'sets'}.`;
}

function sayBestMonths({ situation }: Question, place: Place): string {
  const months = situation.atlas.findGuide(place.id)?.bestMonths;
  if (!months) return `I have no guide to ${place.name}, so I can't say when it is at its best.`;
  return `${place.name} is at its best in ${sayList(months.flatMap((month) => MONTH_NAMES[month - 1] ?? []))}.`;
}
