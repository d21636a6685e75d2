import { PAYMENT_RETURN_PATH } from '@daymark/core/hotels/checkout';

import type { Database } from '../../db/database';
import { isAppUrl } from '../../http/appUrl';
import type { Router } from '../../http/router';
import type { Log } from '../../log';
import type { Mailer } from '../../mailer';
import type { HotelParts } from '../hotels/parts';
import type { HotelService } from '../hotels/service';
import { registerBookedStayRoutes, registerCheckoutRoutes } from './routes';
import { startCheckoutRunner } from './runner';
import { createCheckoutService } from './service';
import { createBookedStayService } from './stayService';
import { CHECKOUT_TIMING } from './timing';
import type { TripDependencies } from './tripLinks';

type Dependencies = TripDependencies & {
  route: Router;
  db: Database;
  hotels: HotelService;
  mailer?: Mailer;
  log: Log;
  corsOrigins: string[];
  getPublicUrl: () => string;
};

/** Registers the checkout and booked-stay routes, and starts the runner if both upstream services are configured. */
export function addCheckout(
  { route, corsOrigins, getPublicUrl, ...services }: Dependencies,
  { supplier, payments, timing = CHECKOUT_TIMING }: HotelParts,
): { stop(): Promise<void> } {
  const dependencies = supplier && payments && { ...services, supplier, payments, timing };
  const runner = dependencies && startCheckoutRunner(dependencies);
  const checkoutService = runner && createCheckoutService({ ...dependencies, runner });

  registerCheckoutRoutes(route, checkoutService, (url) =>
    isAppUrl(url, PAYMENT_RETURN_PATH, getPublicUrl(), corsOrigins),
  );
  registerBookedStayRoutes(route, createBookedStayService({ ...services, timing }, runner));
  return { stop: async () => runner?.stop() };
}
