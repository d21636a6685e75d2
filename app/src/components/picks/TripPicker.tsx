import type { TripDetail } from '@daymark/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useMemo, useState } from 'react';

import { chatQueryKey, useMergeMessages } from '@/components/assistant/useChatHistory';
import { useReplyStyle } from '@/components/assistant/useReplyStyle';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/views/Notice';
import { usePlanGates } from '@/hooks/usePlanGates';
import { useTripInStep } from '@/hooks/useTripInStep';
import { type Selection, toPicks, toSelection } from '@/lib/selection';
import type { ScreenProps } from '@/navigation/routes';
import { useApi } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { pickWords } from '@/words/picks';

import { PickerSheet } from './PickerSheet';
import { listPickerStops } from './pickerStops';

type Props = { trip: TripDetail; onClose: () => void };

/** The same picks keep the same key, so that sending them again makes one proposal. */
type Change = { key: string; selection: Selection };

/** The picker for a trip that has its plan. New picks come back as a proposal in the Assistant tab. */
export function TripPicker({ trip, onClose }: Props): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation<ScreenProps<'Trip'>['navigation']>();
  const style = useReplyStyle();
  const merge = useMergeMessages(trip.id);
  const { sendEdits } = useTripInStep(trip.id);
  const { openGateForError } = usePlanGates();
  const [change, setChange] = useState<Change | null>(null);
  const stops = useMemo(() => listPickerStops(trip.stops, trip), [trip]);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async ({ key, selection }: Change) => {
      await sendEdits();
      const body = { ...toPicks(selection, trip.places), ...style, key };
      merge([await api.proposePicks({ params: { id: trip.id }, body })]);
      void queryClient.invalidateQueries({ queryKey: chatQueryKey(trip.id) });
    },
  });

  function handleConfirm(): void {
    if (!change) return onClose();
    if (isPending) return;
    mutate(change, {
      onSuccess: () => {
        onClose();
        navigation.setParams({ tab: 'assistant' });
      },
      onError: (failure) =>
        void openGateForError(failure).then((isAllowed) => isAllowed && reset()),
    });
  }

  return (
    <PickerSheet
      stops={stops}
      travellers={{ ...trip.preferences, adults: trip.adults, children: trip.children }}
      selection={change?.selection ?? toSelection(trip)}
      confirm={{ label: pickWords.propose, onPress: handleConfirm }}
      hasUnsavedInput={change !== null}
      onChange={(selection) => setChange({ key: randomUUID(), selection })}
      onClose={onClose}
    >
      {error && <Notice isError message={describeError(error)} />}
      {isPending && <Button isBusy isCompact label={pickWords.proposing} onPress={handleConfirm} />}
    </PickerSheet>
  );
}
