import type { Place } from '@daymark/core/places/place';
import { createLocale, type Locale } from '@daymark/planner/setting/locale';

import type { Situation } from '../../../situation';

const locales = new WeakMap<Place, Locale>();

/** Finding the towns round a place with no guide is slow, so one reply does it once. */
export function localeOf({ atlas }: Situation, place: Place): Locale {
  const locale = locales.get(place) ?? createLocale(atlas, place);
  locales.set(place, locale);
  return locale;
}
