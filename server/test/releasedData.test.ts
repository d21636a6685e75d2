import { fileURLToPath } from 'node:url';

import { listDates } from '@daymark/core/time/dates';
import { describe, expect, it } from 'vitest';

import { runRestore } from '../src/cli/backup';
import { createCommandContext } from '../src/cli/commandContext';
import { listVenueIds } from '../src/features/trips/surroundings';
import fixture from './fixtures/backup-0.1.0.json';
import { signedIn } from './support/client';
import { DIST } from './support/paths';
import { createUnmigratedStorage, scratchFolder } from './support/storage';
import { useTestServer } from './support/testServer';

const BACKUP_PATH = fileURLToPath(new URL('fixtures/backup-0.1.0.jsonl.gz', import.meta.url));

const storage = await createUnmigratedStorage();
const context = createCommandContext(DIST, { DATA_DIR: await scratchFolder(), ...storage.env });
await runRestore(BACKUP_PATH, context);

const server = await useTestServer({ blobs: context.blobs }, storage);
const member = signedIn(
  server.send,
  await server.stranger.refreshSession({ body: { refreshToken: fixture.refreshToken } }),
);
const params = { id: fixture.tripId };

describe('data that release 0.1.0 stored in PGlite', () => {
  it('keeps the plan', async () => {
    const { days } = await member.getTrip({ params });
    expect(days[0]!.items.map(({ title }) => title)).toEqual(fixture.itemTitles);
  });

  it('keeps the day of departure apart from the numbered days', async () => {
    const { days, departure, startDate, endDate } = await member.getTrip({ params });
    expect([...days, departure!].map(({ date }) => date)).toEqual(listDates(startDate, endDate));
  });

  it('keeps the venue of every item', async () => {
    const trip = await member.getTrip({ params });
    const venueIds = listVenueIds(trip);
    expect(venueIds).not.toEqual([]);
    expect(Object.keys(trip.venues).sort()).toEqual(venueIds.sort());
  });

  it('keeps the booking and its ticket', async () => {
    expect(await member.getTrip({ params })).toMatchObject({
      bookings: [{ reference: 'K7Q2MD' }],
      attachments: [{ name: 'ticket.png' }],
    });
  });

  it('keeps the paid stay', async () => {
    expect(await member.listBookedStays({})).toMatchObject({ stays: [{ status: 'confirmed' }] });
  });

  it('keeps the chat and its pending proposal', async () => {
    const { messages } = await member.listMessages({ params, query: {} });
    expect(messages).toMatchObject([{ role: 'user' }, { proposalState: 'pending' }]);
  });

  it('keeps the share link', async () => {
    expect(await member.listShareLinks({})).toMatchObject({
      links: [{ token: fixture.shareToken }],
    });
  });
});
