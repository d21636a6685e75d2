import type { Dish } from '@daymark/atlas/guides/guide';
import type { Spot } from '@daymark/core/geo/point';
import type { Eatery } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import { joinDetails, joinWithAnd } from '@daymark/core/wording/grammar';

import { type Entry, positionOf } from '../draft';
import type { Stretch } from '../frames/frame';
import { areaNameAt } from '../setting/locale';
import type { Setting } from '../setting/setting';
import { venueHint } from './hints';
import { capitalise, inArea } from './phrases';

const HOLIDAY_TABLE_HINT = 'Holiday: book a table';
const HOLIDAY_TABLE_PATTERN = new RegExp(`^${HOLIDAY_TABLE_HINT}( · )?`);

export function eateryEntry(
  { brief, party }: Setting,
  { day }: Stretch,
  { meal }: Entry,
  eatery: Eatery,
): Partial<Entry> {
  const table = party.isBigGroup && `Ask ahead for ${brief.adults + brief.children} seats`;
  return {
    title: `${capitalise(meal ?? 'a break')} at ${eatery.name}`,
    placeName: eatery.name,
    hint: venueHint(eatery, day, Boolean(meal) && table),
    eateryId: eatery.id,
    ...positionOf(eatery),
  };
}

export function openMealEntry(
  { brief }: Setting,
  { day, ground }: Stretch,
  { meal }: Entry,
  spot: Spot,
  dish: Dish | undefined,
): Partial<Entry> {
  const { diets } = brief.preferences;
  const area = areaNameAt(ground, spot);
  const advice =
    diets.length > 0
      ? `Ask for ${joinWithAnd(diets)} dishes`
      : meal === 'lunch'
        ? 'Go where the locals are eating'
        : 'Ask what is local and in season';
  return {
    title: `${capitalise(meal ?? 'a meal')} ${inArea(area)}`,
    placeName: area,
    hint: updateOpenMealHint(dish ? `Try ${dish.name}` : advice, day),
    eateryId: null,
  };
}

/** Returns `hint` with the holiday warning if `day` is a holiday, and otherwise without it. */
export function updateOpenMealHint(hint: string, day: Day): string {
  return joinDetails(day.holiday && HOLIDAY_TABLE_HINT, hint.replace(HOLIDAY_TABLE_PATTERN, ''));
}
