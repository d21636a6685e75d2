import type { Place } from '@daymark/core/places/place';
import { joinDetails } from '@daymark/core/wording/grammar';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { ResultRow } from '@/components/views/ResultRow';
import { describeWhere } from '@/lib/format';
import { builderWords } from '@/words/builder';

type Props = { place: Place; onPress: () => void };

export function PlaceRow({ place, onPress }: Props): ReactNode {
  return (
    <ResultRow
      title={place.name}
      detail={joinDetails(describeWhere(place), place.guide && builderWords.search.hasGuide)}
      emblem={place.guide ? { icon: BookOpen, tone: 'accent' } : { icon: MapPin, tone: 'travel' }}
      onPress={onPress}
    />
  );
}
