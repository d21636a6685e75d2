import type { ChatMessage, ProposalOf } from '@daymark/core/chat/message';
import { wallClockAt } from '@daymark/core/time/zones';
import { joinDetails } from '@daymark/core/wording/grammar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BOOKING_ICONS } from '@/components/bookings/bookingIcons';
import { TextButton } from '@/components/buttons/TextButton';
import { TimedRow } from '@/components/plan/TimedRow';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { describeService } from '@/lib/bookingText';
import { useTripParams } from '@/screens/trip/useTripParams';
import { isRefusal } from '@/services/api/problem';
import { assistantWords } from '@/words/assistant';
import { spoken } from '@/words/grammar';

import { ArrivalSheet } from './ArrivalSheet';
import type { Chat } from './chat';
import { ProposalActions } from './ProposalActions';
import { StateChip } from './StateChip';
import { useProposal } from './useProposal';

type Props = { chat: Chat; message: ChatMessage; proposal: ProposalOf<'booking'> };

export function BookingProposal({ chat, message, proposal }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const words = assistantWords.booking;
  const format = useFormat();
  const controls = useProposal(message);
  const [, setParams] = useTripParams();
  const [arriveAt, setArriveAt] = useState<string>();
  const [isCorrecting, setIsCorrecting] = useState(false);

  const booking = { ...proposal.booking, ...(arriveAt && { arriveAt }) };
  const leaves = wallClockAt(booking.departAt, booking.departTz);
  const arrives = wallClockAt(booking.arriveAt, booking.arriveTz);
  const sayArrival = proposal.isArrivalEstimated && !arriveAt ? words.arrivesAbout : words.arrives;
  const extendTrip = isRefusal(controls.error, 'outside_trip');

  return (
    <Card className="gap-1">
      <TimedRow
        time={leaves.time}
        emblem={{ icon: BOOKING_ICONS[booking.type], tone: 'travel' }}
        title={`${booking.fromName} → ${booking.toName}`}
        detail={joinDetails(describeService(booking), format.dateWithWeekday(leaves.date))}
      />
      <View className={isLargeText ? 'items-start py-1' : 'min-h-11 flex-row items-center gap-2'}>
        <Text variant="caption" tone="secondary" className="shrink grow">
          {sayArrival(
            spoken(
              format.time(arrives.time),
              arrives.date !== leaves.date && format.dateWithWeekday(arrives.date),
            ),
          )}
        </Text>
        {message.proposalState === 'pending' ? (
          <TextButton label={words.correct} onPress={() => setIsCorrecting(true)} />
        ) : (
          <StateChip message={message} />
        )}
      </View>
      <ProposalActions
        message={message}
        controls={controls}
        apply={{
          label: extendTrip ? words.extend : words.add,
          onPress: () => controls.decide({ act: 'apply', arriveAt, extendTrip }),
        }}
        result={{ label: words.see, onPress: () => setParams({ tab: 'bookings' }) }}
        onAskAgain={() => chat.onAskAgain(message)}
      />
      {isCorrecting && (
        <ArrivalSheet
          booking={booking}
          onSave={setArriveAt}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Card>
  );
}
