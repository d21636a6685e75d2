import type { TransportBooking } from '@daymark/core/bookings/transport';
import type { Place } from '@daymark/core/places/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { PlaceSearchSheet } from '@/components/builder/PlaceSearchSheet';
import { TripChangeSheet } from '@/components/trips/TripChangeSheet';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { toSortWords } from '@/words/bookings';

type Props = { booking: TransportBooking; onClose: () => void };

/** Re-plans the nights after `booking` at its destination, or at another place that the user picks. */
export function RelocateSheet({ booking, onClose }: Props): ReactNode {
  const [place, setPlace] = useState<Place>();
  const [isSearching, setIsSearching] = useState(false);
  return (
    <>
      <TripChangeSheet
        tripId={booking.tripId}
        change={{ relocation: { bookingId: booking.id, placeId: place?.id } }}
        onSaved={onClose}
        onClose={onClose}
      >
        <RowGroup>
          <LinkRow
            label={toSortWords.relocationPlace}
            icon={MapPin}
            value={place?.name ?? booking.toName}
            onPress={() => setIsSearching(true)}
          />
        </RowGroup>
      </TripChangeSheet>
      {isSearching && (
        <PlaceSearchSheet
          title={toSortWords.relocationPlace}
          onChoose={setPlace}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
