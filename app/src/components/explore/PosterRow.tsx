import type { Destination } from '@daymark/core/places/destination';
import { joinDetails } from '@daymark/core/wording/grammar';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Poster } from '@/components/views/Poster';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ExploreRow } from '@/lib/exploreRows';
import { exploreWords } from '@/words/explore';
import { spoken } from '@/words/grammar';

/** Below this window width, a name such as Copenhagen does not fit on half a row. */
const MIN_FULL_TITLE_WIDTH = 390;

type Props = { row: ExploreRow; onOpen: (destination: Destination) => void };

/** Memoised, because the list renders its mounted rows again whenever its window moves. */
export const PosterRow = memo(function PosterRow({
  row: { heading, destinations, month },
  onOpen,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow =
    !isLargeText && destinations.length > 1 && width / fontScale < MIN_FULL_TITLE_WIDTH;
  return (
    <View className="gap-3">
      {!!heading && <SectionHeading>{heading}</SectionHeading>}
      <View className={`gap-3 ${isLargeText ? '' : 'flex-row'}`}>
        {destinations.map((destination) => {
          const { id, name, countryName, tagline, climate } = destination;
          const highC = climate[month - 1]?.highC ?? 0;
          return (
            <Tappable
              key={id}
              label={spoken(name, countryName)}
              className={`rounded-poster ${isLargeText ? '' : 'flex-1'}`}
              onPress={() => onOpen(destination)}
            >
              <Poster
                place={destination}
                title={name}
                subtitle={joinDetails(
                  exploreWords.countryAndHigh(countryName, format.temperature(highC)),
                  destinations.length === 1 && tagline,
                )}
                isNarrow={isNarrow}
                className="min-h-[220px] grow sm:min-h-[290px]"
              />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
});
