import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'jotai';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { type ReactNode, useState } from 'react';

import { tripLibraryAtom } from '@/atoms/trips';
import { Button } from '@/components/buttons/Button';
import { Footnote } from '@/components/text/Footnote';
import { useGate } from '@/hooks/useGate';
import { useApi } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { showErrorToast } from '@/services/toasts';
import { sharedViewWords } from '@/words/sharing';

/** Copies the trip shared by `token` and opens the copy. A guest is asked to sign in first. */
export function CopyTripButton({ token }: { token: string }): ReactNode {
  const api = useApi();
  const store = useStore();
  const navigation = useNavigation();
  const passGate = useGate();
  // A retry after a lost reply sends the same id, so it cannot create a second copy.
  const [tripId] = useState(randomUUID);

  const { mutate: copyTrip, isPending } = useMutation({
    mutationFn: () => api.copySharedTrip({ body: { token, tripId } }),
    // Read from the store, because signing in replaces the library.
    onSuccess: (trip) => store.get(tripLibraryAtom)?.acceptDetail(trip),
    onError: (error) => showErrorToast(describeError(error)),
  });

  async function handlePress(): Promise<void> {
    if (!(await passGate({ needs: 'member', reason: 'copy-trip' }))) return;
    copyTrip(undefined, {
      onSuccess: () => navigation.dispatch(StackActions.replace('Trip', { tripId })),
    });
  }

  return (
    <>
      <Button
        label={sharedViewWords.copy}
        icon={CopyPlus}
        isBusy={isPending}
        onPress={() => void handlePress()}
      />
      <Footnote>{sharedViewWords.copyDetail}</Footnote>
    </>
  );
}
