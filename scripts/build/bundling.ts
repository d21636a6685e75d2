import { build, type BuildOptions, type Plugin } from 'esbuild';

import { ROOT } from '../paths';

/** Each has hundreds of modules, which Node takes long to load one by one. */
const BUNDLED_LIBRARIES = ['drizzle-orm', 'jose', 'lucide-static'];

/** Other libraries stay in node_modules, where those with data files or threads expect to be. */
function bundleOnly(libraries: string[]): Plugin {
  const bundledPattern = new RegExp(`^(${['@daymark', ...libraries].join('|')})(/|$)`);
  return {
    name: 'external-libraries',
    setup(bundler) {
      bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
        bundledPattern.test(path) ? undefined : { external: true },
      );
    },
  };
}

export const BUNDLING = {
  absWorkingDir: ROOT,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Only ES modules can be tree-shaken.
  mainFields: ['module', 'main'],
  // Without splitting, the libraries behind a dynamic import would be loaded at start-up.
  splitting: true,
  plugins: [bundleOnly(BUNDLED_LIBRARIES)],
} satisfies BuildOptions;

/** Some source files and every file of Daymark's that they import. */
export async function withImports(entryPoints: string[]): Promise<string[]> {
  const { metafile } = await build({
    ...BUNDLING,
    entryPoints,
    plugins: [bundleOnly([])],
    outdir: ROOT,
    write: false,
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
