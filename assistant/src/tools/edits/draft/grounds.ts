import type { Venue } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import { durationOf, endOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { spotOf } from '@daymark/planner/draft';
import type { Frame, Stretch } from '@daymark/planner/frames/frame';
import { outingStretch } from '@daymark/planner/frames/stretches';
import { startingAt } from '@daymark/planner/outings/dayOut';
import type { Ground, Outing } from '@daymark/planner/setting/locale';

import { localeOf } from '../../answers/context/localeOf';
import type { Draft } from './draft';

export function frameOf({ frames }: Draft, { id }: Day): Frame {
  const frame = frames.find(({ day }) => day.id === id);
  if (!frame) throw new Error('Every day has a frame');
  return frame;
}

export function hasVenue({ sights, eateries }: Ground, { id, kind }: Venue): boolean {
  return (kind === 'sight' ? sights : eateries).some((venue) => venue.id === id);
}

/** The stop or day trip that a venue is in. One stop may be another's day trip, so stops come first. */
export function groundWith(
  { setting: { stops } }: Draft,
  venue: Venue,
): Ground | Outing | undefined {
  const locales = stops.map(({ locale }) => locale);
  const isThere = (ground: Ground): boolean => hasVenue(ground, venue);
  return (
    locales.map(({ town }) => town).find(isThere) ??
    locales.flatMap(({ outings }) => outings).find(isThere)
  );
}

export function journeysOf({
  items,
}: Pick<Day, 'items'>): [out: PlanItem, back: PlanItem] | undefined {
  const [out, back] = items.filter(({ role }) => role === 'outing');
  return out && back && [out, back];
}

/** Where a day can be spent. A day trip's journeys can move, so its two places each get the whole day. */
export function stretchesOf(draft: Draft, day: Day): Stretch[] {
  const { stretches } = frameOf(draft, day);
  const [town] = stretches;
  const [out] = journeysOf(day) ?? [];
  if (!town || !out) return stretches;
  const away = outingStretch(draft.setting, town, outingOf(draft, town, out), town.hours);
  return [town, { ...away, span: town.span }];
}

/** The same, cut to the times that a day trip's journeys now have. */
export function settledStretchesOf(draft: Draft, day: Day): Stretch[] {
  const stretches = stretchesOf(draft, day);
  const [town, away] = stretches;
  const [out, back] = journeysOf(day) ?? [];
  if (!town || !away || !out || !back) return stretches;
  return [
    { ...town, span: [town.span[0], startOf(out)], hours: [town.hours[0], startOf(out)] },
    { ...away, span: [endOf(out), startOf(back)], hours: [endOf(out), startOf(back)] },
    startingAt({ ...town, from: town.to }, endOf(back)),
  ];
}

/** A day trip that was asked for may go further than those that the stop's guide lists. */
function outingOf({ situation }: Draft, { locale, to }: Stretch, out: PlanItem): Outing {
  const name = out.placeName;
  const listed = locale.outings.find((outing) => outing.name === name);
  if (listed) return listed;
  const guided = situation.atlas.destinations.find((place) => place.name === name);
  const ground = guided
    ? localeOf(situation, guided).town
    : {
        id: name,
        name,
        aliases: [],
        centre: spotOf(out) ?? to,
        areas: [],
        sights: [],
        eateries: [],
      };
  return { ...ground, journey: { mode: 'train', minutes: durationOf(out), how: '' } };
}
