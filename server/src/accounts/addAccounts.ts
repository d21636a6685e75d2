import { providerSchema } from '@daymark/core/accounts/signIn';
import { endpoints } from '@daymark/core/api/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../db/database';
import { accountDataRoutes } from '../features/accountData/routes';
import { createAccountDataService } from '../features/accountData/service';
import { billingRoutes } from '../features/billing/routes';
import { createBillingService } from '../features/billing/service';
import { createLimiter } from '../features/rateLimits/limiter';
import { limitRoutes } from '../features/rateLimits/limitRoutes';
import { createEmailSignIn } from '../features/signIn/emailSignIn';
import { createProviderSignIn } from '../features/signIn/providerSignIn';
import {
  emailSignInRoutes,
  migrationRoutes,
  providerCallbacks,
  providerSignInRoutes,
} from '../features/signIn/routes';
import { appLinks } from '../features/site/appLinks';
import { legalPages, PRIVACY_PATH, TERMS_PATH } from '../features/site/legalPages';
import type { TripService } from '../features/trips/service';
import type { HttpOptions } from '../http/httpServer';
import type { Router } from '../http/router';
import type { AccountParts } from './parts';

type Tools = Pick<HttpOptions, 'log' | 'corsOrigins'> & {
  http: FastifyInstance;
  route: Router;
  db: Database;
  trips: TripService;
};

/** Sign-in, Premium, an account's data and the rate limits. */
export function addAccounts(
  { http, route, db, trips, log, corsOrigins }: Tools,
  parts: AccountParts,
): void {
  const { mailer, providers } = parts;
  // Never a request's Host header, with which anyone could send a sign-in link to a site of theirs.
  const publicUrl = (): string => parts.publicUrl ?? http.listeningOrigin;
  const limit = createLimiter(db, parts.rateScale);
  const providerSignIn = createProviderSignIn({ db, providers, publicUrl, corsOrigins, log });

  limitRoutes(http, limit);
  emailSignInRoutes(route, createEmailSignIn({ db, mailer, limit, publicUrl, log }));
  providerSignInRoutes(route, providerSignIn);
  providerCallbacks(http, providerSignIn);
  migrationRoutes(route, db);
  billingRoutes(route, createBillingService(db, parts.sellers));
  accountDataRoutes(route, createAccountDataService({ db, trips, providers, log }));
  legalPages(http);
  appLinks(http, parts.phoneApp);
  route(endpoints.getSignInOptions, () => ({
    hasEmail: mailer !== undefined,
    providers: providerSchema.options.filter((name) => providers[name]),
    termsUrl: parts.termsUrl ?? publicUrl() + TERMS_PATH,
    privacyUrl: parts.privacyUrl ?? publicUrl() + PRIVACY_PATH,
  }));
}
