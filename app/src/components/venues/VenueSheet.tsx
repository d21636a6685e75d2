import type { Venue } from '@daymark/core/places/venue';
import type { CalendarDate } from '@daymark/core/time/dates';
import { capitalise, joinDetails } from '@daymark/core/wording/grammar';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { Remark } from '@/components/text/Remark';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { usePhoneDate } from '@/hooks/useNow';
import { spoken } from '@/words/grammar';
import { venueWords } from '@/words/venue';

import { DirectionsButton } from './DirectionsButton';
import { HoursCard } from './HoursCard';
import { VenueChips } from './VenueChips';
import { VenueCredit } from './VenueCredit';

type Props = PropsWithChildren<{
  venue: Venue;
  /** The day of the visit, whose week's hours are shown. Today if there is none. */
  date?: CalendarDate;
  subtitle?: string;
  onClose: () => void;
}>;

/** The one sheet for a sight or a place to eat. Its children are what can be done with it here. */
export function VenueSheet({ venue, date, subtitle, onClose, children }: Props): ReactNode {
  const today = usePhoneDate();
  const kind =
    venue.kind === 'sight'
      ? venueWords.categories[venue.category]
      : spoken(...venue.cuisines.map(capitalise));
  return (
    <Sheet title={venue.name} subtitle={subtitle} onClose={onClose}>
      {children}
      <Card className="gap-3">
        <View className="gap-1">
          <Text variant="subtitle" tone="secondary">
            {joinDetails(kind, venue.areaName)}
          </Text>
          {venue.kind === 'sight' && <Text>{venue.about}</Text>}
        </View>
        <VenueChips venue={venue} />
        <Remark icon={Heart} label={venueWords.whyGo} text={venue.why} />
        <Remark icon={Lightbulb} label={venueWords.tip} text={venue.tip} />
      </Card>
      <HoursCard hours={venue.hours} date={date ?? today} />
      <DirectionsButton to={venue} />
      <VenueCredit source={venue.source} />
    </Sheet>
  );
}
