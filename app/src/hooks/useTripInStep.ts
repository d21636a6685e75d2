import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';

import { tripLibraryAtom, tripsSnapshotAtom } from '@/atoms/trips';
import { ApiError } from '@/services/api/problem';

import { useIsOnline } from './useIsOnline';

const LONGEST_WAIT_MS = 10_000;

type InStep = {
  /** Resolves once the server has every edit that was made here, and rejects if it can't be given them. */
  sendEdits: () => Promise<void>;
  /** Fetches the open trip again. It never rejects. */
  refresh: () => Promise<void>;
};

/** For requests in which the server works on its own copy of the plan. */
export function useTripInStep(tripId: string): InStep {
  const state = useStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasEdits = (): boolean =>
    state.get(tripsSnapshotAtom).pending.some(({ change }) => change.tripId === tripId);

  async function sendEdits(): Promise<void> {
    if (!hasEdits()) return;
    if (!isOnline) throw new ApiError({ kind: 'offline' });
    await new Promise<void>((resolve, reject) => {
      const finish = (): void => {
        clearTimeout(timer);
        unsubscribe();
        if (hasEdits()) reject(new ApiError({ kind: 'unreachable' }));
        else resolve();
      };
      const timer = setTimeout(finish, LONGEST_WAIT_MS);
      const unsubscribe = state.sub(tripsSnapshotAtom, () => hasEdits() || finish());
      void state.get(tripLibraryAtom)?.queue.drain();
    });
  }

  return { sendEdits, refresh: () => queryClient.refetchQueries({ queryKey: ['trip', tripId] }) };
}
