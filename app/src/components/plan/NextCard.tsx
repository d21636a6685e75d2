import { isAllDay, isOpenThroughout, openSpansOn } from '@daymark/core/places/hours';
import { startOf } from '@daymark/core/plan/item';
import { approachesOf } from '@daymark/core/plan/legs';
import { venueOf } from '@daymark/core/plan/surroundings';
import { daysUntil, type NextItem } from '@daymark/core/trips/timeline';
import type { TripDetail } from '@daymark/core/trips/trip';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/hooks/useFormat';
import { formatDuration } from '@/lib/format';
import { describeLeg } from '@/lib/planRows';
import { gradients } from '@/lib/theme';
import { dotted, spoken } from '@/words/grammar';
import { measureWords } from '@/words/measures';
import { planWords } from '@/words/plan';

/** Further off than this, the day says more than a countdown. */
const COUNTDOWN_MINUTES = 6 * 60;

type Props = { trip: TripDetail; next: NextItem; now: Date; onPress: () => void };

export function NextCard({ trip, next, now, onPress }: Props): ReactNode {
  const format = useFormat();
  const { day, item, minutesAway } = next;
  const when =
    minutesAway <= COUNTDOWN_MINUTES
      ? planWords.next.inTime(formatDuration(minutesAway))
      : measureWords.daysAway(Math.max(0, daysUntil(day, now)));
  const approach = approachesOf(day.items, trip)[day.items.indexOf(item)];
  const closing = closingTimeOf(next, trip);
  const detail =
    dotted(
      approach && describeLeg(approach),
      closing !== undefined && planWords.next.openUntil(format.timeAt(closing)),
    ) || item.hint;

  return (
    <Tappable
      label={spoken(planWords.next.title, when, item.title, format.time(item.startTime), detail)}
      className="overflow-hidden rounded-card"
      onPress={onPress}
    >
      <LinearGradient colors={gradients.next} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        <View className="gap-0.5 px-4 py-3">
          <View className="flex-row justify-between gap-2">
            <Text variant="overline" tone="onPoster" className="shrink">
              {dotted(planWords.next.title, when)}
            </Text>
            <Text variant="overline" tone="onPoster">
              {format.time(item.startTime)}
            </Text>
          </View>
          <Text variant="title" tone="onPoster" numberOfLines={2}>
            {item.title}
          </Text>
          {!!detail && (
            <Text variant="caption" tone="onPoster" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
      </LinearGradient>
    </Tappable>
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
