import { MESSAGES_A_PAGE } from '@daymark/core/api/chat';
import type { ApiClient } from '@daymark/core/api/endpoints';
import type { ChatMessage, Proposal, Reply } from '@daymark/core/chat/message';
import { applyEdits } from '@daymark/core/plan/edits';
import { stillHolds } from '@daymark/core/plan/proposal';
import { picksSchema } from '@daymark/core/trips/picks';
import type { TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';

import { saveTrip } from './fakeTrips';
import { sampleReply, sampleSwap } from './sampleReplies';
import { found, refusal, type World } from './world';

export function fakeChat(world: World): Partial<ApiClient> {
  const messages = new Map<string, ChatMessage>();
  const tripsBeforeApply = new Map<string, TripDetail>();
  const tripWithId = (id: string): TripDetail => found(world.trips.get(id));
  const chatOf = (id: string): ChatMessage[] =>
    [...messages.values()].filter(({ tripId }) => tripId === id);

  function save(message: ChatMessage): ChatMessage {
    messages.set(message.id, message);
    return message;
  }

  /** A reply takes its request's key as its id. */
  function converse(
    tripId: string,
    text: string,
    reply: Reply,
    key: string = randomUUID(),
  ): ChatMessage {
    const earlier = messages.get(key);
    if (earlier) return earlier;
    const position = chatOf(tripId).length + 1;
    const question = save({
      id: randomUUID(),
      tripId,
      position,
      role: 'user',
      text,
      proposalState: 'none',
      isUndone: false,
      createdAt: new Date().toISOString(),
    });
    return save({
      ...question,
      ...reply,
      id: key,
      position: position + 1,
      role: 'assistant',
      proposalState: reply.proposal ? 'pending' : 'none',
    });
  }

  return {
    sendMessage: async ({ params: { id }, body: { text, key } }) =>
      converse(id, text, sampleReply(tripWithId(id), text, world.user.tier), key),
    proposePicks: async ({ params: { id }, body: { key, ...picks } }) => {
      const proposal = {
        ...sampleSwap(tripWithId(id)),
        picks: { ...picksSchema.parse(picks), unplaced: [] },
      };
      return converse(
        id,
        'Plan the days around my picks',
        { topic: 'edit', text: 'Your picks all fit.', proposal },
        key,
      );
    },
    listMessages: async ({ params, query: { before = Infinity } }) => {
      const earlier = chatOf(params.id).filter(({ position }) => position < before);
      return {
        messages: earlier.slice(-MESSAGES_A_PAGE),
        hasEarlier: earlier.length > MESSAGES_A_PAGE,
      };
    },
    applyProposal: async ({ params: { id }, body: { arriveAt } }) => {
      const message = found(messages.get(id));
      if (message.proposalState === 'applied') return message;
      const trip = tripWithId(message.tripId);
      const proposal = arrivingAt(found(message.proposal), arriveAt);
      saveTrip(world, withProposal(trip, proposal));
      tripsBeforeApply.set(id, trip);
      return save({ ...message, proposal, proposalState: 'applied' });
    },
    discardProposal: async ({ params: { id } }) =>
      save({ ...found(messages.get(id)), proposalState: 'discarded' }),
    undoProposal: async ({ params: { id } }) => {
      const before = found(tripsBeforeApply.get(id));
      saveTrip(world, { ...before, revision: tripWithId(before.id).revision });
      return save({ ...found(messages.get(id)), proposalState: 'discarded', isUndone: true });
    },
  };
}

function arrivingAt(proposal: Proposal, arriveAt: string | undefined): Proposal {
  if (proposal.kind === 'edit' || !arriveAt) return proposal;
  return { ...proposal, booking: { ...proposal.booking, arriveAt }, isArrivalEstimated: false };
}

function withProposal(trip: TripDetail, proposal: Proposal): TripDetail {
  if (proposal.kind === 'booking') {
    return {
      ...trip,
      bookings: [
        ...trip.bookings,
        { ...proposal.booking, id: randomUUID(), tripId: trip.id, source: 'assistant' },
      ],
    };
  }
  if (!stillHolds(trip, proposal)) throw refusal('plan_changed', 'Plan changed; ask again');
  return { ...applyEdits(trip, proposal.edits).plan, ...proposal.picks };
}
