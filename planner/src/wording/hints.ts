import { isAllDay } from '@daymark/core/places/hours';
import type { Sight, Venue } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import type { Span } from '@daymark/core/time/clock';
import { joinDetails } from '@daymark/core/wording/grammar';

import type { Stretch } from '../frames/frame';
import { sunsetOf } from '../setting/sun';

export const HOLIDAY_HINT = 'Holiday: check the hours';

export function hasDoor({ hours }: Venue): boolean {
  return !hours.every(({ spans }) => spans.some(isAllDay));
}

/** What to do about a place comes before why to go, since a row may cut off the end. */
export function venueHint(venue: Venue, { holiday }: Day, remark?: string | false): string {
  const warnings = joinDetails(
    venue.source?.kind === 'draft' && 'Unverified',
    venue.source?.kind === 'wikivoyage' && venue.source.hasAssumedHours && 'Hours not known',
    holiday !== null && hasDoor(venue) && HOLIDAY_HINT,
    venue.bookAhead !== 'no' && 'Book ahead',
  );
  return joinDetails(warnings || remark, venue.why);
}

export function sightHint(sight: Sight, { day, daylight }: Stretch, [start, end]: Span): string {
  const sunset = sunsetOf(daylight) ?? -1;
  const isAtSunset = sight.bestTime === 'sunset' && start <= sunset && sunset <= end;
  return venueHint(sight, day, isAtSunset && !/sunset/i.test(sight.why) && 'For sunset');
}
