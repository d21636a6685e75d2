import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { DataFileError } from '../dataFileError';
import { writeFileAtomically } from '../writeFileAtomically';

const FORMAT_VERSION = 1;

export type GuideOrigin = 'imported' | 'drafted';

export function getGuidePath(
  additionsDirectory: string,
  origin: GuideOrigin,
  placeId: string,
): string {
  return join(additionsDirectory, origin, `${placeId}.json`);
}

export function listGuideIds(additionsDirectory: string, origin: GuideOrigin): string[] {
  const directory = join(additionsDirectory, origin);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames.filter((name) => name.endsWith('.json')).map((name) => basename(name, '.json'));
}

export function getEntryPoliciesPath(additionsDirectory: string): string {
  return join(additionsDirectory, 'entry-policies.json');
}

/** Returns undefined if `path` does not exist. Throws if a newer release wrote it. */
export function readAdditionFile(path: string): unknown {
  if (!existsSync(path)) return undefined;
  const { formatVersion, contents } = JSON.parse(readFileSync(path, 'utf8'));
  if (formatVersion > FORMAT_VERSION) {
    throw new DataFileError([
      `${path} has format version ${formatVersion}, and this release reads up to ${FORMAT_VERSION}. Upgrade Daymark.`,
    ]);
  }
  return contents;
}

/** Replaces `path` atomically, unless a newer release wrote it. */
export function writeAdditionFile(path: string, contents: unknown): void {
  readAdditionFile(path);
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, contents });
  writeFileAtomically(path, json, { flush: true });
}
