import { findConflicts } from '@daymark/core/plan/conflicts';
import type { Day } from '@daymark/core/plan/day';
import { durationOf, endOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { spotOf } from '@daymark/planner/draft';
import { isFrameItem } from '@daymark/planner/repair/itemKinds';

import type { Draft } from '../draft/draft';
import { frameOf } from '../draft/grounds';
import { hasBegun, isAppointment, isPause } from '../draft/items';
import { arrivalAt, exactly, type Piece } from './pieces';

/** A day's items that can be given other times, and the steps that they must go round. */
export function splitFixtures(draft: Draft, day: Day): { movable: PlanItem[]; fixtures: Piece[] } {
  const clashes = day.items.some(isAppointment)
    ? findConflicts(frameOf(draft, day).day, draft.setting.surroundings)
    : [];
  const clashesAlready = ({ id }: PlanItem): boolean =>
    clashes.some((clash) => clash.itemId === id || ('other' in clash && clash.other.id === id));
  const isFixture = (item: PlanItem): boolean =>
    isFrameItem(item) ||
    (hasBegun(draft, item) && !draft.holds.get(item.id)?.starts) ||
    (isAppointment(item) && clashesAlready(item) && !draft.holds.has(item.id));

  const { opening, closing } = errandsIn(draft, day);
  const timed = day.items.filter(
    (item) => !isPause(item) && !opening.includes(item) && !closing.includes(item),
  );
  return {
    movable: timed.filter((item) => !isFixture(item)),
    fixtures: toPieces(draft, day, timed.filter(isFixture)),
  };
}

/** Errands at the hotel that take their times from the day's first and last items. */
export function errandsIn(draft: Draft, day: Day): Record<'opening' | 'closing', PlanItem[]> {
  const frame = frameOf(draft, day);
  const errands = day.items.filter(
    (item) => isFrameItem(item) && durationOf(item) === 0 && !hasBegun(draft, item),
  );
  const at = (end: 'opening' | 'closing'): PlanItem[] =>
    errands.filter((item) => frame[end].some(({ role }) => role === item.role));
  return { opening: at('opening'), closing: at('closing') };
}

/** Fixtures may clash with each other, which is no reason to refuse an edit elsewhere in the day. */
function toPieces(draft: Draft, day: Day, fixtures: PlanItem[]): Piece[] {
  const { stretches } = frameOf(draft, day);
  let freeAt = 0;
  return fixtures.map((item) => {
    const start = Math.max(freeAt, startOf(item));
    freeAt = Math.max(start, endOf(item));
    const spot = isFrameItem(item)
      ? stretches.find(({ span }) => span[1] > freeAt)?.from
      : spotOf(item);
    return {
      item,
      toll: 0,
      isFixture: true,
      entry: item,
      spot: spot && arrivalAt(spot),
      minutes: freeAt - start,
      leadMinutes: 0,
      windows: [exactly(start)],
    };
  });
}
