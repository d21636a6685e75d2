import type { CalendarDate } from '@daymark/core/time/dates';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'jotai';

import { requestedTripAtom, tripDraftAtom } from '@/atoms/builder';
import type { BuilderSectionProps } from '@/components/builder/types';
import { useDraftForm } from '@/components/builder/useDraftForm';
import { useQuotaGateOnOpen } from '@/components/builder/useQuotaGateOnOpen';
import { usePhoneDate } from '@/hooks/useNow';
import { isGateError, usePlanGates } from '@/hooks/usePlanGates';
import { QUOTA_KEY } from '@/hooks/useQuota';
import { TRIPS_KEY } from '@/hooks/useTripSync';
import { createNextDraft, findFormField, toTripRequest, type TripDraft } from '@/lib/tripDraft';
import { useShowTrips } from '@/navigation/useShowTrips';
import { useApi } from '@/providers/ServicesProvider';
import { problemOf } from '@/services/api/problem';

type Builder = {
  section: BuilderSectionProps;
  today: CalendarDate;
  /** A failure that no field or gate notice shows. */
  error: unknown;
  isBuilding: boolean;
  handleBuild: () => void;
};

export function useBuilder(): Builder {
  const api = useApi();
  const queryClient = useQueryClient();
  const showTrips = useShowTrips();
  const today = usePhoneDate();
  const store = useStore();
  const { openGateForError } = usePlanGates();
  const { form, draft } = useDraftForm(today);
  useQuotaGateOnOpen();

  const { mutate, error, isPending } = useMutation({
    mutationFn: (values: TripDraft) => api.generateTrip({ body: toTripRequest(values) }),
    // Unlike the callbacks passed to `mutate`, this one also runs after the builder has closed.
    onSuccess: ({ id }, values) => {
      store.set(tripDraftAtom, createNextDraft(values));
      store.set(requestedTripAtom, values.place && { id, place: values.place });
      void queryClient.invalidateQueries({ queryKey: QUOTA_KEY });
      void queryClient.invalidateQueries({ queryKey: TRIPS_KEY });
    },
  });

  function handleError(failure: Error): void {
    for (const { field, message } of listFieldErrors(failure)) form.setError(field, { message });
    void openGateForError(failure);
  }

  function submitDraft(values: TripDraft): void {
    const keyedDraft = {
      ...values,
      requestKey: store.get(tripDraftAtom).requestKey ?? randomUUID(),
    };
    store.set(tripDraftAtom, keyedDraft);
    mutate(keyedDraft, { onSuccess: ({ id }) => showTrips(id), onError: handleError });
  }

  return {
    section: { control: form.control, draft, onChange: form.setValues },
    today,
    error: isGateError(error) || listFieldErrors(error).length > 0 ? null : error,
    isBuilding: isPending,
    handleBuild: () => void form.handleSubmit(submitDraft)(),
  };
}

function listFieldErrors(error: unknown): { field: keyof TripDraft; message: string }[] {
  const problem = problemOf(error);
  if (problem.kind !== 'refused') return [];
  return Object.entries(problem.fields ?? {}).flatMap(([path, message]) => {
    const field = findFormField(path);
    return field ? [{ field, message }] : [];
  });
}
