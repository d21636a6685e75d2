import type { Destination } from '@daymark/core/places/destination';
import type { Sight } from '@daymark/core/places/venue';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Footnote } from '@/components/text/Footnote';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { SightRow } from '@/components/venues/SightRow';
import { VenueSheet } from '@/components/venues/VenueSheet';
import { Card } from '@/components/views/Card';
import { Icon } from '@/components/views/Icon';
import { Poster } from '@/components/views/Poster';
import { RowGroup } from '@/components/views/RowGroup';
import { destinationWords } from '@/words/explore';
import { dotted } from '@/words/grammar';
import { venueWords } from '@/words/venue';

import { ClimateChart } from './ClimateChart';
import { DestinationFacts } from './DestinationFacts';

type Props = { destination: Destination };

export function DestinationGuide({ destination }: Props): ReactNode {
  const { name, countryName, tagline, nights, bestMonths, highlights, topSights, climate, expect } =
    destination;
  const [openSight, setOpenSight] = useState<Sight | null>(null);

  return (
    <>
      <Poster
        place={destination}
        title={name}
        subtitle={dotted(countryName, tagline)}
        isLarge
        className="min-h-[280px]"
      />
      <DestinationFacts nights={nights} bestMonths={bestMonths} />

      <SectionHeading>{destinationWords.highlights}</SectionHeading>
      <Card className="gap-2.5">
        {highlights.map((highlight) => (
          <View key={highlight} className="flex-row gap-2.5">
            <View className="pt-1">
              <Icon icon={Sparkle} tone="accent" size={15} />
            </View>
            <Text className="flex-1">{highlight}</Text>
          </View>
        ))}
      </Card>

      <SectionHeading>{destinationWords.topSights}</SectionHeading>
      <RowGroup>
        {topSights.map((sight) => (
          <SightRow key={sight.id} sight={sight} onPress={() => setOpenSight(sight)}>
            <View className="pr-1.5">
              <Icon icon={ChevronRight} tone="secondary" size={16} />
            </View>
          </SightRow>
        ))}
      </RowGroup>

      <SectionHeading>{destinationWords.whenToGo}</SectionHeading>
      <ClimateChart climate={climate} bestMonths={bestMonths} />

      <SectionHeading>{destinationWords.expect}</SectionHeading>
      <Card>
        <Text>{expect}</Text>
      </Card>
      <Footnote>{venueWords.modelWritten}</Footnote>

      {openSight && <VenueSheet venue={openSight} onClose={() => setOpenSight(null)} />}
    </>
  );
}
