import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { readYamlFile } from '../readYamlFile';

/** Names separated by commas, which reads better than a YAML list when there are dozens. */
export const nameListSchema = z
  .string()
  .transform((text) => text.split(',').map((name) => name.trim()));

/** Reads one of the model-written files in atlas/data. */
export function readDataFile<Schema extends z.ZodType>(
  name: string,
  schema: Schema,
): z.output<Schema> {
  return readYamlFile(fileURLToPath(new URL(`../../data/${name}`, import.meta.url)), schema);
}
