import { generateKeyPairSync } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { jwtVerify } from 'jose';

import { scratchFolder } from '../support/storage';

const PURCHASES = '/androidpublisher/v3/applications/app.daymark/purchases';

/** Google's token and subscription routes, over real HTTP. */
export async function startPlayStandIn() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const play = {
    purchases: new Map<string, object>(),
    acknowledged: [] as string[],
    isDown: false,
  };
  const http = fastify().register(formBody);

  http.addHook('onRequest', async ({ url, headers }, reply) => {
    if (play.isDown) return reply.code(503).send();
    if (url !== '/token' && headers.authorization !== 'Bearer granted')
      return reply.code(401).send();
  });
  http.post<{ Body: { assertion: string } }>('/token', async ({ body }) => {
    await jwtVerify(body.assertion, publicKey, {
      audience: `${address}/token`,
      requiredClaims: ['scope', 'exp'],
    });
    return { access_token: 'granted', expires_in: 3600 };
  });
  http.get<{ Params: { token: string } }>(
    `${PURCHASES}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => play.purchases.get(params.token) ?? reply.code(400).send(),
  );
  http.post<{ Params: { call: string } }>(
    `${PURCHASES}/subscriptions/premium/tokens/:call`,
    async ({ params }) => {
      play.acknowledged.push(params.call);
      return {};
    },
  );
  const address = await http.listen({ host: '127.0.0.1', port: 0 });

  const keyFile = join(await scratchFolder(), 'account.json');
  const key = {
    client_email: 'daymark@accounts.test',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${address}/token`,
  };
  await writeFile(keyFile, JSON.stringify(key));
  return Object.assign(play, {
    settings: { PLAY_API_URL: address, PLAY_ACCOUNT_FILE: keyFile },
    close: () => http.close(),
  });
}
