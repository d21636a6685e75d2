import { accountEndpoints } from './accounts';
import { attachmentEndpoints } from './attachments';
import { billingEndpoints } from './billing';
import { bookingEndpoints } from './bookings';
import { chatEndpoints } from './chat';
import { countryEndpoints } from './countries';
import type { ReplyOf, RequestOf } from './endpoint';
import { hotelEndpoints } from './hotels';
import { placeEndpoints } from './places';
import { planEndpoints } from './plan';
import { sharingEndpoints } from './sharing';
import { signInEndpoints } from './signIn';
import { tripEndpoints } from './trips';

export const endpoints = {
  ...accountEndpoints,
  ...signInEndpoints,
  ...billingEndpoints,
  ...placeEndpoints,
  ...tripEndpoints,
  ...planEndpoints,
  ...bookingEndpoints,
  ...attachmentEndpoints,
  ...hotelEndpoints,
  ...chatEndpoints,
  ...countryEndpoints,
  ...sharingEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/** The API as the app sees it: one function for each endpoint. */
export type ApiClient = {
  [Name in EndpointName]: (
    request: RequestOf<(typeof endpoints)[Name]>,
  ) => Promise<ReplyOf<(typeof endpoints)[Name]>>;
};
