import type { Place } from '@daymark/core/places/place';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { SearchBox } from '@/components/form/SearchBox';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetList } from '@/components/sheets/SheetList';
import { SectionHeading } from '@/components/text/SectionHeading';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { ResultRow } from '@/components/views/ResultRow';
import { Skeleton } from '@/components/views/Skeleton';
import { describeWhere } from '@/lib/format';
import { builderWords } from '@/words/builder';
import { dotted } from '@/words/grammar';

import { usePlaceSearch } from './usePlaceSearch';

const ROW_HEIGHTS = [62, 62, 62];

type Props = {
  title: string;
  /** The previous stop. Suggestions are sorted by their distance from it. */
  origin?: Place;
  onChoose: (place: Place) => void;
  onClose: () => void;
};

export function PlaceSearchSheet({ title, origin, onChoose, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} isTall onClose={onClose}>
      <PlaceSearch
        origin={origin}
        onChoose={(place) => {
          onClose();
          onChoose(place);
        }}
      />
    </Sheet>
  );
}

function PlaceSearch({ origin, onChoose }: Pick<Props, 'origin' | 'onChoose'>): ReactNode {
  const [text, setText] = useState('');
  const { places, isSettled, error, retry } = usePlaceSearch(text, origin);
  const words = builderWords.search;
  const isEmpty = places.length === 0 && !error;

  return (
    <>
      <SearchBox
        label={words.label}
        value={text}
        autoFocus
        onChange={setText}
        onSubmit={() => text.trim() && isSettled && places[0] && onChoose(places[0])}
      />
      <SheetList
        items={places}
        header={
          <>
            <ConnectionNotice offlineAdvice={words.offlineAdvice} error={error} onRetry={retry} />
            {text.trim() === '' && (
              <SectionHeading>
                {origin ? words.nearest(origin.name) : words.suggestions}
              </SectionHeading>
            )}
            {isEmpty &&
              (isSettled ? (
                <EmptyState {...words.noMatch} icon={SearchX} />
              ) : (
                <Skeleton heights={ROW_HEIGHTS} />
              ))}
          </>
        }
        renderRow={(place) => (
          <ResultRow
            title={place.name}
            detail={dotted(describeWhere(place), place.guide && words.hasGuide)}
            emblem={
              place.guide ? { icon: BookOpen, tone: 'accent' } : { icon: MapPin, tone: 'travel' }
            }
            onPress={() => onChoose(place)}
          />
        )}
      />
    </>
  );
}
