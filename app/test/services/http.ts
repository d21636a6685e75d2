import { createHttpClient } from '@/services/api/http';
import { describeError, problemOf } from '@/services/api/problem';

const client = (isOnline = true) =>
  createHttpClient({
    baseUrl: 'https://daymark.test',
    accessToken: 'token',
    isOnline: () => isOnline,
  });

function answer(status: number, body: unknown) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return (globalThis.fetch = jest
    .fn()
    .mockResolvedValue({ ok: status < 300, status, text: async () => text }));
}

describe('The HTTP client', () => {
  it('builds each request from its endpoint, keeping typed text as text', async () => {
    const fetch = answer(200, { places: [], sights: [] });
    await client().searchPlaces({ query: { q: 'São&x=1' } });
    await client().listSights({ params: { id: 'a/b' }, query: { date: undefined } });
    await client().deleteTrip({ params: { id: '1' } });
    expect(fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`)).toEqual([
      'GET https://daymark.test/places?q=S%C3%A3o%26x%3D1',
      'GET https://daymark.test/places/a%2Fb/sights',
      'DELETE https://daymark.test/trips/1',
    ]);
    expect(fetch.mock.lastCall[1].headers).toEqual({
      Accept: 'application/json',
      Authorization: 'Bearer token',
    });
  });

  const error = { code: 'invalid_request', message: 'No', fields: { adults: 'Too many' } };
  it.each([
    [400, { error }, { kind: 'refused', ...error }],
    [401, { error }, { kind: 'signed-out' }],
    [429, { error }, { kind: 'rate-limited', message: 'No' }],
    [503, { error }, { kind: 'unavailable' }],
    [401, '<h1>Hotel Wi-Fi</h1>', { kind: 'unavailable' }],
    [200, '<h1>Hotel Wi-Fi</h1>', { kind: 'bad-reply' }],
    [200, { trips: 3 }, { kind: 'bad-reply' }],
  ])('turns %i %j into a problem', async (status, body, problem) => {
    answer(status, body);
    expect(await client().listTrips({}).catch(problemOf)).toEqual(problem);
  });

  it('tells offline, unreachable and slow apart', async () => {
    globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
    expect(await client(false).listTrips({}).catch(describeError)).toBe("You're offline");
    expect(await client().listTrips({}).catch(problemOf)).toEqual({ kind: 'unreachable' });

    globalThis.fetch = jest.fn(
      (_, init) =>
        new Promise((_resolve, reject) => init!.signal!.addEventListener('abort', reject)),
    );
    const slow = client().listTrips({}).catch(problemOf);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await slow).toEqual({ kind: 'timeout' });
  });
});
