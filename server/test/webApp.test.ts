import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { expect, test } from 'vitest';

import { scratchFolder } from './support/storage';
import { useTestServer } from './support/testServer';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE = `/_expo/static/js/web/index-${HASH}.js`;
const HASHED = [
  BUNDLE,
  `/assets/_node_modules/@fonts/inter/Inter.${HASH}.ttf`,
  `/assets/node_modules/.store/back.${HASH}@2x.png`,
];

const webDir = join(await scratchFolder(), 'web');
for (const name of ['/index.html', '/favicon.ico', '/../private.txt', `${BUNDLE}.br`, ...HASHED]) {
  await mkdir(dirname(join(webDir, name)), { recursive: true });
  await writeFile(join(webDir, name), name);
}
const { http } = (await useTestServer({ webDir })).app;

test.each(['/', '/?from=mail', '/app', '/app/', '/app/trips/1.5'])(
  '%s is the page',
  async (url) => {
    const { body, headers } = await http.inject({
      url,
      headers: { 'accept-encoding': 'br, gzip' },
    });
    expect(body).toBe('/index.html');
    expect(headers).toMatchObject({
      'cache-control': 'no-cache',
      'content-type': expect.stringContaining('text/html'),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  },
);

test.each(HASHED)('%s is cached for good', async (url) => {
  const { body, headers } = await http.inject(url);
  expect(body).toBe(url);
  expect(headers['cache-control']).toContain('immutable');
});

test('a file with no hash in its name is checked each time', async () => {
  expect((await http.inject('/favicon.ico')).headers['cache-control']).toBe('no-cache');
});

test('the compressed copy goes to a browser that takes it', async () => {
  const { body, headers } = await http.inject({
    url: BUNDLE,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(body).toBe(`${BUNDLE}.br`);
  expect(headers['content-encoding']).toBe('br');
  expect(headers['content-type']).toContain('javascript');
});

test.each(['/_expo/gone.js', '/assets/', '/nowhere', '/..%2Fprivate.txt', '/%00'])(
  '%s is refused rather than answered with the page',
  async (url) => {
    const reply = await http.inject(url);
    expect(['not_found', 'invalid_request']).toContain(reply.json().error.code);
  },
);

test('the API keeps its paths', async () => {
  expect((await http.inject('/trips')).statusCode).toBe(401);
  expect((await http.inject('/health')).json()).toEqual({ ready: true });
});
