import { describe, expect, it } from 'vitest';

import { decide } from '../../src/dialogue/decide';
import { EMPTY_MEMORY } from '../../src/dialogue/memory';
import { sceneOf } from '../../src/dialogue/scene';
import type { Guess } from '../../src/understanding/model/model';
import { paris } from '../answers/situations';
import { findUnplannedSight, listSights } from '../support/conversation';

const itemId = listSights(paris, 1)[0]!.id;
const venueId = findUnplannedSight(paris).id;

function decideItemForVenue(guesses: Guess[]) {
  return decide(
    {
      guesses,
      text: '',
      gist: 'drop @item for @venue',
      mentions: [
        { type: 'item', anchors: [{ is: 'item', itemId }], words: '', role: 'main', rank: 0 },
        { type: 'venue', anchors: [{ is: 'venue', venueId }], words: '', role: 'to', rank: 0 },
      ],
    },
    sceneOf(paris, EMPTY_MEMORY),
  );
}

describe('decide', () => {
  it('prefers the edit that uses every named sight', () => {
    const { calls } = decideItemForVenue([
      { intent: 'remove', chance: 0.7 },
      { intent: 'swap', chance: 0.3 },
    ]);
    expect(calls).toMatchObject([{ tool: 'swap' }]);
  });

  it('is unsure of an edit that ignores a named sight', () => {
    expect(decideItemForVenue([{ intent: 'remove', chance: 1 }]).confidence).toBeLessThanOrEqual(
      0.5,
    );
  });
});
