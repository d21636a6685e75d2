import { groupBy } from '@daymark/core/groupBy';
import type { Sight } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import { durationOf, type PlanItem } from '@daymark/core/plan/item';
import { foldText } from '@daymark/core/text';

import { isHighlight, renownOf } from '../choosing/worth';
import { bestOf, sumOf } from '../collections';
import { findSight, type Setting } from '../setting/setting';
import { findIdea } from './ideas';
import { capitalise, formatAreaName, isGenericAreaName, midSentence } from './phrases';

const LONGEST_TITLE = 48;
const MOST_OF_A_DAY = 270;

/** The lead sight already says much about its own neighbourhood. */
const OWN_AREA_WEIGHT = 0.5;

/** What a day is, in a few words. It is read from the items, so it stays true after a repair. */
export function titleOf(setting: Setting, day: Day): string {
  const { items, placeName } = day;
  const outing = items.find(({ role }) => role === 'outing');
  if (outing) return `Day trip to ${midSentence(outing.placeName)}`;

  const away = items.find(({ role, servesId }) => role === 'free' && servesId);
  const [lead, other] = subjectsOf(setting, day);
  if (away && durationOf(away) >= MOST_OF_A_DAY) return `A day in ${away.placeName}`;
  const travel = travelTitle(setting, day);
  if (travel) return shortOf(lead && travel.with(midSentence(lead)), travel.alone);
  if (lead) return capitalise(shortOf(other && pair(lead, midSentence(other)), lead));
  const fixture = items.findLast(({ kind, role }) => kind === 'booking' || role === 'journey');
  return fixture?.title ?? (items.length > 0 ? `A free day in ${placeName}` : 'On the way');
}

export function sequelTitle(title: string): string {
  return `${title}, continued`;
}

type TravelTitle = { alone: string; with: (subject: string) => string };

function travelTitle({ brief }: Setting, day: Day): TravelTitle | undefined {
  const { items, placeName, date } = day;
  const travel = items.findLastIndex(({ kind, role }) => kind === 'booking' || role === 'journey');
  const checkIn = items.findLastIndex(({ role }) => role === 'check-in');
  const checksOut = items.some(({ role }) => role === 'check-out');
  if (travel >= 0 && checkIn > travel) {
    const alone = `${checksOut ? 'On to' : 'Arrive in'} ${placeName}`;
    const seesFirst = items.findIndex(({ kind }) => kind === 'sight') < travel;
    return {
      alone,
      with: (subject) =>
        seesFirst ? `${capitalise(subject)}, then on to ${placeName}` : `${alone}, then ${subject}`,
    };
  }
  if (!checksOut || checkIn >= 0) return undefined;
  const ending = date === brief.endDate ? 'then home' : 'then onward';
  if (date !== brief.endDate && travel < 0) return undefined;
  const alone = (date !== brief.endDate && items[travel]?.title) || `Leaving ${placeName}`;
  return { alone, with: (subject) => `${capitalise(subject)}, ${ending}` };
}

/** The day's best sight, and then the neighbourhood or sight that says most about the rest. */
function subjectsOf(setting: Setting, { items, placeName }: Day): string[] {
  const move = items.findIndex(({ kind, role }) => kind === 'booking' || role === 'journey');
  const isVisit = ({ kind }: PlanItem): boolean => kind === 'sight';
  const before = items.slice(0, Math.max(0, move)).filter(isVisit);
  const visits = before.length > 0 ? before : items.filter(isVisit);
  const sights = visits.flatMap(({ sightId }) => findSight(setting, sightId) ?? []);
  const daytime = sights.filter(({ bestTime }) => bestTime !== 'evening');
  const lead = bestOf(daytime.length > 0 ? daytime : sights, renownOf);
  if (!lead) {
    const longest = visits
      .toSorted((one, other) => durationOf(other) - durationOf(one))
      .slice(0, 2);
    return visits
      .filter((item) => longest.includes(item))
      .map(({ title }) => findIdea(title, placeName)?.theme ?? title);
  }
  const others = sights.filter(
    (sight) => sight !== lead && (daytime.includes(sight) || isHighlight(sight)),
  );
  const areas = [...groupBy(others, ({ areaName }) => areaName).values()];
  const area =
    bestOf(
      areas,
      (some) => sumOf(some, renownOf) * (some[0]?.areaId === lead.areaId ? OWN_AREA_WEIGHT : 1),
    ) ?? [];
  const second = secondSubject(lead, area);
  return second ? [lead.name, second] : [lead.name];
}

function secondSubject(lead: Sight, area: Sight[]): string | undefined {
  const best = bestOf(area, renownOf);
  if (!best) return undefined;
  const [leadName, areaName] = [foldText(lead.name), foldText(best.areaName).replace(/^the /, '')];
  const isNamedAlready = leadName.includes(areaName) || areaName.includes(leadName);
  const isShort = lead.name.length + best.name.length + ' and '.length <= LONGEST_TITLE;
  const standsAlone =
    (area.length === 1 || best.fame >= lead.fame || isGenericAreaName(best.areaName)) && isShort;
  return isNamedAlready || standsAlone ? best.name : formatAreaName(best.areaName);
}

function pair(one: string, other: string): string {
  return `${one}${` ${one} ${other} `.includes(' and ') ? ', plus' : ' and'} ${other}`;
}

function shortOf(full: string | undefined, brief: string): string {
  return full && full.length <= LONGEST_TITLE ? full : brief;
}
