import { randomUUID } from 'node:crypto';

import { afterAll, expect, test, vi } from 'vitest';

import { startInbox } from '../../../dev/src/inbox';
import { MAX_CODE_TRIES } from '../../src/features/signIn/emailSignIn';
import { emailCodes } from '../../src/features/signIn/tables';
import { signedIn } from '../support/client';
import { accountsWith, PUBLIC_URL, useTestServer } from '../support/testServer';

const inbox = await startInbox();
afterAll(inbox.close);
const accounts = accountsWith(inbox.settings);
const server = await useTestServer({ accounts });
const { stranger } = server;
const REFUSED = { status: 400 };

function readLatestMail() {
  const { text } = inbox.mails[0]!;
  const link = /http\S+/.exec(text)![0];
  return { link, token: link.split('/').at(-1)!, code: /: (\d{6})\n/.exec(text)![1]! };
}

async function requestMail(email = `${randomUUID()}@example.com`, ticket?: string) {
  const reply = await stranger.sendSignInEmail({ body: { email, ticket } });
  return { email, ...reply, ...readLatestMail() };
}

const offsetCode = (code: string, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');

test('a code makes an account, and the address as people type it finds it again', async () => {
  const first = await requestMail('ana@example.com');
  const { user } = await stranger.signInWithCode({
    body: { ...first, homeTimeZone: 'Asia/Tokyo' },
  });
  expect(user).toMatchObject({
    tier: 'free',
    email: 'ana@example.com',
    homeTimeZone: 'Asia/Tokyo',
  });

  const { ticket, code } = await requestMail(' Ana @Example.COM\u200b ');
  const spaced = ` ${code.slice(0, 3)}-${code.slice(3)} `;
  expect((await stranger.signInWithCode({ body: { ticket, code: spaced } })).user).toEqual(user);
});

test('the reply is alike for a member and a stranger', async () => {
  await server.login('free', { email: 'member@example.com' });
  for (const email of ['member@example.com', 'nobody@example.com']) {
    expect(await stranger.sendSignInEmail({ body: { email } })).toEqual({
      ticket: expect.stringMatching(/^[\w-]{43}$/),
    });
  }
});

test('F19: a scanner that opens the link spends nothing, and the link then works once', async () => {
  const mail = await requestMail();
  for (const method of ['HEAD', 'GET'] as const)
    await server.app.http.inject({ method, url: new URL(mail.link).pathname });
  expect(await stranger.readSignInLink({ body: mail })).toEqual({ email: mail.email });

  vi.setSystemTime(Date.now() + 120_000);
  const taps = await Promise.allSettled(
    [1, 2, 3].map(() => stranger.signInWithLink({ body: mail })),
  );
  expect(taps.filter(({ status }) => status === 'fulfilled')).toMatchObject([
    { value: { user: { email: mail.email } } },
  ]);
  await expect(stranger.signInWithCode({ body: mail })).rejects.toMatchObject(REFUSED);
});

test('a code works once, and takes its link with it', async () => {
  const body = await requestMail();
  await stranger.signInWithCode({ body });
  await expect(stranger.signInWithCode({ body })).rejects.toMatchObject(REFUSED);
  await expect(stranger.signInWithLink({ body })).rejects.toMatchObject(REFUSED);
});

test('both expire after 15 minutes', async () => {
  const body = await requestMail();
  vi.setSystemTime(Date.now() + 15 * 60_000);
  await expect(stranger.signInWithCode({ body })).rejects.toThrow('no longer works');
  await expect(stranger.signInWithLink({ body })).rejects.toThrow('has expired');
});

test('guesses use a code up, even when they come at once', async () => {
  const mail = await requestMail();
  const guesses = Array.from({ length: 20 }, (_, index) =>
    stranger
      .signInWithCode({ body: { ...mail, code: offsetCode(mail.code, index + 1) } })
      .catch(({ message }) => message),
  );
  const checkedGuesses = (await Promise.all(guesses)).filter((message) =>
    message.includes('not right'),
  );
  expect(checkedGuesses).toHaveLength(MAX_CODE_TRIES - 1);
  await expect(stranger.signInWithCode({ body: mail })).rejects.toThrow('no longer works');
});

test('a code is of no use to another app, whose guesses cost its owner nothing', async () => {
  const own = await requestMail();
  const { ticket } = await requestMail(own.email);
  for (let tries = 0; tries <= MAX_CODE_TRIES; tries += 1) {
    await expect(stranger.signInWithCode({ body: { ...own, ticket } })).rejects.toMatchObject(
      REFUSED,
    );
  }
  expect((await stranger.signInWithCode({ body: own })).user.email).toBe(own.email);
});

test('after a second e-mail, the first still works and ends both', async () => {
  const first = await requestMail();
  const second = await requestMail(first.email, first.ticket);
  await stranger.signInWithCode({ body: first });
  await expect(stranger.signInWithLink({ body: second })).rejects.toMatchObject(REFUSED);
});

test('no secret is stored or logged as it is', async () => {
  const { code, token, ticket } = await requestMail();
  const kept = JSON.stringify(await server.db.select().from(emailCodes)) + server.logged.join('');
  for (const secret of [`"${code}"`, token, ticket]) expect(kept).not.toContain(secret);
});

test('the link comes from PUBLIC_URL, whatever the request says', async () => {
  await server.app.http.inject({
    method: 'POST',
    url: '/auth/email-link',
    headers: { host: 'other.test', 'x-forwarded-host': 'other.test' },
    body: { email: 'host@example.com' },
  });
  const { link, token, code } = readLatestMail();
  expect(link).toBe(`${PUBLIC_URL}/app/sign-in/${token}`);
  expect(inbox.mails[0]!.to).toBe('host@example.com');
  for (const part of [`href="${link}"`, code]) expect(inbox.mails[0]!.html).toContain(part);
});

test.each([
  '',
  'ana',
  'ana@example',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('%j is not an address', async (email) => {
  await expect(stranger.sendSignInEmail({ body: { email } })).rejects.toMatchObject({
    fields: { email: expect.stringContaining('name@example.com') },
  });
});

test('a mail server that fails gives a 503', async () => {
  vi.spyOn(accounts.mailer!, 'send').mockRejectedValueOnce(new Error('No answer'));
  await expect(requestMail()).rejects.toMatchObject({ status: 503 });
});

test('signing out ends that device alone, and can be repeated', async () => {
  const phone = signedIn(server.send, await stranger.signInWithCode({ body: await requestMail() }));
  const tablet = await server.secondPhoneOf(phone);
  const body = { refreshToken: phone.refreshToken };
  await stranger.signOut({ body });
  await stranger.signOut({ body });
  await expect(phone.getUser({})).rejects.toMatchObject({ status: 401 });
  await expect(server.refresh(phone)).rejects.toMatchObject({ status: 401 });
  expect(await tablet.getUser({})).toEqual(phone.user);
});

test('only the configured sign-in methods are offered, with legal pages that open', async () => {
  const options = await stranger.getSignInOptions({});
  expect(options).toMatchObject({ hasEmail: true, providers: [] });
  for (const url of [options.termsUrl, options.privacyUrl]) {
    expect((await server.app.http.inject(new URL(url).pathname)).body).toContain('account');
  }
});
