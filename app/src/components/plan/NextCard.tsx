import { getDisplayTime } from '@daymark/core/bookings/displayTime';
import { isAllDay, isOpenThroughout, openSpansOn } from '@daymark/core/places/hours';
import { startOf } from '@daymark/core/plan/item';
import { approachesOf } from '@daymark/core/plan/legs';
import { venueOf } from '@daymark/core/plan/surroundings';
import { daysUntil, type NextItem } from '@daymark/core/trips/timeline';
import type { TripDetail } from '@daymark/core/trips/trip';
import { joinDetails } from '@daymark/core/wording/grammar';
import { LinearGradient } from 'expo-linear-gradient';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { TicketButton } from '@/components/tickets/TicketButton';
import { Icon } from '@/components/views/Icon';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatDuration } from '@/lib/format';
import { describeLeg } from '@/lib/planRows';
import { gradients } from '@/lib/theme';
import { getDepartureQuery, getDestination, openDirections } from '@/services/directions';
import { spoken } from '@/words/grammar';
import { measureWords } from '@/words/measures';
import { planWords } from '@/words/plan';

/** Further off than this, the day says more than a countdown. */
const COUNTDOWN_MINUTES = 6 * 60;

type Props = { trip: TripDetail; next: NextItem; now: Date; onPress: () => void };

export function NextCard({ trip, next, now, onPress }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const { day, item, minutesAway } = next;
  const time = format.time(getDisplayTime(item, day.date, trip.bookings));
  const when =
    minutesAway <= COUNTDOWN_MINUTES
      ? planWords.next.inTime(formatDuration(minutesAway))
      : measureWords.daysAway(Math.max(0, daysUntil(day, now)));
  const approach = approachesOf(day.items, trip)[day.items.indexOf(item)];
  const closing = closingTimeOf(next, trip);
  const detail =
    joinDetails(
      approach && describeLeg(approach),
      closing !== undefined && planWords.next.openUntil(format.timeAt(closing)),
    ) || item.hint;

  const booking = trip.bookings.find(({ id }) => id === item.bookingId);
  const destination = booking ? getDepartureQuery(booking) : getDestination(item, day);
  const ticketBookingId = item.bookingId ?? item.servesId;

  return (
    <View className="overflow-hidden rounded-card">
      <LinearGradient colors={gradients.next} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        <View className="flex-row items-center">
          <Tappable
            label={spoken(planWords.next.title, when, item.title, time, detail)}
            className="flex-1 gap-0.5 px-4 py-3"
            onPress={onPress}
          >
            <Text variant="overline" tone="onPoster">
              {joinDetails(planWords.next.title, when, time)}
            </Text>
            <Text variant={isLargeText ? 'heading' : 'title'} tone="onPoster" numberOfLines={2}>
              {item.title}
            </Text>
            {!!detail && (
              <Text variant="caption" tone="onPoster" numberOfLines={2}>
                {detail}
              </Text>
            )}
          </Tappable>
          {destination !== undefined && (
            <Tappable
              label={planWords.next.directions}
              className="mr-3.5 h-11 w-11 items-center justify-center rounded-full bg-onPoster/20"
              onPress={() => openDirections(destination)}
            >
              <Icon icon={Navigation} tone="onPoster" />
            </Tappable>
          )}
        </View>
        {ticketBookingId !== null && (
          <TicketButton bookingId={ticketBookingId} className="mx-3.5 mb-3" />
        )}
      </LinearGradient>
    </View>
  );
}

function closingTimeOf({ item, day }: NextItem, trip: TripDetail): number | undefined {
  const venue = venueOf(item, trip);
  const open =
    venue &&
    openSpansOn(venue.hours, day.date).find((span) =>
      isOpenThroughout([span], [startOf(item), startOf(item)]),
    );
  return open && !isAllDay(open) ? open[1] : undefined;
}
