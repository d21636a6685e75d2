import type { KeyObject } from 'node:crypto';

import { emailSchema, type Provider } from '@daymark/core/accounts/signIn';
import { SignJWT } from 'jose';
import * as openId from 'openid-client';

import { isLoopback } from '../../http/loopback';
import type { Identity } from './tables';

const TIMEOUT_SECONDS = 10;

/** What ties a provider's answer to the visit that asked for it. */
export type Checks = { state: string; nonce: string; codeVerifier: string };

export type OpenIdProvider = {
  pageUrl(callbackUrl: string, checks: Checks): Promise<string>;
  /** Takes the callback's address with the provider's answer as its query. */
  identify(answer: URL, checks: Checks): Promise<Identity>;
  revoke(refreshToken: string): Promise<void>;
};

export type OpenIdProviders = Partial<Record<Provider, OpenIdProvider>>;

type Client = { issuer: string; clientId: string };
type Dialect = Client & {
  secret: () => Promise<string>;
  parameters: Record<string, string>;
  hasPkce: boolean;
};

export function googleProvider({
  clientSecret,
  ...client
}: Client & { clientSecret: string }): OpenIdProvider {
  return createProvider({
    ...client,
    secret: async () => clientSecret,
    parameters: { scope: 'openid email', prompt: 'select_account' },
    hasPkce: true,
  });
}

export function appleProvider({
  teamId,
  keyId,
  key,
  ...client
}: Client & { teamId: string; keyId: string; key: KeyObject }): OpenIdProvider {
  return createProvider({
    ...client,
    secret: () =>
      new SignJWT({ iss: teamId, sub: client.clientId, aud: client.issuer })
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuedAt()
        .setExpirationTime('5 minutes')
        .sign(key),
    parameters: { scope: 'email', response_mode: 'form_post' },
    hasPkce: false,
  });
}

function createProvider(dialect: Dialect): OpenIdProvider {
  const { parameters, hasPkce } = dialect;
  const configure = configurer(dialect);
  return {
    async pageUrl(callbackUrl, { state, nonce, codeVerifier }) {
      const pkce = hasPkce && {
        code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      };
      const query = { ...parameters, ...pkce, redirect_uri: callbackUrl, state, nonce };
      return openId.buildAuthorizationUrl(await configure(), query).href;
    },

    async identify(answer, { state, nonce, codeVerifier }) {
      const tokens = await openId.authorizationCodeGrant(await configure(), answer, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: hasPkce ? codeVerifier : undefined,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The provider sent no ID token');
      // Apple sends either a boolean or a string.
      const isVerified = String(claims.email_verified) === 'true';
      return {
        subject: claims.sub,
        email: (isVerified && emailSchema.safeParse(claims.email).data) || null,
        refreshToken: tokens.refresh_token ?? null,
      };
    },

    revoke: async (token) =>
      openId.tokenRevocation(await configure(), token, { token_type_hint: 'refresh_token' }),
  };
}

/** The provider is first asked about itself when it is needed, so its outage cannot stop a start. */
function configurer({ issuer, clientId, secret }: Dialect): () => Promise<openId.Configuration> {
  const url = new URL(issuer);
  const execute = [
    openId.enableNonRepudiationChecks,
    ...(isLoopback(url) ? [openId.allowInsecureRequests] : []),
  ];
  let metadata: openId.ServerMetadata | undefined;

  return async () => {
    const options = { execute, timeout: TIMEOUT_SECONDS };
    metadata ??= (
      await openId.discovery(url, clientId, undefined, undefined, options)
    ).serverMetadata();
    const configuration = new openId.Configuration(metadata, clientId, await secret());
    configuration.timeout = TIMEOUT_SECONDS;
    execute.forEach((adjust) => adjust(configuration));
    return configuration;
  };
}
