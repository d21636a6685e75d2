import type { ParsedLeg } from '@daymark/core/bookings/parsedLeg';
import type { BookingDraft, StayDraft } from '@daymark/core/bookings/tripChange';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, type FieldErrors, useForm, useWatch } from 'react-hook-form';

import {
  type BookingFormResult,
  bookingFormSchema,
  type BookingFormValues,
  type BookingType,
} from '@/lib/bookingForm';
import {
  createLegValues,
  createPastedLegValues,
  createStayValues,
  type LegDefaults,
  updateLeg,
} from '@/lib/bookingFormValues';
import { showErrorToast } from '@/services/toasts';
import { bookingFormWords } from '@/words/bookings';

export type BookingFormControl = Control<BookingFormValues, unknown, BookingFormResult>;

/** The form opens on `stay` when that alone is given. Values with an `id` are edited, and others prefill. */
export type BookingFormDefaults = { booking?: LegDefaults; stay?: Partial<StayDraft> };

type Options = {
  defaults: BookingFormDefaults;
  otherBookings: BookingDraft[];
  onSubmit: (result: BookingFormResult) => void;
};

type BookingForm = Pick<BookingFormValues, 'mode' | 'legs'> & {
  control: BookingFormControl;
  legIndex: number;
  stayId: string;
  isDirty: boolean;
  setMode: (mode: BookingFormValues['mode']) => void;
  setLegIndex: (index: number) => void;
  handleSelectType: (type: BookingType) => void;
  handleParsed: (legs: ParsedLeg[]) => void;
  handleRemoveLeg: () => void;
  handleSubmit: () => void;
};

export function useBookingForm({ defaults, otherBookings, onSubmit }: Options): BookingForm {
  const [defaultValues] = useState(() => createFormValues(defaults));
  const { control, formState, handleSubmit, setValue, clearErrors } = useForm({
    defaultValues,
    resolver: zodResolver(bookingFormSchema),
  });
  const [mode, legs] = useWatch({ control, name: ['mode', 'legs'] });
  const [legIndex, setLegIndex] = useState(0);

  function replaceLegs(newLegs: BookingFormValues['legs']): void {
    setLegIndex(0);
    clearErrors();
    setValue('legs', newLegs, { shouldDirty: true });
  }

  function handleSelectType(type: BookingType): void {
    const leg = legs[legIndex];
    if (leg && type !== 'stay') setValue(`legs.${legIndex}`, updateLeg(leg, { type }));
    setValue('mode', type === 'stay' ? 'stay' : 'transport');
  }

  function handleParsed(parsedLegs: ParsedLeg[]): void {
    // The first leg keeps the blank form's id, and with it any tickets attached so far.
    replaceLegs(
      parsedLegs.map((leg, index) => createPastedLegValues(leg, otherBookings, legs[index]?.id)),
    );
    setValue('mode', 'transport');
  }

  // The invalid field may be on another leg, or scrolled out of view.
  function handleInvalid(errors: FieldErrors<BookingFormValues>): void {
    const invalidIndex = legs.findIndex((_, index) => errors.legs?.[index]);
    if (invalidIndex < 0) return;
    setLegIndex(invalidIndex);
    showErrorToast(bookingFormWords.errors.summary);
  }

  return {
    control,
    mode,
    legs,
    legIndex,
    stayId: defaultValues.stay.id,
    isDirty: formState.isDirty,
    setMode: (newMode) => setValue('mode', newMode),
    setLegIndex,
    handleSelectType,
    handleParsed,
    handleRemoveLeg: () => replaceLegs(legs.filter((_, index) => index !== legIndex)),
    handleSubmit: () => void handleSubmit((result) => onSubmit(result), handleInvalid)(),
  };
}

function createFormValues({ booking, stay }: BookingFormDefaults): BookingFormValues {
  // One id for both, so that attached tickets survive a change of type.
  const id = randomUUID();
  return {
    mode: stay && !booking ? 'stay' : 'transport',
    legs: [createLegValues({ id, ...booking })],
    stay: createStayValues({ id, ...stay }),
    confirmationText: '',
  };
}
