import { type Provider, RETURN_PATH } from '@daymark/core/accounts/signIn';
import type { Session } from '@daymark/core/accounts/user';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { ApiError, fieldError } from '../../http/apiError';
import { isAppUrl } from '../../http/appUrl';
import type { Log } from '../../log';
import { openSession } from '../sessions/store';
import { hashToken, randomToken } from '../sessions/tokens';
import { accountForIdentity } from './accounts';
import type { OpenIdProvider, OpenIdProviders } from './openId';
import { providerVisits as visits } from './tables';

export const VISIT_LIFE_MS = 15 * 60_000;
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

type Answer = Record<string, string>;
type Exchange = { ticket: string; code: string; homeTimeZone: string };

export type ProviderSignIn = {
  begin(provider: Provider, returnUrl: string): Promise<{ ticket: string; url: string }>;
  /** Gives the address that takes the browser back to the app, unless no visit awaits this answer. */
  takeAnswer(provider: Provider, answer: Answer): Promise<string | undefined>;
  spendCode(provider: Provider, exchange: Exchange): Promise<Session>;
};

type Tools = {
  db: Database;
  providers: OpenIdProviders;
  publicUrl: () => string;
  corsOrigins: string[];
  log: Log;
};

export function callbackPath(provider: Provider): string {
  return `/auth/${provider}/callback`;
}

export function createProviderSignIn(tools: Tools): ProviderSignIn {
  return {
    begin: (provider, returnUrl) => begin(tools, provider, returnUrl),
    takeAnswer: (provider, answer) => takeAnswer(tools, provider, answer),
    spendCode: (provider, { ticket, code, homeTimeZone }) =>
      tools.db.transaction(async (tx) => {
        const isHeld = and(
          eq(visits.ticketHash, hashToken(ticket)),
          eq(visits.codeHash, hashToken(code)),
        );
        const [visit] = await tx
          .delete(visits)
          .where(and(isHeld, isLiveVisitTo(provider)))
          .returning();
        if (!visit?.identity)
          throw new ApiError('invalid_request', 'That sign-in has expired. Try again');
        return openSession(
          tx,
          await accountForIdentity(tx, provider, visit.identity, homeTimeZone),
        );
      }),
  };
}

async function begin(
  tools: Tools,
  provider: Provider,
  returnUrl: string,
): ReturnType<ProviderSignIn['begin']> {
  const { db, publicUrl, log } = tools;
  if (!isOwnApp(tools, returnUrl))
    throw fieldError('returnUrl', `Open Daymark at ${publicUrl()} to sign in this way`);
  const ticket = randomToken();
  const state = randomToken();
  const kept = { nonce: randomToken(), codeVerifier: randomToken() };
  const url = await clientOf(tools, provider)
    .pageUrl(publicUrl() + callbackPath(provider), { ...kept, state })
    .catch((err: unknown) => {
      log.error({ err, provider }, 'A sign-in provider could not be reached');
      throw new ApiError('unavailable', 'That way to sign in cannot be reached just now');
    });
  await db.delete(visits).where(lte(visits.expiresAt, new Date()));
  await db.insert(visits).values({
    ...kept,
    provider,
    returnUrl,
    ticketHash: hashToken(ticket),
    stateHash: hashToken(state),
    expiresAt: new Date(Date.now() + VISIT_LIFE_MS),
  });
  return { ticket, url };
}

async function takeAnswer(
  tools: Tools,
  provider: Provider,
  answer: Answer,
): Promise<string | undefined> {
  const { db, publicUrl, log } = tools;
  const { state = '', error = '' } = answer;
  const [visit] = await db
    .update(visits)
    .set({ stateHash: null })
    .where(and(eq(visits.stateHash, hashToken(state)), isLiveVisitTo(provider)))
    .returning();
  if (!visit) return undefined;
  if (CANCELLATIONS.includes(error)) return `${visit.returnUrl}?error=cancelled`;
  try {
    const url = new URL(`${publicUrl()}${callbackPath(provider)}?${new URLSearchParams(answer)}`);
    const identity = await clientOf(tools, provider).identify(url, { ...visit, state });
    const code = randomToken();
    await db
      .update(visits)
      .set({ identity, codeHash: hashToken(code) })
      .where(eq(visits.ticketHash, visit.ticketHash));
    return `${visit.returnUrl}?code=${code}`;
  } catch (err) {
    log.warn({ err, provider }, "A provider's answer was refused");
    return `${visit.returnUrl}?error=failed`;
  }
}

function clientOf({ providers }: Tools, provider: Provider): OpenIdProvider {
  const client = providers[provider];
  if (!client) throw fieldError('provider', 'That way to sign in is not set up on this server');
  return client;
}

function isLiveVisitTo(provider: Provider): SQL | undefined {
  return and(eq(visits.provider, provider), gt(visits.expiresAt, new Date()));
}

/** Whoever begins a visit holds its ticket, so its code must never be sent to a page of their choosing. */
function isOwnApp({ publicUrl, corsOrigins }: Tools, returnUrl: string): boolean {
  return isAppUrl(returnUrl, RETURN_PATH, publicUrl(), corsOrigins);
}
