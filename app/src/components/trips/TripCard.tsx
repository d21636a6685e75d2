import type { Trip } from '@daymark/core/trips/trip';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Tappable } from '@/components/buttons/Tappable';
import { Chip } from '@/components/views/Chip';
import { Poster } from '@/components/views/Poster';
import { useFormat } from '@/hooks/useFormat';
import { describeStanding, describeTrip } from '@/lib/tripSummary';
import { spoken } from '@/words/grammar';
import { tripsWords } from '@/words/trips';

import { TripOptionsSheet } from './TripOptionsSheet';

type Props = { trip: Trip; now: Date; onOpen: (trip: Trip) => void };

export const TripCard = memo(function TripCard({ trip, now, onOpen }: Props): ReactNode {
  const [hasOptionsOpen, setHasOptionsOpen] = useState(false);
  const summary = describeTrip(trip, useFormat(), now);
  const standing = describeStanding(trip, now);

  return (
    <View>
      <Tappable
        label={spoken(trip.title, summary, standing, trip.cachedOffline && tripsWords.cached)}
        className="rounded-poster"
        onPress={() => onOpen(trip)}
      >
        <Poster
          place={trip.places[0]}
          title={trip.title}
          subtitle={summary}
          className={standing ? 'min-h-48 sm:min-h-64' : 'min-h-32'}
        >
          {standing && (
            <Chip
              label={standing}
              icon={trip.status === 'failed' ? TriangleAlert : undefined}
              tone="onPoster"
            />
          )}
          {trip.cachedOffline && (
            <Chip label={tripsWords.cached} icon={CloudCheck} tone="onPoster" />
          )}
        </Poster>
      </Tappable>
      <View className="absolute right-1 top-1">
        <SmallRoundButton
          label={tripsWords.options(trip.title)}
          icon={Ellipsis}
          onPress={() => setHasOptionsOpen(true)}
        />
      </View>
      {hasOptionsOpen && <TripOptionsSheet trip={trip} onClose={() => setHasOptionsOpen(false)} />}
    </View>
  );
});
