import type { Place } from '@daymark/core/places/place';
import type { RouteArea } from '@daymark/core/places/route';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { SearchBox } from '@/components/form/SearchBox';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetList } from '@/components/sheets/SheetList';
import { SectionHeading } from '@/components/text/SectionHeading';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { Skeleton } from '@/components/views/Skeleton';
import { builderWords } from '@/words/builder';

import { PlaceRow } from './PlaceRow';
import { usePlaceSearch } from './usePlaceSearch';

const ROW_HEIGHTS = [62, 62, 62];

type Props = {
  title: string;
  /** The previous stop. Suggestions are sorted by their distance from it. */
  origin?: Place;
  /** Drawn above the results when the text names a country or region. */
  renderRoute?: (area: RouteArea) => ReactNode;
  onChoose: (place: Place) => void;
  onClose: () => void;
};

export function PlaceSearchSheet({
  title,
  origin,
  renderRoute,
  onChoose,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet title={title} isTall onClose={onClose}>
      <PlaceSearch
        origin={origin}
        renderRoute={renderRoute}
        onChoose={(place) => {
          onClose();
          onChoose(place);
        }}
      />
    </Sheet>
  );
}

function PlaceSearch({
  origin,
  renderRoute,
  onChoose,
}: Omit<Props, 'title' | 'onClose'>): ReactNode {
  const [text, setText] = useState('');
  const { places, area, isSettled, error, retry } = usePlaceSearch(text, origin);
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
            {area && renderRoute?.(area)}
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
        renderRow={(place) => <PlaceRow place={place} onPress={() => onChoose(place)} />}
      />
    </>
  );
}
