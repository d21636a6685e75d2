import type { PlaceCard } from '@daymark/core/chat/message';
import { openSpansOn } from '@daymark/core/places/hours';
import { weekdayOf } from '@daymark/core/time/dates';
import { joinDetails } from '@daymark/core/wording/grammar';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { VenueSheet } from '@/components/venues/VenueSheet';
import { Chip } from '@/components/views/Chip';
import { ResultRow } from '@/components/views/ResultRow';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { emblemOfVenue } from '@/lib/emblems';
import { type Formatter, weekdayName } from '@/lib/format';
import { describeSpans } from '@/lib/openingHours';
import { describeLeg } from '@/lib/planRows';
import { openDirections } from '@/services/directions';
import { assistantWords } from '@/words/assistant';
import { venueWords } from '@/words/venue';

import type { Chat } from './chat';

const words = assistantWords.place;

type Props = { chat: Chat; cards: PlaceCard[] };

export function PlaceCards({ chat, cards }: Props): ReactNode {
  return (
    <RowGroup>
      {cards.map((card) => (
        <Place key={card.venue.id} chat={chat} card={card} />
      ))}
    </RowGroup>
  );
}

function Place({ chat, card }: { chat: Chat; card: PlaceCard }): ReactNode {
  const isLargeText = useIsLargeText();
  const { name, venue, date } = card;
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  // A meal belongs to a day, while a sight can go wherever there is room.
  const request = words.request(
    name,
    venue.kind === 'eatery' ? format.dateWithWeekday(date) : undefined,
  );

  return (
    <View role="group" aria-label={name}>
      <ResultRow
        title={name}
        detail={describePlace(card, format)}
        emblem={emblemOfVenue(venue)}
        onPress={() => setIsOpen(true)}
      />
      <View
        className={`-mt-2.5 flex-row flex-wrap items-center gap-x-5 pr-2 ${isLargeText ? 'pl-3.5' : 'pl-[66px]'}`}
      >
        <TextButton
          label={venueWords.directions}
          icon={Navigation}
          onPress={() => openDirections(venue)}
        />
        {Object.hasOwn(chat.trip.venues, venue.id) ? (
          <Chip tone="rest" icon={Check} label={words.planned} />
        ) : (
          <TextButton label={words.add} icon={Plus} onPress={() => chat.onSend(request)} />
        )}
      </View>
      {isOpen && <VenueSheet venue={venue} date={date} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function describePlace({ venue, date, distance }: PlaceCard, format: Formatter): string {
  const hours = describeSpans(openSpansOn(venue.hours, date), format);
  return [
    joinDetails(venue.areaName, venueWords.prices[venue.price]),
    distance &&
      joinDetails(format.distance(distance.km), words.from(describeLeg(distance), distance.from)),
    words.hoursOn(weekdayName(weekdayOf(date), 'short'), hours),
  ]
    .filter(Boolean)
    .join('\n');
}
