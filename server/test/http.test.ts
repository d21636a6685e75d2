import { emptySchema, type Endpoint } from '@daymark/core/api/endpoint';
import { endpoints } from '@daymark/core/api/endpoints';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { useTestServer } from './support/testServer';

const ALLOWED_ORIGIN = 'http://localhost:8081';
const server = await useTestServer({ corsOrigins: [ALLOWED_ORIGIN] });
const { http, route } = server.app;

function addRoute(path: string, access: Endpoint['access'], work = async () => {}) {
  const endpoint: Endpoint = { summary: path, method: 'GET', path, access, reply: emptySchema };
  route(endpoint, () => work().then(() => ({})));
  return endpoint;
}
const forMembers = addRoute('/for-members', 'member');
const forPremium = addRoute('/for-premium', 'premium');
const broken = addRoute('/broken/:id', 'guest', async () => {
  await server.db.execute(sql`select ${'private note'} from no_such_table`);
});

test.each([
  ['guest', 'sign_in_required', 'premium_required'],
  ['free', 'let in', 'premium_required'],
  ['premium', 'let in', 'let in'],
] as const)('the gates answer a %s user with %s and %s', async (tier, ...answers) => {
  const user = await server.login(tier);
  const knock = (endpoint: Endpoint) =>
    user.call(endpoint, {}).then(
      () => 'let in',
      ({ code }) => code,
    );
  expect([await knock(forMembers), await knock(forPremium)]).toEqual(answers);
});

test.each([
  ['broken JSON', 'application/json', '{"a":', 400, 'Send valid JSON'],
  ['a poisoned prototype', 'application/json', '{"__proto__":{}}', 400, 'Send valid JSON'],
  ['another type', 'text/plain', '{}', 400, 'as application/json'],
  ['a list', 'application/json', '[]', 400, 'The request must be an object'],
  ['too much', 'application/json', `"${'x'.repeat(2 ** 20)}"`, 413, 'at most 1 MB'],
])('a body of %s is refused', async (_, type, body, status, message) => {
  const headers = { 'content-type': type };
  const reply = await http.inject({ method: 'POST', url: '/auth/guest', headers, body });
  expect(reply.statusCode).toBe(status);
  expect(reply.json().error.message).toContain(message);
});

test('no body counts as an empty one', async () => {
  const reply = await http.inject({ method: 'POST', url: '/auth/guest' });
  expect(reply.json().user.homeTimeZone).toBe('UTC');
  expect(reply.headers['cache-control']).toBe('no-store');
});

test.each(['/', '/nowhere', '/trips/%E0%A4%A'])(
  'with no web build, %s is not found',
  async (url) => {
    const reply = await http.inject(url);
    expect([reply.statusCode, reply.json().error.code]).toEqual([404, 'not_found']);
  },
);

test('a fault is logged without secrets, and the caller learns nothing of it', async () => {
  const user = await server.refresh(await server.login('free'));
  await http.inject('/nowhere/secret-path?code=secret-query');
  const call = user.call(broken, { params: { id: 'secret-path' }, query: { q: 'secret-query' } });
  await expect(call).rejects.toMatchObject({
    status: 500,
    message: 'Something went wrong on our side. Try again',
  });
  const log = server.logged.join('');
  expect(log).toContain('no_such_table\\" does not exist');
  expect(log).toContain('"route":"/broken/:id"');
  for (const secret of ['secret-', 'private note', user.accessToken, user.refreshToken]) {
    expect(log).not.toContain(secret);
  }
});

test('only the listed origins may call from a page', async () => {
  const preflight = async (origin: string) => {
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    return (await http.inject({ method: 'OPTIONS', url: '/items/1', headers })).headers;
  };
  expect(await preflight(ALLOWED_ORIGIN)).toMatchObject({
    'access-control-allow-origin': ALLOWED_ORIGIN,
    'access-control-allow-methods': expect.stringContaining('PATCH'),
  });
  expect(await preflight('https://other.test')).not.toHaveProperty('access-control-allow-origin');
});

test('OpenAPI describes every endpoint', async () => {
  const { paths } = (await http.inject('/openapi.json')).json();
  for (const { path, method, summary } of Object.values(endpoints)) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]).toMatchObject({
      summary,
    });
  }
  const { requestBody, security } = paths['/trips'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['placeId', 'adults']);
  expect(security).toEqual([{ session: [] }]);
});
