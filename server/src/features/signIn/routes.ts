import { providerSchema } from '@daymark/core/accounts/signIn';
import { endpoints } from '@daymark/core/api/endpoints';
import { ERROR_STATUS } from '@daymark/core/api/errors';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { html } from '../../html';
import { sendPage, UNLISTED } from '../../http/page';
import type { Router } from '../../http/router';
import type { EmailSignIn } from './emailSignIn';
import { migrateGuest } from './migrateGuest';
import { callbackPath, type ProviderSignIn } from './providerSignIn';

const answerSchema = z.record(z.string(), z.string()).catch({});

export function emailSignInRoutes(route: Router, signIn: EmailSignIn): void {
  route(endpoints.sendSignInEmail, async ({ body }) => ({
    ticket: await signIn.send(body.email, body.ticket),
  }));
  route(endpoints.readSignInLink, ({ body }) => signIn.readLink(body.token));
  route(endpoints.signInWithLink, ({ body }) => signIn.spendLink(body.token, body.homeTimeZone));
  route(endpoints.signInWithCode, ({ body }) =>
    signIn.spendCode(body.ticket, body.code, body.homeTimeZone),
  );
}

export function providerSignInRoutes(route: Router, signIn: ProviderSignIn): void {
  route(endpoints.visitProvider, ({ body }) => signIn.begin(body.provider, body.returnUrl));
  route(endpoints.signInWithApple, ({ body }) => signIn.spendCode('apple', body));
  route(endpoints.signInWithGoogle, ({ body }) => signIn.spendCode('google', body));
}

export function migrationRoutes(route: Router, db: Database): void {
  route(endpoints.migrateGuest, async ({ user, body }) => ({
    tripIds: await migrateGuest(db, user.id, body.guestRefreshToken),
  }));
}

/** Google answers in a query and Apple in a form. Forms are parsed for these routes alone. */
export function providerCallbacks(http: FastifyInstance, signIn: ProviderSignIn): void {
  http.register(async (scope) => {
    await scope.register(formBody);
    for (const provider of providerSchema.options) {
      scope.route({
        ...UNLISTED,
        method: ['GET', 'POST'],
        url: callbackPath(provider),
        config: { rate: 'sign-in' },
        async handler({ query, body }, reply) {
          const next = await signIn.takeAnswer(provider, answerSchema.parse(body ?? query));
          if (next) return reply.redirect(next);
          const advice = html`<p>Close this page, and try again from Daymark.</p>`;
          return sendPage(
            reply.code(ERROR_STATUS.invalid_request),
            'That sign-in has expired',
            advice,
          );
        },
      });
    }
  });
}
