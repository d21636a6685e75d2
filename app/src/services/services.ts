import type { Session, User } from '@daymark/core/accounts/user';
import type { ApiClient } from '@daymark/core/api/endpoints';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { AppState } from 'react-native';

import { tripDraftAtom } from '@/atoms/builder';
import { submittedGuestAtom } from '@/atoms/checkout';
import { NO_TRIPS, tripLibraryAtom, tripsSnapshotAtom } from '@/atoms/trips';
import { hasSessionEndedAtom, userAtom } from '@/atoms/user';
import { phoneTimeZone } from '@/lib/settings';
import { EMPTY_DRAFT } from '@/lib/tripDraft';
import { connect } from '@/services/api/backend';
import type { HeldSession } from '@/services/api/heldSession';
import { describeError } from '@/services/api/problem';
import { createSessionKeeper } from '@/services/api/session';
import { watchConnection } from '@/services/connection/watchConnection';
import { crashReports } from '@/services/crashReports/crashReports';
import { createReminderService, type ReminderService } from '@/services/reminders/reminderService';
import { secrets } from '@/services/secrets/secrets';
import { eraseTrips, handOverTrips } from '@/services/trips/ownership';
import { createTripLibrary } from '@/services/trips/tripLibrary';
import { planWords } from '@/words/plan';
import { ticketWords } from '@/words/tickets';

import { createQueryClient } from './queryClient';
import { showErrorToast } from './toasts';

export type Services = {
  api: ApiClient;
  state: ReturnType<typeof createStore>;
  queryClient: QueryClient;
  reminders: Pick<ReminderService, 'requestPermission'>;
  signIn: (session: Session) => void;
  /** Also removes the user's trips from this device. */
  signOut: () => void;
  /** Opens the stored user's trips and begins to watch the phone. Gives the function that stops it all. */
  start: () => () => void;
};

/** The one place where the app's long-lived parts are made and joined. */
export function createServices(): Services {
  const state = createStore();
  const queryClient = createQueryClient();
  const reminders = createReminderService(state);
  const session = createSessionKeeper({
    connect,
    secrets,
    homeTimeZone: phoneTimeZone(),
    onChange: followSession,
    onEnded: () => state.set(hasSessionEndedAtom, true),
  });

  function followSession(held: HeldSession | undefined): void {
    const previous = state.get(userAtom);
    const user = held?.user;
    const isResuming = state.get(hasSessionEndedAtom);
    state.set(userAtom, user ?? null);
    state.set(hasSessionEndedAtom, false);
    crashReports.identify(user?.id);
    if (previous?.id === user?.id) {
      if (isResuming || previous?.tier !== user?.tier) void queryClient.invalidateQueries();
      if (isResuming) sendPending();
      return;
    }
    state.get(tripLibraryAtom)?.close();
    if (held?.guest) handOverTrips(held.guest.id, held.user.id);
    // The draft can contain private bookings, so only a guest who signs in keeps it.
    if (previous && (previous.tier !== 'guest' || !user)) state.set(tripDraftAtom, EMPTY_DRAFT);
    state.set(submittedGuestAtom, null);
    const openTripIds = Object.keys(state.get(tripsSnapshotAtom).details);
    openTripsOf(user);
    // One render without its trip would unmount a screen, and lose the action that awaits sign-in.
    if (held?.guest) openTripIds.forEach((tripId) => state.get(tripLibraryAtom)?.open(tripId));
    if (previous) void queryClient.resetQueries();
  }

  function sendPending(): void {
    const library = state.get(tripLibraryAtom);
    void library?.queue.drain();
    void library?.tickets.sync();
  }

  function openTripsOf(user: User | undefined): void {
    if (!user) {
      state.set(tripsSnapshotAtom, NO_TRIPS);
      state.set(tripLibraryAtom, null);
      return;
    }
    const library = createTripLibrary({
      userId: user.id,
      api: session.api,
      onChange: (snapshot) => state.set(tripsSnapshotAtom, snapshot),
      onRefused: (error) => showErrorToast(planWords.refused(describeError(error))),
      onUploadRefused: ({ name }, reason) => showErrorToast(ticketWords.notBackedUp(name, reason)),
    });
    state.set(tripLibraryAtom, library);
  }

  function signOut(): void {
    const user = state.get(userAtom);
    session.signOut();
    if (user) eraseTrips(user.id);
  }

  function start(): () => void {
    followSession(session.current());
    const stopFollowing = session.watch();
    const stopReminders = reminders.start();
    const stopWatching = watchConnection((isOnline) => {
      onlineManager.setOnline(isOnline);
      if (isOnline) sendPending();
    });
    const appState = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      if (status === 'active') sendPending();
    });
    return () => {
      stopFollowing();
      stopReminders();
      stopWatching();
      appState.remove();
      state.get(tripLibraryAtom)?.close();
      state.set(userAtom, null);
    };
  }

  return {
    api: session.api,
    state,
    queryClient,
    reminders,
    signIn: session.signIn,
    signOut,
    start,
  };
}
