import type { Frame } from '../frames/frame';
import { isWholeDay } from '../frames/stretches';
import type { Ground, Outing } from '../setting/locale';

/** The day trip that each day is given over to, by the day's id. */
export type OutingDays = Map<string, Outing>;

/** The day trips of a plan that stands, where their days are still free for them. */
export function standingOutings(frames: Frame[]): OutingDays {
  const standing: OutingDays = new Map();
  for (const { day, stretches } of frames) {
    const [stretch] = stretches;
    const wayOut = day.items.find(({ role }) => role === 'outing');
    const outing = stretch?.locale.outings.find(({ name }) => name === wayOut?.placeName);
    if (!stretch || !outing || stretches.length > 1 || !isWholeDay(stretch)) continue;
    if (!groundsOf(frames, standing).includes(outing)) standing.set(day.id, outing);
  }
  return standing;
}

export function groundsOf(frames: Frame[], chosen: OutingDays): Ground[] {
  return [
    ...frames.flatMap(({ stretches }) => stretches.map(({ ground }) => ground)),
    ...chosen.values(),
  ];
}
