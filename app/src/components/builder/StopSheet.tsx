import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ActionBar } from '@/components/buttons/ActionBar';
import { Sheet } from '@/components/sheets/Sheet';
import { removeStop, reorderStop, replaceStopPlace } from '@/lib/draftStops';
import { getStops, type TripDraft } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';

import { PlaceSearchSheet } from './PlaceSearchSheet';
import type { BuilderSectionProps } from './types';

type Props = Omit<BuilderSectionProps, 'control'> & { index: number; onClose: () => void };

export function StopSheet({ draft, index, onChange, onClose }: Props): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  const words = builderWords.stops;
  const stops = getStops(draft);
  const stop = stops[index];
  if (!stop) return null;

  function handleChange(changes: Partial<TripDraft>): void {
    onClose();
    onChange(changes);
  }

  const position = words.position(index + 1, stops.length);
  if (isSearching) {
    return (
      <PlaceSearchSheet
        title={position}
        origin={stops[index - 1]?.place}
        onChoose={(place) => onChange(replaceStopPlace(draft, index, place))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={stop.place.name} subtitle={position} onClose={onClose}>
      <ActionBar
        actions={[
          { label: builderWords.change, icon: Search, onPress: () => setIsSearching(true) },
          {
            label: words.earlier,
            icon: ArrowUp,
            isDisabled: index === 0,
            onPress: () => handleChange(reorderStop(draft, index, index - 1)),
          },
          {
            label: words.later,
            icon: ArrowDown,
            isDisabled: index === stops.length - 1,
            onPress: () => handleChange(reorderStop(draft, index, index + 1)),
          },
          {
            label: words.remove,
            icon: Trash,
            isDestructive: true,
            onPress: () => handleChange(removeStop(draft, index)),
          },
        ]}
      />
    </Sheet>
  );
}
