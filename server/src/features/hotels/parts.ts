import { requireSetting, type Settings } from '../../settings';
import { createHyperswitchClient, type PaymentClient } from '../checkout/hyperswitchClient';
import type { CheckoutTiming } from '../checkout/timing';
import { createSupplierClient, type SupplierClient } from './supplierClient';

export type HotelParts = {
  supplier?: SupplierClient;
  payments?: PaymentClient;
  timing?: CheckoutTiming;
};

/** A service whose URL is not set is omitted, and its routes answer `unavailable`. */
export function createHotelParts(settings: Settings): HotelParts {
  const parts: HotelParts = {};
  if (settings.HOTEL_SUPPLIER_URL) {
    const apiKey = requireSetting(settings, 'HOTEL_SUPPLIER_KEY', 'HOTEL_SUPPLIER_URL');
    parts.supplier = createSupplierClient(settings.HOTEL_SUPPLIER_URL, apiKey);
  }
  if (settings.HYPERSWITCH_URL) {
    parts.payments = createHyperswitchClient({
      baseUrl: settings.HYPERSWITCH_URL,
      apiKey: requireSetting(settings, 'HYPERSWITCH_API_KEY', 'HYPERSWITCH_URL'),
      publishableKey: requireSetting(settings, 'HYPERSWITCH_PUBLISHABLE_KEY', 'HYPERSWITCH_URL'),
      profileId: settings.HYPERSWITCH_PROFILE_ID,
    });
  }
  return parts;
}
