import type { Atlas } from '@daymark/atlas/atlas';
import { toPlan } from '@daymark/core/plan/day';

import { assembleDay } from './assembleDay';
import { auditPlan, UnsoundPlanError } from './audit';
import type { Brief, PlannedTrip, PlanOptions } from './brief';
import { freshSupply } from './choosing/freshSupply';
import { fillDays } from './fillDays';
import { frameDays } from './frames/frameDays';
import { chooseOutings } from './outings/chooseOutings';
import { createSetting } from './setting/setting';
import { titleOf } from './wording/titles';
import { listUnplaced } from './wording/unplaced';

/** Turns a brief into days. It throws rather than return a plan that cannot be done. */
export function planTrip(atlas: Atlas, brief: Brief, options: PlanOptions = {}): PlannedTrip {
  const { previous, onStage } = options;
  onStage?.('choosing');
  const setting = createSetting(atlas, brief, previous);
  const frames = frameDays(setting);
  const outings = chooseOutings(setting, frames);
  const filled = fillDays(setting, frames, outings, freshSupply(setting), onStage);
  const days = frames
    .map((frame) => assembleDay(setting, frame, filled.get(frame.day.id) ?? []))
    .map((day) => ({ ...day, summary: titleOf(setting, day) }));

  onStage?.('checking');
  const faults = auditPlan(setting, frames, days);
  if (faults.length > 0) throw new UnsoundPlanError(faults);
  return { ...toPlan(days), unplaced: listUnplaced(setting, frames, days) };
}
