import { endpoints } from '@daymark/core/api/endpoints';

import { ApiError, fieldError } from '../../http/apiError';
import type { Router } from '../../http/router';
import type { CheckoutService } from './service';
import type { BookedStayService } from './stayService';

/** `service` is undefined if the supplier or Hyperswitch is not configured. */
export function registerCheckoutRoutes(
  route: Router,
  service: CheckoutService | undefined,
  isReturnUrlAllowed: (url: string) => boolean,
): void {
  function requireService(): CheckoutService {
    if (!service) throw new ApiError('unavailable', 'Hotel booking is unavailable');
    return service;
  }

  route(endpoints.quoteStay, ({ user, body }) => requireService().quoteStay(user, body));
  route(endpoints.authoriseCheckout, async ({ user, body }) => {
    if (!isReturnUrlAllowed(body.returnUrl))
      throw fieldError('returnUrl', 'Payments cannot return to that address');
    return { session: await requireService().authoriseCheckout(user, body) };
  });
  route(endpoints.reserveCheckout, ({ user, body }) =>
    requireService().reserveCheckout(user, body.checkoutId),
  );
  route(endpoints.voidCheckout, ({ user, body }) =>
    requireService().voidCheckout(user, body.checkoutId),
  );
}

export function registerBookedStayRoutes(route: Router, service: BookedStayService): void {
  route(endpoints.listBookedStays, async ({ user }) => ({
    stays: await service.listStays(user.id),
  }));
  route(endpoints.linkStay, ({ user, params, body }) =>
    service.setTrip({ id: params.id, ownerId: user.id }, body.tripId),
  );
  route(endpoints.previewCancellation, async ({ user, params }) => ({
    refund: await service.previewRefund({ id: params.id, ownerId: user.id }),
  }));
  route(endpoints.cancelStay, ({ user, params, body }) =>
    service.cancelStay({ id: params.id, ownerId: user.id }, body.expectedRefund),
  );
}
