import type { CalendarDate } from '@daymark/core/time/dates';

import type { EditCall, Reshaping } from '../../tools/edits/editCall';
import { foremost, mentionsOf, type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import { dateOf, plannedItems, type Scene } from '../scene';
import { Unclear, whichDay } from '../unclear';
import { dateInMind, datesAsked, datesRuledOut } from './dates';
import { clockTimeAsked, USUAL_TIMES } from './times';

const WHOLE_TRIP = phrases(
  'trip, week, itinerary, days, overall, everything, whole thing, holiday, vacation, throughout, never, always',
);
const VAGUE_TIMES = new Map(
  Object.entries({ lunch: '13:00', lunchtime: '13:00', afternoon: '15:00' }),
);
/** Nobody means these for every day unless they say so. */
const FOR_ONE_DAY: Reshaping['is'][] = ['free', 'rain', 'different'];

export function reshapeCalls(is: Reshaping['is'], given: Request, scene: Scene): EditCall[] {
  // "Keep Friday free" does not rule Friday out.
  const isKeptSo =
    says(given, ['keep @day', 'keeping @day']) && mentionsOf(given, 'day').length === 1;
  const request = isKeptSo
    ? {
        ...given,
        mentions: given.mentions.map((each) =>
          each.type === 'day' ? { ...each, role: 'main' as const } : each,
        ),
      }
    : given;
  const dates = datesToReshape(is, request, scene).filter(
    (date) => !datesRuledOut(request).includes(date),
  );
  return reshapings(is, request).map((reshaping) => ({ tool: 'reshape', dates, reshaping }));
}

function datesToReshape(is: Reshaping['is'], request: Request, scene: Scene): CalendarDate[] {
  const asked = datesAsked(request, scene);
  if (asked.length > 0) return asked;
  const named = mentionsOf(request, 'item').filter(({ role }) => role !== 'except');
  const [item] = plannedItems(
    named.flatMap(({ anchors }) => anchors),
    scene,
  );
  if (item) return [dateOf(item, scene)];
  const isForAll = says(request, WHOLE_TRIP) || datesRuledOut(request).length > 0;
  const inMind = isForAll ? undefined : dateInMind(scene);
  if (inMind) return [inMind];
  if (
    FOR_ONE_DAY.includes(is) &&
    !(isForAll && is !== 'free') &&
    scene.calendar.numbered.length > 1
  )
    throw whichDay('Which day is that for?', scene);
  return scene.calendar.numbered;
}

function reshapings(is: Reshaping['is'], request: Request): Reshaping[] {
  switch (is) {
    case 'slower': {
      const limit = foremost(mentionsOf(request, 'sights')).at(-1);
      const isComplaint = says(request, [
        '@sights is too',
        '@sights is a lot',
        '@sights in',
        '@sights on @day is',
      ]);
      return [{ is, mostSights: limit && !isComplaint ? Math.round(limit.amount) : undefined }];
    }
    case 'late-start':
      return [{ is, time: clockTimeAsked(request, USUAL_TIMES.midday) ?? getVagueTime(request) }];
    case 'early-start':
      return [{ is, time: clockTimeAsked(request, USUAL_TIMES.morning) }];
    case 'early-finish':
      return [
        {
          is,
          time: clockTimeAsked(request, USUAL_TIMES.afternoon + 2 * 60) ?? getVagueTime(request),
        },
      ];
    case 'early-night':
      return [{ is, time: clockTimeAsked(request, USUAL_TIMES.night) }];
    case 'free': {
      const parts = foremost(mentionsOf(request, 'part')).map(({ partOfDay }) => partOfDay);
      if (
        says(request, ['before @meal', 'until @meal', 'first half']) &&
        parts.length === 0 &&
        mentionsOf(request, 'meal').every(({ meal }) => meal === 'lunch')
      )
        return [{ is, partOfDay: 'morning' }];
      if (says(request, ['second half'])) return [{ is, partOfDay: 'afternoon' }];
      if (mentionsOf(request, 'meal').some(({ role }) => role === 'after' || role === 'from'))
        return [
          {
            is,
            partOfDay: mentionsOf(request, 'meal')[0]?.meal === 'lunch' ? 'afternoon' : 'evening',
          },
        ];
      return parts.length > 0
        ? [...new Set(parts)].map((partOfDay) => ({ is, partOfDay }))
        : [{ is }];
    }
    case 'more-of':
    case 'fewer-of':
    case 'none-of': {
      const kinds = foremost(mentionsOf(request, 'kind'));
      if (kinds.length > 0) return kinds.map(({ kind }) => ({ is, kind }));
      const options = phrases('Museums, Churches, Parks, Markets, Viewpoints').map((label) => ({
        label,
      }));
      throw new Unclear({ text: 'Which kind of sight do you mean?', wants: 'thing', options });
    }
    default:
      return [{ is }];
  }
}

/** The time of "after lunch" or "by mid afternoon". */
function getVagueTime(request: Request): string | undefined {
  const isBound = says(request, ['after', 'by', 'until', 'before']);
  return isBound
    ? mentionsOf(request, 'meal', 'part')
        .map(({ words }) => VAGUE_TIMES.get(words))
        .find(Boolean)
    : undefined;
}
