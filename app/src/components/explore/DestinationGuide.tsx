import type { Destination } from '@daymark/core/places/destination';
import { joinDetails } from '@daymark/core/wording/grammar';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AdvisoryNotice } from '@/components/info/AdvisoryNotice';
import { Footnote } from '@/components/text/Footnote';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { LineIcon } from '@/components/views/LineIcon';
import { Poster } from '@/components/views/Poster';
import { destinationWords } from '@/words/explore';
import { venueWords } from '@/words/venue';

import { ClimateChart } from './ClimateChart';
import { DestinationFacts } from './DestinationFacts';
import { TopSights } from './TopSights';

type Props = { destination: Destination };

export function DestinationGuide({ destination }: Props): ReactNode {
  const { name, countryName, tagline, nights, bestMonths, highlights, climate, expect } =
    destination;

  return (
    <>
      <Poster
        place={destination}
        title={name}
        subtitle={joinDetails(countryName, tagline)}
        isLarge
        className="min-h-[280px]"
      />
      <AdvisoryNotice countryCode={destination.country} />
      <DestinationFacts nights={nights} bestMonths={bestMonths} />

      <SectionHeading>{destinationWords.highlights}</SectionHeading>
      <Card className="gap-2.5">
        {highlights.map((highlight) => (
          <View key={highlight} className="flex-row gap-2.5">
            <LineIcon textVariant="body" icon={Sparkle} tone="accent" size={15} />
            <Text className="flex-1">{highlight}</Text>
          </View>
        ))}
      </Card>

      <SectionHeading>{destinationWords.whenToGo}</SectionHeading>
      <ClimateChart climate={climate} bestMonths={bestMonths} />

      <SectionHeading>{destinationWords.expect}</SectionHeading>
      <Card>
        <Text>{expect}</Text>
      </Card>

      <SectionHeading>{destinationWords.topSights}</SectionHeading>
      <TopSights placeId={destination.id} />
      <Footnote>{venueWords.modelWritten}</Footnote>
    </>
  );
}
