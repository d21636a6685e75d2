import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { openAtlas } from '@daymark/atlas/openAtlas';
import type { App } from '@daymark/server/app';
import { serve } from '@daymark/server/serve';

import { HOTEL_CONTROLS_PATH, registerHotelControls } from './hotels/controlPage';
import { startHotelSandbox } from './hotels/sandbox';
import { INBOX_PATH, inboxRoutes, startInbox } from './inbox';
import { loginRoutes } from './loginRoutes';
import { startOpenIdServer } from './openIdServer';
import { startPaymentSandbox } from './payments/sandbox';
import { SANDBOX_SELLER } from './sandboxPurchase';
import { sandboxSeller, STORE_PATH, storeRoutes } from './sandboxStore';

const distDir = fileURLToPath(new URL('../../dist', import.meta.url));
const ledgerDir = join(process.env.DATA_DIR || '.data', 'sandbox');

const [inbox, openId, hotelSandbox, paymentSandbox] = await Promise.all([
  startInbox(),
  startOpenIdServer(),
  startHotelSandbox({
    atlas: openAtlas(join(distDir, 'atlas')),
    ledgerFile: join(ledgerDir, 'reservations.json'),
  }),
  startPaymentSandbox({ ledgerFile: join(ledgerDir, 'payments.json') }),
]);
process.on('exit', openId.close);

const address = await serve({
  distDir,
  webFolder: 'web-dev',
  env: {
    LOG_LEVEL: 'warn',
    RATE_LIMIT_SCALE: '1000000',
    ...inbox.settings,
    ...openId.settings,
    ...hotelSandbox.settings,
    ...paymentSandbox.settings,
    ...process.env,
    // Anyone who can reach the test login can have Premium, so no setting opens it to the network.
    HOST: '127.0.0.1',
  },
  extend(app, { db, sellers }) {
    sellers.set(SANDBOX_SELLER, sandboxSeller);
    loginRoutes(app);
    inboxRoutes(app, inbox);
    storeRoutes(app, db);
    registerHotelControls(app, hotelSandbox, paymentSandbox);
    if (process.env.METRO_URL) sendAppLinksTo(app, process.env.METRO_URL);
  },
});
console.log(`Sign-in e-mails arrive at ${address}${INBOX_PATH}`);
console.log(`Test cards for hotels are at ${address}${HOTEL_CONTROLS_PATH}`);
console.log(`Trials can be ended at ${address}${STORE_PATH}`);

/** Under `npm run dev`, the app is on Expo's development server. */
function sendAppLinksTo({ http }: App, metroUrl: string): void {
  http.addHook('onRequest', async ({ url }, reply) =>
    url.startsWith('/app/') ? reply.redirect(metroUrl + url) : undefined,
  );
}
