import { requireOptionalNativeModule } from 'expo';

import type { Billing } from './types';

/**
 * Null in a browser, and in a build without the module. Import this as
 * `@/services/billing/store`, the name by which Metro and Jest replace it.
 */
export const billing = requireOptionalNativeModule<Billing>('DaymarkBilling');
