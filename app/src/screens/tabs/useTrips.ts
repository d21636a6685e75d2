import { groupTrips } from '@daymark/core/trips/timeline';
import type { Trip } from '@daymark/core/trips/trip';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useCallback, useMemo, useState } from 'react';

import { tripLibraryAtom, tripListAtom } from '@/atoms/trips';
import { useNow } from '@/hooks/useNow';
import { TRIPS_KEY, useTripSync } from '@/hooks/useTripSync';
import { tripsWords } from '@/words/trips';

type Trips = {
  sections: { key: string; title: string; data: Trip[] }[];
  hiddenArchivedCount: number;
  now: Date;
  isLoading: boolean;
  error: unknown;
  handleRefresh: () => void;
  handleOpen: (trip: Trip) => void;
  handlePlan: () => void;
  handleShowArchived: () => void;
};

export function useTrips(): Trips {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const now = useNow();
  const { isLoading, error } = useTripSync();
  const library = useAtomValue(tripLibraryAtom);
  const trips = useAtomValue(tripListAtom);

  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const archivedTrips = useMemo(() => trips.filter(({ status }) => status === 'archived'), [trips]);

  const sections = useMemo(() => {
    const activeTrips = trips.filter(({ status }) => status !== 'archived');
    const groups = {
      ...groupTrips(activeTrips, now),
      archived: isArchiveShown ? archivedTrips : [],
    };
    return (['upcoming', 'past', 'archived'] as const)
      .map((key) => ({ key, title: tripsWords[key], data: groups[key] }))
      .filter(({ data }) => data.length > 0);
  }, [trips, now, archivedTrips, isArchiveShown]);

  const handleRefresh = useCallback(
    () => void queryClient.invalidateQueries({ queryKey: TRIPS_KEY }, { cancelRefetch: false }),
    [queryClient],
  );
  useFocusEffect(handleRefresh);

  const handleOpen = useCallback(
    ({ id }: Trip) => {
      // Loading the cached trip first saves rendering a skeleton that would never be painted.
      library?.open(id);
      navigation.navigate('Trip', { tripId: id });
    },
    [library, navigation],
  );

  return {
    sections,
    hiddenArchivedCount: isArchiveShown ? 0 : archivedTrips.length,
    now,
    isLoading,
    error,
    handleRefresh,
    handleShowArchived: () => setIsArchiveShown(true),
    handleOpen,
    handlePlan: () => navigation.navigate('Builder'),
  };
}
