import type { Sight } from '../places/venue';
import type { Pace, Preferences } from './preferences';

/** Minutes of sights in a whole day, without meals and travel. */
const SIGHT_MINUTES: Record<Pace, number> = { relaxed: 240, balanced: 345, full: 450 };

const SHARE_OF_DAY = { toddler: 0.7, child: 0.8, teenager: 0.95, adult: 1 };
const BIG_GROUP_SHARE = 0.88;
const LESS_WALKING_SHARE = 0.9;

const BIG_GROUP = 6;
const SCHOOL_AGE = 5;
const TEENAGE = 13;

/** A night out tires, but takes none of the daytime. */
const EVENING_WEIGHT = 0.4;

export type Travellers = { adults: number; children: number } & Pick<
  Preferences,
  'pace' | 'childAges' | 'lessWalking'
>;

export type AgeBand = keyof typeof SHARE_OF_DAY;

type Visit = Pick<Sight, 'minutes' | 'bestTime'>;

/** The youngest traveller sets the day. A child of unknown age is taken to be at school. */
export function youngestOf({ children, childAges }: Travellers): AgeBand {
  if (children === 0) return 'adult';
  const age = Math.min(...childAges, childAges.length < children ? SCHOOL_AGE : Infinity);
  if (age < SCHOOL_AGE) return 'toddler';
  return age < TEENAGE ? 'child' : 'teenager';
}

export function isBigGroup({ adults, children }: Travellers): boolean {
  return adults + children >= BIG_GROUP;
}

export function sightMinutesADay(travellers: Travellers): number {
  return Math.round(
    SIGHT_MINUTES[travellers.pace] *
      SHARE_OF_DAY[youngestOf(travellers)] *
      (isBigGroup(travellers) ? BIG_GROUP_SHARE : 1) *
      (travellers.lessWalking ? LESS_WALKING_SHARE : 1),
  );
}

/** What one sight takes from a day's minutes. However long it is, it takes no more than the day. */
export function sightLoad({ minutes, bestTime }: Visit, minutesADay: number): number {
  return Math.min(minutesADay, Math.round(minutes * (bestTime === 'evening' ? EVENING_WEIGHT : 1)));
}

/** The share of a trip that these sights fill. Over 1, the days outrun the pace or some are left out. */
export function pickLoad(picks: Visit[], nights: number, travellers: Travellers): number {
  const minutesADay = sightMinutesADay(travellers);
  const minutes = picks.reduce((sum, pick) => sum + sightLoad(pick, minutesADay), 0);
  return minutes / (minutesADay * Math.max(1, nights));
}
