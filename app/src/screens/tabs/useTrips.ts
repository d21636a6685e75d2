import { groupTrips } from '@daymark/core/trips/timeline';
import type { Trip } from '@daymark/core/trips/trip';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useCallback, useMemo } from 'react';

import { tripListAtom } from '@/atoms/trips';
import { useNow } from '@/hooks/useNow';
import { TRIPS_KEY, useTripSync } from '@/hooks/useTripSync';
import { tripsWords } from '@/words/trips';

type Trips = {
  sections: { key: string; title: string; data: Trip[] }[];
  now: Date;
  isLoading: boolean;
  error: unknown;
  handleRefresh: () => void;
  handleOpen: (trip: Trip) => void;
  handlePlan: () => void;
};

export function useTrips(): Trips {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const now = useNow();
  const { isLoading, error } = useTripSync();
  const trips = useAtomValue(tripListAtom);

  const sections = useMemo(() => {
    const groups = groupTrips(trips, now);
    return (['upcoming', 'past'] as const)
      .map((key) => ({ key, title: tripsWords[key], data: groups[key] }))
      .filter(({ data }) => data.length > 0);
  }, [trips, now]);

  const handleRefresh = useCallback(
    () => void queryClient.invalidateQueries({ queryKey: TRIPS_KEY }, { cancelRefetch: false }),
    [queryClient],
  );
  useFocusEffect(handleRefresh);

  return {
    sections,
    now,
    isLoading,
    error,
    handleRefresh,
    handleOpen: ({ id }) => navigation.navigate('Trip', { tripId: id }),
    handlePlan: () => navigation.navigate('Builder'),
  };
}
