import { randomBytes, randomUUID } from 'node:crypto';

import { BINARY_MIME } from '@daymark/core/api/binary';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENTS_PER_BOOKING,
  STORAGE_LIMITS_MB,
} from '@daymark/core/attachments/attachment';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createBlobStore } from '../src/features/attachments/settings';
import { attachments } from '../src/features/attachments/tables';
import { readSettings } from '../src/settings';
import { TRAIN, type Traveller } from './support/client';
import { scratchFolder } from './support/storage';
import { useTestServer } from './support/testServer';

// .ci/with-s3 sets these. Without them, the files are stored on disk.
const S3_SETTINGS = {
  S3_BUCKET_URL: process.env.TEST_S3_BUCKET_URL,
  S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
};

const blobs = createBlobStore(readSettings({ ...S3_SETTINGS, DATA_DIR: await scratchFolder() }));
const server = await useTestServer({ blobs });

const createFile = (signature: string, byteLength = 2000) =>
  Buffer.concat([Buffer.from(signature, 'latin1'), randomBytes(byteLength - signature.length)]);

const PNG = createFile('\x89PNG\r\n\x1a\n');

function uploadFile(
  client: Traveller,
  bookingId: string,
  { id = randomUUID(), name = 'ticket.png', bytes = PNG } = {},
) {
  return server.app.http.inject({
    method: 'POST',
    url: '/attachments',
    query: { id, bookingId, name },
    headers: { authorization: `Bearer ${client.accessToken}`, 'content-type': BINARY_MIME },
    body: bytes,
  });
}

function downloadFile({ accessToken }: Traveller, id: string) {
  return server.app.http.inject({
    url: `/attachments/${id}`,
    headers: { authorization: `Bearer ${accessToken}` },
  });
}

async function createBooking() {
  const client = await server.login('free');
  const trip = await client.build({ bookings: [TRAIN] });
  return { client, trip, bookingId: trip.bookings[0]!.id };
}

async function createAttachment(name?: string) {
  const context = await createBooking();
  const id = randomUUID();
  await uploadFile(context.client, context.bookingId, { id, name });
  const [row] = await server.db.select().from(attachments).where(eq(attachments.id, id));
  return { ...context, id, blobKey: row!.blobKey };
}

type AttachmentContext = Awaited<ReturnType<typeof createAttachment>>;

describe('uploading an attachment', () => {
  it.each([
    ['image/jpeg', '\xff\xd8\xff\xe0'],
    ['image/png', '\x89PNG\r\n\x1a\n'],
    ['image/webp', 'RIFF\x10\0\0\0WEBP'],
    ['application/pdf', '\r\n%PDF-1.7'],
  ])('detects %s by its signature and serves it unchanged', async (mime, signature) => {
    const { client, bookingId } = await createBooking();
    const [id, bytes] = [randomUUID(), createFile(signature)];
    await uploadFile(client, bookingId, { id, bytes, name: 'ticket.html' });

    const response = await downloadFile(client, id);
    expect(response.headers['content-type']).toBe(mime);
    expect(response.rawPayload).toEqual(bytes);
  });

  it('lists it in a new revision of the trip', async () => {
    const { client, trip, bookingId, id } = await createAttachment();
    expect(await client.read(trip)).toMatchObject({
      revision: trip.revision + 1,
      attachments: [
        {
          id,
          bookingId,
          kind: 'ticket',
          name: 'ticket.png',
          byteLength: PNG.length,
          remotePath: `/attachments/${id}`,
        },
      ],
    });
  });

  it('accepts a stay as the booking', async () => {
    const { client, trip } = await createBooking();
    const stay = await client.addStay({
      body: {
        tripId: trip.id,
        hotelName: 'Casa do Rio',
        checkIn: trip.startDate,
        checkOut: trip.endDate,
      },
    });
    await uploadFile(client, stay.id);
    expect((await client.read(trip)).attachments).toMatchObject([{ bookingId: stay.id }]);
  });

  it('stores one attachment for concurrent requests with the same id', async () => {
    const { client, trip, bookingId } = await createBooking();
    const id = randomUUID();
    const responses = await Promise.all([1, 2, 3].map(() => uploadFile(client, bookingId, { id })));
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    expect((await client.read(trip)).attachments).toHaveLength(1);
  });

  it.each([
    ['an empty file', ''],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['F18: unconverted HEIC', '\0\0\0\x18ftypheic'],
  ])('rejects %s', async (_, content) => {
    const { client, bookingId } = await createBooking();
    const response = await uploadFile(client, bookingId, { bytes: Buffer.from(content) });
    expect(response.json().error.code).toBe('invalid_request');
  });

  it('accepts a file of exactly the size limit', async () => {
    const { client, bookingId } = await createBooking();
    const bytes = createFile('%PDF-', MAX_ATTACHMENT_BYTES);
    expect((await uploadFile(client, bookingId, { bytes })).statusCode).toBe(200);
  });

  it('F18: rejects a larger file with the limit named, and keeps the booking', async () => {
    const { client, trip, bookingId } = await createBooking();
    const bytes = createFile('%PDF-', MAX_ATTACHMENT_BYTES + 1);
    const response = await uploadFile(client, bookingId, { bytes });
    expect(response.statusCode).toBe(413);
    expect(response.json().error.message).toContain('10 MB');
    expect(await client.read(trip)).toMatchObject({ bookings: trip.bookings, attachments: [] });
  });

  it('limits the attachment count per booking under concurrent uploads', async () => {
    const { client, trip, bookingId } = await createBooking();
    await Promise.all(
      Array.from({ length: MAX_ATTACHMENTS_PER_BOOKING + 2 }, () => uploadFile(client, bookingId)),
    );
    expect((await client.read(trip)).attachments).toHaveLength(MAX_ATTACHMENTS_PER_BOOKING);
  });

  it('limits the total size per user', async () => {
    const { client, bookingId, id } = await createAttachment();
    const byteLength = STORAGE_LIMITS_MB.free * 2 ** 20;
    await server.db.update(attachments).set({ byteLength }).where(eq(attachments.id, id));
    expect((await uploadFile(client, bookingId)).json().error.message).toContain('1000 MB');
  });

  it('succeeds on retry after a storage failure', async () => {
    const { client, bookingId } = await createBooking();
    const id = randomUUID();
    vi.spyOn(blobs, 'put').mockRejectedValueOnce(new Error('Storage is unavailable'));
    expect((await uploadFile(client, bookingId, { id })).statusCode).toBe(500);

    await uploadFile(client, bookingId, { id });
    expect((await downloadFile(client, id)).rawPayload).toEqual(PNG);
  });
});

describe('an attachment', () => {
  it('F14: keeps a non-Latin name, encoded in the download header', async () => {
    const name = 'билет №2.png';
    const { client, trip, id } = await createAttachment(name);
    const response = await downloadFile(client, id);
    expect(response.statusCode).toBe(200);
    expect(response.headers['content-disposition']).toContain(
      `filename*=UTF-8''${encodeURIComponent(name)}`,
    );
    expect((await client.read(trip)).attachments).toMatchObject([{ name }]);
  });

  it('is not found for another user', async () => {
    const { bookingId, id } = await createAttachment();
    const other = await server.login('free');
    expect((await downloadFile(other, id)).statusCode).toBe(404);
    expect((await uploadFile(other, bookingId)).statusCode).toBe(404);
    await expect(other.deleteAttachment({ params: { id } })).rejects.toMatchObject({ status: 404 });
  });

  it("is not overwritten by another user's upload with the same id", async () => {
    const { client, id } = await createAttachment();
    const other = await createBooking();
    await uploadFile(other.client, other.bookingId, { id, bytes: createFile('%PDF-') });
    expect((await downloadFile(client, id)).rawPayload).toEqual(PNG);
  });

  it('survives an edit of its booking', async () => {
    const { client, trip, bookingId } = await createAttachment();
    await client.reviseBooking({ params: { id: bookingId }, body: { reference: 'QX7K2M' } });
    expect((await client.read(trip)).attachments).toHaveLength(1);
  });

  it.each<[string, (context: AttachmentContext) => Promise<unknown>]>([
    ['attachment', ({ client, id }) => client.deleteAttachment({ params: { id } })],
    ['booking', ({ client, bookingId }) => client.deleteBooking({ params: { id: bookingId } })],
    ['trip', ({ client, trip }) => client.deleteTrip({ params: { id: trip.id } })],
    ['account', ({ client }) => client.deleteAccount({})],
  ])('has its file deleted with the %s', async (_, deleteParent) => {
    const context = await createAttachment();
    await deleteParent(context);
    const countRows = () => server.db.$count(attachments, eq(attachments.id, context.id));
    await expect.poll(countRows, { timeout: 20_000 }).toBe(0);
    await expect(blobs.get(context.blobKey)).rejects.toThrow(/ENOENT|NoSuchKey/);
  });
});

describe('the S3 settings', () => {
  it('must be set together', () => {
    const settings = readSettings({ S3_ACCESS_KEY_ID: 'daymark' });
    expect(() => createBlobStore(settings)).toThrow('must be set together');
  });

  it.runIf(S3_SETTINGS.S3_BUCKET_URL)('produce the S3 error code for a wrong secret', async () => {
    const store = createBlobStore(readSettings({ ...S3_SETTINGS, S3_SECRET_ACCESS_KEY: 'wrong' }));
    await expect(store.put(randomUUID(), PNG)).rejects.toThrow('SignatureDoesNotMatch');
  });
});
