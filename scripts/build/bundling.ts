import { existsSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { build, type BuildOptions, type Plugin } from 'esbuild';

import { ROOT } from '../paths';

/** Libraries stay in node_modules, where those with data files or threads expect to be. */
const leaveLibraries: Plugin = {
  name: 'leave-libraries',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, importer }) =>
      path.startsWith('@daymark/') || isNested(path, importer) ? undefined : { external: true },
    );
  },
};

/** Where versions clash, npm puts a library inside the workspace, and dist/ would find the wrong one. */
function isNested(specifier: string, importer: string): boolean {
  const [workspace = ''] = relative(ROOT, importer).split(sep);
  const library = specifier.split('/', specifier.startsWith('@') ? 2 : 1);
  return existsSync(join(ROOT, workspace, 'node_modules', ...library));
}

export const BUNDLING = {
  absWorkingDir: ROOT,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [leaveLibraries],
} satisfies BuildOptions;

/** Some source files and every file of Daymark's that they import. */
export async function withImports(entryPoints: string[]): Promise<string[]> {
  const { metafile } = await build({
    ...BUNDLING,
    entryPoints,
    outdir: ROOT,
    write: false,
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
