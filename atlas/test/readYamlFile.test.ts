import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';
import { z } from 'zod';

import { DataFileError } from '../src/dataFileError';
import { readYamlFile } from '../src/readYamlFile';
import { scratchFolder } from './support/scratchFolder';

const schema = z.strictObject({
  name: z.string(),
  sights: z.array(z.strictObject({ name: z.string(), fame: z.int() })),
});
const CLEAN = 'name: Évora\nsights:\n  - name: Sé\n    fame: 4\n';

function read(contents: string | Buffer) {
  const path = join(scratchFolder(), 'evora.yaml');
  writeFileSync(path, contents);
  return readYamlFile(path, schema);
}

it.each([
  ['a clean file', CLEAN],
  ['Windows line ends and a byte order mark', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['accents saved apart from their letters', CLEAN.normalize('NFD')],
])('reads %s', (_, contents) => {
  expect(read(contents)).toEqual({ name: 'Évora', sights: [{ name: 'Sé', fame: 4 }] });
});

it.each([
  ['a wrong value', CLEAN.replace('4', 'high'), /^evora\.yaml:4: sights\[0\]\.fame: /],
  ['a missing field', CLEAN.replace('    fame: 4\n', ''), /^evora\.yaml:3: sights\[0\]\.fame: /],
  ['an unknown field', `${CLEAN}    fmae: 4\n`, /^evora\.yaml:3: sights\[0\]: .*fmae/],
  ['a repeated field', `${CLEAN}name: Beja\n`, /^evora\.yaml:5: /],
  ['every fault at once', 'name: 1\nsights: 2\n', /:1: name: .*\n.*:2: sights: /],
  ['an empty file', '', /^evora\.yaml: it is empty$/],
  ['another encoding', Buffer.from(CLEAN, 'latin1'), /^evora\.yaml: save it as UTF-8$/],
])('names %s', (_, contents, message) => {
  expect(() => read(contents)).toThrow(DataFileError);
  expect(() => read(contents)).toThrow(message);
});
