import { venueIdOf } from '@daymark/core/plan/item';
import { toClockTime } from '@daymark/core/time/clock';

import type { Activity, EditCall, When } from '../../tools/edits/editCall';
import { foremost, mentionsOf, type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import { dateOf, plannedItems, type Scene } from '../scene';
import { Unclear, whichDay } from '../unclear';
import { activitiesAsked } from './activities';
import { dateInMind, daysAsked, isAnyDay, tripDates } from './dates';
import { dayTripCalls, namesOuting } from './dayTripCalls';
import { listedAt } from './items';
import { isSubject, PRONOUNS, targetsOf } from './targets';
import { clampLength, lengthAsked, spanAsked } from './times';
import { isBlank, usualTime, whenAsked } from './when';
import { foodAsked } from './wishes';

const ANYTHING = phrases(
  'something, anything, another, one more, whatever, a sight, an activity, @sights',
);

/** The tokeniser expands "its" to "it is". */
const VACATED_SLOT = phrases(
  'it is place, it is slot, it is spot, it is old, where it was, same slot, that slot',
);
const SAME_DAY = phrases('to that, to it, in there, into that, onto that, the gap');

export function addCalls(request: Request, scene: Scene): EditCall[] {
  if (namesOuting(request)) return dayTripCalls(request, scene);
  const asMeal = mentionsOf(request, 'meal').find(isSubject)?.meal;
  const isPlanned =
    mentionsOf(request, 'item', 'venue').find(isSubject)?.type === 'item' &&
    mentionsOf(request, 'venue').length === 0;
  const activities = isPlanned && !request.phrase ? [] : activitiesAsked(request, scene);
  if (activities.length > 0)
    return activities.flatMap((activity) => placeActivity(activity, request, scene));

  const meansFocus =
    !asMeal &&
    says(request, PRONOUNS) &&
    !says(request, ANYTHING) &&
    plannedItems(scene.memory.focus, scene).length > 0;
  const isPlannedChoice =
    !asMeal &&
    plannedItems(
      mentionsOf(request, 'choice').flatMap((each) => listedAt(each, scene) ?? []),
      scene,
    ).length > 0;
  if (isPlanned || meansFocus || isPlannedChoice) return addPlanned(request, scene);
  if (asMeal) return placeActivity({ is: 'food', ...foodAsked(request) }, request, scene);
  if (says(request, ANYTHING)) return placeActivity({ is: 'anything' }, request, scene);
  throw new Unclear({ text: 'What would you like to add?', wants: 'phrase' });
}

/** To add a sight that is in the plan is to move it, or to be told that it is there. */
function addPlanned(request: Request, scene: Scene): EditCall[] {
  const named = {
    ...request,
    mentions: request.mentions.filter((each) => each.type !== 'meal' || !isSubject(each)),
  };
  return targetsOf({ ...named, intent: 'move' }, scene).flatMap((item): EditCall[] => {
    const venueId = venueIdOf(item);
    const when = whenAsked(request, scene, item);
    if (venueId && (item.eateryId || isBlank(when)))
      return placeActivity({ is: 'venue', venueId }, request, scene);
    return [{ tool: 'move', itemId: item.id, when }];
  });
}

function placeActivity(activity: Activity, request: Request, scene: Scene): EditCall[] {
  const span = spanAsked(request, usualTime(request));
  const when: When = { ...whenAsked(request, scene), ...(span && { time: toClockTime(span[0]) }) };
  const minutes = span && span[1] > span[0] ? clampLength(span[1] - span[0]) : lengthAsked(request);
  const asMeal =
    activity.is === 'kind' ? undefined : mentionsOf(request, 'meal').find(isSubject)?.meal;

  const days = foremost(daysAsked(request)).filter(
    (day) => day.dates.length > 1 && !isAnyDay(day, scene),
  );
  const dates = days.length === 1 ? days.flatMap((day) => tripDates(day, scene)) : [when.date];
  return dates.map((date) => {
    // A time or a meal is no use without its day, whereas "add the zoo" can go wherever it fits.
    const needsDay = asMeal ?? (activity.is === 'own' && when.time);
    const [vacated] = says(request, VACATED_SLOT) ? plannedItems(scene.memory.focus, scene) : [];
    const settled =
      date ??
      (vacated && dateOf(vacated, scene)) ??
      (needsDay || when.time || when.partOfDay || says(request, SAME_DAY)
        ? dateInMind(scene)
        : undefined);
    if (!settled && needsDay) throw whichDay('Which day is that for?', scene);
    return { tool: 'add', activity, when: { ...when, date: settled }, minutes, asMeal };
  });
}
