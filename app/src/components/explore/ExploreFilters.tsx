import type { DestinationCategory } from '@daymark/core/places/destination';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Gem from 'lucide-react-native/icons/gem';
import Globe from 'lucide-react-native/icons/globe';
import Mountain from 'lucide-react-native/icons/mountain';
import Parasol from 'lucide-react-native/icons/parasol';
import { type ReactNode, useState } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { Strip } from '@/components/views/Strip';
import type { ExploreFilter } from '@/lib/exploreRows';
import { optionsFrom } from '@/lib/options';
import { exploreWords } from '@/words/explore';

const CATEGORY_ICONS: Record<DestinationCategory, LucideIcon> = {
  beach: Parasol,
  city: Building2,
  adventure: Mountain,
  'hidden-gems': Gem,
};

const REGION_NAMES = { all: exploreWords.allRegions, ...exploreWords.regions };

type Props = { filter: ExploreFilter; onChange: (filter: ExploreFilter) => void };

export function ExploreFilters({ filter, onChange }: Props): ReactNode {
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  return (
    <>
      <Strip>
        <FilterChip
          label={REGION_NAMES[filter.region]}
          role="button"
          icon={Globe}
          trailingIcon={ChevronDown}
          isSelected
          onPress={() => setIsChoosingRegion(true)}
        />
        {optionsFrom(exploreWords.categories).map(({ value, label }) => (
          <FilterChip
            key={value}
            label={label}
            icon={CATEGORY_ICONS[value]}
            isSelected={value === filter.category}
            onPress={() =>
              onChange({ ...filter, category: value === filter.category ? null : value })
            }
          />
        ))}
      </Strip>
      {isChoosingRegion && (
        <ChoiceSheet
          title={exploreWords.region}
          options={optionsFrom(REGION_NAMES)}
          value={filter.region}
          onChoose={(region) => onChange({ ...filter, region })}
          onClose={() => setIsChoosingRegion(false)}
        />
      )}
    </>
  );
}
