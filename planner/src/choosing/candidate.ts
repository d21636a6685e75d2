import type { Spot } from '@daymark/core/geo/point';
import type { Sight } from '@daymark/core/places/venue';

import type { Entry } from '../draft';
import type { Stretch } from '../frames/frame';

/** A start from `earliest` to `latest` is worth so much. Windows may overlap. */
export type Window = {
  earliest: number;
  latest: number;
  worth: number;
  /** The part of `worth` that only selects the day, and is ignored when the day is timed. */
  searchBonus?: number;
};

/** Something to do in one stretch. Without a spot, it is done wherever the step before it was. */
export type Step = {
  entry: Entry;
  spot?: Spot;
  minutes: number;
  /** Time for getting there, where that cannot be worked out from a position. */
  leadMinutes: number;
  windows: Window[];
  sight?: Sight;
  /** A meal or break whose place is settled, so that none is looked for. */
  isSeated?: boolean;
};

/** Something that could be done in any stretch in which it has a window. */
export type Candidate = Omit<Step, 'windows'> & {
  /** Picks give way only to what is required, and only when they cannot all fit. */
  need: 'required' | 'picked' | 'optional';
  windowsIn: (stretch: Stretch) => Window[];
};
