import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tripListAtom } from '@/atoms/trips';
import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { useNow } from '@/hooks/useNow';
import { gradients } from '@/lib/theme';
import { findTripInProgress } from '@/lib/tripSummary';
import { spoken } from '@/words/grammar';
import { tripsWords } from '@/words/trips';

/** A shortcut to the trip in progress. Renders nothing when there is none. */
export function CurrentTripCard(): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const trip = findTripInProgress(useAtomValue(tripListAtom), now);
  if (!trip) return null;

  return (
    <Tappable
      label={spoken(tripsWords.todaysPlan, trip.title)}
      className="overflow-hidden rounded-card"
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    >
      <LinearGradient colors={gradients.next} start={[0, 0]} end={[1, 1]}>
        <View className="flex-row items-center gap-3 px-4 py-3">
          <View className="flex-1 gap-0.5">
            <Text variant="overline" tone="onPoster">
              {tripsWords.todaysPlan}
            </Text>
            <Text variant="title" tone="onPoster" numberOfLines={2}>
              {trip.title}
            </Text>
          </View>
          <Icon icon={ChevronRight} tone="onPoster" />
        </View>
      </LinearGradient>
    </Tappable>
  );
}
