import type { Sight } from '@daymark/core/places/venue';
import type { OwnSight } from '@daymark/core/trips/picks';

import { bestOf } from '../collections';
import { positionOf } from '../draft';
import type { Stretch } from '../frames/frame';
import { type Ground, spotIn } from '../setting/locale';
import type { Setting } from '../setting/setting';
import { COST, LONG_STAY, OWN_SIGHTS, WORTH } from '../tuning';
import { hasDoor } from '../wording/hints';
import type { Candidate, Window } from './candidate';
import { ownSightsIn } from './picks';
import type { Ration } from './ration';
import {
  getMinutesBeforeLunch,
  plainActivity,
  sittingMinutes,
  visitWindows,
  within,
} from './windows';
import { forLengthOf, hasTopFame, isEssential, isHighlight, seasonFactor, worthOf } from './worth';

/** A ground's sights, and those of the traveller's own that belong there. */
export function sightCandidates(setting: Setting, ground: Ground, ration: Ration): Candidate[] {
  return [
    ...ground.sights.map((sight) => guidedCandidate(setting, ground, sight, ration)),
    ...ownSightsIn(setting, ground).map((own) => ownCandidate(setting, ground, own)),
  ];
}

function guidedCandidate(
  setting: Setting,
  ground: Ground,
  sight: Sight,
  { eagerness, isScarce, ideaDays, treats, splitSights }: Ration,
): Candidate {
  const isPicked = setting.brief.pickedSights.includes(sight.id);
  const asTreat = treats.includes(sight) ? forLengthOf(sight, WORTH.treat) : 0;
  const usualWorth = Math.max(asTreat, worthOf(setting, ground, sight)) * eagerness;
  const isUrgent = isEssential(sight, ground);
  const minutes = splitSights.includes(sight)
    ? getMinutesBeforeLunch(sight)
    : sittingMinutes(sight);
  const costOn = ({ day, dayIndex, isUnsure }: Stretch): number =>
    (isUnsure && isHighlight(sight) ? usualWorth * COST.unsureShare : 0) +
    (isUnsure && isScarce && !isUrgent ? usualWorth * COST.scarceUnsureShare : 0) +
    (isUrgent ? dayIndex * COST.essentialDelay : 0) +
    (setting.lastPlan.get(sight.id) === day.date ? COST.sameDayAsLastPlan : 0) +
    (day.holiday && hasDoor(sight) ? COST.holidayDoor : 0);
  return {
    entry: {
      kind: 'sight',
      title: sight.name,
      placeName: sight.name,
      sightId: sight.id,
      ...positionOf(sight),
    },
    spot: sight,
    sight,
    minutes,
    leadMinutes: 0,
    need: isPicked ? 'picked' : 'optional',
    windowsIn: (stretch) => {
      if (ideaDays.includes(stretch) && !isPicked) return [];
      const worth =
        usualWorth * seasonFactor(sight, stretch) + (isPicked ? WORTH.pick : 0) - costOn(stretch);
      if (worth <= 0) return [];
      const visit = { activity: sight, spot: sight, worth, isPicked };
      const windows = visitWindows(
        setting,
        hasTopFame(sight) ? allowNightOut(stretch) : stretch,
        visit,
        minutes,
      );
      return isScarce && !stretch.isUnsure
        ? [...windows, ...atHeartOfDay(windows, minutes)]
        : windows;
    },
  };
}

/** Lifts the limit of one night out in `NIGHTS_OUT.everyNthEvening`. */
function allowNightOut(stretch: Stretch): Stretch {
  return { ...stretch, hasNightOut: stretch.canStayOut && !stretch.isWeary };
}

function ownCandidate(setting: Setting, ground: Ground, own: OwnSight): Candidate {
  const area = ground.areas.find(({ id }) => id === own.areaId);
  const spot = area && spotIn([area], area);
  const activity = plainActivity(own.minutes, [OWN_SIGHTS.opens, OWN_SIGHTS.closes]);
  const minutes = sittingMinutes(activity);
  const wanted = { activity, spot, worth: WORTH.pick, isPicked: true };
  return {
    entry: {
      kind: 'sight',
      title: own.name,
      placeName: own.name,
      sightId: own.id,
      hint: 'Your pick · Check the hours',
      ...positionOf(spot),
    },
    spot,
    minutes,
    leadMinutes: spot ? OWN_SIGHTS.findingInArea : OWN_SIGHTS.findingInTown,
    need: 'picked',
    windowsIn: (stretch) => visitWindows(setting, stretch, wanted, minutes),
  };
}

/** Only one sight can be under way at a given time, so each day can earn each bonus once. */
function atHeartOfDay(windows: Window[], minutes: number): Window[] {
  if (minutes < LONG_STAY.leastHeartMinutes) return [];
  return LONG_STAY.heartsOfDay.flatMap(({ time, worth }) => {
    const best = bestOf(within(windows, [[time - minutes + 1, time]]), (window) => window.worth);
    return best ? { ...best, worth: best.worth + worth, searchBonus: worth } : [];
  });
}
