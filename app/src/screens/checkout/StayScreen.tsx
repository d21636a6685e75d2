import { type BookedStay, isCancellable } from '@daymark/core/hotels/checkout';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Navigation from 'lucide-react-native/icons/navigation';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';

import { CopyButton } from '@/components/buttons/CopyButton';
import { CancellationTerms } from '@/components/checkout/CancellationTerms';
import { CancelStaySheet } from '@/components/checkout/CancelStaySheet';
import { PriceBreakdown } from '@/components/checkout/PriceBreakdown';
import { StayNotice } from '@/components/checkout/StayNotice';
import { StayStatusChip } from '@/components/checkout/StayStatusChip';
import { StaySummary } from '@/components/checkout/StaySummary';
import { StayTripRows } from '@/components/checkout/StayTripRows';
import { useBookedStays } from '@/components/checkout/useBookedStays';
import { TopBar } from '@/components/headers/TopBar';
import { ShareButton } from '@/components/sharing/ShareButton';
import { TicketField } from '@/components/tickets/TicketField';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { LinkRow, Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { Screen } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { openDirections } from '@/services/directions';
import { checkoutWords, stayWords as words } from '@/words/checkout';
import { ticketWords } from '@/words/tickets';
import { venueWords } from '@/words/venue';

const SKELETON_HEIGHTS = [240, 180, 170];

export function StayScreen({ route }: ScreenProps<'Stay'>): ReactNode {
  return <StayView stayId={route.params.stayId} />;
}

export function StayView({ stayId }: { stayId: string }): ReactNode {
  const { data: stays, error, fetchStatus, refetch } = useBookedStays();
  const stay = stays?.find(({ id }) => id === stayId);

  return (
    <Screen
      header={
        <TopBar title={words.title}>
          {stay?.status === 'confirmed' && (
            <ShareButton
              target={{ targetType: 'stay', targetId: stay.id }}
              title={stay.hotelName}
            />
          )}
        </TopBar>
      }
    >
      <ConnectionNotice
        offlineAdvice={words.offlineAdvice}
        error={error}
        onRetry={() => void refetch()}
      />
      {stay && <StayContent stay={stay} />}
      {!stay && fetchStatus === 'fetching' && <Skeleton heights={SKELETON_HEIGHTS} />}
      {!stay && fetchStatus === 'idle' && !error && (
        <EmptyState {...words.missing} icon={BedDouble} />
      )}
    </Screen>
  );
}

function StayContent({ stay }: { stay: BookedStay }): ReactNode {
  const { status, hotel, quote, guest, providerReservationId } = stay;
  const now = useNow();
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <>
      <StayNotice stay={stay} />
      <StaySummary hotel={hotel} dates={stay} rooms={quote.rooms}>
        <StayStatusChip status={status} />
      </StaySummary>
      <RowGroup>
        {providerReservationId !== null && (
          <Row icon={Ticket} label={providerReservationId} detail={words.confirmation.number}>
            <CopyButton text={providerReservationId} />
          </Row>
        )}
        <Row icon={User} label={`${guest.firstName} ${guest.lastName}`} detail={guest.email} />
        {status === 'confirmed' && (
          <LinkRow
            icon={Navigation}
            label={venueWords.directions}
            detail={hotel.address}
            onPress={() => openDirections(hotel)}
          />
        )}
      </RowGroup>
      {status === 'confirmed' && <StayTripRows stay={stay} />}
      {status === 'confirmed' && <StayTickets stay={stay} />}
      {status !== 'failed' && (
        <PriceBreakdown
          quote={status === 'cancelled' ? { ...quote, dueAtHotel: [] } : quote}
          dates={stay}
          totalLabel={status === 'pending' ? checkoutWords.price.total : checkoutWords.price.paid}
        />
      )}
      {isCancellable(stay, now) && (
        <>
          <CancellationTerms quote={quote} timeZone={hotel.timeZone} />
          <RowGroup>
            <LinkRow
              isDestructive
              icon={CalendarX}
              label={words.cancellation.open}
              onPress={() => setIsCancelling(true)}
            />
          </RowGroup>
        </>
      )}
      {isCancelling && <CancelStaySheet stay={stay} onClose={() => setIsCancelling(false)} />}
    </>
  );
}

/** Tickets are stored and cached with a trip, so a stay needs one before it can have any. */
function StayTickets({ stay }: { stay: BookedStay }): ReactNode {
  if (stay.tripId !== null) return <TicketField bookingId={stay.id} />;
  return (
    <RowGroup>
      <Row icon={Ticket} label={ticketWords.heading} detail={words.trip.neededForTickets} />
    </RowGroup>
  );
}
