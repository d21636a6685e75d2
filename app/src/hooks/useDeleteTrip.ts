import type { Trip } from '@daymark/core/trips/trip';
import { useAtomValue } from 'jotai';

import { tripLibraryAtom } from '@/atoms/trips';
import { showErrorToast, showUndoToast, TOAST_MS } from '@/services/toasts';
import { commonWords } from '@/words/common';
import { tripsWords } from '@/words/trips';

/** A little longer than the toast, so that Undo works for as long as it shows. */
const HOLD_MS = TOAST_MS + 2000;

export function useDeleteTrip(): (trip: Trip) => void {
  const library = useAtomValue(tripLibraryAtom);
  return ({ id, title }) => {
    const key = library?.queue.add({ kind: 'delete', tripId: id }, HOLD_MS);
    if (key) showUndoToast(tripsWords.deleted(title), () => library?.queue.withdraw(key));
    else showErrorToast(commonWords.notSaved);
  };
}
