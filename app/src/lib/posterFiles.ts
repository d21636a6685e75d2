const files = require.context('../../assets/posters', false, /\.svg$/);
const paths = new Set(files.keys());

/** Metro finds the files, so a new poster needs only its guide's id as its name. */
export function findPosterFile(name: string): number | undefined {
  const path = `./${name}.svg`;
  return paths.has(path) ? files<number>(path) : undefined;
}
