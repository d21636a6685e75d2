import type { StayQuery } from '@daymark/core/hotels/criteria';
import {
  filterHotels,
  type HotelFilters,
  type HotelSort,
  sortHotels,
} from '@daymark/core/hotels/refine';
import type { Trip } from '@daymark/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { TopBar } from '@/components/headers/TopBar';
import { CriteriaBar } from '@/components/hotels/CriteriaBar';
import { CriteriaSheet } from '@/components/hotels/CriteriaSheet';
import { AVAILABILITY_KEY, PRICE_STALE_MS } from '@/components/hotels/hotelQueries';
import { HotelQueryFallback } from '@/components/hotels/HotelQueryFallback';
import { HotelResultCard } from '@/components/hotels/HotelResultCard';
import { RateUpsell } from '@/components/hotels/RateUpsell';
import { RefineBar } from '@/components/hotels/RefineBar';
import { StopChips } from '@/components/hotels/StopChips';
import { Text } from '@/components/text/Text';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen, useContentStyle } from '@/components/views/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import { useApi } from '@/providers/ServicesProvider';
import { hotelSearchWords as words } from '@/words/hotels';

export const RESULT_SKELETON_HEIGHTS = [44, 310, 310];

type Props = { placeId: string; trip: Trip | undefined; initialQuery: StayQuery };

export function HotelResults({ placeId, trip, initialQuery }: Props): ReactNode {
  const api = useApi();
  const navigation = useNavigation<ScreenProps<'HotelSearch'>['navigation']>();
  const isOnline = useIsOnline();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState(initialQuery);
  const [sort, setSort] = useState<HotelSort>('recommended');
  const [filters, setFilters] = useState<HotelFilters>({});
  const [isEditing, setIsEditing] = useState(false);
  const tripId = trip?.id;

  const searchQuery = useQuery({
    queryKey: [AVAILABILITY_KEY, 'search', placeId, tripId, query],
    queryFn: () => api.searchHotels({ query: { ...query, dest: placeId, tripId } }),
    staleTime: PRICE_STALE_MS,
  });
  // Cached prices are not shown offline, since they can be neither checked nor booked.
  const allHotels = isOnline ? searchQuery.data?.hotels : undefined;
  const hotels = useMemo(
    () => sortHotels(filterHotels(allHotels ?? [], filters), sort),
    [allHotels, filters, sort],
  );
  const currency = allHotels?.[0]?.price.nightly.currency;
  const title = searchQuery.data ? words.titleFor(searchQuery.data.place.name) : words.title;

  function renderEmptyState(): ReactElement {
    if (!allHotels)
      return <HotelQueryFallback query={searchQuery} skeletonHeights={RESULT_SKELETON_HEIGHTS} />;
    if (allHotels.length === 0) {
      return (
        <EmptyState
          {...words.noRooms}
          icon={BedDouble}
          action={{ label: words.noRooms.action, onPress: () => setIsEditing(true) }}
        />
      );
    }
    return (
      <EmptyState
        {...words.noMatch}
        icon={BedDouble}
        action={{ label: words.filters.clear, onPress: () => setFilters({}) }}
      />
    );
  }

  return (
    <Screen hasOwnScroll header={<TopBar title={title} />}>
      <FlatList
        data={hotels}
        initialNumToRender={3}
        windowSize={7}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View className="gap-2">
            <StopChips
              places={trip?.places ?? []}
              selectedId={placeId}
              onSelect={(id) =>
                navigation.setParams({ placeId: id, checkIn: undefined, checkOut: undefined })
              }
            />
            <CriteriaBar query={query} onEdit={() => setIsEditing(true)} />
            {currency && (
              <>
                <RefineBar
                  sort={sort}
                  filters={filters}
                  currency={currency}
                  onSortChange={setSort}
                  onFiltersChange={setFilters}
                />
                <RateUpsell />
                <Text variant="small" tone="secondary" aria-live="polite" className="px-1 pt-1">
                  {words.summary(hotels.length)}
                </Text>
              </>
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item }) => (
          <HotelResultCard
            hotel={item}
            onPress={() => navigation.navigate('Hotel', { hotelId: item.id, tripId, ...query })}
          />
        )}
      />
      {isEditing && (
        <CriteriaSheet query={query} onChange={setQuery} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}
