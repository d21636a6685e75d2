import type { Destination } from '@daymark/core/places/destination';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Poster } from '@/components/views/Poster';
import { useFormat } from '@/hooks/useFormat';
import type { ExploreRow } from '@/lib/exploreRows';
import { exploreWords } from '@/words/explore';
import { dotted, spoken } from '@/words/grammar';

type Props = { row: ExploreRow; onOpen: (destination: Destination) => void };

/** Memoised, because the list renders its mounted rows again whenever its window moves. */
export const PosterRow = memo(function PosterRow({
  row: { heading, destinations, month },
  onOpen,
}: Props): ReactNode {
  const format = useFormat();
  return (
    <View className="gap-3">
      {!!heading && <SectionHeading>{heading}</SectionHeading>}
      <View className="flex-row gap-3">
        {destinations.map((destination) => {
          const { id, name, countryName, tagline, climate } = destination;
          const highC = climate[month - 1]?.highC ?? 0;
          return (
            <Tappable
              key={id}
              label={spoken(name, countryName)}
              className="flex-1 rounded-poster"
              onPress={() => onOpen(destination)}
            >
              <Poster
                place={destination}
                title={name}
                subtitle={dotted(
                  exploreWords.countryAndHigh(countryName, format.temperature(highC)),
                  destinations.length === 1 && tagline,
                )}
                className="min-h-[220px] grow sm:min-h-[290px]"
              />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
});
