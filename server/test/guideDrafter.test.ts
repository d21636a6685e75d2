import { describe, expect, it, vi } from 'vitest';

import { MAX_DRAFTING_JOBS } from '../src/features/generation/guideDrafter';
import { atlas, useTestServer } from './support/testServer';

const draftGuide = vi.fn(async () => {});
const server = await useTestServer({ draftGuide });
const oulu = atlas.searchPlaces('Oulu')[0]!;

describe('generation with a model', () => {
  it('drafts a guide only for the stop that has none', async () => {
    const guest = await server.login('guest');
    await guest.build({ laterStops: [{ placeId: oulu.id, nights: 1 }] });
    expect(draftGuide).toHaveBeenCalledExactlyOnceWith(oulu);
  });

  it('finishes other jobs while the model is busy', async () => {
    let finishDrafts = () => {};
    draftGuide.mockReturnValue(new Promise<void>((resolve) => (finishDrafts = resolve)));
    for (let index = 0; index < MAX_DRAFTING_JOBS + server.planner.threads; index += 1) {
      await (await server.login('guest')).start({ placeId: oulu.id });
    }
    const trip = await (await server.login('guest')).build().finally(() => finishDrafts());
    expect(trip.status).toBe('ready');
  });
});
