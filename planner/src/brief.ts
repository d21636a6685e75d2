import type { Plan } from '@daymark/core/plan/day';
import type { PlanEdit } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';
import type { Unplaced } from '@daymark/core/trips/picks';
import type { Stage, TripDetail } from '@daymark/core/trips/trip';

/** All that the planner is told about a trip. Ids aside, the same brief always gives the same plan. */
export type Brief = Pick<
  TripDetail,
  | 'id'
  | 'startDate'
  | 'endDate'
  | 'adults'
  | 'children'
  | 'stops'
  | 'preferences'
  | 'pickedSights'
  | 'ownSights'
  | 'bookings'
  | 'stays'
>;

export type PlanOptions = {
  /** The plan to differ from, when regenerating. */
  previous?: Plan;
  onStage?: (stage: Stage) => void;
};

export type PlannedTrip = Plan & { unplaced: Unplaced[] };

/** A change to a plan that stands, with the items that it could find no room for. */
export type Replan = { edits: PlanEdit[]; dropped: PlanItem[]; unplaced: Unplaced[] };
