import { setImmediate } from 'node:timers';

import DataLoader from 'dataloader';

/** With larger batches, the server and the database wait for each other instead of overlapping. */
const MAX_BATCH_SIZE = 4;

/** Merges the lookups of one event loop iteration into one query. It caches nothing. */
export function batchLookups<Row>(
  selectRows: (keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (key: string) => Promise<Row | undefined> {
  const loader = new DataLoader<string, Row | undefined>(
    async (keys) => {
      const rows = await selectRows(keys);
      return keys.map((key) => rows.find((row) => getKey(row) === key));
    },
    { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key);
}
