import type { HotelCard } from '@daymark/core/hotels/hotelCard';
import { joinDetails } from '@daymark/core/wording/grammar';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { describeDistance, describeHotel } from '@/lib/hotelText';
import { spoken } from '@/words/grammar';
import { hotelWords } from '@/words/hotels';

import { HotelRow } from './HotelRow';
import { describePrice } from './PriceTag';

type Props = { tripId: string; cards: HotelCard[] };

export function ChatHotelCards({ tripId, cards }: Props): ReactNode {
  const navigation = useNavigation();
  const [firstCard] = cards;
  if (!firstCard) return null;
  const { placeId, query } = firstCard;

  return (
    <RowGroup>
      {cards.map((card) => (
        <ChatHotelCard
          key={card.id}
          card={card}
          onPress={() => navigation.navigate('Hotel', { hotelId: card.id, tripId, ...card.query })}
        />
      ))}
      <LinkRow
        label={hotelWords.seeAll}
        icon={Search}
        onPress={() =>
          navigation.navigate('HotelSearch', {
            tripId,
            placeId,
            checkIn: query.in,
            checkOut: query.out,
          })
        }
      />
    </RowGroup>
  );
}

function ChatHotelCard({ card, onPress }: { card: HotelCard; onPress: () => void }): ReactNode {
  const format = useFormat();
  const { stars, rating, price, anchorDistance } = card;
  const distance = anchorDistance
    ? hotelWords.anchorDistance(format.distance(anchorDistance.km), anchorDistance.name)
    : describeDistance(card, format);
  return (
    <Tappable label={spoken(describeHotel(card), distance, describePrice(price))} onPress={onPress}>
      <HotelRow hotel={card}>
        <Text variant="caption" tone="secondary">
          {joinDetails(
            stars > 0 && hotelWords.stars(stars),
            rating !== null && hotelWords.shortRating(rating),
          )}
        </Text>
        <Text variant="caption" tone="accent">
          {distance}
        </Text>
        <Text variant="control">{describePrice(price)}</Text>
      </HotelRow>
    </Tappable>
  );
}
