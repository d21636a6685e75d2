import { randomUUID } from 'node:crypto';

import { createItem, type Meal, type PlanItem, spanOf, timesOf } from '@daymark/core/plan/item';
import { type Span, toMinutes as at } from '@daymark/core/time/clock';
import { DAY, REPAIR } from '@daymark/planner/tuning';

import { capitalise } from '../../../wording/sentences';
import { mentionsIn } from '../../answers/cues';

const USUAL_MINUTES = { sight: 90, meal: 45, rest: 60 };
const DAYTIME: Span = [at('09:30'), at('19:00')];
/** An outline's sunset or twilight is only worth having at about its time. */
const SKY_PLAY_MINUTES = 15;

const LENGTHS: [cues: string, minutes: number][] = [
  ['class, workshop, lesson, course, opera, theatre, musical, ballet, match, game', 150],
  ['tour, show, concert, gig, cinema, film, movie, spa, cabaret', 120],
  [
    'shopping, souvenir*, massage, ceremony, walk, stroll, swim, gym, yoga, drinks, picnic, brunch',
    60,
  ],
  ['stop, coffee, gelato, ice cream, snack, break, photo*, run, jog, pharmacy', 30],
];

const HOURS: [cues: string, hours: Span][] = [
  ['breakfast, run, jog, yoga', [at('07:00'), at('10:45')]],
  ['brunch', [at('10:00'), at('13:00')]],
  ['aperitivo, aperitif, happy hour', [at('17:00'), at('20:30')]],
  [
    'bar, pub, club*, drinks, cocktail*, karaoke, jazz, show, concert, gig, opera, theatre, musical, ballet, cabaret, comedy, flamenco, fado, party, night*',
    [at('19:00'), at('24:00')],
  ],
  ['nap, siesta, rest, gelato, ice cream, tasting, afternoon', [at('13:30'), at('19:00')]],
];

/** Something that is in no guide. It has its length, and is yet to be given a day and a time. */
export function ownItem(
  title: string,
  kind: keyof typeof USUAL_MINUTES,
  minutes?: number,
): PlanItem {
  return createItem({
    id: randomUUID(),
    dayId: '',
    kind,
    title: capitalise(title.trim()),
    origin: 'traveller',
    ...timesOf([0, minutes ?? lookUp(LENGTHS, title) ?? USUAL_MINUTES[kind]]),
  });
}

/** When something with no known hours is usually done. */
export function usualHoursOf(item: PlanItem): Span {
  if (item.origin === 'traveller') return lookUp(HOURS, item.title) ?? DAYTIME;
  const [start, end] = spanOf(item);
  if (mentionsIn(item.title)('sunset, twilight'))
    return [start - SKY_PLAY_MINUTES, end + SKY_PLAY_MINUTES];
  return start < DAY.eveningStarts
    ? DAYTIME
    : [start - REPAIR.eveningShift, end + REPAIR.eveningShift];
}

/** The meal of the day that a title such as "Dinner with Ana" stands for. */
export function mealNamedIn(title: string): Meal | undefined {
  return lookUp<Meal>(
    [
      ['lunch, picnic', 'lunch'],
      ['dinner, supper', 'dinner'],
    ],
    title,
  );
}

function lookUp<Value>(table: [cues: string, value: Value][], title: string): Value | undefined {
  const mentions = mentionsIn(title);
  return table.find(([cues]) => mentions(cues))?.[1];
}
