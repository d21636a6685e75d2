import { findConflicts } from '@daymark/core/plan/conflicts';
import type { Day } from '@daymark/core/plan/day';
import { MAX_ITEMS_A_DAY } from '@daymark/core/plan/edits';
import { type PlanItem, startOf, timesOf } from '@daymark/core/plan/item';
import { assembleDay } from '@daymark/planner/assembleDay';
import { isFrameItem, toDraft } from '@daymark/planner/repair/itemKinds';

import { type Draft, withDay, withDisplaced } from '../draft/draft';
import { frameOf, journeysOf } from '../draft/grounds';
import { isPause, visitsIn } from '../draft/items';
import { startsOf } from './arrangements';
import { type Fit, fitFirmly } from './fitDay';
import { errandsIn } from './fixtures';
import { pausesFor } from './pauses';
import { seatMeals } from './seatMeals';

/** Writes out the cheapest of some fits that passes the plan's own test of a day. */
export function settle(...fits: (Fit | undefined)[]): Draft | undefined {
  for (const fit of fits
    .flatMap((each) => each ?? [])
    .sort((one, other) => one.cost - other.cost)) {
    const day = writeDay(fit);
    if (day && !addsConflict(fit.draft, day))
      return withDisplaced(withDay(fit.draft, day), visitsIn({ items: fit.displaced }));
  }
  return undefined;
}

/** Mends a day that has only lost something. One that was past mending already is left as it is. */
export function tidy(draft: Draft, dayId: string): Draft {
  const fit = fitFirmly(draft, dayId);
  return (fit?.displaced.length === 0 && settle(fit)) || draft;
}

export function addsConflict(draft: Draft, day: Day): boolean {
  const { surroundings } = draft.setting;
  const conflicts = findConflicts(day, surroundings);
  const known = conflicts.length > 0 ? findConflicts(frameOf(draft, day).day, surroundings) : [];
  return conflicts.some(
    ({ itemId, kind }) => !known.some((old) => old.itemId === itemId && old.kind === kind),
  );
}

function writeDay(fit: Fit): Day | undefined {
  const { draft, day } = fit;
  const starts = startsOf(fit);
  const timed = fit.pieces.map(({ item, minutes, isFixture }, index) => {
    const start = starts[index] ?? startOf(item);
    return isFixture || start === startOf(item)
      ? item
      : { ...item, ...timesOf([start, start + minutes]) };
  });
  const items = seatMeals(draft, { ...day, items: markDayTrip(timed) });
  const filling = [
    ...items,
    ...pausesFor(draft, { ...day, items }, day.items.filter(isPause)),
  ].sort((one, other) => startOf(one) - startOf(other));

  const { opening, closing } = errandsIn(draft, day);
  if (opening.length + filling.length + closing.length > MAX_ITEMS_A_DAY) return undefined;
  const frame = frameOf(draft, day);
  const keepsEnd = (end: 0 | -1): boolean => {
    const [was, is] = [frame.day.items, filling].map((some) =>
      some.filter((item) => !isFrameItem(item)).at(end),
    );
    return (
      was?.id === is?.id &&
      was?.startTime === is?.startTime &&
      was?.endTime === is?.endTime &&
      !(is && isPause(is))
    );
  };
  const [keepsStart, keepsFinish] = [keepsEnd(0), keepsEnd(-1)];
  return assembleDay(
    draft.setting,
    {
      ...frame,
      day,
      fixed: [...(keepsStart ? opening : []), ...(keepsFinish ? closing : [])].map(toDraft),
      opening: keepsStart ? [] : opening,
      closing: keepsFinish ? [] : closing,
    },
    filling.map(toDraft),
  );
}

function markDayTrip(items: PlanItem[]): PlanItem[] {
  const [out, back] = journeysOf({ items }) ?? [];
  if (!out || !back) return items;
  return items.map((item) => ({
    ...item,
    dayTrip: startOf(out) <= startOf(item) && startOf(item) <= startOf(back),
  }));
}
