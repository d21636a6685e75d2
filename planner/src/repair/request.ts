/** How far one day may change. By default its sights may move or go, and it gains no others of its own accord. */
export type DayRequest = {
  dayId: string;
  /** Its sights move to no other day. One is dropped only for a pick or a more valuable displaced sight. */
  keepsItsSights?: boolean;
  /** Its spare time is filled from the guide. */
  takesNewSights?: boolean;
  /** Its times and meals are written afresh, even if its sights stay the same. */
  isRewritten?: boolean;
  /** Multiplies how much it may hold at the trip's pace. */
  leeway?: number;
};

export type ReplanRequest = {
  /** Every other day stands. */
  days: DayRequest[];
  /** Picks that are not in the plan, and may go on any of the days. */
  mustSee?: string[];
  /** Sights to take out of the days, and not to put back. */
  leaveOut?: string[];
  /** Multiplies the solver's work budget. Defaults to 1. */
  searchEffort?: number;
};
