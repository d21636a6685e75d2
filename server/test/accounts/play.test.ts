import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { storeWebhook } from '../../src/features/billing/routes';
import type { Traveller } from '../support/client';
import { accountsWith, useTestServer } from '../support/testServer';
import { startPlayStandIn } from './playStandIn';

const play = await startPlayStandIn();
afterAll(play.close);
const server = await useTestServer({ accounts: accountsWith(play.settings) });
const EXPIRY = '2099-01-01T00:00:00.000Z';

function createPurchase(
  { user }: Traveller,
  state = 'ACTIVE',
  fields = {},
  token: string = randomUUID(),
) {
  play.purchases.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    lineItems: [{ productId: 'premium', expiryTime: EXPIRY, offerPhase: { freeTrial: {} } }],
    ...fields,
  });
  return token;
}

const submitProof = (member: Traveller, proof: string) =>
  member.provePurchase({ body: { seller: 'play', proof } });
const getTier = async (member: Traveller) => (await member.getUser({})).tier;

function sendNotification(payload: object) {
  const data = Buffer.from(JSON.stringify(payload)).toString('base64');
  return server.stranger.call(storeWebhook, {
    params: { id: 'play' },
    body: { message: { data } },
  });
}

test.each([
  ['ACTIVE', 'premium'],
  ['IN_GRACE_PERIOD', 'premium'],
  ['CANCELED', 'premium'],
  ['PENDING', 'free'],
  ['ON_HOLD', 'free'],
  ['PAUSED', 'free'],
  ['EXPIRED', 'free'],
])(
  'a purchase that is %s makes a member %s, and is acknowledged only if paid',
  async (state, tier) => {
    const member = await server.login('free');
    const token = createPurchase(member, state);
    expect((await submitProof(member, token)).tier).toBe(tier);
    expect(play.acknowledged.includes(`${token}:acknowledge`)).toBe(tier === 'premium');
  },
);

test("made-up and borrowed tokens, and another product's, are refused", async () => {
  const [member, other] = [await server.login('free'), await server.login('free')];
  const stickers = createPurchase(member, 'ACTIVE', {
    lineItems: [{ productId: 'stickers', expiryTime: EXPIRY }],
  });
  const foreign = createPurchase(other);
  for (const token of ['made-up', stickers, `${foreign}?again`, `../tokens/${foreign}`]) {
    await expect(submitProof(member, token)).rejects.toThrow('could not confirm');
  }
  await expect(submitProof(member, foreign)).rejects.toMatchObject({ code: 'conflict' });
  expect(await getTier(member)).toBe('free');
});

test('a notification makes the server read the purchase from Google', async () => {
  const member = await server.login('free');
  const purchaseToken = createPurchase(member);
  await sendNotification({ voidedPurchaseNotification: { purchaseToken } });
  expect(await member.getUser({})).toMatchObject({ tier: 'premium', trialEndsAt: EXPIRY });

  createPurchase(member, 'EXPIRED', {}, purchaseToken);
  await sendNotification({ subscriptionNotification: { purchaseToken } });
  expect(await getTier(member)).toBe('free');
  expect(await sendNotification({ testNotification: {} })).toEqual({});
});

test('a purchase that replaces another ends it', async () => {
  const [before, after] = [await server.login('free'), await server.login('free')];
  const linkedPurchaseToken = createPurchase(before);
  await submitProof(before, linkedPurchaseToken);
  await submitProof(after, createPurchase(after, 'ACTIVE', { linkedPurchaseToken }));
  expect([await getTier(before), await getTier(after)]).toEqual(['free', 'premium']);
});

test('while Google is down nobody loses Premium, and a notification is rejected so that it is retried', async () => {
  const member = await server.login('free');
  const purchaseToken = createPurchase(member);
  await submitProof(member, purchaseToken);
  play.isDown = true;
  const attempt = sendNotification({ subscriptionNotification: { purchaseToken } });
  await expect(attempt.finally(() => (play.isDown = false))).rejects.toMatchObject({ status: 500 });
  expect(await getTier(member)).toBe('premium');
});
