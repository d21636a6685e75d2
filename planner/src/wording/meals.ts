import type { Dish } from '@daymark/atlas/guides/guide';
import type { Spot } from '@daymark/core/geo/point';
import type { Eatery } from '@daymark/core/places/venue';
import { joinDetails, joinWithAnd } from '@daymark/core/wording/grammar';

import { type Entry, positionOf } from '../draft';
import type { Stretch } from '../frames/frame';
import { areaNameAt } from '../setting/locale';
import type { Setting } from '../setting/setting';
import { venueHint } from './hints';
import { capitalise, inArea } from './phrases';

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
    hint: joinDetails(day.holiday && 'Holiday: book a table', dish ? `Try ${dish.name}` : advice),
    eateryId: null,
  };
}
