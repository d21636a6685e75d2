import type { Spot } from '@daymark/core/geo/point';
import type { Day } from '@daymark/core/plan/day';
import type { Span } from '@daymark/core/time/clock';

import type { Draft, Entry } from '../draft';
import type { Ground, Locale } from '../setting/locale';
import type { Lodging } from '../setting/lodging';

/** Part of a day that is free to be filled, in one place. Each becomes one route for the solver. */
export type Stretch = {
  dayIndex: number;
  day: Day;
  locale: Locale;
  ground: Ground;
  from: Spot;
  to: Spot;
  /** A room to rest in, unless they have checked out. */
  room?: Lodging;
  /** When travel leaves them free. */
  span: Span;
  /** The part of `span` in which they want to be out. */
  hours: Span;
  /** Sunrise and sunset here, which on the day of a move are not the day's. */
  daylight: Span;
  sightMinutes: number;
  /** Multiplies how much it may hold, in a repair. */
  leeway?: number;
  /** Whether they can stay out late: they sleep here, and need not be up early. */
  canStayOut: boolean;
  hasNightOut: boolean;
  /** They are not yet over a long flight. */
  isWeary?: boolean;
  /** The last morning of a trip whose time of leaving is not known. */
  isUnsure?: boolean;
  /** Its span is only a limit: the journeys at its ends are timed to suit what it holds. */
  isElastic?: boolean;
};

/** What travel and lodging settle about a day, before anything is chosen for it. */
export type Frame = {
  day: Day;
  fixed: Draft[];
  /** Errands at the lodging, which take their times from the day's first and last items. */
  opening: Entry[];
  closing: Entry[];
  stretches: Stretch[];
};
