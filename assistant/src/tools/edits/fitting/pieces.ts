import { isLocated, type Spot } from '@daymark/core/geo/point';
import { durationOf, isTravel, type PlanItem, startOf, venueIdOf } from '@daymark/core/plan/item';
import { roundUpToFive, type Span } from '@daymark/core/time/clock';
import type { Step, Window } from '@daymark/planner/choosing/candidate';
import { sittingMinutes, within } from '@daymark/planner/choosing/windows';
import { positionOf } from '@daymark/planner/draft';
import type { Stretch } from '@daymark/planner/frames/frame';
import { DAY, MEALS } from '@daymark/planner/tuning';

import type { Draft } from '../draft/draft';
import { isAppointment, isTheirs, lasting, sightAt, venueAt } from '../draft/items';
import { TOLL, TRIMS } from './costs';
import {
  clip,
  covers,
  isWithinReach,
  leaningTo,
  possibleStarts,
  sensibleWindows,
  withoutCovered,
} from './windows';

const ANY_TIME: Span = [0, DAY.endsAt];
const TO_A_TABLE_MINUTES = 10;

/** An item to be given a time. One that is new to its place in the day may lean towards a time, or have none. */
export type Entrant = { item: PlanItem; near?: number; isStanding?: boolean };

/** An entrant in one of the forms that it can take, with what that form costs. */
export type Piece = Step & Entrant & { toll: number; isFixture?: boolean };

/** Where a journey ends. Its own time covers the way there. */
export type Arrival = Spot & { isArrival: true };

export function pieceOf(draft: Draft, stretches: Stretch[], entrant: Entrant, toll = 0): Piece {
  const { item } = entrant;
  const spot = isLocated(item) ? (venueAt(draft, item) ?? item) : undefined;
  return {
    ...entrant,
    toll,
    entry: item,
    spot: spot && isTravel(item) ? arrivalAt(spot) : spot,
    minutes: durationOf(item),
    leadMinutes: leadOf(item),
    windows: windowsOf(draft, stretches, entrant),
  };
}

/** The ways in which an item can give ground, the one that gives most last. */
export function concessionsOf(draft: Draft, stretches: Stretch[], entrant: Entrant): Piece[] {
  const { item } = entrant;
  const mayMoveTable =
    item.meal && item.origin === 'planner' && item.notes === '' && isLocated(item);
  const places = mayMoveTable ? [item, withoutTable(item)] : [item];
  const lengths = [durationOf(item), ...shorterLengths(draft, item)];
  const forms = places.flatMap((placed) =>
    lengths.map((minutes) => {
      const lost = durationOf(item) - minutes;
      const tableToll = placed === item ? 0 : item.eateryId ? TOLL.otherEatery : TOLL.otherArea;
      return {
        form: lasting(placed, minutes),
        toll: tableToll + (lost && TOLL.trim + lost * TOLL.trimmedMinute),
      };
    }),
  );
  return forms
    .slice(1)
    .map(({ form, toll }) => pieceOf(draft, stretches, { ...entrant, item: form }, toll));
}

/** A meal that is to be found a place once it has its time. */
export function withoutTable(meal: PlanItem): PlanItem {
  return { ...meal, ...positionOf(undefined), placeName: '', eateryId: null };
}

export function needsTable({ meal, origin, placeName }: PlanItem): boolean {
  return meal !== null && origin === 'planner' && placeName === '';
}

export function arrivalAt({ lat, lng, areaId }: Spot): Arrival {
  return { lat, lng, areaId, isArrival: true };
}

export function exactly(time: number): Window {
  return { earliest: time, latest: time, worth: 0 };
}

export function leadOf(item: PlanItem): number {
  if (isLocated(item) || item.kind === 'rest' || isTravel(item)) return 0;
  return item.kind === 'meal' ? TO_A_TABLE_MINUTES : DAY.nearbyMinutes;
}

function shorterLengths(draft: Draft, item: PlanItem): number[] {
  const hold = draft.holds.get(item.id);
  if (hold?.keepsLength || isAppointment(item) || (item.origin === 'traveller' && !hold)) return [];
  const sight = sightAt(draft, item);
  const usual = sight && item.sightId ? sittingMinutes(sight) : durationOf(item);
  // A visit that is longer than usual was made so by the traveller.
  const shares = item.kind === 'sight' && durationOf(item) <= usual ? TRIMS.shares : [];
  const lengths =
    item.meal === 'lunch'
      ? [MEALS.quickMinutes]
      : shares.map((share) => Math.max(TRIMS.leastMinutes, roundUpToFive(usual * share)));
  return [...new Set(lengths)].filter((minutes) => minutes < durationOf(item));
}

function windowsOf(
  draft: Draft,
  everyStretch: Stretch[],
  { item, near, isStanding }: Entrant,
): Window[] {
  const hold = draft.holds.get(item.id);
  const asked = hold?.starts;
  if (isStanding && isAppointment(item)) return [exactly(startOf(item))];

  const allowed = allowedStarts(draft, item, asked ?? ANY_TIME);
  const windows = everyStretch
    .filter((stretch) => isWithinReach(draft, stretch, item))
    .flatMap((stretch) => {
      const possible = clip(possibleStarts(draft, stretch, item), [
        soonestOn(draft, stretch, asked),
        Infinity,
      ]);
      const starts = allowed.flatMap((span) => clip(possible, span));
      if (asked && asked[0] === asked[1]) return starts.map(([time]) => exactly(time));
      const odd = asked
        ? [{ earliest: DAY.firstRide, latest: DAY.endsAt, worth: -TOLL.oddHour }]
        : [];
      const usual = withoutCovered(
        within([...sensibleWindows(draft, stretch, item), ...odd], starts),
      );
      if (near === undefined) return usual;
      if (!isStanding) return leaningTo(usual, near, TOLL.newcomerShiftFactor);
      const isGuarded = hold ? hold.keepsTime : isTheirs(draft, item);
      return [
        ...(covers(starts, near) ? [exactly(near)] : []),
        ...leaningTo(usual, near, isGuarded ? TOLL.theirShiftFactor : 1),
      ];
    });
  // What the traveller has put at a closed door by hand may stay there.
  const mayStay = isStanding && isAsItWas(draft, item) && covers(allowed, startOf(item));
  return withoutCovered(mayStay ? [exactly(startOf(item)), ...windows] : windows);
}

function allowedStarts({ clearings }: Draft, item: PlanItem, asked: Span): Span[] {
  return clearings
    .filter(
      ({ dayId, allowsMeals, sparedIds }) =>
        dayId === item.dayId &&
        !sparedIds?.includes(item.id) &&
        !(allowsMeals && item.kind === 'meal'),
    )
    .reduce(
      (starts, { span }) => [
        ...clip(starts, [0, span[0] - durationOf(item)]),
        ...clip(starts, [span[1], Infinity]),
      ],
      [asked],
    );
}

function soonestOn({ present }: Draft, { day }: Stretch, asked: Span | undefined): number {
  return present?.date === day.date ? present.minute + (asked ? 0 : DAY.nearbyMinutes) : 0;
}

function isAsItWas({ originals }: Draft, item: PlanItem): boolean {
  const old = originals.get(item.id);
  return (
    old?.dayId === item.dayId &&
    old.startTime === item.startTime &&
    old.endTime === item.endTime &&
    venueIdOf(old) === venueIdOf(item)
  );
}
