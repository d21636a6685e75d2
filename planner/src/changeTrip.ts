import type { Atlas } from '@daymark/atlas/atlas';
import type { TripDates } from '@daymark/core/bookings/dates';
import type { LeftOut } from '@daymark/core/bookings/tripChange';
import { everyDay, everyItem, findDay } from '@daymark/core/plan/day';
import { applyEdits, diffItems, type PlanEdit } from '@daymark/core/plan/edits';
import type { Unplaced } from '@daymark/core/trips/picks';
import type { TripDetail } from '@daymark/core/trips/trip';

import { carryDays } from './changes/carryDays';
import { findLost, offerOtherDays, takeOffers } from './changes/leftOut';
import { settleDates } from './changes/settleDates';
import { pickIdsOf } from './choosing/picks';
import { fitTravel } from './fitTravel';
import { frameDays } from './frames/frameDays';
import { createSetting, type Setting } from './setting/setting';
import { titleOf } from './wording/titles';
import { listUnplaced } from './wording/unplaced';

export type NewFacts = Pick<TripDetail, 'bookings' | 'stays'> & {
  dates?: TripDates;
  /** The stop that gets the nights added by a later `dates.endDate`. Defaults to the last stop. */
  extendedStopIndex?: number;
  /** Replaces the trip's stops. Requires `dates`, which may be the trip's own. */
  stops?: TripDetail['stops'];
};

export type ChangedTrip = {
  /** The trip with its new facts and its days on their new dates, before `edits`. */
  carried: TripDetail;
  edits: PlanEdit[];
  leftOut: LeftOut[];
  unplaced: Unplaced[];
};

/** Works out what new bookings, stays or dates do to a plan. `moveIds` are the left-out items whose offers are taken. */
export function changeTrip(
  atlas: Atlas,
  trip: TripDetail,
  { dates, extendedStopIndex, stops = trip.stops, ...held }: NewFacts,
  moveIds: string[] = [],
): ChangedTrip {
  const oldSetting = createSetting(atlas, trip);
  const booked = {
    ...trip,
    ...held,
    stops,
    venues: { ...trip.venues, ...oldSetting.surroundings.venues },
  };
  const carried = dates ? carryDays(atlas, booked, dates, extendedStopIndex) : booked;
  const setting = createSetting(atlas, carried);
  const fitted = applyEdits(carried, fitTravel(setting, carried).edits).plan;
  const settled = dates ? settleDates(setting, trip, fitted) : fitted;

  const leftOut = offerOtherDays(settled, findLost(trip, settled));
  const changed = takeOffers(
    settled,
    leftOut.filter(({ item }) => moveIds.includes(item.id)),
  );

  const missingIds = [...trip.unplaced, ...leftOut.map(({ item }) => item)].map(
    ({ sightId }) => sightId,
  );
  return {
    carried,
    edits: [
      ...diffItems(everyItem(carried), everyItem(changed)),
      ...retitle([oldSetting, trip], [setting, changed]),
    ],
    leftOut,
    unplaced: listMissingPicks(setting, changed, missingIds),
  };
}

/** A pick that the traveller removed by hand is not in `missingIds`, and so is not reported. */
function listMissingPicks(
  setting: Setting,
  trip: TripDetail,
  missingIds: (string | null)[],
): Unplaced[] {
  if (!pickIdsOf(trip).some((id) => missingIds.includes(id))) return [];
  const days = everyDay(trip);
  return listUnplaced(setting, frameDays(setting, days), days).filter(({ sightId }) =>
    missingIds.includes(sightId),
  );
}

type State = [setting: Setting, trip: TripDetail];

/** A title tells of the day's travel, so only the old facts show whether the traveller wrote it. */
function retitle([oldSetting, before]: State, [setting, after]: State): PlanEdit[] {
  return everyDay(after).flatMap((day): PlanEdit | [] => {
    const old = findDay(before, day.id);
    if (old === day) return [];
    if (old && old.summary !== titleOf(oldSetting, old)) return [];
    const summary = titleOf(setting, day);
    return summary === old?.summary ? [] : { op: 'retitle', dayId: day.id, summary };
  });
}
