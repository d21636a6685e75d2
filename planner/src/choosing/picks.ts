import type { Sight } from '@daymark/core/places/venue';
import type { OwnSight, Picks } from '@daymark/core/trips/picks';

import type { Ground } from '../setting/locale';
import type { Setting } from '../setting/setting';

export function pickIdsOf({ pickedSights, ownSights }: Picks): string[] {
  return [...pickedSights, ...ownSights.map(({ id }) => id)];
}

export function ownSightsIn({ brief, stops }: Setting, ground: Ground): OwnSight[] {
  return brief.ownSights.filter(({ placeId, areaId }) => {
    const { locale } = stops.find((stop) => stop.locale.place.id === placeId) ?? {};
    return (locale?.outings.find(({ id }) => id === areaId) ?? locale?.town) === ground;
  });
}

export function picksIn(
  setting: Setting,
  ground: Ground,
): Pick<Sight, 'id' | 'minutes' | 'bestTime'>[] {
  const picked = ground.sights.filter(({ id }) => setting.brief.pickedSights.includes(id));
  return [...picked, ...ownSightsIn(setting, ground)];
}
