/** What each step of the search counts against the budget, in proportion to its measured time. */
export const WORK = { iteration: 150, gapSifted: 12, stopTested: 3, visitTimed: 4 } as const;

/** Stands in for a clock, so that a search stops at the same point on every machine. */
export type WorkMeter = { done: number };
