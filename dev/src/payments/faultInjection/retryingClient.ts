import { setTimeout as sleep } from 'node:timers/promises';

import type { Endpoint } from '@daymark/core/api/endpoint';
import { type ApiClient, endpoints } from '@daymark/core/api/endpoints';
import { ERROR_STATUS } from '@daymark/core/api/errors';
import { type AnyRequest, buildRequestPath } from '@daymark/core/api/requestPath';
import type { Random } from '@daymark/planner/solver/random';

import type { CrashingServer } from './crashingServer';

const DOUBLE_TAP_PROBABILITY = 0.25;
const MAX_ATTEMPTS = 100;
const RETRY_DELAY_MS = 20;

/**
 * A client that sends each request to a random server, or to all at once to simulate a double tap.
 * It retries after a crash or a 503, and throws on any other error.
 */
export function createRetryingClient(
  servers: CrashingServer[],
  accessToken: string,
  random: Random,
): ApiClient {
  async function callEndpoint(endpoint: Endpoint, request: AnyRequest): Promise<unknown> {
    const url = buildRequestPath(endpoint, request);
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const targets = random.chance(DOUBLE_TAP_PROBABILITY) ? servers : [random.pick(servers)];
      const responses = await Promise.all(
        targets.map((server) =>
          server.send({
            method: endpoint.method,
            url,
            headers,
            body: JSON.stringify(request.body),
          }),
        ),
      );
      const answers = responses
        .filter((response) => response !== undefined)
        .filter(({ statusCode }) => statusCode !== ERROR_STATUS.unavailable);
      const errorResponse = answers.find(({ statusCode }) => statusCode !== 200);
      if (errorResponse)
        throw new Error(`${url} returned ${errorResponse.statusCode}: ${errorResponse.body}`);
      if (answers[0]) return answers[0].json();
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${url} did not succeed in ${MAX_ATTEMPTS} attempts`);
  }

  const methods = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    (request: AnyRequest) => callEndpoint(endpoint, request),
  ]);
  return Object.fromEntries(methods);
}
