import { accountEndpoints } from './accounts';
import type { ReplyOf, RequestOf } from './endpoint';
import { placeEndpoints } from './places';
import { planEndpoints } from './plan';
import { tripEndpoints } from './trips';

export const endpoints = {
  ...accountEndpoints,
  ...placeEndpoints,
  ...tripEndpoints,
  ...planEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/** The API as the app sees it: one function for each endpoint. */
export type ApiClient = {
  [Name in EndpointName]: (
    request: RequestOf<(typeof endpoints)[Name]>,
  ) => Promise<ReplyOf<(typeof endpoints)[Name]>>;
};
