import type { Place } from '@daymark/core/places/place';
import type { ReactNode } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { Strip } from '@/components/views/Strip';
import { hotelSearchWords } from '@/words/hotels';

type Props = { places: Place[]; selectedId: string; onSelect: (placeId: string) => void };

/** Switches between the stops of a trip. Renders nothing for a single stop. */
export function StopChips({ places, selectedId, onSelect }: Props): ReactNode {
  const namesById = new Map(places.map(({ id, name }) => [id, name]));
  if (namesById.size < 2) return null;
  return (
    <Strip role="radiogroup" label={hotelSearchWords.stops}>
      {[...namesById].map(([id, name]) => (
        <FilterChip
          key={id}
          role="radio"
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Strip>
  );
}
