import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createUpstream, parseJsonBody } from '../../src/features/hotels/upstream';

const EXPECTED_BODY = { name: 'São Jorge' };

const sendBody = (response: ServerResponse) => response.end(JSON.stringify(EXPECTED_BODY));

/** Reads from a server that answers the first request with `sendFirstResponse`, and later ones correctly. */
async function readJson(sendFirstResponse: (response: ServerResponse) => void) {
  let requestCount = 0;
  const server = createServer((_request, response) => {
    requestCount += 1;
    if (requestCount === 1) sendFirstResponse(response);
    else sendBody(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { port } = server.address() as AddressInfo;
  const sendUpstream = createUpstream(`http://127.0.0.1:${port}`, {});
  return parseJsonBody(
    await sendUpstream({ method: 'GET', path: '/', timeoutMs: 10_000, isReadOnly: true }),
  );
}

describe('an upstream read', () => {
  it('is retried after the connection closes during the body', async () => {
    const body = await readJson((response) => response.write('{"na', () => response.destroy()));
    expect(body).toEqual(EXPECTED_BODY);
  });

  it('ignores a 1xx response', async () => {
    const body = await readJson((response) => {
      response.writeProcessing();
      response.end('"first response"');
    });
    expect(body).toBe('first response');
  });

  it('ignores a byte order mark', async () => {
    expect(await readJson((response) => response.end('\ufeff[]'))).toEqual([]);
  });

  it.each([302, 400, 404])('is not retried after status %i', async (statusCode) => {
    await expect(
      readJson((response) => response.writeHead(statusCode, { location: '/' }).end()),
    ).rejects.toMatchObject({ statusCode });
  });

  it('is not retried after an oversized response', async () => {
    await expect(
      readJson((response) => response.end(Buffer.alloc(6 * 2 ** 20))),
    ).rejects.toMatchObject({ name: 'ResponseExceededMaxSizeError' });
  });
});
