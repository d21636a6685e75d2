import {
  type ClockTime,
  MINUTES_A_DAY,
  type Span,
  toClockTime,
  toMinutes,
} from '@daymark/core/time/clock';

import type { Traveller } from '../situation';
import { sayCount } from './sentences';

type Reader = Pick<Traveller, 'clock'>;

/** "19:30" or "7:30 pm", from a clock time or minutes since midnight. */
export function sayTime(time: ClockTime | number, { clock }: Reader): string {
  const reading = toClockTime(typeof time === 'number' ? time : toMinutes(time));
  if (clock === '24h') return reading;
  const hour = Number(reading.slice(0, 2));
  return `${hour % 12 || 12}${reading.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "09:00 to 18:00", or "19:00 to midnight". */
export function saySpan([from, to]: Span, reader: Reader): string {
  return `${sayTime(from, reader)} to ${to === MINUTES_A_DAY ? 'midnight' : sayTime(to, reader)}`;
}

/** "45 minutes", "2 hours" or "1 hour 30 minutes". */
export function sayDuration(minutes: number): string {
  const hours = Math.floor(Math.round(minutes) / 60);
  const rest = Math.round(minutes) % 60;
  if (hours === 0) return sayCount(rest, 'minute');
  return sayCount(hours, 'hour') + (rest > 0 ? ` ${sayCount(rest, 'minute')}` : '');
}
