import type { Sight } from '@daymark/core/places/venue';
import type { Span } from '@daymark/core/time/clock';

import { isHot } from '../choosing/windows';
import { inTurn } from '../collections';
import { type Entry, positionOf } from '../draft';
import type { Stretch } from '../frames/frame';
import { atLodging, type Lodging } from '../setting/lodging';
import type { Setting } from '../setting/setting';
import { DAY, HEAT, PAUSES } from '../tuning';
import { inArea, midSentence } from './phrases';

const REST_AT = 'Rest at ';
const BEACH_TITLE = 'Time on the beach';

const FREE_HALF_DAYS = [
  'Go back to a favourite place',
  'Shop, read, or do nothing at all',
  'Pick a street and follow it',
  'Time for a class, a match or a swim',
  'Find a café and watch the day go by',
];

export function breakEntry({ party }: Setting, stretch: Stretch, [start, end]: Span): Entry {
  const coffeeTitle =
    end - start > PAUSES.maxCoffeeMinutes ? 'Coffee and a wander' : 'Coffee break';
  const forAdults = start >= DAY.eveningStarts ? 'A drink and a sit-down' : coffeeTitle;
  const [usual, inHeat] = party.hasYoungChildren
    ? ['A snack and a run about', 'Ice cream in the shade']
    : [forAdults, 'A cold drink in the shade'];
  const title = isHot(stretch) ? inHeat : usual;
  return { kind: 'rest', role: 'break', title };
}

export function strollEntry(area: string, start: number): Entry {
  const stroll = start >= DAY.eveningStarts ? 'An evening stroll' : 'A stroll';
  return { kind: 'rest', role: 'break', title: `${stroll} ${inArea(area)}` };
}

export function createShadeEntry(): Entry {
  return {
    kind: 'rest',
    role: 'free',
    title: 'Sit out the heat',
    hint: 'Find shade or air conditioning',
  };
}

export function createEarlyBreakfastEntry(): Entry {
  return { kind: 'rest', role: 'free', title: 'Breakfast before you set off' };
}

export function slowMorningEntry(): Entry {
  return {
    kind: 'rest',
    role: 'free',
    title: 'A slow morning',
    hint: 'Take your time over breakfast',
  };
}

export function freeTimeEntry(stretch: Stretch, area: string, span: Span, extra?: Sight): Entry {
  const [start, end] = span;
  const shared = { kind: 'rest', role: 'free' } as const;
  const suggestion = extra && `If you have the energy: ${midSentence(extra.name)}`;
  if (isInHeat(stretch, span) && end - start < PAUSES.halfDay) return createShadeEntry();
  if (end - start >= PAUSES.halfDay && start >= DAY.noon && start < DAY.midAfternoon)
    return {
      ...shared,
      title: 'A free afternoon',
      hint: suggestion ?? inTurn(FREE_HALF_DAYS, stretch.dayIndex),
    };
  const mayRest = stretch.room && end > DAY.eveningStarts;
  return {
    ...shared,
    title: `Free time ${inArea(area)}`,
    hint: suggestion ?? (mayRest ? 'Wander, or put your feet up' : ''),
  };
}

export function restEntry(stretch: Stretch, room: Lodging, span: Span): Entry {
  const hint = isInHeat(stretch, span) ? 'Out of the worst of the heat' : '';
  return {
    ...atLodging(room, { role: 'free', title: REST_AT + room.name, hint }),
    servesId: null,
  };
}

/** Whether an item is a rest at a lodging that is no longer theirs. */
export function isRestElsewhere({ role, title }: Entry, room: Lodging | undefined): boolean {
  return role === 'free' && title.startsWith(REST_AT) && title !== REST_AT + (room?.name ?? '');
}

export function beachEntry(beach: Sight): Entry {
  return {
    kind: 'rest',
    role: 'free',
    title: BEACH_TITLE,
    placeName: beach.name,
    hint: `Nearest is ${midSentence(beach.name)}`,
    ...positionOf(beach),
  };
}

export function isBeachTime({ role, title }: Entry): boolean {
  return role === 'free' && title === BEACH_TITLE;
}

export function isInHeat(
  stretch: Stretch,
  [start, end]: Span,
  minOverlapMinutes = PAUSES.leastRest,
): boolean {
  return isHot(stretch) && Math.min(end, HEAT.to) - Math.max(start, HEAT.from) >= minOverlapMinutes;
}
