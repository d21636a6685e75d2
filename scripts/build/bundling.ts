import { build, type BuildOptions, type Plugin } from 'esbuild';

import { ROOT } from '../paths';

/** Libraries stay in node_modules, where those with data files or threads expect to be. */
const externalLibraries: Plugin = {
  name: 'external-libraries',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@daymark/') ? undefined : { external: true },
    );
  },
};

export const BUNDLING = {
  absWorkingDir: ROOT,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Without splitting, the libraries behind a dynamic import would be loaded at start-up.
  splitting: true,
  plugins: [externalLibraries],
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
