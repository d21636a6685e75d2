import type { StaySelection } from '@daymark/core/hotels/rooms';
import { joinDetails } from '@daymark/core/wording/grammar';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';

import { PaymentProgress } from '@/components/checkout/PaymentProgress';
import { TopBar } from '@/components/headers/TopBar';
import { useHotel } from '@/components/hotels/hotelQueries';
import { HotelQueryFallback } from '@/components/hotels/HotelQueryFallback';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen } from '@/components/views/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useExploreAction } from '@/navigation/useExploreAction';
import { checkoutWords as words } from '@/words/checkout';
import { hotelWords } from '@/words/hotels';

import { CheckoutForm } from './CheckoutForm';
import { useCheckout } from './useCheckout';

const SKELETON_HEIGHTS = [240, 170, 140];

export function CheckoutScreen({
  route: { params },
  navigation,
}: ScreenProps<'Checkout'>): ReactNode {
  const exploreAction = useExploreAction();
  if (params?.selection)
    return (
      <Checkout selection={params.selection} tripId={params.tripId} onBack={navigation.goBack} />
    );
  return (
    <Screen header={<TopBar title={words.title} />}>
      <EmptyState {...words.noSelection} icon={BedDouble} action={exploreAction} />
    </Screen>
  );
}

type CheckoutProps = { selection: StaySelection; tripId: string | undefined; onBack: () => void };

function Checkout({ selection, tripId, onBack }: CheckoutProps): ReactNode {
  const hotelQuery = useHotel(selection.hotelId);
  const checkout = useCheckout(selection, tripId);
  const { quoteQuery, payment } = checkout;
  const hotel = hotelQuery.data;
  const header = (
    <TopBar
      title={words.title}
      subtitle={hotel && joinDetails(hotel.name, hotel.isSandbox && hotelWords.sandbox)}
    />
  );

  if (payment.isInProgress) {
    return (
      <Screen header={header}>
        <PaymentProgress
          challengeUrl={payment.challengeUrl}
          pendingStay={payment.pendingStay}
          error={payment.statusError}
          onRefresh={payment.refreshStatus}
          onAbandon={payment.abandonPayment}
          onOpenStay={checkout.openStay}
        />
      </Screen>
    );
  }
  if (hotel && quoteQuery.data) {
    return (
      <CheckoutForm
        header={header}
        hotel={hotel}
        dates={selection}
        quoteReply={quoteQuery.data}
        checkout={checkout}
      />
    );
  }
  return (
    <Screen header={header}>
      {checkout.isSoldOut ? (
        <EmptyState
          {...words.soldOut}
          icon={BedDouble}
          action={{ label: words.otherRooms, onPress: onBack }}
        />
      ) : (
        <HotelQueryFallback
          query={hotel ? quoteQuery : hotelQuery}
          skeletonHeights={SKELETON_HEIGHTS}
          unavailableText={words.unavailable}
        />
      )}
    </Screen>
  );
}
