import { fileURLToPath } from 'node:url';

import { type Reply, replySchema } from '@daymark/core/chat/message';
import { everyItem } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import { stillHolds } from '@daymark/core/plan/proposal';
import { assert } from 'vitest';

import { openAssistant } from '../../src/assistant';
import { dialogueMemorySchema, EMPTY_MEMORY } from '../../src/dialogue/memory';
import type { Situation } from '../../src/situation';

const assistant = openAssistant(fileURLToPath(new URL('../../../dist/assistant', import.meta.url)));

/** Sends `messages` in order, storing the memory as the server does, and returns the last turn. */
export async function sendMessages(situation: Situation, ...messages: [string, ...string[]]) {
  let turn = await assistant.reply(situation, messages[0], EMPTY_MEMORY);
  for (const text of messages.slice(1)) {
    const memory = dialogueMemorySchema.parse(JSON.parse(JSON.stringify(turn.memory)));
    turn = await assistant.reply(situation, text, memory);
  }
  return turn;
}

/** The situation after Apply. Fails unless `reply` has an edit proposal that the server would accept. */
export function applyProposal(situation: Situation, reply: Reply): Situation {
  const { trip } = situation;
  const { proposal } = replySchema.parse(reply);
  assert(proposal?.kind === 'edit', `Expected an edit proposal, but got: ${reply.text}`);
  assert(stillHolds(trip, proposal), `The proposal adds a conflict: ${reply.text}`);
  const { plan } = applyEdits(
    { ...trip, venues: { ...trip.venues, ...proposal.venues } },
    proposal.edits,
  );
  return { ...situation, trip: { ...plan, revision: trip.revision + 1 } };
}

export function listSights({ trip }: Situation, dayIndex: number) {
  return trip.days[dayIndex]!.items.filter(({ sightId }) => sightId);
}

export function findMeal({ trip }: Situation, dayIndex: number, meal: 'lunch' | 'dinner') {
  return trip.days[dayIndex]!.items.find((item) => item.meal === meal)!;
}

/** A short sight of the first stop that is not in the plan and has no closing times. */
export function findUnplannedSight({ atlas, trip }: Situation) {
  const plannedIds = everyItem(trip).map(({ sightId }) => sightId);
  const { sights } = atlas.findGuide(trip.places[0]!.id)!;
  return sights.find(
    ({ id, minutes, category, bestTime }) =>
      !plannedIds.includes(id) &&
      minutes <= 60 &&
      ['square', 'quarter'].includes(category) &&
      bestTime !== 'evening',
  )!;
}
