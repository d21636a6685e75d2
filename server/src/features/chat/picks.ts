import type { Situation } from '@daymark/assistant/situation';
import { sayCount, sayList, sentences } from '@daymark/assistant/wording/sentences';
import type { Reply } from '@daymark/core/chat/message';
import { applyEdits } from '@daymark/core/plan/edits';
import { proposeEdits } from '@daymark/core/plan/proposal';
import { countPicks, type Picks } from '@daymark/core/trips/picks';
import { planAroundPicks } from '@daymark/planner/planAroundPicks';

import { getPlanVenues } from '../trips/surroundings';

export function proposePicks({ atlas, trip }: Situation, picks: Picks): Reply {
  const { edits, dropped, unplaced } = planAroundPicks(atlas, trip, picks);
  const change = proposeEdits(trip, edits, getPlanVenues(atlas, applyEdits(trip, edits).plan));
  return {
    topic: 'edit',
    text: sentences(
      `Here are your days, planned around ${sayCount(countPicks(picks) - unplaced.length, 'pick')}`,
      dropped.length > 0 && `That leaves out ${sayList(dropped.map(({ title }) => title))}`,
    ),
    proposal: { kind: 'edit', ...change, picks: { ...picks, unplaced } },
  };
}
