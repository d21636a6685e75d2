import type { User } from '@daymark/core/accounts/user';
import type { ApiClient } from '@daymark/core/api/endpoints';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { AppState } from 'react-native';

import { tripLibraryAtom, tripsSnapshotAtom } from '@/atoms/trips';
import { userAtom } from '@/atoms/user';
import { phoneTimeZone } from '@/lib/settings';
import { connect } from '@/services/api/backend';
import { describeError, isRefusal } from '@/services/api/problem';
import { createSessionKeeper } from '@/services/api/session';
import { watchConnection } from '@/services/connection/watchConnection';
import { secrets } from '@/services/secrets/secrets';
import { createTripLibrary } from '@/services/trips/tripLibrary';
import { planWords } from '@/words/plan';

import { showErrorToast } from './toasts';

const MAX_RETRIES = 2;

export type Services = {
  api: ApiClient;
  state: ReturnType<typeof createStore>;
  queryClient: QueryClient;
  /** Opens the stored user's trips and begins to watch the phone. Gives the function that stops it all. */
  start: () => () => void;
};

/** The one place where the app's long-lived parts are made and joined. */
export function createServices(): Services {
  const state = createStore();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => failures < MAX_RETRIES && !isRefusal(error) },
      // Offline, an action fails at once with "You're offline" instead of waiting.
      mutations: { networkMode: 'always' },
    },
  });
  const session = createSessionKeeper({
    connect,
    secrets,
    homeTimeZone: phoneTimeZone(),
    onUser: changeUser,
  });

  function changeUser(user: User): void {
    const previous = state.get(userAtom);
    state.set(userAtom, user);
    if (previous?.id === user.id) return;
    state.get(tripLibraryAtom)?.close();
    const library = createTripLibrary({
      userId: user.id,
      api: session.api,
      onChange: (snapshot) => state.set(tripsSnapshotAtom, snapshot),
      onRefused: (error) => showErrorToast(planWords.refused(describeError(error))),
    });
    state.set(tripLibraryAtom, library);
    if (previous) void queryClient.resetQueries();
  }

  function start(): () => void {
    const user = session.currentUser();
    if (user) changeUser(user);
    const sendPending = (): void => void state.get(tripLibraryAtom)?.queue.drain();
    const stopWatching = watchConnection((isOnline) => {
      onlineManager.setOnline(isOnline);
      if (isOnline) sendPending();
    });
    const appState = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      if (status === 'active') sendPending();
    });
    return () => {
      stopWatching();
      appState.remove();
      state.get(tripLibraryAtom)?.close();
      state.set(userAtom, null);
    };
  }

  return { api: session.api, state, queryClient, start };
}
