import { openSpansOn } from '@daymark/core/places/hours';
import type { Sight } from '@daymark/core/places/venue';
import { roundUpToFive, type Span } from '@daymark/core/time/clock';

import { hasTopFame } from '../choosing/worth';
import { sumOf } from '../collections';
import type { Locale, Outing } from '../setting/locale';
import { type Lodging, lodgingFor } from '../setting/lodging';
import { type Setting, stopOn } from '../setting/setting';
import { daylightAt } from '../setting/sun';
import { midnightOf } from '../travel/tripClock';
import { DAY, LODGING, LONG_STAY, NIGHTS_OUT, OUTINGS, PAUSES, SHARE, WORTH } from '../tuning';
import { nightsOf } from './errands';
import type { Frame, Stretch } from './frame';
import type { Spell } from './spells';

/** The part of a spell's free time that falls on one day, with how much that day should hold. */
export function townStretch(
  setting: Setting,
  spell: Spell & { free: Span },
  { day, opening }: Frame,
  dayIndex: number,
): Stretch | undefined {
  const { locale, free } = spell;
  const [since, until] = [free[0] - midnightOf(dayIndex), free[1] - midnightOf(dayIndex)];
  const [firstNight, lastNight] = nightsOf(setting, spell);
  const hasRoom = firstNight <= dayIndex && dayIndex <= lastNight;
  const isUnsure = until === Infinity && dayIndex > 0 && !hasRoom && since < DAY.noon;
  const wakesAt = since < DAY.smallHoursEnd ? since + DAY.sleepMinutes : since;
  const packing = opening.some(({ role }) => role === 'check-out') ? LODGING.packingMinutes : 0;
  const start = Math.max(
    usualStart(setting, locale) + packing,
    spell.arrival?.to ? wakesAt : since,
  );
  const hours: Span = [
    start,
    isUnsure
      ? start + getLastMorningMinutes(setting, locale, dayIndex)
      : Math.min(until, DAY.bedtime.adult),
  ];
  const span: Span = [Math.max(0, since), Math.min(DAY.endsAt, until)];
  if (span[0] >= Math.min(span[1], DAY.bedtime.adult)) return undefined;

  const lodgingOn = (night: number): Lodging =>
    lodgingFor(setting, locale, Math.max(firstNight, Math.min(night, lastNight)));
  const tonight = lodgingOn(dayIndex);
  const isWeary = spell.arrival?.isLongFlight === true && dayIndex <= spell.arrival.arrivalDay + 1;
  const canStayOut = hasRoom && until >= DAY.bedtime.adult + DAY.sleepMinutes;
  const wholeDay =
    setting.party.sightMinutes *
    SHARE.rhythm[locale.guide?.rhythm ?? 'city'] *
    (isWeary ? SHARE.afterLongFlight : 1) *
    (isShortVisit(setting, locale) ? SHARE.shortVisit[setting.brief.preferences.pace] : 1) *
    (isFreeHalfDay(setting, dayIndex) ? SHARE.freeHalfDay : 1);
  const outMinutes = hours[1] - start < DAY.leastMinutesOut ? 0 : hours[1] - start;
  return {
    dayIndex,
    day,
    locale,
    ground: locale.town,
    from: (tonight.stay || since > 0 ? tonight : lodgingOn(dayIndex - 1)).spot,
    to: tonight.spot,
    room: hasRoom ? tonight : undefined,
    span,
    hours,
    daylight: day.placeId === locale.place.id ? day.daylight : daylightAt(locale.place, day.date),
    sightMinutes: Math.round(Math.min(wholeDay, outMinutes * SHARE.partDay)),
    canStayOut,
    isWeary,
    isUnsure,
    hasNightOut: canStayOut && !isWeary && isNightOut(setting, dayIndex),
  };
}

/** Time at a day trip's destination, between the journeys out and back. */
export function outingStretch(
  { party }: Setting,
  { day, dayIndex, locale }: Pick<Stretch, 'day' | 'dayIndex' | 'locale'>,
  outing: Outing,
  span: Span,
): Stretch {
  return {
    dayIndex,
    day,
    locale,
    ground: outing,
    from: outing.centre,
    to: outing.centre,
    span,
    hours: span,
    daylight: day.daylight,
    sightMinutes: Math.round(party.sightMinutes * OUTINGS.sightShare),
    canStayOut: false,
    hasNightOut: false,
  };
}

export function usualStart({ brief }: Setting, { guide, mealTimes }: Locale): number {
  const lateHabits = roundUpToFive(Math.max(0, mealTimes.dinner[0] - DAY.usualDinner) / 2);
  const shift = lateHabits + DAY.rhythmShift[guide?.rhythm ?? 'city'];
  return Math.min(DAY.startsAt[brief.preferences.pace] + shift, PAUSES.latestLieIn);
}

/** Free from the morning to the night, with no travel. */
export function isWholeDay({ hours }: Stretch): boolean {
  return hours[0] <= DAY.latestStart && hours[1] >= DAY.bedtime.adult;
}

/** Extends the last morning for a top-fame or picked sight that is open on no earlier day of the stay. */
function getLastMorningMinutes(setting: Setting, { town }: Locale, dayIndex: number): number {
  const stayDates = setting.dates.slice(stopOn(setting, dayIndex).firstDay, dayIndex + 1);
  const opensOnlyOnLastDate = ({ hours }: Sight): boolean =>
    stayDates.find((date) => openSpansOn(hours, date).length > 0) === stayDates.at(-1);
  const requiredMinutes = town.sights
    .filter((sight) => hasTopFame(sight) || setting.brief.pickedSights.includes(sight.id))
    .filter(opensOnlyOnLastDate)
    .map((sight) =>
      roundUpToFive(sight.minutes / SHARE.partDay + setting.travelMinutes(town.centre, sight)),
    )
    .filter((minutes) => minutes <= DAY.maxLastMorningMinutes);
  return Math.max(DAY.easyMorningMinutes, ...requiredMinutes);
}

function isShortVisit({ stops, party }: Setting, locale: Locale): boolean {
  const nights = sumOf(stops, (stop) => (stop.locale === locale ? stop.nights : 0));
  const essentials = locale.town.sights.slice(0, WORTH.essentials);
  return (
    sumOf(essentials, ({ minutes }) => minutes) > nights * party.sightMinutes &&
    nights <= SHARE.shortVisitNights
  );
}

function isFreeHalfDay(setting: Setting, dayIndex: number): boolean {
  const { firstDay, nights } = stopOn(setting, dayIndex);
  const dayOfStay = dayIndex - firstDay;
  const isMidStay = dayOfStay > 0 && dayOfStay < nights - 1;
  return nights >= LONG_STAY.nights && isMidStay && dayOfStay % LONG_STAY.freeHalfDayEvery === 0;
}

function isNightOut(setting: Setting, dayIndex: number): boolean {
  const { pace, interests } = setting.brief.preferences;
  const { firstDay, nights } = stopOn(setting, dayIndex);
  if (interests.includes('nightlife') || nights === 1) return true;
  const every = setting.party.hasYoungChildren
    ? NIGHTS_OUT.withChildren
    : NIGHTS_OUT.everyNthEvening[pace];
  return (dayIndex - firstDay) % every === 1;
}
