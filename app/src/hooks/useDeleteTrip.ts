import type { Trip } from '@daymark/core/trips/trip';
import { useAtomValue } from 'jotai';

import { tripLibraryAtom } from '@/atoms/trips';
import { showErrorToast, showUndoToast, UNDO_TIMEOUT_MS } from '@/services/toasts';
import { commonWords } from '@/words/common';
import { tripsWords } from '@/words/trips';

export function useDeleteTrip(): (trip: Trip) => void {
  const library = useAtomValue(tripLibraryAtom);
  return ({ id, title }) => {
    const key = library?.queue.add({ kind: 'delete', tripId: id }, UNDO_TIMEOUT_MS);
    if (key) showUndoToast(tripsWords.deleted(title), () => library?.queue.withdraw(key));
    else showErrorToast(commonWords.notSaved);
  };
}
