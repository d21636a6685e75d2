import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../../db/database';
import type { BlobStore } from './blobStore';
import { attachments, isOrphan } from './tables';

const INTERVAL_MS = 60_000;

/**
 * Deletes the files whose attachment, booking, stay, trip or account is gone. It runs after each
 * successful DELETE request, and on an interval for other deletions and for retries.
 */
export function registerOrphanCollector(
  http: FastifyInstance,
  db: Database,
  blobs: BlobStore,
): void {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function queueRun(): void {
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun.then(async () => {
      isQueued = false;
      await deleteOrphans(db, blobs).catch((err: unknown) =>
        http.log.error({ err }, 'Failed to delete orphaned attachments'),
      );
    });
  }

  const timer = setInterval(queueRun, INTERVAL_MS);
  http.addHook('onResponse', async ({ method }, { statusCode }) => {
    if (method === 'DELETE' && statusCode === 200) queueRun();
  });
  http.addHook('onClose', async () => {
    clearInterval(timer);
    await lastRun;
  });
}

async function deleteOrphans(db: Database, blobs: BlobStore): Promise<void> {
  const { blobKey, uploadDeadline } = attachments;
  const isNotUploading = or(isNull(uploadDeadline), lt(uploadDeadline, new Date()));
  const orphans = await db
    .select({ blobKey })
    .from(attachments)
    .where(and(isOrphan, isNotUploading));
  for (const orphan of orphans) {
    await blobs.delete(orphan.blobKey);
    await db.delete(attachments).where(eq(blobKey, orphan.blobKey));
  }
}
