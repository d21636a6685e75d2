import type { ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { FieldError } from '@/components/form/FieldError';
import type { TripDraft } from '@/lib/tripDraft';

type Props = { control: Control<TripDraft>; name: keyof TripDraft };

export function DraftFieldError({ control, name }: Props): ReactNode {
  const { errors } = useFormState({ control });
  return <FieldError message={errors[name]?.message} />;
}
