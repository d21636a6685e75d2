import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFE_MINUTES } from '@daymark/core/accounts/signIn';
import type { Session } from '@daymark/core/accounts/user';
import { and, eq, gt, lt, lte, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { ApiError, fieldError } from '../../http/apiError';
import type { Log } from '../../log';
import type { Mailer } from '../../mailer';
import type { Limiter } from '../rateLimits/limiter';
import { openSession } from '../sessions/store';
import { hashToken, randomToken } from '../sessions/tokens';
import { accountForEmail } from './accounts';
import { signInMail } from './signInMail';
import { emailCodes } from './tables';

export const MAX_CODE_TRIES = 5;

type EmailCode = typeof emailCodes.$inferSelect;

export type EmailSignIn = {
  /** Gives the ticket. No account is looked at, so the answer cannot tell whether there is one. */
  send(email: string, ticket?: string): Promise<string>;
  readLink(token: string): Promise<{ email: string }>;
  spendLink(token: string, homeTimeZone: string): Promise<Session>;
  spendCode(ticket: string, code: string, homeTimeZone: string): Promise<Session>;
};

type Tools = { db: Database; mailer?: Mailer; limit: Limiter; publicUrl: () => string; log: Log };

export function createEmailSignIn(tools: Tools): EmailSignIn {
  const { db } = tools;
  return {
    async send(email, ticket = randomToken()) {
      await sendCode(tools, email, ticket);
      return ticket;
    },
    readLink: async (token) => ({ email: (await findByLink(db, token)).email }),
    spendLink: async (token, zone) => spend(db, await findByLink(db, token), zone),
    spendCode: async (ticket, code, zone) => spend(db, await tryCode(db, ticket, code), zone),
  };
}

async function sendCode(
  { db, mailer, limit, publicUrl, log }: Tools,
  email: string,
  ticket: string,
): Promise<void> {
  if (!mailer) throw new ApiError('unavailable', 'Sign-in by e-mail is not set up on this server');
  await limit('mail-burst', email);
  await limit('mail-day', email);

  const token = randomToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db.delete(emailCodes).where(lte(emailCodes.expiresAt, new Date()));
  await db.insert(emailCodes).values({
    email,
    linkHash: hashToken(token),
    ticketHash: hashToken(ticket),
    codeHash: hashCode(ticket, code),
    expiresAt: new Date(Date.now() + CODE_LIFE_MINUTES * 60_000),
  });
  try {
    await mailer.send(signInMail(email, `${publicUrl()}/app/sign-in/${token}`, code));
  } catch (err) {
    log.error({ err }, 'A sign-in e-mail was not sent');
    throw new ApiError('unavailable', 'The e-mail could not be sent. Try again in a moment');
  }
}

/** The ticket is not stored, so a copy of the table is not enough to try every code against it. */
function hashCode(ticket: string, code: string): string {
  return hashToken(`${ticket} ${code}`);
}

function isLive(): SQL {
  return gt(emailCodes.expiresAt, new Date());
}

async function findByLink(db: Database, token: string): Promise<EmailCode> {
  const [row] = await db
    .select()
    .from(emailCodes)
    .where(and(eq(emailCodes.linkHash, hashToken(token)), isLive()));
  if (!row) throw spentError();
  return row;
}

/** A try is counted before it is judged, so guesses sent all at once get no more than others. */
async function tryCode(db: Database, ticket: string, code: string): Promise<EmailCode> {
  const open = await db
    .update(emailCodes)
    .set({ tries: sql`${emailCodes.tries} + 1` })
    .where(
      and(
        eq(emailCodes.ticketHash, hashToken(ticket)),
        lt(emailCodes.tries, MAX_CODE_TRIES),
        isLive(),
      ),
    )
    .returning();
  const match = open.find(({ codeHash }) => codeHash === hashCode(ticket, code));
  if (match) return match;
  throw open.some(({ tries }) => tries < MAX_CODE_TRIES)
    ? fieldError('code', 'That code is not right. Check the e-mail and try again')
    : fieldError('code', 'That code no longer works. Send a new e-mail');
}

/** Also ends the other e-mails that were sent for the same sign-in. */
function spend(db: Database, row: EmailCode, homeTimeZone: string): Promise<Session> {
  return db.transaction(async (tx) => {
    const spent = await tx
      .delete(emailCodes)
      .where(eq(emailCodes.ticketHash, row.ticketHash))
      .returning();
    if (!spent.some(({ linkHash }) => linkHash === row.linkHash)) throw spentError();
    return openSession(tx, await accountForEmail(tx, row.email, homeTimeZone));
  });
}

function spentError(): ApiError {
  return new ApiError('invalid_request', 'That e-mail has expired or has already been used');
}
