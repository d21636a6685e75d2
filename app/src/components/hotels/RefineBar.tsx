import type { HotelFilters, HotelSort } from '@daymark/core/hotels/refine';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { Strip } from '@/components/views/Strip';
import { optionsFrom } from '@/lib/options';
import { hotelSearchWords as words, hotelWords } from '@/words/hotels';

import { FilterSheet } from './FilterSheet';

type Props = {
  sort: HotelSort;
  filters: HotelFilters;
  currency: string;
  onSortChange: (sort: HotelSort) => void;
  onFiltersChange: (filters: HotelFilters) => void;
};

export function RefineBar({
  sort,
  filters,
  currency,
  onSortChange,
  onFiltersChange,
}: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<'sort' | 'filters'>();
  const {
    maxNightlyPrice,
    minStars,
    minRating,
    amenities = [],
    hasFreeCancellation = false,
    hasBreakfast = false,
  } = filters;
  const sheetFilterCount = [maxNightlyPrice, minStars, minRating, ...amenities].filter(
    (value) => value !== undefined,
  ).length;
  const handleClose = (): void => setOpenSheet(undefined);

  return (
    <>
      <Strip>
        <FilterChip
          role="button"
          icon={ArrowUpDown}
          label={words.sort.names[sort]}
          isSelected={sort !== 'recommended'}
          onPress={() => setOpenSheet('sort')}
        />
        <FilterChip
          role="button"
          icon={SlidersHorizontal}
          label={
            sheetFilterCount > 0 ? words.filters.withCount(sheetFilterCount) : words.filters.title
          }
          isSelected={sheetFilterCount > 0}
          onPress={() => setOpenSheet('filters')}
        />
        <FilterChip
          label={hotelWords.freeCancellation}
          isSelected={hasFreeCancellation}
          onPress={() => onFiltersChange({ ...filters, hasFreeCancellation: !hasFreeCancellation })}
        />
        <FilterChip
          label={hotelWords.breakfast}
          isSelected={hasBreakfast}
          onPress={() => onFiltersChange({ ...filters, hasBreakfast: !hasBreakfast })}
        />
      </Strip>
      {openSheet === 'sort' && (
        <ChoiceSheet
          title={words.sort.title}
          options={optionsFrom(words.sort.names)}
          value={sort}
          onChoose={onSortChange}
          onClose={handleClose}
        />
      )}
      {openSheet === 'filters' && (
        <FilterSheet
          filters={filters}
          currency={currency}
          onChange={onFiltersChange}
          onClose={handleClose}
        />
      )}
    </>
  );
}
