import type { Sight } from '@daymark/core/places/venue';

import { sumOf } from '../collections';
import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { solve, WORK_PER_MILLISECOND } from '../solver/solve';
import { COST, LONG_STAY, SEARCH, SHARE, WORTH } from '../tuning';
import { buildProblem, type Entrant, stepIn } from './buildProblem';
import type { Candidate, Step } from './candidate';
import { exchangeDays } from './exchangeDays';
import { capacitiesOf, loadsOf } from './loads';
import type { Ration } from './ration';
import { forLengthOf } from './worth';

type Choice = { steps: Step[][]; isComplete: boolean };

/** Shares candidates between the stretches of one ground, in an order that can be done. */
export function chooseSteps(
  setting: Setting,
  stretches: Stretch[],
  candidates: Candidate[],
  ration: Ration,
  searchEffort = 1,
): Step[][] {
  const entrants = candidates
    .map((candidate): Entrant => ({
      candidate,
      windows: stretches.map((each) => candidate.windowsIn(each).filter(({ worth }) => worth > 0)),
      loads: loadsOf(candidate, ration.minutesADay),
      isRequired: candidate.need !== 'optional',
      bonus: 0,
    }))
    .filter(({ windows }) => windows.some(({ length }) => length > 0));
  const capacities = stretches.map((stretch) => {
    const minutes = Math.min(stretch.sightMinutes, ration.minutesADay);
    // A day that the traveller has made fuller than their pace keeps what it has.
    const standing = entrants.filter(({ candidate }) => candidate.entry.dayId === stretch.day.id);
    return capacitiesOf(setting, stretch, { minutes, highlights: ration.highlightsADay }).map(
      (most, kind) =>
        Math.max(
          most,
          sumOf(standing, ({ loads }) => loads[kind] ?? 0),
        ),
    );
  });

  const choice = search(setting, stretches, capacities, entrants, {
    hopMinutes: getHopCost(setting, stretches),
    searchEffort,
  });
  if (choice.isComplete) return choice.steps;
  // A hop is charged as time, which days that are crowded with picks cannot spare.
  const room = roomBesidePicks(capacities, entrants);
  const rankedSights = stretches[0]?.ground.sights ?? [];
  const relaxed = entrants.map((entrant) => relaxLimits(entrant, rankedSights));
  return search(setting, stretches, room, relaxed, { hopMinutes: 0, searchEffort: 1 }).steps;
}

function getHopCost({ brief: { preferences }, party }: Setting, stretches: Stretch[]): number {
  // A day trip has no other day to which a distant sight could move.
  if (stretches.every(({ isElastic }) => isElastic)) return 0;
  const tiresEasily = party.hasYoungChildren || preferences.pace === 'relaxed';
  return tiresEasily ? COST.hop.tiring : COST.hop.usual;
}

/** When picks overflow the pace, only the clock limits them, and meals come before them. */
function relaxLimits(entrant: Entrant, rankedSights: Sight[]): Entrant {
  const { need } = entrant.candidate;
  if (need === 'optional') return entrant;
  const loads = entrant.loads.map(() => 0);
  return need === 'picked'
    ? {
        ...entrant,
        loads,
        isRequired: false,
        bonus: getCrowdedBonus(entrant.candidate, rankedSights),
      }
    : { ...entrant, loads };
}

/** Scales with length and fame, or several short minor picks would displace one major pick. */
function getCrowdedBonus({ sight, minutes }: Candidate, rankedSights: Sight[]): number {
  const bonus = Math.max(WORTH.crowdedPick, forLengthOf({ minutes }, WORTH.crowdedPick));
  if (!sight) return bonus * WORTH.crowdedOwnSight;
  const fameFactor = WORTH.crowdedPickByFame[sight.fame - 1] ?? 1;
  return bonus * fameFactor * (WORTH.byRank[rankedSights.indexOf(sight)] ?? 1);
}

function removeSearchBonuses(step: Step): Step {
  const windows = step.windows.map(({ earliest, latest, worth, searchBonus = 0 }) => ({
    earliest,
    latest,
    worth: worth - searchBonus,
  }));
  return { ...step, windows };
}

/** The capacities that are left, on average, once the picks have had their share. */
function roomBesidePicks(capacities: number[][], entrants: Entrant[]): number[][] {
  const picks = entrants.filter(({ candidate }) => candidate.need === 'picked');
  return capacities.map((own) =>
    own.map((most, kind) => {
      const taken = sumOf(picks, ({ loads }) => loads[kind] ?? 0) * SHARE.spread;
      const total = sumOf(capacities, (each) => each[kind] ?? 0);
      return Math.max(0, Math.floor(most * (1 - taken / Math.max(1, total))));
    }),
  );
}

function search(
  setting: Setting,
  stretches: Stretch[],
  capacities: number[][],
  entrants: Entrant[],
  { hopMinutes, searchEffort }: { hopMinutes: number; searchEffort: number },
): Choice {
  const isLong = setting.dates.length > LONG_STAY.nights + 1;
  const milliseconds = isLong ? SEARCH.longTripMillisecondsADay : SEARCH.millisecondsADay;
  const problem = buildProblem(setting, stretches, capacities, entrants, hopMinutes);
  const slots = sumOf(problem.stops, (stop) => stop.slots.length);
  const { routes } = solve(problem, {
    seed: setting.variation + 1,
    workBudget:
      Math.min(stretches.length * milliseconds, slots * SEARCH.millisecondsASlot) *
      searchEffort *
      WORK_PER_MILLISECOND,
  });
  const solved = routes.map((visits) => visits.flatMap(({ stop }) => entrants[stop] ?? []));
  const placed = new Set(solved.flat());
  return {
    steps: exchangeDays(setting, stretches, capacities, solved).map((route, index) =>
      route.map((entrant) => removeSearchBonuses(stepIn(entrant, index))),
    ),
    isComplete: entrants.every((entrant) => placed.has(entrant) || !entrant.isRequired),
  };
}
