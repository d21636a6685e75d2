import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { isNode, LineCounter, parseDocument } from 'yaml';
import { z } from 'zod';

import { DataFileError } from './dataFileError';

/** Reads a YAML file against a schema. A fault names the file, the line and the field. */
export function readYamlFile<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): z.output<Schema> {
  const bytes = readFileSync(path);
  if (!isUtf8(bytes)) throw new DataFileError([`${basename(path)}: save it as UTF-8`]);
  const lineCounter = new LineCounter();
  const document = parseDocument(bytes.toString().normalize(), {
    lineCounter,
    prettyErrors: false,
  });
  const describe = (offset: number, fault: string): string =>
    `${basename(path)}:${lineCounter.linePos(offset).line}: ${fault}`;
  const offsetOf = (field: PropertyKey[]): number => {
    const node = document.getIn(field, true);
    if (isNode(node) && node.range) return node.range[0];
    return field.length > 0 ? offsetOf(field.slice(0, -1)) : 0;
  };

  if (document.errors.length > 0) {
    throw new DataFileError(document.errors.map(({ pos, message }) => describe(pos[0], message)));
  }
  if (!document.contents) throw new DataFileError([`${basename(path)}: it is empty`]);
  const result = schema.safeParse(document.toJS());
  if (result.success) return result.data;
  throw new DataFileError(
    result.error.issues.map((issue) =>
      describe(offsetOf(issue.path), `${z.core.toDotPath(issue.path)}: ${issue.message}`),
    ),
  );
}
