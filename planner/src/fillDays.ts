import { groupBy } from '@daymark/core/groupBy';
import { type Meal, mealSchema } from '@daymark/core/plan/item';
import type { Stage } from '@daymark/core/trips/trip';

import type { Candidate, Step } from './choosing/candidate';
import { chooseSteps } from './choosing/chooseSteps';
import { fillSparseDays, type ListCandidates } from './choosing/fillSparseDays';
import { stretchForMeal } from './choosing/meals';
import { type Ration, rationOf } from './choosing/ration';
import { suitabilityOf } from './choosing/worth';
import type { Draft } from './draft';
import type { Frame, Stretch } from './frames/frame';
import { journeysAround, splitForOuting, startingAt } from './outings/dayOut';
import type { OutingDays } from './outings/outingDays';
import type { Ground } from './setting/locale';
import type { Setting } from './setting/setting';
import { arrange } from './timetable/arrange';
import { seatAtEateries } from './timetable/dining';
import { resumeAfterLunch, withAfternoonBreak } from './timetable/extraSteps';
import { placeOpenMeals } from './timetable/openMeals';
import { addPreDinnerWalks } from './timetable/preDinnerWalks';
import { stepsOf, type Timetable } from './timetable/timeSteps';
import { writeOut } from './timetable/writeOut';
import { PAUSES } from './tuning';

/** What the days are filled from: the guide alone for a new plan, or also a plan that stands. */
export type Supply = {
  candidates: (ground: Ground, stretches: Stretch[], ration: Ration) => Candidate[];
  meal: (stretch: Stretch, meal: Meal) => Step | undefined;
  /** The sights and places to eat that are in the plan already. */
  taken: ReadonlySet<string>;
  /** Stretches that are not being filled, but count when a ground's sights are rationed. */
  otherStretches?: Stretch[];
  /** Multiplies the solver's work budget. Defaults to 1. */
  searchEffort?: number;
};

type Job = { stretch: Stretch; meals: Meal[] };

/** What fills the free time of each frame, by the day's id. */
export function fillDays(
  setting: Setting,
  frames: Frame[],
  outings: OutingDays,
  supply: Supply,
  onStage?: (stage: Stage) => void,
): Map<string, Draft[]> {
  const filled = new Map(frames.map(({ day }): [string, Draft[]] => [day.id, []]));
  // Day trips go first, since the time of each return decides what is left of that day in town.
  const jobs = frames.flatMap(({ day, stretches }) => {
    const [outing, town] = [outings.get(day.id), stretches[0]];
    if (!outing || !town) return withMeals(setting, stretches);
    const dayOut = splitForOuting(setting, town, outing);
    const [away, evening] = withMeals(setting, [dayOut.away, dayOut.evening]);
    const routed = route(setting, away ? [away] : [], supply);
    const drafts = finish(setting, routed, supply).flatMap(([, some]) => some);
    const journeys = journeysAround(setting, dayOut, drafts);
    if (!journeys || !evening) return withMeals(setting, stretches);
    filled.get(day.id)?.push(...journeys, ...drafts);
    return { ...evening, stretch: startingAt(evening.stretch, journeys[1].span[1]) };
  });

  onStage?.('routing');
  const routed = [...groupBy(jobs, ({ stretch }) => stretch.ground.id).values()].map((some) =>
    route(setting, some, supply),
  );
  onStage?.('dining');
  for (const [{ day }, drafts] of routed.flatMap((some) => finish(setting, some, supply)))
    filled.get(day.id)?.push(...drafts);
  return filled;
}

function withMeals(setting: Setting, stretches: Stretch[]): Job[] {
  return stretches.map((stretch) => ({
    stretch,
    meals: mealSchema.options.filter(
      (meal) => stretchForMeal(setting, stretches, meal) === stretch,
    ),
  }));
}

/** Chooses and orders the steps of stretches that all lie in one ground. */
function route(setting: Setting, jobs: Job[], supply: Supply): Timetable[] {
  const stretches = jobs.map(({ stretch }) => stretch);
  const ground = stretches[0]?.ground;
  if (!ground) return [];
  const meals = jobs.flatMap(({ stretch, meals: names }) =>
    names
      .flatMap((name) => supply.meal(stretch, name) ?? [])
      .map((step): Candidate => ({
        ...step,
        need: 'required',
        windowsIn: (other) => (other === stretch ? step.windows : []),
      })),
  );
  const rationedStretches = [...stretches, ...(supply.otherStretches ?? [])]
    .filter((stretch) => stretch.ground.id === ground.id)
    .sort((left, right) => left.dayIndex - right.dayIndex);
  const ration = rationOf(setting, ground, rationedStretches);
  const listCandidates: ListCandidates = (days, dayRation) => [
    ...meals,
    ...supply.candidates(ground, days, dayRation),
  ];
  const candidates = listCandidates(stretches, ration);
  const solved = chooseSteps(setting, stretches, candidates, ration, supply.searchEffort);
  const chosen = fillSparseDays(setting, stretches, solved, ration, listCandidates);
  const timetables = stretches.map((stretch, index) =>
    resumeAfterLunch(setting, arrange(setting, stretch, chosen[index] ?? [])),
  );
  return addPreDinnerWalks(setting, timetables, candidates, ration);
}

/** Finds tables and breaks for the timetables of one ground, and writes each out. */
function finish(setting: Setting, routed: Timetable[], { taken }: Supply): [Stretch, Draft[]][] {
  // Meals are seated before breaks are added, so that a coffee never costs a good lunch.
  const fed = placeOpenMeals(setting, seatAtEateries(setting, routed, taken));
  const rested = fed.map((timetable) => withAfternoonBreak(setting, timetable));
  const ground = routed[0]?.stretch.ground;
  const planned = new Set(routed.flatMap(stepsOf).map(({ sight }) => sight));
  const spares = new Set(
    ground?.sights.filter(
      (sight) =>
        !planned.has(sight) &&
        !taken.has(sight.id) &&
        sight.bookAhead === 'no' &&
        suitabilityOf(setting, sight) >= PAUSES.leastSuitability,
    ),
  );
  return seatAtEateries(setting, rested, taken).map((timetable) => [
    timetable.stretch,
    writeOut(setting, timetable, spares),
  ]);
}
