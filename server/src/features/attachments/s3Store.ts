import type { Bytes } from '@daymark/core/api/binary';
import { AwsClient } from 'aws4fetch';

import type { BlobStore } from './blobStore';

const TIMEOUT_MS = 30_000;
const RETRY_COUNT = 2;

export type S3Options = {
  /** Path style (https://host/bucket) or virtual-hosted style (https://bucket.host). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export function createS3Store({ bucketUrl, ...credentials }: S3Options): BlobStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
  const baseUrl = bucketUrl.replace(/\/$/, '');

  async function sendRequest(method: string, key: string, body?: Bytes): Promise<Bytes> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await client.fetch(`${baseUrl}/${key}`, { method, body, signal });
    const content = Buffer.from(await response.arrayBuffer());
    if (response.ok) return content;
    const code = /<Code>(\w+)</.exec(content.toString())?.[1] ?? 'no error code';
    throw new Error(`S3 ${method} of ${key} failed with status ${response.status} (${code})`);
  }

  return {
    async put(key, bytes) {
      await sendRequest('PUT', key, bytes);
    },
    get: (key) => sendRequest('GET', key),
    async delete(key) {
      await sendRequest('DELETE', key);
    },
  };
}
