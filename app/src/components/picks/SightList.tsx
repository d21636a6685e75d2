import type { Sight } from '@daymark/core/places/venue';
import type { OwnSight } from '@daymark/core/trips/picks';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { TextButton } from '@/components/buttons/TextButton';
import { SearchBox } from '@/components/form/SearchBox';
import { SheetList } from '@/components/sheets/SheetList';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { ResultRow } from '@/components/views/ResultRow';
import { RowGroup } from '@/components/views/RowGroup';
import { Skeleton } from '@/components/views/Skeleton';
import { Strip } from '@/components/views/Strip';
import { usePhoneDate } from '@/hooks/useNow';
import { matchesSearch, matchesSight } from '@/lib/search';
import { isSelected, type Selection } from '@/lib/selection';
import { pickWords } from '@/words/picks';

import type { PickerStop } from './pickerStops';
import { OwnPickRow, PickRow } from './PickRow';
import { ALL_SIGHTS_FILTER, listSightFilters, type SightFilter } from './sightFilters';
import { type PickableSight, usePickableSights } from './usePickableSights';

const ROW_HEIGHTS = [76, 76, 76, 76];

type Props = {
  stop: PickerStop;
  selection: Selection;
  onToggle: (sightId: string) => void;
  onOpen: (sight: Sight | OwnSight) => void;
  onAddOwn: (name: string) => void;
  onClear: () => void;
};

/** One stop's sights, under their search box and chips. */
export function SightList({
  stop,
  selection,
  onToggle,
  onOpen,
  onAddOwn,
  onClear,
}: Props): ReactNode {
  const { place, dates } = stop;
  const { data, isLoading, error, refetch } = usePickableSights(place);
  const today = usePhoneDate();
  const [text, setText] = useState('');
  const [filterId, setFilterId] = useState<SightFilter['id']>('best');

  const query = text.trim();
  const sights = data ?? [];
  const filters = listSightFilters(sights, selection);
  const filter = (!query && filters.find(({ id }) => id === filterId)) || ALL_SIGHTS_FILTER;
  const ownSights = selection.ownSights.filter(
    ({ placeId, name }) => placeId === place.id && matchesSearch(query, [name]),
  );
  const rows = [
    ...(filter.hasOwnSights ? ownSights : []),
    ...sights.filter((sight) => (query ? matchesSight(query, sight) : filter.matches(sight))),
  ];

  function handleFilter(id: SightFilter['id']): void {
    setText('');
    setFilterId(id);
  }

  function handleAddOwn(): void {
    handleFilter('best');
    onAddOwn(query);
  }

  const header = data ? (
    <>
      {!place.guide && !query && (
        <Notice
          message={(sights.length > 0 ? pickWords.nearbyOnly : pickWords.noGuide)(place.name)}
        />
      )}
      {rows.length === 0 && sights.length > 0 && (
        <Notice message={query ? pickWords.noMatch : pickWords.nonePicked} />
      )}
    </>
  ) : (
    <>
      <ConnectionNotice
        offlineAdvice={pickWords.offlineAdvice}
        error={error}
        onRetry={() => void refetch()}
      />
      {isLoading && <Skeleton heights={ROW_HEIGHTS} />}
    </>
  );

  const footer = (
    <>
      {filter.id === 'best' && (
        <TextButton label={pickWords.seeAll(sights.length)} onPress={() => handleFilter('all')} />
      )}
      {filter.id === 'picked' && selection.entries.length > 0 && (
        <TextButton label={pickWords.clear} onPress={onClear} />
      )}
      <RowGroup>
        <ResultRow
          title={query ? pickWords.own.addNamed(query) : pickWords.own.add}
          detail={pickWords.own.detail}
          emblem={{ icon: Pencil, tone: 'rest' }}
          onPress={handleAddOwn}
        />
      </RowGroup>
    </>
  );

  return (
    <>
      <SearchBox label={pickWords.search(place.name)} value={text} onChange={setText} />
      {sights.length > 0 && !query && (
        <Strip role="radiogroup" label={pickWords.kinds} focusIndex={filters.indexOf(filter)}>
          {filters.map(({ id, icon }) => (
            <FilterChip
              key={id}
              role="radio"
              label={pickWords.filters[id]}
              icon={icon}
              isSelected={id === filter.id}
              onPress={() => handleFilter(id)}
            />
          ))}
        </Strip>
      )}
      <SheetList<PickableSight | OwnSight>
        key={filter.id}
        items={rows}
        header={header}
        footer={footer}
        renderRow={(sight) => {
          const row = {
            isPicked: isSelected(selection, sight.id),
            onOpen: () => onOpen(sight),
            onToggle: () => onToggle(sight.id),
          };
          return 'kind' in sight ? (
            <PickRow {...row} sight={sight} dates={dates} today={today} />
          ) : (
            <OwnPickRow {...row} sight={sight} />
          );
        }}
      />
    </>
  );
}
