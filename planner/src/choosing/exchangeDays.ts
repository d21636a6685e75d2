import { sumOf } from '../collections';
import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { timeSteps } from '../timetable/timeSteps';
import { COST, SEARCH, WORTH } from '../tuning';
import { type Entrant, stepIn } from './buildProblem';
import type { Step } from './candidate';
import { hasTopFame } from './worth';

/**
 * Exchanges whole days between dates where that is better, as when it brings the essential sights
 * forward. The solver moves a few stops at a time, so on a long stay it seldom finds this itself.
 */
export function exchangeDays(
  setting: Setting,
  stretches: Stretch[],
  capacities: number[][],
  solved: Entrant[][],
): Entrant[][] {
  const costOn = (index: number, route: Entrant[] | undefined): number => {
    const stretch = stretches[index];
    if (!stretch || !route?.every(({ windows }) => windows[index]?.length)) return Infinity;
    const isOver = capacities[index]?.some(
      (most, kind) => sumOf(route, ({ loads }) => loads[kind] ?? 0) > most,
    );
    if (isOver) return Infinity;
    const steps = route.map((entrant) => stepIn(entrant, index));
    const firstDayCost = index === 0 && !hasTopSight(stretch, steps) ? COST.minorFirstDay : 0;
    return (timeSteps(setting, stretch, steps)?.cost ?? Infinity) + firstDayCost;
  };
  const days = solved.map((route, index) => ({ index, route, cost: costOn(index, route) }));
  for (let pass = 0; pass < SEARCH.exchangePasses; pass += 1) {
    for (const one of days) {
      for (const other of days.slice(one.index + 1)) {
        const [here, there] = [
          withMealsOf(one.route, other.route),
          withMealsOf(other.route, one.route),
        ];
        const [costHere, costThere] = [costOn(one.index, here), costOn(other.index, there)];
        if (!here || !there || costHere + costThere >= one.cost + other.cost) continue;
        Object.assign(one, { route: here, cost: costHere });
        Object.assign(other, { route: there, cost: costThere });
      }
    }
  }
  return days.map(({ route }) => route);
}

function hasTopSight({ ground }: Stretch, steps: Step[]): boolean {
  const topSights = ground.sights.slice(0, WORTH.byRank.length);
  return steps.some(({ sight }) => sight && hasTopFame(sight) && topSights.includes(sight));
}

/** Meals belong to their date, so a day can move only to a date that has the same ones. */
function withMealsOf(host: Entrant[], guest: Entrant[]): Entrant[] | undefined {
  const isMeal = ({ candidate }: Entrant): boolean => Boolean(candidate.entry.meal);
  const meals = host.filter(isMeal);
  if (meals.length !== guest.filter(isMeal).length) return undefined;
  return guest.map((entrant) => (isMeal(entrant) ? (meals.shift() ?? entrant) : entrant));
}
