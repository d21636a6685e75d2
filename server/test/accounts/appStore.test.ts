import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { storeWebhook } from '../../src/features/billing/routes';
import type { Traveller } from '../support/client';
import { scratchFolder } from '../support/storage';
import { accountsWith, useTestServer } from '../support/testServer';
import { createAppleAuthority } from './appleSigner';

const apple = await createAppleAuthority();
const sign = await apple.createSigner();
const APP_STORE_ROOT_FILE = join(await scratchFolder(), 'root.pem');
await writeFile(APP_STORE_ROOT_FILE, apple.rootPem);
const server = await useTestServer({ accounts: accountsWith({ APP_STORE_ROOT_FILE }) });

const STATUS = { active: 1, expired: 2, retry: 3, grace: 4, revoked: 5 };
const getTimestampInDays = (days: number) => Date.now() + days * 86_400_000;

const createTrial = ({ user }: Traveller) => ({
  originalTransactionId: randomUUID(),
  bundleId: 'app.daymark',
  productId: 'premium',
  environment: 'Production',
  appAccountToken: user.id,
  offerDiscountType: 'FREE_TRIAL',
  expiresDate: getTimestampInDays(7),
});

const submitProof = (member: Traveller, proof: string) =>
  member.provePurchase({ body: { seller: 'app-store', proof } });
const getTier = async (member: Traveller) => (await server.refresh(member)).user.tier;

async function sendNotification(
  status: number,
  transaction: object,
  { renewal = {}, signedDate = Date.now(), signer = sign } = {},
) {
  const data = {
    status,
    signedTransactionInfo: await sign(transaction),
    signedRenewalInfo: await sign({ autoRenewStatus: 1, ...renewal }),
  };
  return server.stranger.call(storeWebhook, {
    params: { id: 'app-store' },
    body: { signedPayload: await signer({ data, signedDate }) },
  });
}

async function subscribe() {
  const member = await server.login('free');
  const trial = createTrial(member);
  const proof = await sign({ ...trial, signedDate: Date.now() - 60_000 });
  return { member, trial, proof, user: await submitProof(member, proof) };
}

test('a trial gives Premium until it ends, and then everything is kept', async () => {
  const { member, trial, user } = await subscribe();
  expect(user).toMatchObject({
    tier: 'premium',
    trialEndsAt: new Date(trial.expiresDate).toISOString(),
  });
  expect((await member.getSubscription({})).subscription).toMatchObject({
    seller: 'app-store',
    isTrial: true,
  });
  const trip = await member.build();

  vi.setSystemTime(trial.expiresDate);
  const later = await server.refresh(member);
  expect(later.user.tier).toBe('free');
  expect(await later.getSubscription({})).toEqual({ subscription: null });
  expect(await later.read(trip)).toEqual(trip);
});

test.each([
  { bundleId: 'app.other' },
  { productId: 'stickers' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
  { environment: 'Sandbox' },
])('a transaction with %j is refused', async (overrides) => {
  const member = await server.login('free');
  await expect(
    submitProof(member, await sign({ ...createTrial(member), ...overrides })),
  ).rejects.toThrow('could not confirm');
});

test('forged proofs are refused', async () => {
  const member = await server.login('free');
  const trial = createTrial(member);
  const signers = await Promise.all([
    (await createAppleAuthority()).createSigner(),
    apple.createSigner({ leafMarks: [] }),
    apple.createSigner({ intermediateMarks: [] }),
    apple.createSigner({ until: '2021-01-01' }),
  ]);
  const [header, , signature] = (await sign(trial)).split('.');
  const [, longer] = (await sign({ ...trial, expiresDate: getTimestampInDays(999) })).split('.');
  const forgeries = [
    ...(await Promise.all(signers.map((signer) => signer(trial)))),
    `${header}.${longer}.${signature}`,
    `${header}.${longer}.`,
    'premium',
  ];
  for (const proof of forgeries)
    await expect(submitProof(member, proof)).rejects.toThrow('could not confirm');
  await expect(
    sendNotification(STATUS.active, trial, { signer: signers[0] }),
  ).rejects.toMatchObject({ status: 400 });
  expect(await getTier(member)).toBe('free');
});

test('a borrowed proof serves its buyer, even if the borrower shows it first', async () => {
  const [buyer, borrower] = [await server.login('free'), await server.login('free')];
  await expect(submitProof(borrower, await sign(createTrial(buyer)))).rejects.toMatchObject({
    code: 'conflict',
  });
  expect([await getTier(buyer), await getTier(borrower)]).toEqual(['premium', 'free']);
});

test('a purchase that names no account serves one of those that claim it at once', async () => {
  const members = await Promise.all([1, 2, 3, 4].map(() => server.login('free')));
  const proof = await sign({ ...createTrial(members[0]!), appAccountToken: undefined });
  await Promise.allSettled(members.map((member) => submitProof(member, proof)));
  expect((await Promise.all(members.map(getTier))).sort()).toEqual([
    'free',
    'free',
    'free',
    'premium',
  ]);
});

test('a purchase can be restored to a new account once its own is deleted', async () => {
  const { member, proof } = await subscribe();
  await member.deleteAccount({});
  expect((await submitProof(await server.login('free'), proof)).tier).toBe('premium');
});

test('a refund ends Premium, and neither old proof nor a late notification brings it back', async () => {
  const { member, trial, proof } = await subscribe();
  await sendNotification(STATUS.revoked, { ...trial, revocationDate: Date.now() });
  await sendNotification(STATUS.active, trial, { signedDate: Date.now() - 30_000 });
  expect((await submitProof(member, proof)).tier).toBe('free');
  await member.deleteAccount({});
  expect((await submitProof(await server.login('free'), proof)).tier).toBe('free');
});

test('renewal, cancelling, grace and a failed payment follow the notifications', async () => {
  const { member, trial } = await subscribe();
  const month = { ...trial, offerDiscountType: undefined, expiresDate: getTimestampInDays(37) };
  await sendNotification(STATUS.active, month, { renewal: { autoRenewStatus: 0 } });
  await submitProof(member, await sign(month));
  expect((await member.getSubscription({})).subscription).toMatchObject({
    isTrial: false,
    willRenew: false,
  });

  vi.setSystemTime(getTimestampInDays(20));
  await sendNotification(STATUS.active, { ...trial, revocationDate: Date.now() });
  expect(await getTier(member)).toBe('premium');

  vi.setSystemTime(getTimestampInDays(18));
  await sendNotification(STATUS.grace, month, {
    renewal: { gracePeriodExpiresDate: getTimestampInDays(5) },
  });
  expect(await getTier(member)).toBe('premium');
  await sendNotification(STATUS.retry, month);
  expect(await getTier(member)).toBe('free');
});

test("a guest cannot buy, and neither the sandbox store nor the app's word counts", async () => {
  const guest = await server.login('guest');
  await expect(submitProof(guest, await sign(createTrial(guest)))).rejects.toMatchObject({
    code: 'sign_in_required',
  });
  const member = await server.login('free');
  for (const seller of ['sandbox-store', 'operator', 'play']) {
    await expect(member.provePurchase({ body: { seller, proof: '{}' } })).rejects.toThrow(
      'takes no purchases',
    );
  }
});
