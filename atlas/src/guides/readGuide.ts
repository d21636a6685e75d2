import { basename } from 'node:path';

import { DataFileError } from '../dataFileError';
import { readYamlFile } from '../readYamlFile';
import { compileGuide } from './compileGuide';
import type { Guide } from './guide';
import { guideFileSchema } from './guideFile';
import { lintGuide } from './lintGuide';

const GUIDE_ID = /^[a-z][a-z0-9-]{0,79}$/;

/** Reads and checks one guide. Its file's name is its place's id. */
export function readGuide(path: string): Guide {
  const id = basename(path, '.yaml');
  if (!GUIDE_ID.test(id))
    throw new DataFileError([`${basename(path)}: name the file like new-york.yaml`]);
  const guide = compileGuide(id, readYamlFile(path, guideFileSchema));
  const faults = lintGuide(guide);
  if (faults.length > 0)
    throw new DataFileError(faults.map((fault) => `${basename(path)}: ${fault}`));
  return guide;
}
