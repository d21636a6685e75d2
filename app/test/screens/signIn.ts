import { setUserId } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { FAKE_CODE } from '../../../dev/app/fakeSignIn';
import { launch, relaunch, seedTrip, serverPlan, setConnected, tap, wait } from '../driver';
import { phone } from '../phone';
import { signInByCode } from '../signIn';

/** Leaves a member offline with one queued edit, and returns the trip's id. */
async function queueOfflineEdit() {
  Object.assign(phone.api.world.user, { tier: 'free', email: 'ana@example.com' });
  const { id } = seedTrip();
  await launch(`trips/${id}`);
  await setConnected(false);
  await tap(/^São Jorge Castle/);
  await tap('Delete');
  return id;
}

async function revokeSessionAndReconnect() {
  phone.api.world.accessToken = 'revoked';
  phone.api.failures.refreshSession = 'unauthorized';
  await setConnected(true);
  await wait();
}

describe('Sign-in', () => {
  it('shows a wrong code beside its field', async () => {
    await launch('sign-in');
    await signInByCode('ana@example.com', '000000');
    expect(screen.getByText('That code is not right')).toBeOnTheScreen();
  });

  it("exchanges a provider's code, and tags crash reports with the new user", async () => {
    jest
      .mocked(openAuthSessionAsync)
      .mockResolvedValue({ type: 'success', url: `daymark://app/signed-in?code=${FAKE_CODE}` });
    await launch('sign-in');
    await tap('Continue with Google');
    expect(phone.api.calls).toContain('signInWithGoogle');
    expect(setUserId).toHaveBeenLastCalledWith('crashlytics', phone.api.world.user.id);
  });

  it('spends a link only on confirmation', async () => {
    await launch(`sign-in/${FAKE_CODE}`);
    expect(phone.api.calls).not.toContain('signInWithLink');
    await tap('Yes, sign me in');
    expect(phone.api.world.user.tier).toBe('free');
  });

  it('sends the queued edits when the same member signs in again', async () => {
    const tripId = await queueOfflineEdit();
    await revokeSessionAndReconnect();
    await signInByCode('ana@example.com');
    expect(serverPlan(tripId)).toHaveLength(3);
  });

  it("sends none of one account's queued edits as another", async () => {
    await queueOfflineEdit();
    await revokeSessionAndReconnect();
    await signInByCode('bo@example.com');
    const { calls } = phone.api;
    expect(calls.slice(calls.indexOf('signInWithCode'))).not.toContain('editPlan');
    expect(screen.getByText('Trip not found')).toBeOnTheScreen();
  });

  it('warns of queued edits before signing out', async () => {
    await queueOfflineEdit();
    await relaunch('account');
    await tap('Sign out');
    expect(screen.getByText(/^1 edit has not reached your account/)).toBeOnTheScreen();
  });
});
