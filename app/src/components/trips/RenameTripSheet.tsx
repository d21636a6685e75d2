import { type Trip, tripTitleSchema } from '@daymark/core/trips/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Form } from '@/components/form/Form';
import { Sheet } from '@/components/sheets/Sheet';
import { commonWords } from '@/words/common';
import { tripsWords } from '@/words/trips';

import { useUpdateTrip } from './useUpdateTrip';

const renameFormSchema = z.object({ title: tripTitleSchema });

type Props = { trip: Trip; onClose: () => void };

export function RenameTripSheet({ trip, onClose }: Props): ReactNode {
  const { mutate: updateTrip } = useUpdateTrip(trip.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { title: trip.title },
    resolver: zodResolver(renameFormSchema),
  });
  const handleSave = (): void =>
    void handleSubmit((values) => updateTrip(values, { onSuccess: onClose }))();

  return (
    <Sheet
      title={tripsWords.rename}
      confirm={{ label: commonWords.save, onPress: handleSave }}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <Form
        control={control}
        groups={[
          [
            {
              kind: 'text',
              name: 'title',
              label: tripsWords.name,
              autoFocus: true,
              selectTextOnFocus: true,
              enterKeyHint: 'done',
              onSubmitEditing: handleSave,
            },
          ],
        ]}
      />
    </Sheet>
  );
}
