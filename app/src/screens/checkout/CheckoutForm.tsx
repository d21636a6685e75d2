import type { StayDates } from '@daymark/core/hotels/criteria';
import type { Hotel } from '@daymark/core/hotels/hotel';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useRef, useState } from 'react';
import { type FieldErrors, useFormState } from 'react-hook-form';
import { Keyboard, type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { submittedGuestAtom } from '@/atoms/checkout';
import { Button } from '@/components/buttons/Button';
import { CancellationTerms } from '@/components/checkout/CancellationTerms';
import { CheckoutFields } from '@/components/checkout/CheckoutFields';
import { PriceBreakdown } from '@/components/checkout/PriceBreakdown';
import { StaySummary } from '@/components/checkout/StaySummary';
import type { QuoteReply } from '@/components/hotels/hotelQueries';
import { DiscardPrompt } from '@/components/sheets/DiscardPrompt';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { Screen, useContentStyle } from '@/components/views/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type CheckoutFormInput, checkoutFormSchema } from '@/lib/checkoutForm';
import { formatPrice } from '@/lib/hotelText';
import { checkoutWords as words } from '@/words/checkout';

import type { CheckoutState } from './useCheckout';

type Props = {
  header: ReactNode;
  hotel: Hotel;
  dates: StayDates;
  quoteReply: QuoteReply;
  checkout: CheckoutState;
};

export function CheckoutForm({ header, hotel, dates, quoteReply, checkout }: Props): ReactNode {
  const { form, payment, isSoldOut, isRoomUnavailable, errorMessage } = checkout;
  const { quote } = quoteReply;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const contentStyle = useContentStyle();
  const scrollView = useRef<ScrollView>(null);
  const [fieldsOffset, setFieldsOffset] = useState(0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const setSubmittedGuest = useSetAtom(submittedGuestAtom);
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  // The guest's details carry over to the next room, so leaving needs no confirmation.
  const mustChangeRoom = isSubmitSuccessful && isRoomUnavailable;
  usePreventRemove(isDirty && !mustChangeRoom, ({ data }) => setBlockedAction(data.action));

  function handleValid(values: CheckoutFormInput): void {
    Keyboard.dismiss();
    setSubmittedGuest(values.guest);
    payment.startPayment({ ...checkoutFormSchema.parse(values), ...quoteReply });
  }

  function handleInvalid(errors: FieldErrors<CheckoutFormInput>): void {
    if (errors.guest) scrollView.current?.scrollTo({ y: fieldsOffset });
    else scrollView.current?.scrollToEnd();
  }

  function handleFieldsLayout({ nativeEvent }: LayoutChangeEvent): void {
    const isFirstLayout = fieldsOffset === 0;
    if (isFirstLayout && payment.failure === 'declined')
      scrollView.current?.scrollToEnd({ animated: false });
    setFieldsOffset(nativeEvent.layout.y);
  }

  const payFooter = (
    <>
      <ConnectionNotice offlineAdvice={words.offlineAdvice} />
      {isOnline && errorMessage && (
        <Notice
          isError
          message={errorMessage}
          action={
            isRoomUnavailable ? { label: words.otherRooms, onPress: navigation.goBack } : undefined
          }
        />
      )}
      <Button
        icon={Lock}
        label={words.pay(formatPrice(quote.total))}
        isBusy={payment.isSubmitting}
        isDisabled={!isOnline || isSoldOut}
        onPress={() => void form.handleSubmit(handleValid, handleInvalid)()}
      />
    </>
  );

  return (
    <Screen
      hasOwnScroll
      header={header}
      footer={
        blockedAction ? (
          <DiscardPrompt
            onKeep={() => setBlockedAction(undefined)}
            onDiscard={() => navigation.dispatch(blockedAction)}
          />
        ) : (
          payFooter
        )
      }
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        <StaySummary hotel={hotel} dates={dates} rooms={quote.rooms} />
        <PriceBreakdown quote={quote} dates={dates} totalLabel={words.price.dueNow} />
        <CancellationTerms quote={quote} timeZone={hotel.timeZone} />
        <View className="gap-3" onLayout={handleFieldsLayout}>
          <CheckoutFields control={form.control} />
        </View>
      </ScrollView>
    </Screen>
  );
}
