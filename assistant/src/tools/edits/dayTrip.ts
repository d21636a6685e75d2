import type { Day } from '@daymark/core/plan/day';
import type { Stretch } from '@daymark/planner/frames/frame';
import { isWholeDay } from '@daymark/planner/frames/stretches';
import { bestDay } from '@daymark/planner/outings/weighOutings';
import type { Outing } from '@daymark/planner/setting/locale';
import { OUTINGS } from '@daymark/planner/tuning';
import { midSentence } from '@daymark/planner/wording/phrases';

import { dayAt, dayOf, type Draft, openDays, type Outcome } from './draft/draft';
import { frameOf, journeysOf } from './draft/grounds';
import { isTheirs } from './draft/items';
import type { Asked } from './editCall';
import { exchangeDays } from './exchangeDays';
import { findOutings, unplannedOutings } from './outings/findOutings';
import { goOut } from './outings/goOut';
import { sayDate } from './wording/say';

const MOST_OFFERED = 3;

/** `from` is the day of a day trip that is to move, and `sightId` a sight that a new one must take in. */
type Detail = { from?: Day; sightId?: string };

export function dayTrip(
  draft: Draft,
  asked: Asked<'dayTrip'>,
  { from, sightId }: Detail = {},
): Outcome {
  const named = dayAt(draft, asked.date);
  const free = openDays(draft)
    .filter((day) => !journeysOf(day) && (!asked.fromPlaceId || day.placeId === asked.fromPlaceId))
    .flatMap((day) => wholeDayOf(draft, day) ?? []);
  const towns = named ? [wholeDayOf(draft, named) ?? []].flat() : free;
  const [first] = towns;
  if (!first)
    return {
      draft,
      text: `A day trip needs a whole day free of travel, and ${named ? `${sayDate(draft, named)} doesn't have that` : 'I can find none left'}`,
    };
  if (from)
    return exchangeDays(draft, { date: from.date, otherDate: (towns.at(-1) ?? first).day.date });

  const found = [...new Set(towns.map(({ locale }) => locale))].map((locale) => ({
    locale,
    outings: findOutings(draft, locale, asked),
  }));
  const [best] = found
    .flatMap(({ locale, outings }) =>
      typeof outings !== 'string' && outings[0] ? { locale, outing: outings[0] } : [],
    )
    .sort((one, other) => one.outing.journey.minutes - other.outing.journey.minutes);
  if (!best) {
    const offers = unplannedOutings(draft, first.locale).slice(0, MOST_OFFERED);
    return {
      draft,
      text: String(found[0]?.outings),
      choices: offers.map((offer) => command(draft, offer, named)),
    };
  }

  const { locale, outing } = best;
  const planned = openDays(draft).find((day) => journeysOf(day)?.[0].placeName === outing.name);
  if (planned && named && planned !== named)
    return exchangeDays(draft, { date: planned.date, otherDate: named.date });
  if (planned)
    return {
      draft,
      text: `You already have a day trip to ${midSentence(outing.name)} on ${sayDate(draft, planned)}`,
    };

  const suitable = chooseDay(
    draft,
    outing,
    free.filter((town) => town.locale === locale && town.day.id !== named?.id),
  );
  const day = named ?? suitable;
  if (!day)
    return {
      draft,
      text: `The main sights of ${midSentence(outing.name)} are usually closed on the days that you have free`,
    };
  const outcome = goOut(draft, day, outing, sightId);
  return outcome.draft === draft && named && suitable
    ? { ...outcome, choices: [command(draft, outing, suitable)] }
    : outcome;
}

function wholeDayOf(draft: Draft, day: Day): Stretch | undefined {
  const { present } = draft;
  const [town, other] = frameOf(draft, day).stretches;
  if (!town || other || !isWholeDay(town)) return undefined;
  return present?.date === day.date && present.minute > town.hours[0] - OUTINGS.leavesEarlier
    ? undefined
    : town;
}

/** A day that holds nothing of the traveller's own and is not the first, if there is one. */
function chooseDay(draft: Draft, outing: Outing, towns: Stretch[]): Day | undefined {
  const current = towns.map((town) => ({ ...town, day: dayOf(draft, { dayId: town.day.id }) }));
  const unclaimed = current.filter(
    ({ day, dayIndex }) =>
      dayIndex > 0 &&
      !draft.shapedDayIds.includes(day.id) &&
      !day.items.some((item) => isTheirs(draft, item)),
  );
  const middle = current[Math.floor(current.length / 2)]?.dayIndex ?? 0;
  const among = (days: Stretch[]): Day | undefined =>
    bestDay(draft.setting, outing, days, new Map(), middle)?.day;
  return among(unclaimed) ?? among(current);
}

function command(draft: Draft, { name }: Outing, day: Day | undefined): string {
  return `Add a day trip to ${midSentence(name)}${day ? ` on ${sayDate(draft, day)}` : ''}`;
}
