import { join } from 'node:path';

import { z } from 'zod';

import type { Settings } from '../../settings';
import { httpUrlSetting } from '../../settingSchemas';
import { StartupError } from '../../startupError';
import type { BlobStore } from './blobStore';
import { createDiskStore } from './diskStore';
import { createS3Store } from './s3Store';

export const attachmentSettings = {
  S3_BUCKET_URL: httpUrlSetting.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
};

export function createBlobStore(settings: Settings): BlobStore {
  const {
    S3_BUCKET_URL: bucketUrl,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (bucketUrl && accessKeyId && secretAccessKey) {
    return createS3Store({ bucketUrl, region, accessKeyId, secretAccessKey });
  }
  if (bucketUrl || accessKeyId || secretAccessKey) {
    throw new StartupError(
      'The settings S3_BUCKET_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together.',
    );
  }
  return createDiskStore(join(settings.DATA_DIR, 'attachments'));
}
