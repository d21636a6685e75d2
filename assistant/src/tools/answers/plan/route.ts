import { distanceKm, type Spot } from '@daymark/core/geo/point';
import { approachesOf, legBetween } from '@daymark/core/plan/legs';
import { addDays } from '@daymark/core/time/dates';
import { isSamePlace } from '@daymark/planner/setting/locale';
import { estimateJourney } from '@daymark/planner/travel/estimateJourney';

import type { Situation } from '../../../situation';
import { sayDistance, sayLeg } from '../../../wording/measures';
import { sentences } from '../../../wording/sentences';
import { sayDuration } from '../../../wording/times';
import type { Said } from '../answer';
import type { CallOf } from '../answerCall';
import {
  locate,
  locateItem,
  locateStay,
  LOST_THING,
  type Thing,
  whereThen,
} from '../context/locate';
import { dateAt, placeOn, presentOf, usualDate } from '../context/whereabouts';
import { directionsLink } from '../links';
import { bookingsInOrder, nameOf } from './sayItems';

const TOWN_HUB_KM = 8;

type Placed = Thing & { spot: Spot };

export function route(situation: Situation, call: CallOf<'route'>): Said {
  const [from, to] = endsOf(situation, call);
  if (!from || !to) return { text: LOST_THING };
  const [start, end] = [from.spot, to.spot];
  if (!start || !end) {
    const { name, visit } = start ? to : from;
    return {
      text: `I have no position for ${visit ? nameOf(visit.item) : name}, so I can't measure the way.`,
    };
  }
  if (from.name === to.name)
    return { text: `Where would you be setting out from, to get to ${to.name}?` };
  return {
    text: sayWay(situation, { ...from, spot: start }, { ...to, spot: end }),
    links: [directionsLink(start, end)],
  };
}

/** "The hotel" is the one that they have while at the other end. */
function endsOf(
  situation: Situation,
  call: CallOf<'route'>,
): [Thing | undefined, Thing | undefined] {
  const dateOf = (thing: Thing | undefined): string =>
    thing ? (thing.visit?.day.date ?? dateAt(situation, thing.locale.place)) : usualDate(situation);
  if (call.to.is === 'stay') {
    const from = call.from
      ? locate(situation, call.from)
      : (whereNow(situation) ?? wayIn(situation));
    const hotel = locateStay(situation, dateOf(from));
    return [from ?? (call.from ? undefined : hotel), hotel];
  }
  const to = locate(situation, call.to);
  if (call.from)
    return [locate(situation, call.from, to?.is === 'place' ? undefined : dateOf(to)), to];
  if (to?.is === 'place') return [locateStay(situation, addDays(dateOf(to), -1)), to];

  const visit = to?.visit;
  if (!visit) return [whereNow(situation) ?? locateStay(situation, dateOf(to)), to];
  const previous = approachesOf(visit.day.items, situation.trip)[
    visit.day.items.indexOf(visit.item)
  ]?.from;
  const isSomewhere = previous && ['sight', 'meal'].includes(previous.kind);
  return [
    isSomewhere ? locateItem(situation, visit.day, previous) : locateStay(situation, dateOf(to)),
    to,
  ];
}

function whereNow(situation: Situation): Thing | undefined {
  const present = presentOf(situation);
  return present && whereThen(situation, present.day, present.minute);
}

/** Before the trip, the way to the hotel starts where they are booked to arrive, or at the main airport. */
function wayIn(situation: Situation): Thing | undefined {
  if (presentOf(situation)) return undefined;
  const booked = bookingsInOrder(situation).flatMap(({ toCode, toName }) => [toCode, toName]);
  const hubs = situation.atlas.findGuide(placeOn(situation).id)?.hubs ?? [];
  const hub =
    hubs.find(({ name, code = name }) => booked.includes(name) || booked.includes(code)) ?? hubs[0];
  return hub && locate(situation, { is: 'hub', name: hub.name });
}

function sayWay(situation: Situation, from: Placed, to: Placed): string {
  const { trip, traveller } = situation;
  const town = from.locale.place;
  if (town.id !== to.locale.place.id) return sayJourney(situation, from, to);

  const [known, alsoOutside] = [from, to].flatMap((end) => outOfTown(end) ?? []);
  if (known && !alsoOutside)
    return sentences(
      `${known.name} is about ${sayLeg(known.journey)} from central ${town.name}, door to door`,
      known.journey.how,
    );

  const leg = legBetween(from.spot, to.spot, trip);
  return sentences(
    `${to.name} is about ${sayLeg(leg)} from ${from.name} (${sayDistance(leg.km, traveller)})`,
    from.caveat ?? to.caveat,
  );
}

/** The day trip or distant terminal, whose way from the centre the guide gives. */
function outOfTown({ outing, hub, locale }: Thing): Thing['outing' | 'hub'] {
  const isDistant = hub && (hub.kind === 'airport' || distanceKm(hub, locale.place) > TOWN_HUB_KM);
  return isDistant ? hub : outing;
}

function sayJourney({ atlas, traveller }: Situation, from: Placed, to: Placed): string {
  const [start, end] = [from.locale.place, to.locale.place];
  const guided = from.locale.outings.find(
    ({ centre, journey }) => journey.how && isSamePlace(centre, end),
  )?.journey;
  if (guided)
    return sentences(
      `${end.name} is about ${sayLeg(guided)} from central ${start.name}, door to door`,
      guided.how,
    );
  const { mode, minutes } = estimateJourney(atlas, start, end);
  return sentences(
    `${end.name} is ${sayDistance(distanceKm(start, end), traveller)} from ${start.name} in a straight line`,
    `I'd estimate ${mode === 'flight' ? `${sayDuration(minutes)} by air` : sayLeg({ mode, minutes })}, door to door, but I have no timetables`,
  );
}
