import type { ApiClient } from '@daymark/core/api/endpoints';
import { randomUUID } from 'expo-crypto';

import { problemOf } from '@/services/api/problem';
import { createSessionKeeper } from '@/services/api/session';
import { secrets } from '@/services/secrets/secrets';

import { phone } from '../phone';

const startApp = () =>
  createSessionKeeper({
    connect: phone.api.connect,
    secrets,
    homeTimeZone: 'UTC',
    onChange: () => undefined,
    onEnded: () => undefined,
  });
const callsTo = (name: string) => phone.api.calls.filter((call) => call === name).length;
const fiveAtOnce = (api: ApiClient) => Promise.all([1, 2, 3, 4, 5].map(() => api.getQuota({})));

describe('The session', () => {
  it('is made once, on first need, and outlives a restart', async () => {
    const { api } = startApp();
    expect(phone.api.calls).toEqual([]);
    await fiveAtOnce(api);
    await fiveAtOnce(startApp().api);
    expect(callsTo('startGuestSession')).toBe(1);
  });

  it('F20: is refreshed once for five requests that fail together', async () => {
    const { api } = startApp();
    await api.getUser({});
    phone.api.world.accessToken = 'a newer one';
    expect(await fiveAtOnce(api)).toHaveLength(5);
    expect(callsTo('refreshSession')).toBe(1);
  });

  it.each(['lost-reply', 'unavailable', 'rate_limited'] as const)(
    'survives a refresh that ends in %s',
    async (failure) => {
      const { api } = startApp();
      const user = await api.getUser({});
      phone.api.world.accessToken = 'a newer one';
      phone.api.failures.refreshSession = failure;
      await expect(api.getUser({})).rejects.toThrow();
      phone.api.failures = {};
      expect(await api.getUser({})).toEqual(user);
      expect(callsTo('startGuestSession')).toBe(1);
    },
  );

  it('never turns a member into a guest when the refresh is refused', async () => {
    phone.api.world.user.tier = 'free';
    const { api, current } = startApp();
    const member = await api.getUser({});
    phone.api.world.accessToken = 'a newer one';
    phone.api.failures.refreshSession = 'unauthorized';
    expect(await api.getQuota({}).catch(problemOf)).toEqual({ kind: 'signed-out' });
    expect(current()?.user).toEqual(member);
  });

  it("starts a forgotten guest afresh, without sending the old guest's request", async () => {
    const { api, current } = startApp();
    const forgotten = await api.getUser({});
    Object.assign(phone.api.world, {
      accessToken: 'another',
      user: { ...forgotten, id: randomUUID() },
    });
    await expect(api.listTrips({})).rejects.toThrow();
    expect(callsTo('listTrips')).toBe(1);
    expect(current()?.user).toEqual(phone.api.world.user);
  });
});
