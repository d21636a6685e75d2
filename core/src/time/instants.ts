import { MS_PER_MINUTE } from './units';

/** `from` and `to` are ISO 8601 instants. The result is rounded, and negative if `to` is earlier. */
export function getMinutesBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / MS_PER_MINUTE);
}

/** Returns an ISO 8601 instant in UTC, whatever the offset of `instant`. */
export function addMinutes(instant: string, minutes: number): string {
  return new Date(Date.parse(instant) + minutes * MS_PER_MINUTE).toISOString();
}
