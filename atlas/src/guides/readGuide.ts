import { basename } from 'node:path';

import { DataFileError, readYamlFile } from '../readYamlFile';
import { compileGuide } from './compileGuide';
import type { Guide } from './guide';
import { guideFileSchema } from './guideFile';
import { lintGuide } from './lintGuide';

/** Reads and checks one guide. Its file's name is its place's id. */
export function readGuide(path: string): Guide {
  const guide = compileGuide(basename(path, '.yaml'), readYamlFile(path, guideFileSchema));
  const faults = lintGuide(guide);
  if (faults.length > 0)
    throw new DataFileError(faults.map((fault) => `${basename(path)}: ${fault}`));
  return guide;
}
