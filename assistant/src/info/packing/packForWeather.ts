import type { MonthClimate } from '@daymark/core/places/place';

import { sayRainOdds } from '../climate';
import { type Needs, pack, type Suggestion } from './needs';

/** Average temperatures, in °C, and rainy days a month. */
const HOT_DAY = 28;
const WARM_DAY = 22;
const SUNNY_DAY = 19;
const COLD_DAY = 11;
const COOL_NIGHT = 16;
const FROSTY_NIGHT = 4;
const BITTER_NIGHT = -3;
const SHOWERY_MONTH = 5;
const WET_MONTH = 12;

export function packForWeather({
  stops,
}: Needs): Record<'clothes' | 'gear' | 'health', Suggestion[]> {
  const known = stops.flatMap(({ placeName, climate }) =>
    climate ? { placeName, ...climate } : [],
  );
  const where = (holds: (climate: MonthClimate) => boolean): (typeof known)[number] | undefined =>
    known.find(holds);
  const hot = where(({ highC }) => highC >= HOT_DAY);
  const warm = where(({ highC }) => highC >= WARM_DAY);
  const sunny = where(({ highC }) => highC >= SUNNY_DAY);
  const cold = where(({ highC }) => highC <= COLD_DAY);
  const cool = where(({ highC, lowC }) => highC > COLD_DAY && lowC <= COOL_NIGHT);
  const frosty = where(({ lowC }) => lowC <= FROSTY_NIGHT);
  const bitter = where(({ lowC }) => lowC <= BITTER_NIGHT);
  const showery = where(({ rainDays }) => rainDays >= SHOWERY_MONTH);
  const wet = where(({ rainDays }) => rainDays >= WET_MONTH);
  const unknown = stops.find(({ climate }) => !climate);

  return {
    clothes: [
      warm &&
        pack(
          'light-clothes',
          'Light clothes',
          `${(hot ?? warm).placeName} is usually ${hot ? 'hot' : 'warm'} by day`,
        ),
      cool &&
        pack(
          'light-jacket',
          'A jacket or jumper',
          `Evenings in ${cool.placeName} are usually cool`,
        ),
      cold &&
        pack(
          'warm-coat',
          'A warm coat and jumpers',
          `${cold.placeName} is usually cold, even by day`,
        ),
      frosty &&
        pack(
          'hat-and-gloves',
          'A warm hat and gloves',
          `Nights in ${frosty.placeName} can be frosty`,
        ),
      bitter &&
        pack(
          'thermals',
          'Thermal layers',
          `Nights in ${bitter.placeName} are usually well below freezing`,
        ),
      wet && pack('raincoat', 'A raincoat', `It is a wet time of year in ${wet.placeName}`),
      unknown &&
        pack(
          'layers',
          'Layers and a rain jacket',
          `Daymark has no averages for ${unknown.placeName}, so check a forecast`,
        ),
    ],
    gear: [
      showery &&
        pack(
          'umbrella',
          'A small umbrella',
          `It rains ${sayRainOdds(showery)} in ${showery.placeName}`,
        ),
      sunny && pack('sunglasses', 'Sunglasses'),
      hot && pack('sun-hat', 'A sun hat', `For the midday heat in ${hot.placeName}`),
    ],
    health: [sunny && pack('sunscreen', 'Sunscreen')],
  };
}
