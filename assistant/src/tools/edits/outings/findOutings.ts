import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import { foldText } from '@daymark/core/text';
import { renownOf } from '@daymark/planner/choosing/worth';
import { sumOf } from '@daymark/planner/collections';
import { rankOutings } from '@daymark/planner/outings/weighOutings';
import { isSamePlace, type Locale, type Outing } from '@daymark/planner/setting/locale';
import { estimateJourney } from '@daymark/planner/travel/estimateJourney';

import { sayDuration } from '../../../wording/times';
import { localeOf } from '../../answers/context/localeOf';
import { isOfKind } from '../../sightKinds';
import type { Draft } from '../draft/draft';
import { journeysOf } from '../draft/grounds';
import type { Asked } from '../editCall';

/** Door to door. Any longer, and the day is spent getting there and back. */
const LONGEST_JOURNEY_MINUTES = 210;
/** A guide's day trip stands for a town only if it goes this close to it. */
const MAX_TOWN_RADIUS_KM = 4;

/** The day trips from one stop that answer a request, best first, or why there is none. */
export function findOutings(
  draft: Draft,
  locale: Locale,
  { dayTripId, placeId, kind }: Asked<'dayTrip'>,
): Outing[] | string {
  const from = locale.place.name;
  const named = locale.outings.find(({ id }) => id === (dayTripId ?? placeId));
  if (named) return [named];
  const wantedId = placeId ?? dayTripId;
  if (wantedId) {
    const place = draft.situation.atlas.findPlace(wantedId);
    return place ? outingsTo(draft, locale, place) : `That isn't within a day's reach of ${from}`;
  }

  const unplanned = unplannedOutings(draft, locale);
  if (!kind)
    return unplanned.length > 0
      ? unplanned
      : `I know of no other day trip from ${from}. Name a town, and I'll see if it's within reach`;
  const share = ({ sights }: Outing): number =>
    sumOf(sights, (sight) => (isOfKind(sight, kind) ? renownOf(sight) : 0)) /
    sumOf(sights, renownOf);
  const matches = unplanned
    .filter((outing) => share(outing) > 0)
    .sort((one, other) => share(other) - share(one));
  return matches.length > 0 ? matches : `I know of no day trip from ${from} for “${kind.words}”`;
}

export function unplannedOutings({ setting, days }: Draft, locale: Locale): Outing[] {
  const visited = days.flatMap((day) => [day.placeName, journeysOf(day)?.[0].placeName]);
  return rankOutings(setting, locale).filter(({ name }) => !visited.includes(name));
}

function outingsTo({ situation }: Draft, locale: Locale, place: Place): Outing[] | string {
  const isNamesake = ({ name, aliases }: Outing): boolean =>
    [name, ...aliases].some((each) => foldText(each) === foldText(place.name));
  const listed =
    locale.outings.find(isNamesake) ??
    locale.outings.find(({ centre, sights }) =>
      [centre, ...sights].some((point) => distanceKm(point, place) < MAX_TOWN_RADIUS_KM),
    );
  if (listed && place.id !== locale.place.id) return [listed];
  if (isSamePlace(place, locale.place))
    return `You're already staying in ${locale.place.name}, so ${place.name} needs no day trip`;

  const { mode, minutes, how } = estimateJourney(situation.atlas, locale.place, place);
  if (mode === 'flight' || minutes > LONGEST_JOURNEY_MINUTES)
    return `${place.name} is too far for a day: about ${sayDuration(minutes)} each way from ${locale.place.name}${mode === 'flight' ? ', even by air' : ''}`;
  return [{ ...localeOf(situation, place).town, journey: { mode, minutes, how } }];
}
