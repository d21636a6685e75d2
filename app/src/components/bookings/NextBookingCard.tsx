import type { ScheduleEntry } from '@daymark/core/bookings/schedule';
import { MS_PER_MINUTE } from '@daymark/core/time/units';
import { daysUntil } from '@daymark/core/trips/timeline';
import { joinDetails } from '@daymark/core/wording/grammar';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { TicketButton } from '@/components/tickets/TicketButton';
import { useFormat } from '@/hooks/useFormat';
import { describeService } from '@/lib/bookingText';
import { formatDuration } from '@/lib/format';
import { gradients } from '@/lib/theme';
import { bookingWords } from '@/words/bookings';
import { spoken } from '@/words/grammar';
import { measureWords } from '@/words/measures';

import { RouteSummary } from './RouteSummary';
import { describeCheckIn, describeEntry } from './scheduleText';

const MAX_COUNTDOWN_MINUTES = 12 * 60;

type Props = { entry: ScheduleEntry; now: Date; onPress: () => void };

export function NextBookingCard({ entry, now, onPress }: Props): ReactNode {
  const format = useFormat();
  const { bookingId, title, detail } = describeEntry(entry, format);
  const heading = describeCountdown(entry, now);
  const date = format.dateWithWeekday(entry.date);
  const time = entry.time && format.time(entry.time);

  return (
    <View className="overflow-hidden rounded-card">
      <LinearGradient colors={gradients.next} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        <View className="gap-2.5 px-4 py-3">
          <Tappable
            label={spoken(heading, title, date, time, detail)}
            className="gap-0.5"
            onPress={onPress}
          >
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="overline" tone="onPoster" className="shrink">
                {heading}
              </Text>
              <Text variant="overline" tone="onPoster">
                {entry.kind === 'travel' ? describeService(entry.booking) : describeCheckIn(entry)}
              </Text>
            </View>
            {entry.kind === 'travel' ? (
              <RouteSummary booking={entry.booking} tone="onPoster" />
            ) : (
              <>
                <Text variant="title" tone="onPoster" numberOfLines={2}>
                  {entry.stay.hotelName}
                </Text>
                <Text variant="caption" tone="onPoster">
                  {joinDetails(date, time, detail)}
                </Text>
              </>
            )}
          </Tappable>
          <TicketButton bookingId={bookingId} />
        </View>
      </LinearGradient>
    </View>
  );
}

function describeCountdown(entry: ScheduleEntry, now: Date): string {
  const words = bookingWords.next;
  if (entry.kind === 'travel') {
    const minutes = Math.ceil((Date.parse(entry.booking.departAt) - now.getTime()) / MS_PER_MINUTE);
    if (minutes <= 0) return words.underWay;
    if (minutes <= MAX_COUNTDOWN_MINUTES) {
      return joinDetails(words.title, words.inTime(formatDuration(minutes)));
    }
  }
  const days = daysUntil(entry, now);
  return joinDetails(words.title, days > 1 ? words.inDays(days) : measureWords.daysAway(days));
}
