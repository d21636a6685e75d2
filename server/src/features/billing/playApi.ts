import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 10_000;
const RENEW_EARLY_MS = 60_000;

/** The key file that Google Cloud gives for a service account. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

type ServiceAccount = z.infer<typeof serviceAccountSchema>;
type Bearer = { token: string; renewAtMs: number };

export type PlayAccess = { apiUrl: string; appId: string; account: ServiceAccount };

/** Calls a path under this app's purchases. */
export type PlayApi = (method: 'GET' | 'POST', path: string) => Promise<Response>;

export function createPlayApi({ apiUrl, appId, account }: PlayAccess): PlayApi {
  let bearer: Bearer | undefined;
  return async (method, path) => {
    if (!bearer || bearer.renewAtMs <= Date.now()) bearer = await fetchBearer(account);
    return fetch(`${apiUrl}/androidpublisher/v3/applications/${appId}/purchases/${path}`, {
      method,
      headers: { authorization: `Bearer ${bearer.token}` },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  };
}

async function fetchBearer(account: ServiceAccount): Promise<Bearer> {
  const assertion = await new SignJWT({
    iss: account.client_email,
    aud: account.token_uri,
    scope: SCOPE,
  })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('10 minutes')
    .sign(account.private_key);
  const reply = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!reply.ok) throw new Error(`Google answered the service account with ${reply.status}`);
  const grant = grantSchema.parse(await reply.json());
  return {
    token: grant.access_token,
    renewAtMs: Date.now() + grant.expires_in * 1000 - RENEW_EARLY_MS,
  };
}
