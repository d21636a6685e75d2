import type { Eatery } from '@daymark/core/places/venue';
import { addDays } from '@daymark/core/time/dates';

import type { AnswerCall } from '../../tools/answers/answerCall';
import type { Anchor } from '../../tools/arguments';
import type { HotelCall } from '../../tools/hotels/hotelCall';
import { mentionsOf, type Request, says } from '../../understanding/request';
import { phrases, phraseTable } from '../../understanding/text/phrases';
import type { Scene } from '../scene';
import { anchorInFocus, anchorMeant, hubImplied, placesMentioned } from './anchors';
import { dateIfAny, datesNamed, daysAsked } from './dates';
import { clockTimeAsked, partAsked, timeAsked } from './times';
import { usualTime } from './when';
import { foodAsked, kindAsked, priceAsked } from './wishes';

type Search = Omit<Extract<AnswerCall, { tool: 'findSights' }>, 'tool' | 'kind'>;

const SERVINGS = phraseTable<Eatery['serves'][number]>({
  breakfast: 'breakfast, brunch',
  snack: 'snack, snacks',
  drinks: 'drinks, bar, bars, aperitivo',
});
const THEREABOUTS = phrases(
  'near there, around there, near it, near that, close to it, close to there, close to that, nearby, next to it, close by, from there',
);
const MEDICINES = phrases(
  'medicine, medicines, medication, medicaments, painkillers, aspirin, paracetamol, ibuprofen, tablets, pills, plasters, prescription',
);
const BEST_RATED = phrases('best, reviews, reviewed, rated, rating, ratings, top');
const NEAREST = phrases('near, nearest, closest, close, walk, walking, central, centre, next to');
/** A smaller number after "under" is more likely a count of minutes or people than a price. */
const LEAST_NIGHTLY_PRICE = 25;

export function foodCall(request: Request, scene: Scene): AnswerCall {
  const food = foodAsked(request);
  const words = food.words.split(' ');
  const serving =
    words.map((word) => SERVINGS.get(word)).find(Boolean) ??
    mentionsOf(request, 'meal').find(({ role }) => role !== 'before' && role !== 'after')?.meal;
  const isOnlyServing = words.every((word) => SERVINGS.has(word));
  return {
    tool: 'findFood',
    ...food,
    ...(isOnlyServing && { words: '' }),
    serving,
    ...search(request, scene),
  };
}

export function sightsCall(request: Request, scene: Scene): AnswerCall {
  const kinds = mentionsOf(request, 'kind').filter(
    ({ role }) => !['near', 'instead', 'except', 'after', 'before'].includes(role),
  );
  const named = kinds.find(({ kind }) => kind.categories.length > 0) ?? kinds[0];
  return { tool: 'findSights', kind: kindAsked(request, named?.kind), ...search(request, scene) };
}

export function errandCall(request: Request, scene: Scene): AnswerCall {
  const words =
    mentionsOf(request, 'errand')[0]?.words ??
    (says(request, MEDICINES) ? 'pharmacy' : request.phrase) ??
    request.text;
  return { tool: 'findErrand', words, ...search(request, scene) };
}

export function hotelCall(request: Request, scene: Scene): HotelCall {
  const dates = daysAsked(request)
    .flatMap((day) => datesNamed(day, scene).slice(0, day.isOneOf ? 1 : undefined))
    .sort();
  const [checkIn, last] = [dates[0], dates.at(-1)];
  const nights = Math.min(
    Math.ceil(mentionsOf(request, 'days')[0]?.amount ?? 1),
    scene.calendar.all.length,
  );
  const isWholeTrip = dates.join() === scene.calendar.numbered.join();
  const stars = mentionsOf(request, 'stars')[0]?.amount;
  return {
    tool: 'findHotels',
    near: nearAsked(request, scene),
    ...(checkIn &&
      !isWholeTrip && {
        checkIn,
        checkOut: last === checkIn ? addDays(checkIn, nights || 1) : last,
      }),
    maxNightlyPrice: mentionsOf(request, 'money', 'number').find(
      ({ amount }) => amount >= LEAST_NIGHTLY_PRICE,
    )?.amount,
    minStars: stars && stars >= 1 && stars <= 5 ? Math.floor(stars) : undefined,
    sort: hotelOrder(request),
  };
}

function hotelOrder(request: Request): HotelCall['sort'] {
  const price = priceAsked(request);
  if (price) return price === 'cheap' ? 'price' : 'luxury';
  if (says(request, BEST_RATED)) return 'rating';
  return says(request, NEAREST) ? 'distance' : undefined;
}

function search(request: Request, scene: Scene): Search {
  return {
    near: nearAsked(request, scene),
    date: dateIfAny(request, scene),
    time: timeAsked(request)?.minutes ? clockTimeAsked(request, usualTime(request)) : undefined,
    partOfDay: partAsked(request),
    exceptVenueIds: request.seenVenueIds,
  };
}

function nearAsked(request: Request, scene: Scene): Anchor | undefined {
  const isPlace = ({ type, role }: { type: string; role: string }): boolean =>
    !['meal', 'kind'].includes(type) || role === 'near';
  const [mention] = [
    ...placesMentioned(request).filter(isPlace),
    ...mentionsOf(request, 'town', ...(scene.trip.stops.length > 1 ? (['here'] as const) : [])),
  ];
  if (mention) return anchorMeant(mention, request, scene);
  return (
    hubImplied(request, scene) ?? (says(request, THEREABOUTS) ? anchorInFocus(scene) : undefined)
  );
}
