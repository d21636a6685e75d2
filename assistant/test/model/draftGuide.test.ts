import { fileURLToPath } from 'node:url';

import { extendAtlas } from '@daymark/atlas/additions/extendAtlas';
import { openAtlas } from '@daymark/atlas/openAtlas';
import { everyItem } from '@daymark/core/plan/day';
import { describe, expect, it, vi } from 'vitest';

import { sampleGuide } from '../../../atlas/test/support/sampleGuide';
import { scratchFolder } from '../../../atlas/test/support/scratchFolder';
import { tripFor } from '../../../planner/test/support/trips';
import { draftGuide } from '../../src/model/draftGuide';
import { completion, type Respond, startStandIn } from './standIn';

const shippedAtlas = openAtlas(fileURLToPath(new URL('../../../dist/atlas', import.meta.url)));
const oulu = shippedAtlas.searchPlaces('Oulu')[0]!;

function respondWithDraft(lat: number) {
  const { name, depth, country, timeZone, at, ...draft } = sampleGuide({ at: [lat, oulu.lng] });
  return completion({ content: JSON.stringify(draft) });
}

async function requestDraft(responses: Respond[], timeoutMs?: number) {
  const { url, requests } = await startStandIn(...responses);
  const directory = scratchFolder();
  const atlas = extendAtlas(shippedAtlas, directory);
  const onFailure = vi.fn();
  await draftGuide({ url, name: 'test', timeoutMs: 1000, onFailure }, directory, oulu, timeoutMs);
  return { atlas, requests, onFailure };
}

describe('draftGuide', () => {
  it('gives a plan whose sights are marked unverified', async () => {
    const { atlas } = await requestDraft([respondWithDraft(oulu.lat)]);
    const visit = everyItem(tripFor(atlas, { stops: [[oulu.id, 2]] })).find(
      ({ sightId }) => sightId,
    );
    expect(visit!.hint).toMatch(/^Unverified/);
  });

  it('sends validation faults back for a second attempt', async () => {
    const { atlas, requests } = await requestDraft([
      respondWithDraft(0),
      respondWithDraft(oulu.lat),
    ]);
    expect(requests[1]!.body).toContain('over 40 km from Oulu');
    expect(atlas.findGuide(oulu.id)).toBeDefined();
  });

  it.each([
    ['is not JSON', completion({ content: 'Oulu is lovely' })],
    ['does not fit the schema', completion({ content: '{"sights":[]}' })],
    ['has coordinates in another country', respondWithDraft(0)],
  ])('stores nothing if the response %s', async (_, response) => {
    const { atlas } = await requestDraft([response]);
    expect(atlas.findGuide(oulu.id)).toBeUndefined();
  });

  it('reports a timeout if the server stalls', async () => {
    const { onFailure } = await requestDraft([() => undefined], 100);
    expect(onFailure).toHaveBeenCalledWith('TimeoutError');
  });
});
