import { distanceKm } from '@daymark/core/geo/point';
import { everyItem } from '@daymark/core/plan/day';
import { foldText } from '@daymark/core/text';

import type { Anchor } from '../../tools/arguments';
import type { EditCall } from '../../tools/edits/editCall';
import { isWithinDayTripRange } from '../../understanding/entities/towns';
import { mentionsOf, type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import { sentences } from '../../wording/sentences';
import { dateOf, findOuting, type Scene } from '../scene';
import { dayOptions, Unclear } from '../unclear';
import { datesAsked } from './dates';
import { isSubject, PRONOUNS } from './targets';
import { whenAsked } from './when';

const ANY_DESTINATION =
  phrases(`trip, excursion, outing, tour, somewhere, anywhere, wherever, some, any, best, pick, choose, surprise,
  out, outside, away, beyond, escape, leave, town, village, city`);
const MAX_OPTIONS = 4;
const MAX_TOWN_SEARCHES = 4;

export function namesOuting(request: Request): boolean {
  const types = request.phrase ? (['outing'] as const) : (['outing', 'town'] as const);
  return (
    mentionsOf(request, 'venue').length === 0 &&
    mentionsOf(request, ...types).some((each) => isSubject(each) && each.role !== 'from')
  );
}

export function dayTripCalls(request: Request, scene: Scene): EditCall[] {
  const { date } = whenAsked({ ...request, mentions: mentionsOf(request, 'day') }, scene);
  const named = mentionsOf(request, 'outing', 'town', 'venue', 'area')
    .filter(({ role }) =>
      role === 'from'
        ? says(request, ['return from', 'back from', 'and from'])
        : role !== 'instead' && role !== 'except',
    )
    // Of equals the later wins, because in "Champagne houses in Reims" it is the narrower.
    .reverse()
    .sort((a, b) => a.rank - b.rank || Number(b.role === 'to') - Number(a.role === 'to'));
  const anchors =
    named.length === 0 && says(request, PRONOUNS)
      ? scene.memory.focus
      : named.flatMap((mention) => mention.anchors);
  const dayTripId = anchors.map((anchor) => findOuting(anchor, scene)?.id).find(Boolean);
  if (dayTripId) return [{ tool: 'dayTrip', dayTripId, date }];
  const placeId = nearestPlaceId(
    named.find(({ type }) => type === 'town')?.anchors ?? [
      ...anchors,
      ...findNearbyTowns(request, scene),
    ],
    scene,
  );
  const unknownName = placeId ? undefined : findUnknownDestination(request);
  const isOurChoice = says(request, ANY_DESTINATION) || mentionsOf(request, 'kind').length > 0;
  if (unknownName ?? (!placeId && (!isOurChoice || says(request, ['to @country'])))) {
    const dayTrips = scene.guides.flatMap((guide) => guide.dayTrips).slice(0, MAX_OPTIONS);
    throw new Unclear({
      text: sentences(
        unknownName && `I don't know ${unknownName}`,
        'Which town would you like to go to?',
      ),
      wants: 'thing',
      options: dayTrips.map(({ name }) => ({ label: name })),
    });
  }
  return [
    {
      tool: 'dayTrip',
      placeId,
      fromPlaceId: nearestPlaceId(
        mentionsOf(request, 'here').flatMap((stop) => stop.anchors),
        scene,
      ),
      kind: placeId ? undefined : mentionsOf(request, 'kind')[0]?.kind,
      date,
    },
  ];
}

export function cancelDayTripCalls(request: Request, scene: Scene): EditCall[] {
  const outings = mentionsOf(request, 'outing', 'item').flatMap(({ anchors }) =>
    anchors.flatMap((anchor) => findOuting(anchor, scene) ?? []),
  );
  const items = everyItem(scene.trip).filter(
    ({ dayTrip, areaId }) =>
      dayTrip && (outings.length === 0 || outings.some(({ id }) => id === areaId)),
  );
  const planned = [...new Set(items.map((item) => dateOf(item, scene)))];
  const asked = datesAsked(request, scene);
  const dates = asked.length === 1 ? asked : planned;
  if (dates.length === 1 || (dates.length > 1 && says(request, ['trips', 'all', 'excursions'])))
    return dates.map((date) => ({ tool: 'cancelDayTrip', date }));
  const text =
    dates.length === 0
      ? "That day trip isn't in your plan. Which part of the plan do you mean?"
      : "Which day's trip do you mean?";
  throw new Unclear({ text, wants: 'day', options: dayOptions(dates, scene) });
}

/** A capitalised name after "to" that was linked to no entity. */
function findUnknownDestination(request: Request): string | undefined {
  const [name] = request.text.match(/(?<=\bto )\p{Lu}\p{Ll}+( \p{Lu}\p{Ll}+)*/u) ?? [];
  return name && says(request, [`to ${foldText(name)}`]) ? name : undefined;
}

/** Nearby towns that the entity stage missed: a common word such as Bath, or a name with no preposition. */
function findNearbyTowns({ text, gist, phrase }: Request, { atlas, trip }: Scene): Anchor[] {
  const capitalisedWords = text.match(/(?<=\p{L} )\p{Lu}\p{Ll}{3,}/gu) ?? [];
  const objects = gist.match(/(?<=\b(to|at|in|see|visit) )\p{L}{5,}/gu) ?? [];
  return [phrase ?? [], [...capitalisedWords, ...objects].slice(0, MAX_TOWN_SEARCHES)]
    .flat()
    .flatMap((word) =>
      atlas.searchPlaces(word).filter(({ name }) => foldText(name) === foldText(word)),
    )
    .filter((place) => isWithinDayTripRange(place, trip.places))
    .map(({ id }) => ({ is: 'place', placeId: id }));
}

/** Of namesakes, the one nearest to the trip. */
export function nearestPlaceId(anchors: Anchor[], { atlas, trip }: Scene): string | undefined {
  return anchors
    .flatMap((anchor) => (anchor.is === 'place' && atlas.findPlace(anchor.placeId)) || [])
    .map((place) => ({
      id: place.id,
      km: Math.min(...trip.stops.map((stop) => distanceKm(stop.place, place))),
    }))
    .sort((a, b) => a.km - b.km)[0]?.id;
}
