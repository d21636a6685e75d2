import { type Stay, stayForNight } from '@daymark/core/bookings/stay';
import { distanceKm, isLocated, type Spot } from '@daymark/core/geo/point';
import { addDays } from '@daymark/core/time/dates';

import { type Entry, positionOf } from '../draft';
import { LODGING } from '../tuning';
import { type Locale, spotIn } from './locale';
import { type Setting, stopOn } from './setting';

/** Where a night is spent. Until the traveller says where, `spot` is the centre of town. */
export type Lodging = { name: string; spot: Spot; isPlaced: boolean; stay?: Stay };

export function lodgingFor(setting: Setting, locale: Locale, dayIndex: number): Lodging {
  const { brief, dates } = setting;
  // On the day of leaving, the bags are where the last night was spent.
  const night = Math.min(dayIndex, dates.length - 2);
  const { areas, centre } = locale.town;
  const isHere = (stay: Stay): boolean =>
    isLocated(stay)
      ? distanceKm(stay, centre) <= LODGING.withinKm
      : stopOn(setting, night).locale === locale;
  const stay = stayForNight(brief.stays.filter(isHere), addDays(brief.startDate, night));
  const area = areas.find(({ id }) => brief.preferences.stayAreaIds.includes(id));
  const point = stay && isLocated(stay) ? stay : area;
  return {
    name: stay?.hotelName ?? 'your hotel',
    spot: point ? spotIn(areas, point) : centre,
    isPlaced: point !== undefined,
    stay,
  };
}

/** Something done at the lodging. It has a position only if that is known, since it gets Directions. */
export function atLodging(
  { spot, isPlaced, stay }: Lodging,
  fields: Pick<Entry, 'title' | 'role' | 'hint'>,
): Entry {
  return {
    kind: 'rest',
    placeName: stay?.hotelName ?? '',
    servesId: stay?.id ?? null,
    ...positionOf(isPlaced ? spot : undefined),
    ...fields,
  };
}
