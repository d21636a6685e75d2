import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/buttons/ActionBar';
import { useTripParams } from '@/screens/trip/useTripParams';
import { planWords } from '@/words/plan';

type Props = { onEditNotes: () => void };

/** Only the notes of a booking's item belong to the plan. The rest is edited in the Bookings tab. */
export function BookingItemActions({ onEditNotes }: Props): ReactNode {
  const [, setParams] = useTripParams();
  const words = planWords.actions;
  return (
    <ActionBar
      actions={[
        { label: words.editNotes, icon: NotebookPen, onPress: onEditNotes },
        {
          label: words.showInBookings,
          icon: Ticket,
          onPress: () => setParams({ tab: 'bookings' }),
        },
      ]}
    />
  );
}
