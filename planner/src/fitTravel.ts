import { everyDay } from '@daymark/core/plan/day';
import { durationOf } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';

import type { Replan } from './brief';
import { sumOf } from './collections';
import type { Frame } from './frames/frame';
import { frameDays } from './frames/frameDays';
import { reframe } from './repair/reframe';
import type { DayRequest } from './repair/request';
import { replanReframedDays } from './replanDays';
import { findSight, type Setting } from './setting/setting';
import { REPAIR } from './tuning';

/** Brings the plan into line with the trip's bookings and stays, after any of them has changed. */
export function fitTravel(setting: Setting, trip: TripDetail): Replan {
  const reframedDays = reframe(setting, frameDays(setting, everyDay(trip)));
  const days = reframedDays.map(({ frame, fits, hasNewTravel }): DayRequest => ({
    dayId: frame.day.id,
    keepsItsSights: fits,
    takesNewSights: (hasNewTravel || !fits) && hasTimeToFill(setting, frame, hasNewTravel),
    // A day that travel does not touch can stretch a little, to take in what another has lost.
    leeway: fits && !hasNewTravel ? REPAIR.leeway : 1,
  }));
  return replanReframedDays(setting, trip, reframedDays, {
    days,
    searchEffort: REPAIR.searchEffort,
  });
}

/** Without new travel of its own, a day has time to fill only if it now falls in another place. */
function hasTimeToFill(
  setting: Setting,
  { day, stretches }: Frame,
  hasNewTravel: boolean,
): boolean {
  const visits = day.items.filter(({ kind }) => kind === 'sight');
  return stretches.some(({ ground, locale, sightMinutes }) => {
    const here = visits.filter(({ sightId, placeName, dayTrip }) => {
      const sight = findSight(setting, sightId);
      if (dayTrip && ground === locale.town) return day.placeId === ground.id;
      return sight ? ground.sights.includes(sight) : placeName === ground.name;
    });
    return hasNewTravel
      ? sumOf(here, durationOf) < sightMinutes * REPAIR.sparseShare
      : visits.length > 0 && here.length === 0;
  });
}
