import { createPublicKey, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Provider } from '@daymark/core/accounts/signIn';
import { jwtVerify } from 'jose';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { startOpenIdServer } from '../../../dev/src/openIdServer';
import { VISIT_LIFE_MS } from '../../src/features/signIn/providerSignIn';
import { signedIn } from '../support/client';
import { accountsWith, PUBLIC_URL, useTestServer } from '../support/testServer';

const openId = await startOpenIdServer();
afterAll(openId.close);
const server = await useTestServer({ accounts: accountsWith(openId.settings) });
const { stranger } = server;
const RETURN_URL = 'daymark://app/signed-in';
const REFUSED = { status: 400 };

let claims = {};
openId.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, claims));
afterEach(() => void (claims = {}));

function sendCallback(provider: Provider, answer: URLSearchParams) {
  const url = `/auth/${provider}/callback`;
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return server.app.http.inject(
    provider === 'apple'
      ? { method: 'POST', url, headers, body: String(answer) }
      : { url: `${url}?${answer}` },
  );
}

/** Follows the authorization redirects up to the app's return URL. */
async function authorize(provider: Provider, email = `${randomUUID()}@example.com`) {
  const { ticket, url } = await stranger.visitProvider({
    body: { provider, returnUrl: RETURN_URL },
  });
  const consent = await fetch(`${url}&${new URLSearchParams({ email })}`, { redirect: 'manual' });
  const answer = new URL(consent.headers.get('location')!).searchParams;
  const returnedTo = (await sendCallback(provider, answer)).headers.location!;
  return { ticket, url, answer, returnedTo, code: new URL(returnedTo).searchParams.get('code')! };
}

const signInWithGoogle = async (email?: string) =>
  stranger.signInWithGoogle({ body: await authorize('google', email) });
const signInWithApple = async (email?: string) =>
  stranger.signInWithApple({ body: await authorize('apple', email) });

test('Google is asked with state, nonce and PKCE, and only a code returns to the app', async () => {
  const body = await authorize('google', 'Gil@Example.com');
  expect(Object.fromEntries(new URL(body.url).searchParams)).toMatchObject({
    redirect_uri: `${PUBLIC_URL}/auth/google/callback`,
    state: expect.any(String),
    nonce: expect.any(String),
    code_challenge_method: 'S256',
  });
  expect(body.returnedTo).toBe(`${RETURN_URL}?code=${body.code}`);
  expect((await stranger.signInWithGoogle({ body })).user).toMatchObject({
    tier: 'free',
    email: 'gil@example.com',
  });
});

test('Apple answers in a form, and is sent a secret that the team signed', async () => {
  let secret = '';
  openId.service.once('beforeResponse', (_, request) => (secret = request.body.client_secret));
  claims = { email_verified: 'true' };
  expect((await signInWithApple('ada@example.com')).user.email).toBe('ada@example.com');
  const { APPLE_KEY_FILE, APPLE_ISSUER } = openId.settings;
  expect(await jwtVerify(secret, createPublicKey(readFileSync(APPLE_KEY_FILE!)))).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'apple-key' },
    payload: { iss: 'apple-team', sub: 'apple-client', aud: APPLE_ISSUER },
  });
});

test('a verified address joins its account, and then the subject is what counts', async () => {
  const { user } = await server.login('free', { email: 'joined@example.com' });
  expect((await signInWithGoogle(user.email!)).user).toEqual(user);
  expect((await signInWithApple(user.email!)).user).toEqual(user);
  claims = { email: 'renamed@example.com' };
  expect((await signInWithGoogle(user.email!)).user).toEqual(user);
});

test.each([false, 'false', undefined])(
  'with email_verified %j, no account is joined',
  async (email_verified) => {
    const member = await server.login('free', { email: `${randomUUID()}@example.com` });
    claims = { email_verified };
    const { user } = await signInWithGoogle(member.user.email!);
    expect(user.id).not.toBe(member.user.id);
    expect(user.email).toBeNull();
  },
);

test.each([
  { aud: 'another-app' },
  { iss: 'https://other.test' },
  { nonce: 'another' },
  { exp: 1 },
])('a token with %j is refused', async (overrides) => {
  claims = overrides;
  expect((await authorize('google')).returnedTo).toBe(`${RETURN_URL}?error=failed`);
});

test('a token that the provider did not sign is refused', async () => {
  openId.service.once('beforeResponse', ({ body }) => {
    body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2]);
  });
  expect((await authorize('apple')).returnedTo).toBe(`${RETURN_URL}?error=failed`);
});

test('the code works once, and only for the app that began the visit', async () => {
  const [body, other] = [await authorize('google'), await authorize('google')];
  await expect(
    stranger.signInWithGoogle({ body: { ...body, ticket: other.ticket } }),
  ).rejects.toMatchObject(REFUSED);
  await expect(stranger.signInWithApple({ body })).rejects.toMatchObject(REFUSED);
  await stranger.signInWithGoogle({ body });
  await expect(stranger.signInWithGoogle({ body })).rejects.toMatchObject(REFUSED);
  vi.setSystemTime(Date.now() + VISIT_LIFE_MS);
  await expect(stranger.signInWithGoogle({ body: other })).rejects.toMatchObject(REFUSED);
});

test('an answer that is repeated or was never asked for gets a page that says so', async () => {
  for (const answer of [(await authorize('google')).answer, new URLSearchParams('code=1')]) {
    const { statusCode, body } = await sendCallback('google', answer);
    expect([statusCode, body]).toEqual([400, expect.stringContaining('has expired')]);
  }
});

test('a cancelled authorization redirects to the app with an error', async () => {
  const { url } = await stranger.visitProvider({
    body: { provider: 'apple', returnUrl: RETURN_URL },
  });
  const answer = new URLSearchParams({
    state: new URL(url).searchParams.get('state')!,
    error: 'user_cancelled_authorize',
  });
  expect((await sendCallback('apple', answer)).headers.location).toBe(
    `${RETURN_URL}?error=cancelled`,
  );
});

test.each([
  'https://other.test/app/signed-in',
  `${PUBLIC_URL}.other.test/app/signed-in`,
  `${PUBLIC_URL}/legal/terms`,
])('a visit cannot return to %s', async (returnUrl) => {
  await expect(
    stranger.visitProvider({ body: { provider: 'google', returnUrl } }),
  ).rejects.toMatchObject(REFUSED);
});

test("deleting an account revokes Apple's token, and the next sign-in starts afresh", async () => {
  const revoked = vi.fn();
  openId.service.once('beforeRevoke', revoked);
  const member = signedIn(server.send, await signInWithApple('leaver@example.com'));
  await member.deleteAccount({});
  expect(revoked).toHaveBeenCalledOnce();
  expect((await signInWithApple('leaver@example.com')).user.id).not.toBe(member.user.id);
});

test('iOS is told that sign-in links open in the app', async () => {
  const { applinks } = (
    await server.app.http.inject('/.well-known/apple-app-site-association')
  ).json();
  expect(applinks.details).toEqual([
    { appIDs: ['apple-team.app.daymark'], components: [{ '/': '/app/*' }, { '/': '/shared/*' }] },
  ]);
});

test.each([
  [{ GOOGLE_CLIENT_ID: 'id' }, 'GOOGLE_CLIENT_SECRET must be given with GOOGLE_CLIENT_ID'],
  [{ SMTP_URL: 'smtp://mail.test' }, 'MAIL_FROM must be given with SMTP_URL'],
  [{ APPLE_KEY_FILE: 'missing.p8' }, 'APPLE_KEY_FILE must be the path of a .p8 private key'],
  [{ PUBLIC_URL: 'daymark.test' }, 'PUBLIC_URL must be an address'],
])('%j is rejected at startup', (settings, message) => {
  expect(() => accountsWith(settings)).toThrow(message);
});
