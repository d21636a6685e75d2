import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const PAGE = 'index.html';
const PAGE_ROUTES = ['/', '/app', '/app/*'];

/** Expo puts a hash of the contents in the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves Expo's web export, if there is one. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  if (!existsSync(join(webDir, PAGE))) return;
  await app.register(fastifyStatic, {
    root: webDir,
    index: false,
    dotfiles: 'allow',
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const isHashed = HASHED_NAME.test(basename(path));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const route of PAGE_ROUTES) {
    app.get(route, { schema: { hide: true } }, (_request, reply) => reply.sendFile(PAGE));
  }
}
