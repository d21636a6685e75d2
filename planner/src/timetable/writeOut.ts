import type { Sight } from '@daymark/core/places/venue';

import type { Draft } from '../draft';
import type { Setting } from '../setting/setting';
import { DAY, PAUSES } from '../tuning';
import { sightHint } from '../wording/hints';
import { pausesOf } from './pauses';
import { finishOf, type Timetable } from './timeSteps';

/** A timetable as the traveller reads it: each step with its hint, and every gap accounted for. */
export function writeOut(setting: Setting, timetable: Timetable, spares: Set<Sight>): Draft[] {
  const settled = withLieIn(timetable);
  const { stretch } = settled;
  const drafts = settled.timed.map((timed): Draft => {
    const { entry, sight } = timed.step;
    const draft: Draft = { entry, span: [timed.start, finishOf(timed)] };
    return sight
      ? { ...draft, entry: { ...entry, hint: sightHint(sight, stretch, draft.span) } }
      : draft;
  });
  const dayTrip = stretch.ground !== stretch.locale.town;
  return [...drafts, ...pausesOf(setting, settled, spares)]
    .map(({ entry, span }) => ({ entry: { ...entry, dayTrip }, span }))
    .sort((one, other) => one.span[0] - other.span[0]);
}

/** Nobody gets up early in order to wait, so a morning with time to spare starts later. */
function withLieIn(timetable: Timetable): Timetable {
  const { timed, stretch } = timetable;
  const waiting = timed.findIndex(({ wait }, index) => index > 0 && wait > 0);
  const [first, delayed] = [timed[0], timed[waiting]];
  if (!first || !delayed || stretch.span[0] > DAY.smallHoursEnd) return timetable;
  if (timed.slice(0, waiting).some(({ step }) => step.entry.meal)) return timetable;
  const shift = Math.min(
    delayed.wait,
    Math.max(0, PAUSES.latestLieIn - first.start),
    ...timed.slice(0, waiting).map(({ window, start }) => window.latest - start),
  );
  return {
    ...timetable,
    timed: timed.map((each, index) => {
      if (index < waiting) return { ...each, start: each.start + shift };
      return each === delayed ? { ...each, wait: each.wait - shift } : each;
    }),
  };
}
