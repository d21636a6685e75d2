import type { CalendarDate } from '@daymark/core/time/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAtom, useSetAtom, useStore } from 'jotai';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { requestedTripAtom, tripDraftAtom } from '@/atoms/builder';
import { usePhoneDate } from '@/hooks/useNow';
import { QUOTA_KEY } from '@/hooks/useQuota';
import { TRIPS_KEY } from '@/hooks/useTripSync';
import {
  DRAFT_FIELDS,
  EMPTY_DRAFT,
  finishedDraftSchema,
  toTripRequest,
  type TripDraft,
} from '@/lib/tripDraft';
import { useShowTrips } from '@/navigation/useShowTrips';
import { useApi } from '@/providers/ServicesProvider';
import { problemOf } from '@/services/api/problem';

type Builder = {
  control: Control<TripDraft>;
  today: CalendarDate;
  /** A failure that belongs to no field. */
  error: unknown;
  isBuilding: boolean;
  handleBuild: () => void;
};

export function useBuilder(): Builder {
  const api = useApi();
  const queryClient = useQueryClient();
  const showTrips = useShowTrips();
  const today = usePhoneDate();
  const state = useStore();
  const [draft, setDraft] = useAtom(tripDraftAtom);
  const setRequestedTrip = useSetAtom(requestedTripAtom);
  const { control, handleSubmit, setError, subscribe } = useForm({
    defaultValues: draft,
    resolver: zodResolver(finishedDraftSchema(today)),
  });

  const { mutate, error, isPending } = useMutation({
    mutationFn: (answers: TripDraft) => api.generateTrip({ body: toTripRequest(answers) }),
    // Unlike the handler given to `mutate`, this one also runs if the builder has been closed.
    onSuccess: ({ id }, { place, adults, children }) => {
      setDraft({ ...EMPTY_DRAFT, adults, children });
      setRequestedTrip(place && { id, place });
      void queryClient.invalidateQueries({ queryKey: QUOTA_KEY });
      void queryClient.invalidateQueries({ queryKey: TRIPS_KEY });
    },
    onError: (failure) =>
      fieldFaultsOf(failure).forEach(({ field, message }) => setError(field, { message })),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && setDraft({ ...values, requestKey: undefined }),
      }),
    [subscribe, setDraft],
  );

  function send(answers: TripDraft): void {
    const keyed = { ...answers, requestKey: state.get(tripDraftAtom).requestKey ?? randomUUID() };
    setDraft(keyed);
    mutate(keyed, { onSuccess: ({ id }) => showTrips(id) });
  }

  return {
    control,
    today,
    error: fieldFaultsOf(error).length > 0 ? null : error,
    isBuilding: isPending,
    handleBuild: () => void handleSubmit(send)(),
  };
}

function fieldFaultsOf(error: unknown): { field: keyof TripDraft; message: string }[] {
  const problem = problemOf(error);
  if (problem.kind !== 'refused') return [];
  return Object.entries(problem.fields ?? {}).flatMap(([path, message]) => {
    const field = DRAFT_FIELDS[path.replace(/\..*/, '')];
    return field ? [{ field, message }] : [];
  });
}
