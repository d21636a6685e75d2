import { type ApiClient, type EndpointName, endpoints } from '@daymark/core/api/endpoints';
import type { AnyRequest } from '@daymark/core/api/requestPath';

/** Gives a client that calls as the holder of a token, or as nobody. */
export type Connect = (accessToken?: string) => ApiClient;

type Call = (name: EndpointName, request: AnyRequest) => Promise<unknown>;

// TypeScript cannot follow one name through a mapped type, so the casts that this needs are kept here.

/** A client whose every endpoint goes through one function. */
export function clientFrom(call: Call): ApiClient {
  const names = Object.keys(endpoints) as EndpointName[];
  return Object.fromEntries(
    names.map((name) => [name, (request: AnyRequest) => call(name, request)]),
  ) as unknown as ApiClient;
}

export function callByName(
  client: ApiClient,
  name: EndpointName,
  request: AnyRequest,
): Promise<unknown> {
  return (client[name] as (request: AnyRequest) => Promise<unknown>)(request);
}
