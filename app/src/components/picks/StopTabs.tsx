import type { Place } from '@daymark/core/places/place';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { Strip } from '@/components/views/Strip';
import { pickWords } from '@/words/picks';

const MAX_FIXED_TABS = 3;

type Props = { places: Place[]; value: string; onChange: (placeId: string) => void };

export function StopTabs({ places, ...choice }: Props): ReactNode {
  const options = places.map(({ id, name }) => ({ value: id, label: name }));
  const tabs = <SegmentedControl {...choice} isTabs label={pickWords.stops} options={options} />;
  return places.length > MAX_FIXED_TABS ? <Strip>{tabs}</Strip> : tabs;
}
