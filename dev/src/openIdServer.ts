import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { html } from '@daymark/server/html';
import { renderPage } from '@daymark/server/http/page';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

export type OpenIdServer = {
  /** Makes Daymark take this server for both Apple and Google. */
  settings: Record<string, string>;
  service: OAuth2Service;
  close(): void;
};

/** oauth2-mock-server on a free port, behind a page that asks who to be. */
export async function startOpenIdServer(): Promise<OpenIdServer> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = vouchForAnyone(new OAuth2Service(issuer));

  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', issuer.url);
    if (pathname !== '/authorize' || searchParams.has('email'))
      return service.requestHandler(request, response);
    response.setHeader('content-type', 'text/html; charset=utf-8').end(askWho(searchParams));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  issuer.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const keyFolder = mkdtempSync(join(tmpdir(), 'daymark-key-'));
  const keyFile = join(keyFolder, 'apple.p8');
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(keyFile, privateKey.export({ type: 'pkcs8', format: 'pem' }));

  return {
    service,
    settings: {
      GOOGLE_ISSUER: issuer.url,
      GOOGLE_CLIENT_ID: 'google-client',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      APPLE_ISSUER: issuer.url,
      APPLE_CLIENT_ID: 'apple-client',
      APPLE_TEAM_ID: 'apple-team',
      APPLE_KEY_ID: 'apple-key',
      APPLE_KEY_FILE: keyFile,
    },
    close() {
      server.close();
      rmSync(keyFolder, { recursive: true, force: true });
    },
  };
}

function vouchForAnyone(service: OAuth2Service): OAuth2Service {
  const emailsByCode = new Map<string, string>();
  return service
    .on('beforeAuthorizeRedirect', ({ url }, { query }) => {
      emailsByCode.set(url.searchParams.get('code'), query.email);
    })
    .on('beforeTokenSigning', ({ payload }, { body }) => {
      const email = emailsByCode.get(body.code);
      Object.assign(payload, { sub: email, email, email_verified: true });
    });
}

function askWho(query: URLSearchParams): string {
  const carried = [...query].map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return renderPage(
    'Sandbox sign-in',
    html`<section>
      <p>This stands in for Apple and Google, and believes any address.</p>
      <form>
        ${carried}
        <p>
          <label>E-mail <input name="email" type="email" required autofocus /></label>
          <button>Continue</button>
        </p>
      </form>
    </section>`,
  );
}
