import type { Place } from '@daymark/core/places/place';
import type { ReactNode } from 'react';

import { Notice } from '@/components/views/Notice';
import { usePlace } from '@/hooks/usePlace';
import { builderWords } from '@/words/builder';

const MAX_NAMED_GUIDES = 3;

type Props = { place: Place };

export function NoGuideNotice({ place }: Props): ReactNode {
  const nearbyGuides = usePlace(place.id).data?.nearbyGuides ?? [];
  const names = nearbyGuides.slice(0, MAX_NAMED_GUIDES).map(({ name }) => name);
  const message = builderWords.outlineOnly(place.name);
  return (
    <Notice message={names.length > 0 ? `${message} ${builderWords.dayTripsTo(names)}` : message} />
  );
}
