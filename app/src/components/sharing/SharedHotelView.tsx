import type { SharedHotel, SharedStay } from '@daymark/core/sharing/sharedContent';
import { joinDetails } from '@daymark/core/wording/grammar';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { PropsWithChildren, ReactNode } from 'react';

import { StayDetails } from '@/components/bookings/StayDetails';
import { PageTitle } from '@/components/headers/PageTitle';
import { HotelAmenities } from '@/components/hotels/HotelAmenities';
import { HotelPhoto } from '@/components/hotels/HotelPhoto';
import { Remark } from '@/components/text/Remark';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Notice } from '@/components/views/Notice';
import { describeNights } from '@/lib/bookingText';
import { hotelWords } from '@/words/hotels';
import { sharedViewWords } from '@/words/sharing';

/** `children` go between the hotel's name and its description. */
export function SharedHotelView({
  hotel,
  children,
}: PropsWithChildren<{ hotel: SharedHotel }>): ReactNode {
  const { name, stars, rating, reviewCount, areaName, address, description, amenities } = hotel;
  return (
    <>
      <HotelPhoto photoId={hotel.photoId} className="aspect-[16/10] rounded-poster" />
      <PageTitle
        title={name}
        subtitle={joinDetails(
          stars > 0 && hotelWords.stars(stars),
          rating !== null && sharedViewWords.rating(rating, reviewCount),
          hotel.isSandbox && hotelWords.sandbox,
        )}
      />
      {children}
      <Card className="gap-3">
        {!!description && <Text>{description}</Text>}
        <Remark icon={MapPin} label={areaName} text={address} />
      </Card>
      <HotelAmenities amenities={amenities} />
    </>
  );
}

export function SharedStayView({ stay }: { stay: SharedStay }): ReactNode {
  const details = (
    <>
      {stay.status === 'cancelled' && <Notice isError message={sharedViewWords.cancelled} />}
      <StayDetails stay={stay} />
    </>
  );
  if (stay.hotel) return <SharedHotelView hotel={stay.hotel}>{details}</SharedHotelView>;
  return (
    <>
      <PageTitle title={stay.hotelName} subtitle={describeNights(stay)} />
      {details}
    </>
  );
}
