/** What each way of making room costs, in the planner's minutes of travel. */
export const TOLL = {
  /** For moving an item by up to so many minutes. */
  shifts: [
    { minutes: 15, cost: 10 },
    { minutes: 45, cost: 22 },
    { minutes: 120, cost: 42 },
    { minutes: Infinity, cost: 65 },
  ],
  /** What the traveller added or annotated may be booked for its time. */
  theirShiftFactor: 4,
  /** A newcomer only leans towards the time that it is given. */
  newcomerShiftFactor: 0.6,
  lateVisit: 70,
  oddHour: 140,
  nearlyMealtime: 70,
  oddMealtime: 380,
  otherEatery: 38,
  otherArea: 8,
  trim: 45,
  trimmedMinute: 1,
  /** For each item between two that were asked for one after the other. */
  itemBetween: 60,
  displacement: 320,
  /** For each minute of sights beyond the trip's pace, in choosing a day. */
  overloadedMinute: 0.4,
  /** A fit that adds no more than this is not worth trying to better. */
  slight: 70,
  /** The most that something which nobody asked for by name may add. */
  bearable: 130,
};

/** The shares of its usual length to which a visit may be cut, and the length below which none is. */
export const TRIMS = { shares: [0.87, 0.72], leastMinutes: 30 };
