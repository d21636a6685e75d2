import type { Session } from '@daymark/core/accounts/user';
import type { Endpoint, RequestOf } from '@daymark/core/api/endpoint';
import { type ApiClient, endpoints } from '@daymark/core/api/endpoints';
import { errorReplySchema } from '@daymark/core/api/errors';
import { type AnyRequest, buildRequestPath } from '@daymark/core/api/requestPath';
import { expect, vi } from 'vitest';

export type Send = (request: {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  body?: string;
}) => Promise<{ statusCode: number; body: string }>;

export type TripFields = Partial<RequestOf<typeof endpoints.generateTrip>['body']>;

export const LISBON_TRIP = {
  placeId: 'lisbon',
  startDate: '2031-05-06',
  endDate: '2031-05-09',
  adults: 2,
};

export const TRAIN = {
  type: 'train',
  fromName: 'Lisbon',
  toName: 'Porto',
  departAt: '2031-05-09T07:00:00+01:00',
  departTz: 'Europe/Lisbon',
  arriveAt: '2031-05-09T09:50:00+01:00',
  arriveTz: 'Europe/Lisbon',
} as const;

export const waitUntil = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 30_000, interval: 15 });

/** The API as the app calls it. It holds every reply to its schema, and a refusal rejects with its status. */
export function createClient(send: Send, accessToken?: string) {
  const call = async (endpoint: Endpoint, request: AnyRequest) => {
    const reply = await send({
      method: endpoint.method,
      url: buildRequestPath(endpoint, request),
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(request.body),
    });
    const json: unknown = JSON.parse(reply.body);
    if (reply.statusCode !== 200) {
      const { error } = errorReplySchema.parse(json);
      throw Object.assign(new Error(), error, { status: reply.statusCode });
    }
    // Parsing drops what the schema does not name, so this also catches a column that leaks.
    expect(json).toEqual(endpoint.reply.parse(json));
    return json;
  };
  const api = Object.fromEntries(
    Object.entries(endpoints).map(([name, endpoint]) => [
      name,
      (request: AnyRequest) => call(endpoint, request),
    ]),
  ) as unknown as ApiClient;

  const read = ({ id }: { id: string }) => api.getTrip({ params: { id } });
  const start = (fields?: TripFields) => api.generateTrip({ body: { ...LISBON_TRIP, ...fields } });
  const settle = (generation: { id: string }) =>
    waitUntil(async () => {
      const trip = await read(generation);
      expect(trip.status).not.toBe('generating');
      return trip;
    });
  return {
    ...api,
    call,
    read,
    start,
    settle,
    build: async (fields?: TripFields) => settle(await start(fields)),
    regenerate: ({ id }: { id: string }, requestKey?: string) =>
      api.regenerateTrip({ params: { id }, body: { requestKey } }),
    plansUsed: async () => (await api.getQuota({})).used,
  };
}

export const signedIn = (send: Send, session: Session) => ({
  ...createClient(send, session.accessToken),
  ...session,
});

export type Traveller = ReturnType<typeof signedIn>;
