import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';
import { glob } from 'tinyglobby';

import { APP } from '../paths';

/** Posters are cached at run time, when they are first displayed. */
const NOT_PRECACHED = ['**/posters/**', 'metadata.json'];
/** Expo puts a content hash in the name of every file in these directories. */
const HASHED_PATH = /^(_expo\/static|assets)\//;

/** Bundles the Workbox service worker into the web export, with a manifest of the export's files. */
export async function buildServiceWorker(outputDirectory: string): Promise<void> {
  const paths = await glob('**', { cwd: outputDirectory, dot: true, ignore: NOT_PRECACHED });
  const manifest = await Promise.all(
    paths.sort().map(async (path) => {
      // With a null revision, Workbox reuses the HTTP cache instead of downloading the file again.
      if (HASHED_PATH.test(path)) return { url: `/${path}`, revision: null };
      const contents = await readFile(join(outputDirectory, path));
      return { url: `/${path}`, revision: createHash('sha256').update(contents).digest('hex') };
    }),
  );
  await build({
    entryPoints: [join(APP, 'serviceWorker/main.ts')],
    outfile: join(outputDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { PRECACHE_MANIFEST: JSON.stringify(manifest), 'process.env.NODE_ENV': '"production"' },
  });
}
