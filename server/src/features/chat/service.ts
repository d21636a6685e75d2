import type { Assistant, Turn } from '@daymark/assistant/assistant';
import { EMPTY_MEMORY } from '@daymark/assistant/dialogue/memory';
import type { Situation } from '@daymark/assistant/situation';
import { sayCount } from '@daymark/assistant/wording/sentences';
import type { Atlas } from '@daymark/atlas/atlas';
import { MESSAGES_A_PAGE } from '@daymark/core/api/chat';
import type { ParsedRequestOf, ReplyOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import type { Answer, ChatMessage } from '@daymark/core/chat/message';
import { countPicks } from '@daymark/core/trips/picks';

import type { Database, Transaction } from '../../db/database';
import type { Caller } from '../../http/access';
import { ApiError, notFound } from '../../http/apiError';
import { checkPicks } from '../generation/requestChecks';
import { refreshTripInfo } from '../info/store';
import type { Desk } from '../tripChanges/applyChange';
import type { TripService } from '../trips/service';
import { lockTripRow } from '../trips/store';
import { updateUser } from '../users/store';
import { proposePicks } from './picks';
import { type Act, ACTS, type ApplyOptions } from './proposals';
import {
  findReplyTo,
  findTripOfMessage,
  readMemory,
  readMessage,
  readMessages,
  saveExchange,
  toMessage,
} from './store';
import { carryOut, type Outcome } from './typedActs';

type Question = ParsedRequestOf<typeof endpoints.sendMessage>['body'];
type PicksRequest = ParsedRequestOf<typeof endpoints.proposePicks>['body'];
type Page = ReplyOf<typeof endpoints.listMessages>;

type ChatParts = {
  db: Database;
  atlas: Atlas;
  assistant: Assistant;
  trips: Pick<TripService, 'lock' | 'read'>;
};

export type ChatService = {
  send(caller: Caller, tripId: string, question: Question): Promise<Answer>;
  sendPicks(caller: Caller, tripId: string, request: PicksRequest): Promise<ChatMessage>;
  list(caller: Caller, tripId: string, before?: number): Promise<Page>;
  act(caller: Caller, messageId: string, act: Act, options?: ApplyOptions): Promise<ChatMessage>;
};

export function createChatService(parts: ChatParts): ChatService {
  const { db, atlas, assistant, trips } = parts;
  return {
    send: (caller, tripId, question) =>
      converse(parts, { ...caller, ...question, tripId }, async (situation) =>
        assistant.reply(situation, question.text, await readMemory(db, tripId)),
      ),

    sendPicks(caller, tripId, { pickedSights, ownSights, ...asking }) {
      const picks = { pickedSights: [...new Set(pickedSights)], ownSights };
      const count = countPicks(picks);
      const text =
        count > 0 ? `Plan the days around my ${sayCount(count, 'pick')}` : 'Clear my picks';
      return converse(parts, { ...caller, ...asking, text, tripId }, async (situation) => {
        checkPicks(atlas, picks, situation.trip.places);
        const reply = proposePicks(situation, picks);
        const hasProposed = reply.proposal !== undefined;
        return {
          reply,
          memory: { ...EMPTY_MEMORY, hasProposed, revision: situation.trip.revision },
        };
      });
    },

    async list({ user }, tripId, before) {
      await trips.read({ id: tripId, ownerId: user.id });
      const rows = await readMessages(db, tripId, { before, limit: MESSAGES_A_PAGE + 1 });
      return {
        messages: rows.slice(0, MESSAGES_A_PAGE).reverse().map(toMessage),
        hasEarlier: rows.length > MESSAGES_A_PAGE,
      };
    },

    act: (caller, messageId, act, options) =>
      db.transaction(async (tx) => {
        const tripId = await findTripOfMessage(tx, messageId, caller.user.id);
        if (!tripId) throw notFound('message');
        // The trip's lock guards its messages too, so the message is read only once that is held.
        const desk = await openDesk(parts, tx, { ...caller, tripId });
        return toMessage(await ACTS[act](desk, await readMessage(tx, messageId), options));
      }),
  };
}

/** The reply is worked out with no lock held, since a hotel search or a model may take seconds. */
async function converse(
  parts: ChatParts,
  request: Caller & Question & { tripId: string },
  think: (situation: Situation) => Promise<Turn>,
): Promise<Answer> {
  const { db, atlas, trips } = parts;
  const { user, tripId, text, key, clock, units } = request;
  const trip = await trips.read({ id: tripId, ownerId: user.id });
  const answered = await findReplyTo(db, tripId, key);
  if (answered) return answered;
  if (trip.status === 'generating' || trip.days.length === 0) {
    throw new ApiError('conflict', "Ask again once this trip's plan is ready");
  }

  const { tier, homeTimeZone, passport } = user;
  const turn = await think({
    atlas,
    trip,
    traveller: { tier, homeTimeZone, passport, clock, units },
    now: new Date(),
  });

  return db.transaction(async (tx) => {
    const hasNewPassport = turn.passport !== undefined && turn.passport !== passport;
    if (hasNewPassport) await updateUser(tx, user.id, { passport: turn.passport });
    // Most replies change nothing, so the whole trip is read again only where it is needed.
    await lockTripRow(tx, { id: tripId, ownerId: user.id });
    const answeredMeanwhile = await findReplyTo(tx, tripId, key);
    if (answeredMeanwhile) return answeredMeanwhile;
    if (hasNewPassport) await refreshTripInfo(tx, atlas, await trips.read(trip, tx));

    const { reply, actedOn }: Outcome = turn.act
      ? await carryOut(await openDesk(parts, tx, request), turn.act)
      : turn;
    return {
      ...(await saveExchange(tx, tripId, { question: text, reply, memory: turn.memory, key })),
      actedOn,
    };
  });
}

async function openDesk(
  { atlas, trips }: ChatParts,
  tx: Transaction,
  { user, sessionId, tripId }: Caller & { tripId: string },
): Promise<Desk> {
  const trip = await trips.lock({ id: tripId, ownerId: user.id }, tx);
  return { tx, atlas, trips, trip, stamp: { sessionId, madeAt: Date.now() } };
}
