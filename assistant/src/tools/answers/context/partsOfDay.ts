import type { Day } from '@daymark/core/plan/day';
import type { Span } from '@daymark/core/time/clock';

import type { PartOfDay } from '../../arguments';

const HOUR = 60;

const HOURS: Record<PartOfDay, [from: number, to: number]> = {
  morning: [6, 12],
  midday: [12, 14],
  afternoon: [13, 18],
  sunset: [18, 20],
  evening: [18.5, 24],
  night: [20, 26],
};

export function spanOfPart(part: PartOfDay, day: Day | undefined): Span {
  if (part === 'sunset' && day) return [day.daylight[1] - HOUR / 2, day.daylight[1] + HOUR / 2];
  const [from, to] = HOURS[part];
  return [from * HOUR, to * HOUR];
}

/** "in the morning" or "at sunset". */
export function sayPart(part: PartOfDay): string {
  return ['morning', 'afternoon', 'evening'].includes(part) ? `in the ${part}` : `at ${part}`;
}
