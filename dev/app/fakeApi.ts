import { type ApiClient, type EndpointName, endpoints } from '@daymark/core/api/endpoints';
import type { ErrorCode } from '@daymark/core/api/errors';
import { onlineManager } from '@tanstack/react-query';

import { callByName, clientFrom, type Connect } from '@/services/api/client';
import { ApiError } from '@/services/api/problem';

import { fakeAccounts } from './fakeAccounts';
import { createFakeAttachments } from './fakeAttachments';
import { fakeBilling } from './fakeBilling';
import { createFakeBookings } from './fakeBookings';
import { fakeChat } from './fakeChat';
import { fakeCountries } from './fakeCountries';
import { createFakeHotels } from './fakeHotels';
import { fakePlaces } from './fakePlaces';
import { fakePlan } from './fakePlan';
import { createFakeSharing } from './fakeSharing';
import { fakeSignIn } from './fakeSignIn';
import { fakeTrips } from './fakeTrips';
import { createWorld, refusal, type World } from './world';

/** With `lost-reply` the request takes effect, but the caller sees a time-out. */
export type Failure = ErrorCode | 'timeout' | 'lost-reply';

export type FakeApi = {
  connect: Connect;
  world: World;
  delayMs: number;
  failures: Partial<Record<EndpointName, Failure>>;
  calls: EndpointName[];
};

/** The API in memory, with fixed data. Its fields may be changed at any time. */
export function createFakeApi(): FakeApi {
  const world = createWorld();
  const handlers: ApiClient = {
    ...clientFrom((name) => Promise.reject(refusal('not_found', `The stand-in has no ${name}`))),
    ...fakeAccounts(world),
    ...fakeSignIn(world),
    ...fakeBilling(world),
    ...fakePlaces,
    ...fakeTrips(world),
    ...fakePlan(world),
    ...createFakeAttachments(world),
    ...createFakeBookings(world),
    ...createFakeSharing(world),
    ...fakeChat(world),
    ...fakeCountries,
    ...createFakeHotels(world),
  };

  const connect: Connect = (accessToken) =>
    clientFrom(async (name, request) => {
      if (!onlineManager.isOnline()) throw new ApiError({ kind: 'offline' });
      fake.calls.push(name);
      if (fake.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, fake.delayMs));

      const failure = fake.failures[name];
      if (failure === 'timeout') throw new ApiError({ kind: 'timeout' });
      if (failure && failure !== 'lost-reply')
        throw refusal(failure, 'The stand-in was set to refuse this');
      if (endpoints[name].access !== 'public' && accessToken !== world.accessToken)
        throw refusal('unauthorized', 'Your session has expired');

      const reply = await callByName(handlers, name, request);
      if (failure) throw new ApiError({ kind: 'timeout' });
      return endpoints[name].reply.parse(reply);
    });

  const fake: FakeApi = { connect, world, delayMs: 0, failures: {}, calls: [] };
  return fake;
}
