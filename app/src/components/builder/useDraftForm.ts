import type { CalendarDate } from '@daymark/core/time/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import { hashKey } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { tripDraftAtom } from '@/atoms/builder';
import { createSubmitSchema, EMPTY_DRAFT, type TripDraft } from '@/lib/tripDraft';

type DraftForm = { form: UseFormReturn<TripDraft>; draft: TripDraft };

/** The builder's form. It starts from the stored draft, and stores every edit. */
export function useDraftForm(today: CalendarDate): DraftForm {
  const store = useStore();
  const form = useForm({
    defaultValues: store.get(tripDraftAtom),
    resolver: zodResolver(createSubmitSchema(today)),
  });
  const { control, subscribe, trigger, reset } = form;
  const { isSubmitted } = form.formState;
  const draft = useWatch({ control, compute: (values: TripDraft) => values });
  const storedHash = useRef(hashKey([draft]));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // An update that changes no value must keep the stored `requestKey`.
          const hash = hashKey([values]);
          if (hash === storedHash.current) return;
          storedHash.current = hash;
          store.set(tripDraftAtom, structuredClone({ ...values, requestKey: undefined }));
          // Some rules span several fields, so an edit revalidates the whole form.
          if (isSubmitted) void trigger();
        },
      }),
    [subscribe, trigger, store, isSubmitted],
  );

  // A change of account clears the stored draft while this form may still be mounted.
  useEffect(
    () =>
      store.sub(tripDraftAtom, () => {
        if (store.get(tripDraftAtom) === EMPTY_DRAFT) reset(EMPTY_DRAFT);
      }),
    [store, reset],
  );

  return { form, draft };
}
