import { type BookingInput, bookingInputSchema } from '@daymark/core/bookings/transport';
import { addDays } from '@daymark/core/time/dates';
import { instantAt, type WallClock, wallClockAt } from '@daymark/core/time/zones';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Form } from '@/components/form/Form';
import { Sheet } from '@/components/sheets/Sheet';
import { assistantWords } from '@/words/assistant';
import { commonWords } from '@/words/common';

const MOST_DAYS_LATER = 60;

type Props = { booking: BookingInput; onSave: (arriveAt: string) => void; onClose: () => void };

export function ArrivalSheet({ booking, onSave, onClose }: Props): ReactNode {
  const words = assistantWords.booking;
  const proposed = wallClockAt(booking.arriveAt, booking.arriveTz);
  const { control, handleSubmit, setError, formState } = useForm<WallClock>({
    defaultValues: proposed,
  });
  const bounds = {
    first: wallClockAt(booking.departAt, booking.arriveTz).date,
    last: addDays(proposed.date, MOST_DAYS_LATER),
  };

  const handleSave = handleSubmit((arrival) => {
    const arriveAt = instantAt(arrival, booking.arriveTz);
    const { error } = bookingInputSchema.safeParse({ ...booking, arriveAt });
    if (error) return setError('time', { message: error.issues[0]?.message });
    onSave(arriveAt);
    onClose();
  });

  return (
    <Sheet
      title={words.arrival}
      subtitle={words.localTime(booking.toName)}
      confirm={{ label: commonWords.save, onPress: () => void handleSave() }}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <Form
        control={control}
        groups={[
          [
            { kind: 'date', name: 'date', label: words.date, icon: Calendar, bounds },
            { kind: 'time', name: 'time', label: words.time, icon: Clock },
          ],
        ]}
      />
    </Sheet>
  );
}
