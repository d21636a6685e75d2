import type { Day } from '@daymark/core/plan/day';
import { type PlanItem, startOf } from '@daymark/core/plan/item';
import { freshSupply } from '@daymark/planner/choosing/freshSupply';
import { type Draft as PlannerDraft, toItem } from '@daymark/planner/draft';
import { fillDays, type Supply } from '@daymark/planner/fillDays';
import type { Frame, Stretch } from '@daymark/planner/frames/frame';
import { isFrameItem } from '@daymark/planner/repair/itemKinds';
import type { Outing } from '@daymark/planner/setting/locale';

import { type Draft, takenVenueIds, withDay } from '../draft/draft';
import { frameOf } from '../draft/grounds';
import { fitFirmly } from '../fitting/fitDay';
import { settle } from '../fitting/settle';

/** Tried in order, since a distant day trip may fit only with an earlier start than usual. */
const MINUTES_EARLIER = [0, 75, 120];

/** `staying` are the items that the new day is fitted round, and `sightId` a sight that it must have. */
type Wish = { staying: PlanItem[]; outing?: Outing; sightId?: string };

/** Has the planner write a day afresh, in town or on a day trip, from what is not in the plan yet. */
export function refill(
  draft: Draft,
  day: Day,
  { staying, outing, sightId }: Wish,
): Draft | undefined {
  const { brief, variation } = draft.setting;
  const setting = {
    ...draft.setting,
    brief: {
      ...brief,
      ownSights: [],
      pickedSights: [...brief.pickedSights, ...(sightId ? [sightId] : [])],
    },
    variation: variation + 1,
  };
  const fresh = freshSupply(setting);
  const taken = takenVenueIds(draft);
  const supply: Supply = {
    ...fresh,
    taken,
    candidates: (...where) =>
      fresh.candidates(...where).filter(({ entry }) => !taken.has(entry.sightId ?? '')),
  };
  const outings = new Map(outing ? [[day.id, outing]] : []);
  const fillFrame = (frame: Frame): PlannerDraft[] | undefined => {
    const drafts =
      fillDays(setting, [frame], outings, { ...supply, taken: new Set(taken) }).get(day.id) ?? [];
    return !outing || drafts.some(({ entry }) => entry.role === 'outing') ? drafts : undefined;
  };
  let filling: PlannerDraft[] | undefined;
  for (const minutes of MINUTES_EARLIER)
    filling ??= fillFrame(startEarlier(frameOf(draft, day), minutes));
  if (!filling) return undefined;

  // A dinner in town is kept, and found another table only if the new day leaves it out of the way.
  const isDinnerInTown = ({ meal, dayTrip }: Partial<PlanItem>): boolean =>
    meal === 'dinner' && !dayTrip;
  const keepsDinner = filling.some(({ entry }) => isDinnerInTown(entry));
  const kept = day.items.filter(
    (item) => isFrameItem(item) || staying.includes(item) || (keepsDinner && isDinnerInTown(item)),
  );
  const written = filling
    .map((each) => toItem(each, day.id))
    .filter(({ meal }) => !meal || !kept.some((item) => item.meal === meal))
    .map((item) => {
      const old = item.meal && day.items.find(({ meal }) => meal === item.meal);
      return old ? { ...item, id: old.id, notes: old.notes } : item;
    });
  const items = [...kept, ...written].sort((one, other) => startOf(one) - startOf(other));
  return settle(fitFirmly(withDay(draft, { ...day, items }), day.id));
}

function startEarlier(frame: Frame, minutes: number): Frame {
  const stretches = frame.stretches.map(({ hours: [start, end], ...stretch }): Stretch => ({
    ...stretch,
    hours: [Math.max(stretch.span[0], start - minutes), end],
  }));
  return { ...frame, stretches };
}
